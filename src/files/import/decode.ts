import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { range } from 'es-toolkit/math';
import { type Task, mapInSteps } from '../../lib/task';

const BYTES_A_PIECE = 32 * 1024;

/** A file's text in pieces: UTF-8, unless a byte-order mark says otherwise. */
export function decode(bytes: Uint8Array): Task<string[]> {
  const decoder = new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8');
  return mapInSteps(
    range(0, bytes.length, BYTES_A_PIECE),
    start => {
      const end = start + BYTES_A_PIECE;
      return decoder.decode(bytes.subarray(start, end), {
        stream: end < bytes.length,
      });
    },
    1,
  );
}
