import { createBundledSource } from '../src/movies/catalogue/bundledSource';

/** A browser test can name a file of fewer films than the whole catalogue. */
const films = new URLSearchParams(window.location.search).get('films');

export const catalogue = createBundledSource(
  films
    ? [async () => ({ default: await (await fetch(films)).json() })]
    : undefined,
);
