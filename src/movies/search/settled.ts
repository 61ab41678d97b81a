import { uniqBy } from 'es-toolkit/array';
import type { Movie } from '../../model/schemas';
import type { MovieResolver } from '../resolver';

/** Each movie once, as the phone keeps it, even if it was listed under two ids. */
export const settled = (known: MovieResolver, movies: Movie[]) =>
  uniqBy(movies.map(known.settled), movie => movie.id);
