import { isEqual } from 'es-toolkit/predicate';
import { changedKeys, draftOf, type Rows } from '../lib/rows';
import { mapInSteps, type Task } from '../lib/task';
import type { OwnData } from '../model/data';
import { derivedIdOf } from '../movies/movieId';
import { editRatings, type RatingEdit } from './editRatings';
import { whenGiven } from './ratingRules';

/** The owner's data on either side of a change. */
export interface Receipt {
  before: OwnData;
  after: OwnData;
}

/** Takes a change back, and leaves alone whatever the owner has done since. */
export function* undo(
  data: OwnData,
  receipt: Receipt,
  now: number,
): Task<Partial<OwnData>> {
  const { before, after } = receipt;
  const same = sameIn(data, after);

  const movieAliases = reverted(
    state => state.movieAliases,
    id => same.stars(id) && same.id(id) && same.presence(id),
  ).rows();
  // A movie that the change added goes by itself, once it is on no list.
  const movies = reverted(
    state => state.movies,
    id => before.movies.has(id) && same.stars(id) && same.facts(id),
  );
  yield;
  const rated = ratedBy(receipt);
  const areRatingsAsLeft = rated.every(
    id => data.ratings.get(id) === after.ratings.get(id),
  );
  const edits = yield* mapInSteps(rated.filter(same.stars), revertedRating);
  return {
    ...(yield* editRatings({ ...data, movies: movies.rows() }, edits, now)),
    watchlist: revertedList(state => state.watchlist, idIn),
    hidden: revertedList(state => state.hidden, idIn),
    diary: revertedList(state => state.diary),
    importMatches: revertedList(state => state.importMatches),
    unanswered: reverted(state => state.unanswered).rows(),
    movies: movies.rows(),
    movieAliases,
  };

  function reverted<Row>(
    rowsIn: (state: OwnData) => Rows<Row>,
    mayRevert = (_: string) => true,
  ) {
    const rows = draftOf(rowsIn(data));
    changedKeys(rowsIn(before), rowsIn(after))
      .filter(mayRevert)
      .forEach(key => rows.put(key, rowsIn(before).get(key)));
    return rows;
  }

  /** A rating that the change added leaves a tombstone only if it has a past of its own. */
  function revertedRating(id: string): RatingEdit {
    const was = before.ratings.get(id);
    if (was) {
      // The owner may have chosen privacy while it was under another id.
      const isUndecided = after.ratings.has(id) || areRatingsAsLeft;
      return broughtBack(
        isUndecided ? was : { ...was, privateByDefault: false },
      );
    }
    const added = after.ratings.get(id);
    const isAsGiven = data.ratings.get(id) === added && !added?.givenAt;
    const movieId = idIn({ movieAliases }, id);
    return { movieId, remove: isAsGiven ? 'undone' : 'deleted' };
  }

  /** `keyIn` follows a list's keys through joins, where they are movie ids. */
  function revertedList<Row extends { movieId: string }>(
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
        const row = followingMove(was, rowIn(after, key), rowIn(data, key));
        rows.set(keyIn({ movieAliases }, key), broughtBack(row));
      }
    });
    return rows.rows();
  }

  /** The row under its movie's present id. Its movie is saved again too. */
  function broughtBack<Row extends { movieId: string }>(row: Row): Row {
    const movieId = idIn({ movieAliases }, row.movieId);
    if (!movies.get(movieId)) {
      movies.put(row.movieId, before.movies.get(row.movieId));
    }
    return movieId === row.movieId ? row : { ...row, movieId };
  }
}

/**
 * Half of a correction, join or deletion cannot be taken back without loss. So
 * it stands after a restore, after new stars, or once its old name is in use.
 */
export function isPastUndoing(data: OwnData, receipt: Receipt) {
  const { before, after } = receipt;
  const same = sameIn(data, after);
  const namesSavedSince = new Set(
    changedKeys(after.movies, data.movies)
      .flatMap(id => data.movies.get(id) ?? [])
      .map(derivedIdOf),
  );
  const isNameInUse = (id: string) =>
    namesSavedSince.has(derivedIdOf(before.movies.get(id)!));
  const gone = changedKeys(before.movies, after.movies).filter(
    id => !after.movies.has(id),
  );
  return (
    gone.length > 0 &&
    (data.profile.epoch !== after.profile.epoch ||
      !ratedBy(receipt).every(same.stars) ||
      !gone.every(same.id) ||
      gone.some(isNameInUse))
  );
}

/** What of a movie is the same in two states. */
function sameIn(a: OwnData, b: OwnData) {
  const by = (read: (state: OwnData, id: string) => unknown) => (id: string) =>
    read(a, id) === read(b, id);
  return {
    id: by(idIn),
    stars: by(starsIn),
    facts: by(({ movies }, id) => movies.get(id)),
    presence: by(({ movies }, id) => movies.has(id)),
  };
}

const idIn = ({ movieAliases }: Pick<OwnData, 'movieAliases'>, id: string) =>
  movieAliases.get(id)?.movieId ?? id;

function starsIn(state: OwnData, id: string) {
  const rating = state.ratings.get(idIn(state, id));
  return rating && `${rating.stars} ${whenGiven(rating)}`;
}

const ratedBy = ({ before, after }: Receipt) =>
  changedKeys(before.ratings, after.ratings).filter(
    id =>
      before.ratings.get(id)?.updatedAt !== after.ratings.get(id)?.updatedAt,
  );

/** A join may have given the row another movie id since. */
const isSameRow = (a?: object, b?: object) =>
  a === b ||
  (!!a && !!b && isEqual({ ...a, movieId: '' }, { ...b, movieId: '' }));

/** A row that has gone to another movie since the change stays with that movie. */
const followingMove = <Row extends { movieId: string }>(
  was: Row,
  left?: Row,
  is?: Row,
): Row =>
  is && is.movieId !== left?.movieId ? { ...was, movieId: is.movieId } : was;
