import type { Data } from '../model/data';
import type { ExchangeSession, Movie } from '../model/schemas';
import { copyOf, withRow, type Rows } from '../lib/rows';
import { eachInSteps, type Task } from '../lib/task';
import { partialMovie } from '../movies/movie';
import { createResolver } from '../movies/resolver';
import { reconcile } from '../movies/reconcile';
import { ratingsOf } from '../people/ratingsOf';
import type { ReceivedRating, Sender } from './payload';
import { withSession } from './session';

/** How far from ours an honest clock may be. */
const CLOCK_SKEW_MS = 10 * 60_000;

export interface Delivery {
  peer: Sender;
  ratings: readonly ReceivedRating[];
  session: ExchangeSession;
  now: number;
}

/** The data with a peer's ratings, their movies, the peer and the finished session. */
export function* merge(
  before: Data,
  catalogue: Rows<Movie>,
  delivery: Delivery,
): Task<Data> {
  const { peer, session, now } = delivery;
  const { peerId, alias } = peer;
  const { peerMovies, ratings } = yield* adoptMovies(
    before,
    catalogue,
    delivery.ratings,
  );
  // Movies are joined first, so that a rating meets its older self under any id.
  const data = yield* reconcile({ ...before, peerMovies }, catalogue);
  const { held, ...counts } = yield* upsert(data, catalogue, {
    ...delivery,
    ratings,
  });
  const firstSeen = Math.min(data.peers.get(peerId)?.firstSeen ?? now, now);

  return {
    ...data,
    peers: withRow(data.peers, peerId, {
      peerId,
      alias,
      firstSeen,
      lastSeen: now,
    }),
    peerRatings: withRow(data.peerRatings, peerId, held),
    ...withSession(data, {
      ...session,
      ...counts,
      peerId,
      state: 'done',
      endedAt: now,
      receivedCount: ratings.length,
    }),
  };
}

/** A peer's facts are used only for movies that this phone has never heard of. */
function* adoptMovies(
  data: Data,
  catalogue: Rows<Movie>,
  received: readonly ReceivedRating[],
) {
  const index = createResolver(catalogue, data);
  const movies = draftOf(data.peerMovies);
  const ratings: ReceivedRating[] = [];
  yield* eachInSteps(received, ({ movie, stars, updatedAt }) => {
    const id = index.canonicalId(movie);
    const { title, year, genres } = index.get(id) ?? movie;
    const facts = { id, title, year, genres };
    if (!movies.rows().has(id)) {
      movies.set(id, partialMovie(facts));
    }
    ratings.push({ movie: facts, stars, updatedAt });
  });
  return { peerMovies: movies.rows(), ratings };
}

/** The newer rating wins. Those missing from the delivery are kept. */
function* upsert(
  data: Data,
  catalogue: Rows<Movie>,
  { peer, ratings, session, now }: Delivery,
) {
  const index = createResolver(catalogue, data);
  const before = ratingsOf(data, peer.peerId);
  const held = draftOf(before);
  const updated = new Set<string>();
  // Such a time would outrank every later change, so only the stars can tell.
  const isFarAhead = (time: number) => time > now + CLOCK_SKEW_MS;

  yield* eachInSteps(ratings, ({ movie, stars, updatedAt }) => {
    const movieId = index.canonicalId(movie);
    const old = held.rows().get(movieId);
    if (
      old &&
      (isFarAhead(updatedAt) || isFarAhead(old.peerUpdatedAt)
        ? stars === old.stars
        : updatedAt <= old.peerUpdatedAt)
    ) {
      return;
    }
    held.set(movieId, {
      movieId,
      stars,
      peerUpdatedAt: isFarAhead(updatedAt) ? now - CLOCK_SKEW_MS : updatedAt,
      receivedSessionId: session.id,
    });
    if ((before.get(movieId)?.stars ?? stars) !== stars) {
      updated.add(movieId);
    } else {
      // Two of their rows can be one movie here, and the second can undo the first.
      updated.delete(movieId);
    }
  });
  return {
    held: held.rows(),
    newCount: held.rows().size - before.size,
    updatedCount: updated.size,
  };
}

/** Copies at the first change, so that a repeated exchange rewrites nothing. */
function draftOf<Row>(original: Rows<Row>) {
  let copy: Map<string, Row> | undefined;
  return {
    rows: (): Rows<Row> => copy ?? original,
    set: (key: string, row: Row) => (copy ??= copyOf(original)).set(key, row),
  };
}
