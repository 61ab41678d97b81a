import { memoizeWeak } from '../../lib/memoize';
import { listOf, type Rows } from '../../lib/rows';
import { runAtOnce } from '../../lib/task';
import type { Movie } from '../../model/movie';
import type { MovieResolver } from '../resolver';
import { findMovies } from './findMovies';
import { createSearchIndex } from './searchIndex';

type List = Rows<{ movieId: string }>;

const indexOf = memoizeWeak((movies: MovieResolver) =>
  memoizeWeak((rows: List) => {
    const index = createSearchIndex();
    runAtOnce(index.add(listOf(rows).map(row => movies.get(row.movieId))));
    return index;
  }),
);

/**
 * Which movies of a list search would find. The list keeps its own order, so a
 * year narrows it instead of ranking it, and a year alone lists that year's.
 */
export function movieFilter(
  rows: List,
  movies: MovieResolver,
  query: string,
): (movie: Movie) => boolean {
  if (query.trim() === '') {
    return () => true;
  }
  const found = runAtOnce(
    findMovies(query, { indexes: [indexOf(movies)(rows)], limit: Infinity }),
  );
  const ofYear = found.filter(({ year }) => query.includes(` ${year}`));
  const ids = new Set((ofYear.length > 0 ? ofYear : found).map(({ id }) => id));
  const onlyYear = Number(query);
  return ({ id, year }) => ids.has(id) || year === onlyYear;
}
