import { isEqual } from 'es-toolkit/predicate';
import { changedKeys, draftOf, type Rows } from '../lib/rows';
import { mapInSteps, type Task } from '../lib/task';
import type { OwnData } from '../model/data';
import type { MyRating } from '../model/library';
import { nameOf } from '../movies/movieId';
import { editRatings, type RatingEdit } from './editRatings';
import { whenGiven } from './ratingRules';

/** The owner's data on either side of a change. */
export interface Receipt {
  before: OwnData;
  after: OwnData;
}

const idIn = ({ movieAliases }: Pick<OwnData, 'movieAliases'>, id: string) =>
  movieAliases.get(id)?.movieId ?? id;

const ratingIn = (state: OwnData, id: string) =>
  state.ratings.get(idIn(state, id));

const starsOf = (rating?: MyRating) =>
  rating && `${rating.stars} ${whenGiven(rating)}`;

const sameStarsIn = (a: OwnData, b: OwnData) => (id: string) =>
  starsOf(ratingIn(a, id)) === starsOf(ratingIn(b, id));

const ratedBy = ({ before, after }: Receipt) =>
  changedKeys(before.ratings, after.ratings).filter(
    id =>
      before.ratings.get(id)?.updatedAt !== after.ratings.get(id)?.updatedAt,
  );

/**
 * Half of a correction, join or deletion cannot be taken back without loss. So
 * it stands once its stars have changed again, or its old name is in use.
 */
export function isPastUndoing(data: OwnData, receipt: Receipt) {
  const { before, after } = receipt;
  const savedSince = changedKeys(after.movies, data.movies).flatMap(
    id => data.movies.get(id) ?? [],
  );
  return changedKeys(before.movies, after.movies)
    .filter(id => !after.movies.has(id))
    .some(
      id =>
        !ratedBy(receipt).every(sameStarsIn(data, after)) ||
        idIn(data, id) !== idIn(after, id) ||
        savedSince.map(nameOf).includes(nameOf(before.movies.get(id)!)),
    );
}

/** Takes a change back, and leaves alone whatever the owner has done since. */
export function* undo(
  data: OwnData,
  receipt: Receipt,
  now: number,
): Task<Partial<OwnData>> {
  const { before, after } = receipt;
  const hasSameStars = sameStarsIn(data, after);

  const aliases = draftOf(data.movieAliases);
  changedKeys(before.movieAliases, after.movieAliases)
    .filter(
      id =>
        hasSameStars(id) &&
        idIn(data, id) === idIn(after, id) &&
        data.movies.has(id) === after.movies.has(id),
    )
    .forEach(id => aliases.put(id, before.movieAliases.get(id)));
  const movieAliases = aliases.rows();
  const idNow = (id: string) => idIn({ movieAliases }, id);

  const movies = draftOf(data.movies);
  function bringBack<Row extends { movieId: string }>(row: Row): Row {
    const movieId = idNow(row.movieId);
    if (!movies.get(movieId)) {
      movies.put(row.movieId, before.movies.get(row.movieId));
    }
    return movieId === row.movieId ? row : { ...row, movieId };
  }

  /** `keyIn` follows a list's keys through joins, where they are movie ids. */
  function reverted<Row extends { movieId: string }>(
    listIn: (state: OwnData) => Rows<Row>,
    keyIn: typeof idIn = (_, key) => key,
  ) {
    const rowIn = (state: OwnData, key: string) =>
      listIn(state).get(keyIn(state, key));
    const keys = changedKeys(listIn(before), listIn(after)).filter(key =>
      isSameRow(rowIn(data, key), rowIn(after, key)),
    );
    const rows = draftOf(listIn(data));
    keys.forEach(key => rows.delete(keyIn({ movieAliases }, key)));
    keys.forEach(key => {
      const was = listIn(before).get(key);
      if (was) {
        rows.set(keyIn({ movieAliases }, key), bringBack(was));
      }
    });
    return rows.rows();
  }

  // A movie that the change added goes by itself, once it is on no list.
  changedKeys(before.movies, after.movies)
    .filter(id => before.movies.has(id) && hasSameStars(id))
    .filter(id => data.movies.get(id) === after.movies.get(id))
    .forEach(id => movies.put(id, before.movies.get(id)));
  const unanswered = draftOf(data.unanswered);
  changedKeys(before.unanswered, after.unanswered).forEach(id =>
    unanswered.put(id, before.unanswered.get(id)),
  );
  yield;

  const edits = yield* mapInSteps(
    ratedBy(receipt).filter(hasSameStars),
    (id): RatingEdit => {
      const was = before.ratings.get(id);
      const added = after.ratings.get(id);
      const isAsGiven = data.ratings.get(id) === added && !added?.givenAt;
      return was
        ? bringBack(was)
        : { movieId: idNow(id), remove: isAsGiven ? 'undone' : 'deleted' };
    },
  );
  return {
    ...(yield* editRatings({ ...data, movies: movies.rows() }, edits, now)),
    watchlist: reverted(state => state.watchlist, idIn),
    hidden: reverted(state => state.hidden, idIn),
    diary: reverted(state => state.diary),
    importMatches: reverted(state => state.importMatches),
    unanswered: unanswered.rows(),
    movies: movies.rows(),
    movieAliases,
  };
}

/** A join may have given the row another movie id since. */
const isSameRow = (a?: object, b?: object) =>
  a === b ||
  (!!a && !!b && isEqual({ ...a, movieId: '' }, { ...b, movieId: '' }));
