import type { Movie } from '../model/movie';

/** Where movie facts come from. Any rejection counts as "unreachable". */
export interface MovieSource {
  /** The best matches, best first. */
  search(title: string): Promise<Movie[]>;
  get(id: string): Promise<Movie | null>;
  /** Every movie it has, for matching titles and for recommending. */
  all(): Promise<readonly Movie[]>;
}
