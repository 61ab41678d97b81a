import { memoizeWeakTask } from '../../lib/memoize';
import { listOf, type Rows } from '../../lib/rows';
import { mapInSteps, type Task } from '../../lib/task';
import type { Movie } from '../../model/movie';
import type { MovieResolver } from '../resolver';
import { findMovies } from './findMovies';
import { createSearchIndex } from './searchIndex';

type List = Rows<{ movieId: string }>;

const indexOf = memoizeWeakTask(function* (rows: List, movies: MovieResolver) {
  const index = createSearchIndex();
  yield* index.add(
    yield* mapInSteps(listOf(rows), row => movies.get(row.movieId)),
  );
  return index;
});

/**
 * Which movies of a list search would find. The list keeps its own order, so a
 * year narrows it instead of ranking it, and a year alone lists that year's.
 */
export function* movieFilter(
  rows: List,
  movies: MovieResolver,
  query: string,
): Task<(movie: Movie) => boolean> {
  if (query.trim() === '') {
    return () => true;
  }
  const indexes = [yield* indexOf(rows, movies)];
  const found = yield* findMovies(query, { indexes, limit: Infinity });
  const ofYear = found.filter(({ year }) => query.includes(` ${year}`));
  const ids = new Set((ofYear.length > 0 ? ofYear : found).map(({ id }) => id));
  const onlyYear = Number(query);
  return ({ id, year }) => ids.has(id) || year === onlyYear;
}
