import { memoizeWeakTask } from '../lib/memoize';
import { listOf, type Rows } from '../lib/rows';
import { eachInSteps, type Task } from '../lib/task';
import type { Movie } from '../model/movie';
import { isImdbId, titleKey } from './movieId';
import { titlesOf } from './titleIndex';

/**
 * Those of `movies` that `findJoins` needs to see. Its search is slow, and every
 * join has a derived id on one side, which few movies have.
 */
export function* joinable(
  movies: Movie[],
  trusted: Rows<Movie>[],
): Task<Movie[]> {
  const indexes = [yield* indexDerived(movies)];
  for (const collection of trusted) {
    indexes.push(yield* indexTrusted(collection));
  }
  const kept: Movie[] = [];
  yield* eachInSteps(movies, movie => {
    if (indexes.some(index => hasTitleIn(movie, index.get(movie.year)))) {
      kept.push(movie);
    }
  });
  return kept;
}

/** The title keys of the movies that have derived ids, by year. */
function* indexDerived(movies: Movie[]) {
  const index = new Map<Movie['year'], Set<string>>();
  yield* eachInSteps(movies, movie => {
    if (!isImdbId(movie.id)) {
      const keys = index.get(movie.year) ?? new Set();
      titlesOf(movie).forEach(title => keys.add(titleKey(title)));
      index.set(movie.year, keys);
    }
  });
  return index;
}

const indexTrusted = memoizeWeakTask((movies: Rows<Movie>) =>
  indexDerived(listOf(movies)),
);

const hasTitleIn = (movie: Movie, keys?: Set<string>) =>
  !!keys && titlesOf(movie).some(title => keys.has(titleKey(title)));
