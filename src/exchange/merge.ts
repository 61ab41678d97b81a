import { omit } from 'es-toolkit/object';
import { draftOf, listOf, withRow, type Rows } from '../lib/rows';
import { eachInSteps, type Task } from '../lib/task';
import type { Data } from '../model/data';
import type { Movie } from '../model/movie';
import type { ExchangeSession, Peer, PeerRating } from '../model/people';
import { hasSameSentFacts, partialMovie } from '../movies/movie';
import {
  heldAsOne,
  underLocalId,
  localIdOf,
  sentIdOf,
  versionsApartFrom,
  versionsOf,
} from '../people/heldRating';
import { joinPeerMovies } from '../people/peerMovies';
import { ratingsOf } from '../people/ratingsOf';
import { fail } from './channel/channelError';
import { countIntact } from './cursor';
import type { ProvedPeer, Received } from './payload';
import { withSession } from './session';

/** How far from ours an honest clock may be. */
const CLOCK_SKEW_MS = 10 * 60_000;

/** A rating stored with such a time would outrank its sender's later changes. */
export const isFarAhead = (time: number, now: number) =>
  time > now + CLOCK_SKEW_MS;

/** What one person may have stored here. `chars` counts their movies outside the catalogue. */
const PEER_LIMITS = { ratings: 50_000, chars: 2_000_000 };

interface Delivery extends Received {
  peer: ProvedPeer;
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
  const { peerId } = peer;
  const adopted = {
    ...before,
    peerMovies: yield* adoptMovies(before, catalogue, delivery),
  };
  // Movies are joined first, so that a rating meets its older self under any id.
  const data =
    adopted.peerMovies === before.peerMovies
      ? before
      : { ...adopted, ...(yield* joinPeerMovies(adopted, catalogue)) };
  const { held, ...counts } = yield* upsert(data, delivery);
  yield* checkLimits(held, data.peerMovies, catalogue);

  const merged = {
    ...data,
    peerRatings: withRow(data.peerRatings, peerId, held),
    ...withSession(data, {
      ...session,
      ...counts,
      peerId,
      state: 'done',
      endedAt: now,
      receivedCount: delivery.ratings.length,
      ...(delivery.remaining > 0 && { remainingCount: delivery.remaining }),
    }),
  };
  const peerMovies = draftOf(merged.peerMovies);
  delivery.formerIds
    .filter(id => !isRatedAs(merged, id))
    .forEach(peerMovies.delete);
  const after = { ...merged, peerMovies: peerMovies.rows() };
  const row = yield* updatedPeer(after, delivery);
  return { ...after, peers: withRow(data.peers, peerId, row) };
}

function* updatedPeer(
  data: Data,
  {
    peer: { peerId, alias, publicKey },
    cursor,
    sentAt,
    session,
    now,
  }: Delivery,
): Task<Peer> {
  const known = data.peers.get(peerId);
  const ratings = yield* countIntact(data, peerId);
  return {
    ...(known && omit(known, ['cursor'])),
    ...(cursor && { cursor: { text: cursor, ratings } }),
    peerId,
    alias,
    publicKey,
    firstSeen: Math.min(known?.firstSeen ?? now, now),
    lastSeen: known && session.byFile ? known.lastSeen : now,
    lastSentAt: sentAt,
  };
}

const isRatedAs = (data: Data, id: string, apartFrom?: Rows<PeerRating>) =>
  listOf(data.peerRatings).some(
    held =>
      held !== apartFrom &&
      versionsOf(held.get(localIdOf(data.peerMovieAliases, id))).some(
        rating => sentIdOf(rating) === id,
      ),
  );

/** A peer may correct the facts of a movie that nobody else has sent. */
function* adoptMovies(
  data: Data,
  catalogue: Rows<Movie>,
  { peer, ratings }: Delivery,
) {
  const movies = draftOf(data.peerMovies);
  const theirs = ratingsOf(data, peer.peerId);
  yield* eachInSteps(ratings, ({ movie }) => {
    const { id, title, year, genres } = catalogue.get(movie.id) ?? movie;
    const facts = { id, title, year, genres };
    const held = movies.get(id);
    if (
      !held ||
      (!hasSameSentFacts(held, facts) && !isRatedAs(data, id, theirs))
    ) {
      movies.set(id, partialMovie(facts));
    }
  });
  return movies.rows();
}

/** The newer rating wins. Those missing from the delivery are kept, unless they have a new id. */
function* upsert(
  data: Data,
  { peer, ratings, formerIds, session, now }: Delivery,
) {
  const before = ratingsOf(data, peer.peerId);
  const held = draftOf(before);
  const updated = new Set<string>();

  formerIds.forEach(id => {
    const movieId = localIdOf(data.peerMovieAliases, id);
    held.put(movieId, heldAsOne(versionsApartFrom(id, held.get(movieId))));
  });

  yield* eachInSteps(ratings, ({ movie, stars, updatedAt }) => {
    const movieId = localIdOf(data.peerMovieAliases, movie.id);
    const old = held.get(movieId);
    const isFromFuture = isFarAhead(updatedAt, now);
    const isOutranked =
      old &&
      (isFromFuture || isFarAhead(old.peerUpdatedAt, now)
        ? stars === old.stars
        : updatedAt <= old.peerUpdatedAt);
    if (isOutranked && sentIdOf(old) === movie.id) {
      return;
    }
    const previous = before.get(movieId);
    // The same stars with a later time are no news.
    const isNews = previous?.stars !== stars;
    const rating = {
      receivedSessionId: isNews ? session.id : previous.receivedSessionId,
      previousStars: isNews ? previous?.stars : previous.previousStars,
      stars,
      peerUpdatedAt: isFromFuture ? now - CLOCK_SKEW_MS : updatedAt,
    };
    const sent = [underLocalId(rating, data.peerMovieAliases, movie.id)];
    const others = versionsApartFrom(movie.id, old);
    held.put(
      movieId,
      heldAsOne(isOutranked ? others.concat(sent) : sent.concat(others)),
    );
    if (previous && previous.stars !== held.get(movieId)!.stars) {
      updated.add(movieId);
    } else {
      // Two of their rows can be one movie here, and the second can undo the first.
      updated.delete(movieId);
    }
  });
  return {
    held: held.rows(),
    newCount: Math.max(0, held.rows().size - before.size),
    updatedCount: updated.size,
  };
}

function* checkLimits(
  held: Rows<PeerRating>,
  peerMovies: Data['peerMovies'],
  catalogue: Rows<Movie>,
) {
  let chars = 0;
  yield* eachInSteps(listOf(held), rating => {
    const id = sentIdOf(rating);
    const movie = !catalogue.has(id) && peerMovies.get(id);
    if (movie) {
      chars += id.length + movie.title.length + movie.genres.join('').length;
    }
  });
  if (held.size > PEER_LIMITS.ratings || chars > PEER_LIMITS.chars) {
    fail('overLimit');
  }
}
