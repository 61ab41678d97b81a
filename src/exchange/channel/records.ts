/**
 * Noise encrypts at most 64 KB at once, so a message is cut into records. The
 * last is always short, even if empty: a message that lost its end is refused.
 */
import { concatBytes } from '@noble/hashes/utils.js';
import type { Task } from '../../lib/task';
import { TAG_BYTES, type Cipher } from './cipher';

const RECORD_BYTES = 16 * 1024;

export const sealedLength = (length: number) =>
  length + TAG_BYTES * (Math.floor(length / RECORD_BYTES) + 1);

export const seal = (cipher: Cipher, message: Uint8Array) =>
  mapRecords(message, RECORD_BYTES, cipher.encrypt);

export const unseal = (cipher: Cipher, sealed: Uint8Array) =>
  mapRecords(sealed, RECORD_BYTES + TAG_BYTES, cipher.decrypt);

function* mapRecords(
  bytes: Uint8Array,
  size: number,
  map: (record: Uint8Array) => Uint8Array,
): Task<Uint8Array> {
  const records: Uint8Array[] = [];
  for (let start = 0; start <= bytes.length; start += size) {
    // A copy is aligned, so the cipher can take it a word at a time.
    records.push(map(bytes.slice(start, start + size)));
    yield;
  }
  return concatBytes(...records);
}
