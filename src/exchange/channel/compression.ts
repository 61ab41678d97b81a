import { concatBytes } from '@noble/hashes/utils.js';
import { Deflate, Inflate } from 'fflate';
import type { Task } from '../../lib/task';
import { ChannelError } from './channelError';

export const MAX_BYTES_INFLATED = 4 * 1024 * 1024;

const DEFLATE_STEP = 16 * 1024;
/** A byte inflates to about a thousand at most, so a bomb is caught within 1 MB. */
const INFLATE_STEP = 1024;

export function* deflate(bytes: Uint8Array): Task<Uint8Array> {
  const pieces: Uint8Array[] = [];
  yield* feed(new Deflate(piece => pieces.push(piece)), bytes, DEFLATE_STEP);
  return concatBytes(...pieces);
}

export function* inflate(bytes: Uint8Array): Task<Uint8Array> {
  const pieces: Uint8Array[] = [];
  let length = 0;
  const stream = new Inflate(piece => {
    length += piece.length;
    if (length > MAX_BYTES_INFLATED) {
      throw new ChannelError('garbled');
    }
    pieces.push(piece);
  });
  yield* feed(stream, bytes, INFLATE_STEP);
  return concatBytes(...pieces);
}

function* feed(
  stream: Deflate | Inflate,
  bytes: Uint8Array,
  step: number,
): Task<void> {
  for (let start = 0; start < bytes.length; start += step) {
    const end = start + step;
    stream.push(bytes.subarray(start, end), end >= bytes.length);
    yield;
  }
}
