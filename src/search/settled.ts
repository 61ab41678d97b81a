import { uniqBy } from 'es-toolkit/array';
import type { Movie } from '../lib/model';
import type { MovieIndex } from '../movies/movieIndex';

/** Each movie once, as the phone keeps it, even if it was listed under two ids. */
export const settled = (known: MovieIndex, movies: Movie[]) =>
  uniqBy(movies.map(known.settled), movie => movie.id);
