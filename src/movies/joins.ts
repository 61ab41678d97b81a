/** When two ids are one movie, with nobody asked. */
import { rowsBy, type Rows } from '../lib/rows';
import type { Task } from '../lib/task';
import type { Movie } from '../model/movie';
import { directorsAgree } from './credits';
import { joinable, whoseIdsMayJoin } from './joinable';
import { isImdbId, isKeptApart, titleKey } from './movieId';
import { namesakes } from './titleIndex';

/**
 * Finds which of `movies` are another of the same title and year: one in the
 * first `trusted` collection that has any, or else the one among themselves
 * with an IMDb id. Any doubt joins nothing.
 */
export function* findJoins(
  movies: Movie[],
  trusted: Rows<Movie>[],
): Task<Rows<Movie>> {
  return yield* searchForJoins(yield* joinable(movies, trusted), trusted);
}

/** `findJoins`, with no movie ruled out first. */
export function* searchForJoins(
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
      const named = yield* namesakes(collection, title, year);
      const candidates = whoseIdsMayJoin(movie, named).filter(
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
