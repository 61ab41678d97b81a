import { createBundledSource } from '../src/movies/catalogue/bundledSource';
import type { Row } from '../src/movies/catalogue/row';

const { films } = window;

export const catalogue = createBundledSource(
  films && [async () => ({ default: films })],
);

declare global {
  interface Window {
    /** A browser test can hand in fewer films than the whole catalogue. */
    films?: Row[];
  }
}
