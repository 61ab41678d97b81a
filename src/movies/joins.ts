/** When two ids are one movie, with nobody asked. */
import { memoizeWeakTask } from '../lib/memoize';
import { listOf, rowsBy, type Rows } from '../lib/rows';
import { eachInSteps, type Task } from '../lib/task';
import type { Movie } from '../model/movie';
import { directorsAgree } from './credits';
import { isImdbId, isKeptApart, titleKey } from './movieId';
import { namesakes, titlesOf } from './titleIndex';

/** Two IMDb ids are two movies, so a movie that has one can only be one of these. */
export const withoutImdbIds = memoizeWeakTask(function* (
  movies: Rows<Movie>,
): Task<Rows<Movie>> {
  const kept = new Map<string, Movie>();
  yield* eachInSteps(
    listOf(movies),
    movie => isImdbId(movie.id) || kept.set(movie.id, movie),
  );
  return kept;
});

/**
 * Finds which of `movies` are another of the same title and year: one in the
 * first `trusted` collection that has any, or else the one among themselves
 * with an IMDb id. Any doubt joins nothing.
 */
export function* findJoins(
  movies: Movie[],
  trusted: Rows<Movie>[],
): Task<Rows<Movie>> {
  const identified = rowsBy(
    movies.filter(({ id }) => isImdbId(id)),
    'id',
  );

  function* targetOf(movie: Movie): Task<Movie | undefined> {
    const { title, year } = movie;
    const hasId = isImdbId(movie.id);
    const rivals = yield* namesakes(identified, title, year);
    if (isKeptApart(movie.id) || (hasId && rivals.length > 1)) {
      return undefined;
    }
    for (const collection of trusted) {
      const among = hasId ? yield* withoutImdbIds(collection) : collection;
      const candidates = (yield* namesakes(among, title, year)).filter(
        ({ id }) => !isKeptApart(id),
      );
      if (candidates.length > 0) {
        return theOneMeant(movie, candidates);
      }
    }
    const rival = !hasId && rivals.length === 1 && theOneMeant(movie, rivals);
    return rival ? ((yield* targetOf(rival)) ?? rival) : undefined;
  }

  const joins = new Map<string, Movie>();
  for (const movie of movies) {
    const target = yield* targetOf(movie);
    if (target) {
      joins.set(movie.id, target);
    }
    yield;
  }
  return joins;
}

/** False only if `findJoins` could pair it with none of these movies of its year. */
export function couldJoinAny(movie: Movie, ofYear: readonly Movie[]) {
  const hasId = isImdbId(movie.id);
  const keys = titlesOf(movie).map(titleKey);
  return ofYear.some(
    other =>
      other.id !== movie.id &&
      !(hasId && isImdbId(other.id)) &&
      titlesOf(other).some(title => keys.includes(titleKey(title))),
  );
}

/** Of some namesakes, the only one by that director, or the only one whose main title it is. */
export function theOneMeant(
  facts: Pick<Movie, 'title' | 'director'>,
  candidates: Movie[],
) {
  const possible = candidates.filter(movie => directorsAgree(movie, facts));
  const meant =
    possible.length > 1
      ? possible.filter(
          ({ title }) => titleKey(title) === titleKey(facts.title),
        )
      : possible;
  return meant.length === 1 ? meant[0] : undefined;
}
