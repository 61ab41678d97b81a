/** The one writer of the owner's ratings. */
import { union } from 'es-toolkit/array';
import { once } from 'es-toolkit/function';
import { compareMoments } from '../lib/dates';
import { draftOf } from '../lib/rows';
import { eachInSteps, type Task } from '../lib/task';
import type { OwnData } from '../model/data';
import { oldestFirst, type MyRating, type Tombstone } from '../model/library';
import { isImdbId } from '../movies/movieId';

type Ratings = Pick<OwnData, 'ratings' | 'tombstones'>;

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
  /** `undone` leaves no tombstone, as if the stars had never been given. */
  | { movieId: string; remove: 'deleted' | 'undone' }
  | { movieId: string; moveTo: string };

export function* editRatings(
  data: Ratings & Pick<OwnData, 'profile'>,
  edits: readonly RatingEdit[],
  now: number,
): Task<typeof data> {
  const ratings = draftOf(data.ratings);
  const tombstones = draftOf(data.tombstones);
  const nextUpdatedAt = Math.max(now, data.profile.lastUpdatedAt + 1);
  const revised: MyRating[] = [];

  // Ratings leave first, because one may take an id that another is leaving.
  yield* eachInSteps(edits, edit => {
    const old = ratings.get(edit.movieId);
    if (old && ('remove' in edit || 'moveTo' in edit)) {
      ratings.delete(old.movieId);
      if ('moveTo' in edit || edit.remove === 'deleted') {
        tombstones.set(old.movieId, tombstoneOf(old));
      }
    }
  });
  const staysPrivate = wasPrivate({
    ratings: ratings.rows(),
    tombstones: tombstones.rows(),
  });

  function update(edit: Update, isNewVersion = false) {
    const { movieId } = edit;
    const old = ratings.get(movieId);
    const past = old ?? tombstones.get(movieId);
    const stars = edit.stars ?? old?.stars;
    const mayShare =
      edit.ownersChoice || (old ? old.shared : !staysPrivate(movieId));
    const shared = mayShare && (edit.shared ?? old?.shared ?? false);
    // A rating put back just as it was removed is the version that peers hold.
    const isSameVersion =
      past &&
      !isNewVersion &&
      stars === ((old ?? data.ratings.get(movieId))?.stars ?? stars) &&
      (old || past.updatedAt === edit.updatedAt);
    if (
      !stars ||
      (isSameVersion && old?.shared === shared && !edit.factsChanged)
    ) {
      return;
    }
    const ownId = shared && !isImdbId(movieId) ? [movieId] : undefined;
    const rating = {
      movieId,
      stars,
      revision: 0,
      ratedAt: (old && isSameVersion ? old : edit).ratedAt ?? null,
      updatedAt: isSameVersion ? past.updatedAt : nextUpdatedAt,
      shared,
      ...sharedAsAny(past?.sharedAs, edit.sharedAs, ownId),
    };
    ratings.set(movieId, rating);
    revised.push(rating);
    if (!old && data.ratings.has(movieId)) {
      tombstones.delete(movieId);
    }
  }

  /** Where two ratings meet, the later given wins and private wins. */
  function move(from: string, movieId: string) {
    const moved = data.ratings.get(from);
    const buried = data.tombstones.get(from);
    const met = ratings.get(movieId);
    const past = met ?? tombstones.get(movieId);
    if (moved && past) {
      const { stars, ratedAt } = laterGiven(moved, met ?? moved);
      // Peers may hold other stars under the new id, and must see these as later.
      update({ ...moved, movieId, stars, ratedAt }, true);
    } else if (moved) {
      ratings.set(movieId, moved);
      update({ movieId, factsChanged: true });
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

/** Tells whether an unrated movie's last rating was private, under this id or a later one. */
export function wasPrivate({ ratings, tombstones }: Ratings) {
  const formerIds = once(() => {
    const ids = new Set<string>();
    const add = ({ shared, sharedAs }: Tombstone) =>
      shared || sharedAs?.forEach(id => ids.add(id));
    ratings.forEach(add);
    tombstones.forEach((tombstone, id) => ratings.has(id) || add(tombstone));
    return ids;
  });
  return (movieId: string) =>
    tombstones.get(movieId)?.shared === false ||
    (!isImdbId(movieId) && formerIds().has(movieId));
}

/** Stars tapped here go by `updatedAt`, which no clock sets back. A file's go by its day. */
function laterGiven(a: MyRating, b: MyRating) {
  const bothTapped = [a, b].every(({ ratedAt }) => typeof ratedAt === 'number');
  const lead = bothTapped ? 0 : compareMoments(a.ratedAt ?? 0, b.ratedAt ?? 0);
  return (lead || a.updatedAt - b.updatedAt || a.revision - b.revision) > 0
    ? a
    : b;
}

const tombstoneOf = ({ movieId, updatedAt, shared, sharedAs }: MyRating) => ({
  movieId,
  updatedAt,
  shared,
  ...sharedAsAny(sharedAs),
});

const sharedAsAny = (...lists: (string[] | undefined)[]) =>
  lists.some(Boolean)
    ? {
        sharedAs: lists.reduce<string[]>(
          (all, ids) => union(all, ids ?? []),
          [],
        ),
      }
    : null;
