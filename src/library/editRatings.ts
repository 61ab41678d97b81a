/** The one writer of the owner's ratings. */
import { union } from 'es-toolkit/array';
import { once } from 'es-toolkit/function';
import { compareMoments } from '../lib/dates';
import { draftOf } from '../lib/rows';
import { eachInSteps, type Task } from '../lib/task';
import type { OwnData } from '../model/data';
import { oldestFirst, type MyRating, type Tombstone } from '../model/library';
import { lostMovie, type MovieName } from '../movies/movie';
import { isImdbId, nameOf } from '../movies/movieId';

type Ratings = Pick<OwnData, 'ratings' | 'tombstones' | 'profile'>;

/** What it leaves out stays as it is. */
interface Update extends Partial<Omit<MyRating, 'revision'>> {
  movieId: string;
  /** The owner chose `shared` for this very rating. Nothing else shares a private one. */
  ownersChoice?: boolean;
  /** The movie's id, title, year or genres have changed. */
  factsChanged?: boolean;
}

export type RatingEdit =
  | Update
  /** `undone` also takes back the choice to keep it private. */
  | { movieId: string; remove: 'deleted' | 'undone' }
  | { movieId: string; moveTo: string };

/** `data.movies` names the movies of the ratings that leave and of those that arrive. */
export function* editRatings(
  data: Ratings & Pick<OwnData, 'movies'>,
  edits: readonly RatingEdit[],
  now: number,
): Task<Ratings> {
  const ratings = draftOf(data.ratings);
  const tombstones = draftOf(data.tombstones);
  const nextUpdatedAt = Math.max(now, data.profile.lastUpdatedAt + 1);
  const revised: MyRating[] = [];
  const movieAt = (id: string) => data.movies.get(id) ?? lostMovie(id);

  // Ratings leave first, because one may take an id that another is leaving.
  yield* eachInSteps(edits, edit => {
    const { movieId } = edit;
    const old = ratings.get(movieId);
    if (old && ('remove' in edit || 'moveTo' in edit)) {
      ratings.delete(movieId);
      if ('moveTo' in edit) {
        tombstones.delete(movieId);
      } else if (edit.remove === 'deleted') {
        tombstones.set(movieId, {
          movieId,
          name: nameOf(movieAt(movieId)),
          shared: old.shared,
          ...sharedAsAny(old.sharedAs),
        });
      }
    }
  });
  const staysPrivate = wasPrivate({
    ratings: ratings.rows(),
    tombstones: tombstones.rows(),
  });

  function update(edit: Update, hasMoved = false) {
    const { movieId } = edit;
    const old = ratings.get(movieId);
    const stars = edit.stars ?? old?.stars;
    const mayShare = () =>
      old ? old.shared : !staysPrivate(movieAt(movieId), edit.sharedAs);
    const shared =
      !!(edit.shared ?? old?.shared) &&
      (edit.ownersChoice || hasMoved || mayShare());
    // Peers may hold other stars under a new id, and must see these as later.
    const kept = !hasMoved && old?.stars === stars ? old : undefined;
    // Any word on its sharing ends the default, as does a private past or a second rating.
    const byDefault =
      !shared &&
      (old ? old.privateByDefault && !hasMoved : mayShare()) &&
      (edit.privateByDefault ?? (old && edit.shared === undefined));
    const isSame =
      kept?.shared === shared && !kept.privateByDefault === !byDefault;
    if (!stars || (isSame && !edit.factsChanged)) {
      return;
    }
    const past = old ?? tombstones.get(movieId);
    const ownId = shared && !isImdbId(movieId) ? [movieId] : undefined;
    const givenAt = kept ? kept.givenAt : (edit.givenAt ?? edit.updatedAt);
    const rating = {
      movieId,
      stars,
      revision: 0,
      ratedAt: (kept ?? edit).ratedAt ?? null,
      updatedAt: kept?.updatedAt ?? nextUpdatedAt,
      shared,
      ...sharedAsAny(past?.sharedAs, edit.sharedAs, ownId),
      ...(givenAt && { givenAt }),
      ...(byDefault && { privateByDefault: true }),
    };
    ratings.set(movieId, rating);
    revised.push(rating);
  }

  /** Where two ratings meet, the later given wins and private wins. */
  function move(from: string, movieId: string) {
    const moved = data.ratings.get(from);
    const buried = data.tombstones.get(from);
    const met = ratings.get(movieId);
    const past = met ?? tombstones.get(movieId);
    if (moved) {
      const winner = laterGiven(moved, met ?? moved);
      const oldIds = sharedAsAny(
        moved.sharedAs,
        isImdbId(from) ? [from] : undefined,
      );
      const shared = moved.shared && past?.shared !== false;
      update({ ...winner, ...oldIds, movieId, shared }, true);
    } else if (buried && met) {
      update({ movieId, sharedAs: buried.sharedAs, factsChanged: true });
    } else if (buried) {
      tombstones.set(movieId, {
        ...(past ?? buried),
        movieId,
        shared: buried.shared && past?.shared !== false,
        ...sharedAsAny(buried.sharedAs, past?.sharedAs),
      });
    }
  }

  yield* eachInSteps(edits, edit => {
    if ('moveTo' in edit) {
      move(edit.movieId, edit.moveTo);
    } else if (!('remove' in edit)) {
      update(edit);
    }
  });

  // The highest revisions are sent first, so they go to the newest ratings.
  const profile = revised.length > 0 ? { ...data.profile } : data.profile;
  oldestFirst(revised).forEach(rating => {
    rating.revision = ++profile.lastRevision;
    profile.lastUpdatedAt = Math.max(profile.lastUpdatedAt, rating.updatedAt);
  });
  return { ratings: ratings.rows(), tombstones: tombstones.rows(), profile };
}

/**
 * Tells whether an unrated movie's last rating was private: under this id, under
 * another id of the same `name`, or on either side of a correction.
 */
export function wasPrivate({ ratings, tombstones }: Omit<Ratings, 'profile'>) {
  const privateNames = once(() => {
    const names = new Set<string>();
    const add = ({ movieId, shared, sharedAs = [], name }: Tombstone) =>
      shared ||
      sharedAs.concat(movieId, name ?? []).forEach(id => names.add(id));
    ratings.forEach(rating => rating.sharedAs && add(rating));
    tombstones.forEach((tombstone, id) => ratings.has(id) || add(tombstone));
    return names;
  });
  return (movie: MovieName, formerIds: string[] = []) =>
    formerIds
      .concat(movie.id, nameOf(movie))
      .some(id => ratings.get(id)?.shared === false || privateNames().has(id));
}

export const whenGiven = ({ givenAt, updatedAt }: MyRating) =>
  givenAt ?? updatedAt;

/** Stars tapped here go by `whenGiven`, which no clock sets back. A file's go by its day. */
export function laterGiven(a: MyRating, b: MyRating) {
  const bothTapped = [a, b].every(({ ratedAt }) => typeof ratedAt === 'number');
  const lead = bothTapped ? 0 : compareMoments(a.ratedAt ?? 0, b.ratedAt ?? 0);
  return (lead || whenGiven(a) - whenGiven(b) || a.revision - b.revision) > 0
    ? a
    : b;
}

const sharedAsAny = (...lists: (string[] | undefined)[]) =>
  lists.some(Boolean)
    ? {
        sharedAs: lists.reduce<string[]>(
          (all, ids) => union(all, ids ?? []),
          [],
        ),
      }
    : null;
