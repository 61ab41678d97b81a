/**
 * A peer's rating is held under this phone's id for the movie, which need not
 * be the id that it was sent as. Two of their ids can be one movie here, so a
 * held rating has a version for each.
 */
import { omit } from 'es-toolkit/object';
import type { Data } from '../model/data';
import type { PeerRating } from '../model/people';

export const sentIdOf = (rating: PeerRating) => rating.sentAs ?? rating.movieId;

export const localIdOf = (aliases: Data['peerMovieAliases'], sentId: string) =>
  aliases.get(sentId)?.movieId ?? sentId;

/** The rating under the id that this phone has for the movie sent as `sentId`. */
export function underLocalId(
  {
    stars,
    peerUpdatedAt,
    receivedSessionId,
    previousStars,
  }: Omit<PeerRating, 'movieId'>,
  aliases: Data['peerMovieAliases'],
  sentId: string,
): PeerRating {
  const movieId = localIdOf(aliases, sentId);
  const rating: PeerRating = {
    movieId,
    stars,
    peerUpdatedAt,
    receivedSessionId,
  };
  if (movieId !== sentId) {
    rating.sentAs = sentId;
  }
  if (previousStars) {
    rating.previousStars = previousStars;
  }
  return rating;
}

/** A held rating and those that it outranks, the latest first. */
export function versionsOf(held?: PeerRating): PeerRating[] {
  if (held?.outranked) {
    return [omit(held, ['outranked']), ...held.outranked];
  }
  return held ? [held] : [];
}

export const heldAsOne = (versions: PeerRating[]) =>
  versions.length > 1
    ? { ...versions[0]!, outranked: versions.slice(1) }
    : versions[0];

export const versionsApartFrom = (sentId: string, held?: PeerRating) =>
  versionsOf(held).filter(version => sentIdOf(version) !== sentId);
