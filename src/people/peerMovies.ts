/** Which of this phone's movies each of a peer's ids means. */
import { compact, uniq } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';
import { changedKeys, draftOf, listOf, type Rows } from '../lib/rows';
import { eachInSteps, type Task } from '../lib/task';
import type { Data } from '../model/data';
import type { Movie } from '../model/movie';
import type { PeerRating } from '../model/people';
import { findJoins } from '../movies/joins';
import { ownResolver } from '../movies/resolver';

export const sentIdOf = (rating: PeerRating) => rating.sentAs ?? rating.movieId;

export const placeOf = (aliases: Data['peerMovieAliases'], sentId: string) =>
  aliases.get(sentId)?.movieId ?? sentId;

/** The rating under the id that this phone has for the movie sent as `sentId`. */
export function placed(
  {
    stars,
    peerUpdatedAt,
    receivedSessionId,
    previousStars,
  }: Omit<PeerRating, 'movieId'>,
  aliases: Data['peerMovieAliases'],
  sentId: string,
): PeerRating {
  const movieId = placeOf(aliases, sentId);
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
export const versionsOf = (held?: PeerRating): PeerRating[] =>
  held?.outranked
    ? [omit(held, ['outranked']), ...held.outranked]
    : compact([held]);

export const heldAsOne = (versions: PeerRating[]) =>
  versions.length > 1
    ? { ...versions[0]!, outranked: versions.slice(1) }
    : versions[0];

export const versionsApartFrom = (sentId: string, held?: PeerRating) =>
  versionsOf(held).filter(version => sentIdOf(version) !== sentId);

/**
 * Works the aliases out afresh, and moves peers' ratings to match. So a peer's
 * word never changes the owner's movie, and a correction or a larger catalogue
 * can part two ids again.
 */
export function* joinPeerMovies(
  data: Data,
  catalogue: Rows<Movie>,
): Task<Pick<Data, 'peerMovieAliases' | 'peerRatings'>> {
  const own = ownResolver(catalogue, data);
  const targets = new Map<string, Movie>();
  const unknown: Movie[] = [];
  yield* eachInSteps(listOf(data.peerMovies), movie => {
    const known = own.find(movie.id);
    if (!known) {
      unknown.push(movie);
    } else if (known.id !== movie.id) {
      targets.set(movie.id, known);
    }
  });
  (yield* findJoins(unknown, [catalogue, data.movies])).forEach((to, id) =>
    targets.set(id, to),
  );

  const before = data.peerMovieAliases;
  const draft = draftOf(before);
  before.forEach((_, id) => targets.has(id) || draft.delete(id));
  targets.forEach(({ id: movieId }, id) => {
    if (placeOf(before, id) !== movieId) {
      draft.set(id, { id, movieId });
    }
  });
  const aliases = draft.rows();
  const oldPlaces = uniq(
    changedKeys(before, aliases).map(id => placeOf(before, id)),
  );

  const peerRatings = draftOf(data.peerRatings);
  for (const [peerId, held] of oldPlaces.length > 0 ? data.peerRatings : []) {
    const ratings = draftOf(held);
    oldPlaces.forEach(ratings.delete);
    oldPlaces
      .flatMap(id => versionsOf(held.get(id)))
      .forEach(old => {
        const rating = placed(old, aliases, sentIdOf(old));
        const versions = versionsOf(ratings.get(rating.movieId))
          .concat(rating)
          .sort((a, b) => b.peerUpdatedAt - a.peerUpdatedAt);
        ratings.put(rating.movieId, heldAsOne(versions));
      });
    peerRatings.set(peerId, ratings.rows());
    yield;
  }
  return { peerMovieAliases: aliases, peerRatings: peerRatings.rows() };
}
