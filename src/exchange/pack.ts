import { utf8fromString } from '@exodus/bytes/utf8.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { chunk } from 'es-toolkit/array';
import { listOf } from '../lib/rows';
import { eachInSteps, type Task } from '../lib/task';
import type { OwnData } from '../model/data';
import type { MyRating } from '../model/library';
import { deflate, MAX_BYTES_INFLATED } from './channel/compression';
import { covers, extend, readCursor, writeCursor, type Ranges } from './cursor';
import { fitsOnAir } from './messages';
import { formerIdsOf, isOutgoing, latestFirst, outgoingRow } from './outgoing';
import {
  PAYLOAD_LIMITS,
  PAYLOAD_VERSION,
  TRAILER_MARK,
  type Trailer,
} from './payload';

const ROWS_A_STEP = 100;

type Library = Pick<OwnData, 'identity' | 'profile' | 'ratings' | 'movies'>;

/** A deflated payload. */
export interface EncodedPayload {
  bytes: Uint8Array;
  count: number;
  /** How many ratings must wait for another exchange. */
  remaining: number;
}

/** The shared ratings that the holder of `cursor` lacks, the latest first. */
export function* pack(
  library: Library,
  now: number,
  cursor?: string,
): Task<EncodedPayload & Trailer> {
  const delivered = readCursor(library, cursor);
  const due = yield* undelivered(library, delivered);
  let sent = due.slice(0, PAYLOAD_LIMITS.ratings);
  for (;;) {
    yield;
    const remaining = due.length - sent.length;
    const from = (due[sent.length]?.revision ?? -1) + 1;
    const covered = extend(delivered, from, library.profile.lastRevision);
    const trailer = {
      formerIds: formerIdsOf(sent, library.ratings),
      cursor: writeCursor(library, covered),
      remaining,
    };
    const json = yield* writeJson(library, sent, now, trailer);
    const bytes = json.length <= MAX_BYTES_INFLATED && (yield* deflate(json));
    if (bytes && fitsOnAir(bytes)) {
      return { ...trailer, bytes, count: sent.length };
    }
    // Only thousands of very long titles get here.
    sent = sent.slice(0, Math.floor(sent.length * 0.75));
  }
}

function* undelivered({ ratings }: Library, delivered: Ranges) {
  const due: MyRating[] = [];
  yield* eachInSteps(listOf(ratings), rating => {
    if (!covers(delivered, rating.revision) && isOutgoing(rating)) {
      due.push(rating);
    }
  });
  return due.sort(latestFirst);
}

/** One `JSON.stringify` would hold the thread, so the rows go a few at a time into an empty payload's last field. */
function* writeJson(
  { profile: { peerId, alias }, movies }: Library,
  sent: MyRating[],
  now: number,
  trailer: Trailer,
): Task<Uint8Array> {
  const sentAt = new Date(now).toISOString();
  const empty = { v: PAYLOAD_VERSION, peerId, alias, sentAt, ratings: [] };
  const pieces: Uint8Array[] = [];
  for (const batch of chunk(sent, ROWS_A_STEP)) {
    yield;
    const list = JSON.stringify(batch.map(one => outgoingRow(one, movies)));
    const comma = pieces.length > 0 ? ',' : '';
    pieces.push(utf8fromString(comma + list.slice(1, -1)));
  }
  return concatBytes(
    utf8fromString(JSON.stringify(empty).slice(0, -2)),
    ...pieces,
    utf8fromString(`]}${TRAILER_MARK}${JSON.stringify(trailer)}`),
  );
}
