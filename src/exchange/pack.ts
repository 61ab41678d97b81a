import { utf8fromString } from '@exodus/bytes/utf8.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { chunk } from 'es-toolkit/array';
import { deflate, MAX_BYTES_INFLATED } from './channel/compression';
import type { OwnData } from '../model/data';
import type { MyRating } from '../model/library';
import { runInSlices, type Task } from '../lib/task';
import type { Clock } from '../ports/device';
import { fitsOnAir } from './messages';
import { formerIdsOf, outgoingRatings, outgoingRow } from './outgoing';
import {
  PAYLOAD_VERSION,
  TRAILER_MARK,
  type Payload,
  type Sender,
} from './payload';

const ROWS_A_STEP = 200;

type Library = Pick<OwnData, 'ratings' | 'movies'>;

/** A deflated payload, and how many ratings are in it. */
export interface EncodedPayload {
  bytes: Uint8Array;
  count: number;
}

/**
 * Returns how to get the library as a payload. A call made early saves time
 * later, yet no call resolves with anything but what is shared at that moment.
 */
export function createPacker(
  library: () => Promise<Library>,
  sender: Sender,
  clock: Clock,
) {
  let packing: (Library & { payload: Promise<EncodedPayload> }) | undefined;

  return async function currentPayload(): Promise<EncodedPayload> {
    const finished = packing;
    await finished?.payload;
    const { ratings, movies } = await library();
    if (packing?.ratings !== ratings || packing.movies !== movies) {
      const task = pack({ ratings, movies }, sender, clock.now());
      packing = { ratings, movies, payload: runInSlices(task) };
    }
    return packing === finished ? packing.payload : currentPayload();
  };
}

export function* pack(
  { ratings, movies }: Library,
  { peerId, alias }: Sender,
  now: number,
): Task<EncodedPayload> {
  const sentAt = new Date(now).toISOString();
  const empty = { v: PAYLOAD_VERSION, peerId, alias, sentAt, ratings: [] };
  let sent = outgoingRatings(ratings);
  for (;;) {
    const json = yield* writeJson(empty, sent, { ratings, movies });
    const bytes = json.length <= MAX_BYTES_INFLATED && (yield* deflate(json));
    if (bytes && fitsOnAir(bytes)) {
      return { bytes, count: sent.length };
    }
    // Only thousands of very long titles get here. The oldest stay behind.
    sent = sent.slice(0, Math.floor(sent.length * 0.75));
  }
}

/** Fills the list that ends an empty payload, a few rows at a time. */
function* writeJson(
  empty: Payload,
  sent: MyRating[],
  { ratings, movies }: Library,
): Task<Uint8Array> {
  const envelope = utf8fromString(JSON.stringify(empty));
  const pieces: Uint8Array[] = [];
  for (const batch of chunk(sent, ROWS_A_STEP)) {
    yield;
    const list = JSON.stringify(batch.map(one => outgoingRow(one, movies)));
    const comma = pieces.length > 0 ? ',' : '';
    pieces.push(utf8fromString(comma + list.slice(1, -1)));
  }
  const formerIds = formerIdsOf(sent, ratings);
  const trailer =
    formerIds.length > 0 ? TRAILER_MARK + JSON.stringify({ formerIds }) : '';
  return concatBytes(
    envelope.slice(0, -2),
    ...pieces,
    envelope.slice(-2),
    utf8fromString(trailer),
  );
}
