/** Builders that put a past on a phone without acting it out. Pass them to `changeAll`. */
import { v4 as uuid, v5 as uuidOfName } from 'uuid';
import { peerIdOf } from '../../src/people/identity';
import type { Data } from '../../src/model/data';
import type { ExchangeSession } from '../../src/model/people';
import type { Identity } from '../../src/model/owner';
import type { Movie } from '../../src/model/movie';
import { copyOf, withRow } from '../../src/lib/rows';
import { partialMovie } from '../../src/movies/movie';

export interface Opinion {
  movie: Movie;
  stars: number;
  shared?: boolean;
  at?: number;
}

/** The sample people can be met for real, so their IDs have keys behind them. */
export const sampleIdentities = new Map<string, Identity>(
  'Kestrel Wren Juniper Agnès Bruno Chantal Idris Yasujiro'
    .split(' ')
    .map((alias, at) => [alias, { secretKey: `${at + 1}`.repeat(64) }]),
);

export function peerIdFor(alias: string) {
  const identity = sampleIdentities.get(alias);
  return identity ? peerIdOf(identity) : uuidOfName(alias, uuidOfName.URL);
}

export function withRatings(data: Data, opinions: Opinion[]): Data {
  const ratings = copyOf(data.ratings);
  const movies = copyOf(data.movies);
  const profile = { ...data.profile };
  opinions.forEach(({ movie, stars, shared = true, at = Date.now() }) => {
    movies.set(movie.id, partialMovie(movie));
    profile.lastUpdatedAt = Math.max(profile.lastUpdatedAt, at);
    ratings.set(movie.id, {
      movieId: movie.id,
      stars,
      revision: ++profile.lastRevision,
      ratedAt: at,
      updatedAt: at,
      shared,
    });
  });
  return { ...data, ratings, movies, profile };
}

export interface Meeting extends Partial<ExchangeSession> {
  alias: string;
  opinions?: Opinion[];
}

export function withMeetings(data: Data, meetings: Meeting[]): Data {
  const peerRatings = copyOf(data.peerRatings);
  const peerMovies = copyOf(data.peerMovies);
  const sessions = copyOf(data.sessions);
  let { peers } = data;
  meetings.forEach(({ alias, opinions = [], ...given }) => {
    const { id = uuid(), startedAt = Date.now() } = given;
    const peerId = peerIdFor(alias);
    const held = copyOf(peerRatings.get(peerId) ?? new Map());
    const before = held.size;
    opinions.forEach(
      ({
        movie: { id: movieId, title, year, genres },
        stars,
        at = startedAt,
      }) => {
        if (held.get(movieId)?.stars !== stars) {
          held.set(movieId, {
            movieId,
            stars,
            peerUpdatedAt: at,
            receivedSessionId: id,
          });
        }
        if (!peerMovies.has(movieId)) {
          peerMovies.set(
            movieId,
            partialMovie({ id: movieId, title, year, genres }),
          );
        }
      },
    );
    peerRatings.set(peerId, held);
    const { firstSeen = startedAt, lastSeen = startedAt } =
      peers.get(peerId) ?? {};
    peers = withRow(peers, peerId, {
      peerId,
      alias,
      firstSeen: Math.min(firstSeen, startedAt),
      lastSeen: Math.max(lastSeen, startedAt),
    });
    sessions.set(id, {
      id,
      peerId,
      startedAt,
      endedAt: startedAt + 20_000,
      state: 'done',
      sentCount: data.ratings.size,
      receivedCount: opinions.length,
      newCount: held.size - before,
      updatedCount: 0,
      lat: null,
      lon: null,
      placeLabel: null,
      deliveryConfirmed: true,
      error: null,
      ...given,
    });
  });
  return { ...data, peers, peerRatings, peerMovies, sessions };
}
