/** Quick ways to rule out a join, since the search for one is slow. */
import { memoizeWeakTask } from '../lib/memoize';
import { listOf, type Rows } from '../lib/rows';
import { eachInSteps, type Task } from '../lib/task';
import type { Movie } from '../model/movie';
import { isImdbId, titleKey } from './movieId';
import { titlesOf } from './titleIndex';

/** Two IMDb ids are two movies. */
export const whoseIdsMayJoin = (movie: Movie, others: Movie[]) =>
  isImdbId(movie.id) ? others.filter(({ id }) => !isImdbId(id)) : others;

/** False only if it can be none of these movies of its year. */
export function couldJoinAny(movie: Movie, ofYear: Movie[]) {
  const keys = new Set(titlesOf(movie).map(titleKey));
  return whoseIdsMayJoin(movie, ofYear).some(
    other => other.id !== movie.id && hasTitleIn(other, keys),
  );
}

/** Those of `movies` with a derived id, or a namesake that has one. Few movies do. */
export function* joinable(
  movies: Movie[],
  trusted: Rows<Movie>[],
): Task<Movie[]> {
  if (movies.length === 0) {
    return [];
  }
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
