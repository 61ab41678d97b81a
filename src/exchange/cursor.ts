/**
 * A cursor says which of a sender's revisions have been delivered. The receiver
 * stores it with the ratings and hands it back next time, so the sender keeps
 * no record that a drop, a Forget or a restore could make untrue.
 */
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { managedNonce } from '@noble/ciphers/utils.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { chunk } from 'es-toolkit/array';
import { listOf } from '../lib/rows';
import { eachInSteps, type Task } from '../lib/task';
import type { Data } from '../model/data';
import type { PeerRating } from '../model/people';
import { secretOf } from '../people/identity';
import { sentIdOf, versionsOf } from '../people/heldRating';
import { ratingsOf } from '../people/ratingsOf';

/** A range that is dropped is only sent again. */
const MAX_RANGES = 16;

/** Inclusive, apart, and lowest first. */
export type Ranges = [from: number, to: number][];
type Issuer = Pick<Data, 'identity' | 'profile'>;

export const covers = (ranges: Ranges, revision: number) =>
  ranges.some(range => range[0] <= revision && revision <= range[1]);

/** Adds a range that ends at or above all the others. */
export function extend(ranges: Ranges, from: number, to: number): Ranges {
  const below = ranges.filter(([, end]) => end + 1 < from);
  const start = Math.min(from, ranges[below.length]?.[0] ?? from);
  return [...below.slice(1 - MAX_RANGES), [start, to]];
}

/** Revisions count private ratings too, so only their owner can read a cursor. */
const cipherOf = ({ identity, profile }: Issuer) =>
  managedNonce(xchacha20poly1305)(
    hmac(
      sha256,
      secretOf(identity),
      utf8fromString(`foyer/cursor ${profile.epoch}`),
    ),
  );

export function writeCursor(issuer: Issuer, ranges: Ranges) {
  const { buffer } = Uint32Array.from(ranges.flat());
  return toBase64(cipherOf(issuer).encrypt(new Uint8Array(buffer)));
}

/** A cursor from another epoch does not open, and so covers nothing. */
export function readCursor(issuer: Issuer, cursor = ''): Ranges {
  try {
    const { buffer } = cipherOf(issuer).decrypt(fromBase64(cursor)).slice();
    return chunk(Array.from(new Uint32Array(buffer)), 2) as Ranges;
  } catch {
    return [];
  }
}

/** How many of a peer's ratings are here along with their movies. */
export function* countIntact(data: Data, peerId: string): Task<number> {
  const hasMovie = (rating: PeerRating) =>
    data.peerMovies.has(sentIdOf(rating));
  let count = 0;
  yield* eachInSteps(listOf(ratingsOf(data, peerId)), held => {
    count += versionsOf(held).filter(hasMovie).length;
  });
  return count;
}

/** A peer's cursor, unless some of what it covers has been lost since. */
export function* heldCursor(
  data: Data,
  peerId: string,
): Task<string | undefined> {
  const cursor = data.peers.get(peerId)?.cursor;
  return cursor?.ratings === (yield* countIntact(data, peerId))
    ? cursor.text
    : undefined;
}
