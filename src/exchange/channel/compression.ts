import { concatBytes } from '@noble/hashes/utils.js';
import { Deflate, Inflate } from 'fflate';
import type { Task } from '../../lib/task';
import { fail } from './channelError';

export const MAX_BYTES_INFLATED = 4 * 1024 * 1024;

const DEFLATE_STEP = 12 * 1024;
/** A byte inflates to about a thousand at most, so a bomb is caught within 1 MB. */
const INFLATE_STEP = 1024;

export function* deflate(bytes: Uint8Array): Task<Uint8Array> {
  const pieces: Uint8Array[] = [];
  const stream = new Deflate(piece => pieces.push(piece));
  yield* feed(bytes, DEFLATE_STEP, (piece, isLast) => {
    stream.push(piece, isLast);
    // Left to itself, it saves up its first 96 KB for one long step.
    if (pieces.length === 0) {
      stream.flush();
    }
  });
  return concatBytes(...pieces);
}

export function* inflate(bytes: Uint8Array): Task<Uint8Array> {
  const pieces: Uint8Array[] = [];
  let length = 0;
  const stream = new Inflate(piece => {
    length += piece.length;
    if (length > MAX_BYTES_INFLATED) {
      fail('garbled');
    }
    pieces.push(piece);
  });
  yield* feed(bytes, INFLATE_STEP, (piece, isLast) =>
    stream.push(piece, isLast),
  );
  return concatBytes(...pieces);
}

function* feed(
  bytes: Uint8Array,
  step: number,
  push: (piece: Uint8Array, isLast: boolean) => void,
): Task<void> {
  for (let start = 0; start < bytes.length; start += step) {
    const end = start + step;
    push(bytes.subarray(start, end), end >= bytes.length);
    yield;
  }
}
