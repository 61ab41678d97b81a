/** The one writer of the owner's ratings. */
import { compact, uniq } from 'es-toolkit/array';
import { draftOf } from '../lib/rows';
import { eachInSteps, type Task } from '../lib/task';
import type { OwnData } from '../model/data';
import { oldestFirst, type MyRating, type Tombstone } from '../model/library';
import type { Profile } from '../model/owner';
import { lostMovie } from '../movies/movie';
import { isImdbId, derivedIdOf } from '../movies/movieId';
import {
  laterGiven,
  newVersion,
  sharingAfter,
  sharingOf,
  versionAfter,
  wasPrivate,
  type Sharing,
  type Update,
  type Version,
} from './ratingRules';

type Ratings = Pick<OwnData, 'ratings' | 'tombstones' | 'profile'>;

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
  const updatedAt = Math.max(now, data.profile.lastUpdatedAt + 1);
  const revised: MyRating[] = [];
  const movieAt = (id: string) => data.movies.get(id) ?? lostMovie(id);
  const pastOf = (id: string) => ratings.get(id) ?? tombstones.get(id);

  // Ratings leave first, because one may take an id that another is leaving.
  yield* eachInSteps(edits, leave);
  const hasPrivatePast = wasPrivate({
    ratings: ratings.rows(),
    tombstones: tombstones.rows(),
  });
  yield* eachInSteps(edits, arrive);
  return {
    ratings: ratings.rows(),
    tombstones: tombstones.rows(),
    profile: giveRevisions(revised, data.profile),
  };

  function leave(edit: RatingEdit) {
    const { movieId } = edit;
    const old = ratings.get(movieId);
    if (old && 'moveTo' in edit) {
      ratings.delete(movieId);
      // The deleted rating may have been of a namesake, which stays private.
      const staysPrivate =
        !old.shared && tombstones.get(movieId)?.shared === false;
      tombstones.put(
        movieId,
        staysPrivate ? { movieId, shared: false } : undefined,
      );
    } else if (old && 'remove' in edit) {
      ratings.delete(movieId);
      if (edit.remove === 'deleted') {
        tombstones.set(movieId, {
          movieId,
          name: derivedIdOf(movieAt(movieId)),
          shared: old.shared,
          ...sharedAsAny(old.sharedAs),
        });
      }
    }
  }

  function arrive(edit: RatingEdit) {
    if ('moveTo' in edit) {
      const rating = data.ratings.get(edit.movieId);
      const tombstone = data.tombstones.get(edit.movieId);
      if (rating) {
        moveRating(rating, edit.moveTo);
      } else if (tombstone) {
        moveTombstone(tombstone, edit.moveTo);
      }
    } else if (!('remove' in edit)) {
      update(edit);
    }
  }

  /** `revision` follows what a peer must learn. */
  function update(edit: Update) {
    const { movieId, sharedAs } = edit;
    const old = ratings.get(movieId);
    const past =
      !old && hasPrivatePast(movieAt(movieId), sharedAs)
        ? 'private'
        : old && sharingOf(old);
    const sharing = sharingAfter(past, edit);
    const version = versionAfter(old, edit, updatedAt);
    if (version && (version !== old || sharing !== past || edit.factsChanged)) {
      revise(movieId, version, sharing, sharedAs);
    }
  }

  /** Where two ratings meet, the later given wins and private wins. */
  function moveRating(moved: MyRating, to: string) {
    const met = ratings.get(to);
    const winner = met ? laterGiven(moved, met) : moved;
    const formerIds = isImdbId(moved.movieId)
      ? (moved.sharedAs ?? []).concat(moved.movieId)
      : moved.sharedAs;
    // A rating shared under a tombstone's own name was the owner's later choice.
    const name = tombstones.get(to)?.name ?? '';
    const isLater = !met && data.ratings.get(name)?.shared;
    const isOverruled = moved.shared
      ? !isLater && pastOf(to)?.shared === false
      : met || hasPrivatePast(movieAt(to), formerIds);
    revise(
      to,
      newVersion(winner.stars, winner, updatedAt),
      isOverruled ? 'private' : sharingOf(moved),
      formerIds,
    );
  }

  function moveTombstone(moved: Tombstone, to: string) {
    const met = tombstones.get(to);
    if (ratings.get(to)) {
      update({ movieId: to, sharedAs: moved.sharedAs, factsChanged: true });
    } else {
      tombstones.set(to, {
        ...(met ?? moved),
        movieId: to,
        shared: moved.shared && met?.shared !== false,
        ...sharedAsAny(moved.sharedAs, met?.sharedAs),
      });
    }
  }

  function revise(
    movieId: string,
    version: Version,
    sharing: Sharing,
    formerIds?: string[],
  ) {
    const shared = sharing === 'shared';
    const ownId = shared && !isImdbId(movieId) ? [movieId] : undefined;
    const rating = {
      movieId,
      stars: version.stars,
      revision: 0,
      ratedAt: version.ratedAt,
      updatedAt: version.updatedAt,
      shared,
      ...sharedAsAny(pastOf(movieId)?.sharedAs, formerIds, ownId),
      ...(version.givenAt && { givenAt: version.givenAt }),
      ...(sharing === 'privateByDefault' && { privateByDefault: true }),
    };
    ratings.set(movieId, rating);
    revised.push(rating);
  }
}

/** The highest revisions are sent first, so they go to the newest ratings. */
function giveRevisions(revised: MyRating[], before: Profile) {
  const profile = revised.length > 0 ? { ...before } : before;
  oldestFirst(revised).forEach(rating => {
    rating.revision = ++profile.lastRevision;
    profile.lastUpdatedAt = Math.max(profile.lastUpdatedAt, rating.updatedAt);
  });
  return profile;
}

const sharedAsAny = (...lists: (string[] | undefined)[]) =>
  lists.some(Boolean) ? { sharedAs: uniq(compact(lists).flat()) } : null;
