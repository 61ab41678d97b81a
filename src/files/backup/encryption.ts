/**
 * Encrypts an export piece by piece, in the STREAM construction: each nonce
 * holds its chunk's number and whether it is the last, so chunks cannot be
 * moved or dropped. A fresh salt gives every file a key of its own.
 */
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js';
import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { z } from 'zod';
import { FileError } from '../fileError';
import { type Task, mapInSteps } from '../../lib/task';
import { BACKUP_FORMAT, FORMAT_VERSION } from './format';
import { kdfSchema, type Kdf } from './passphrase';

const CIPHER = 'chacha20-poly1305';

export const encryptedSchema = z.object({
  kdf: kdfSchema,
  cipher: z.literal(CIPHER),
  chunks: z.array(z.string()).min(2),
});
export type Encrypted = z.infer<typeof encryptedSchema>;

function cipherFor(key: Uint8Array, index: number, count: number) {
  const nonce = new Uint8Array(12);
  new DataView(nonce.buffer).setUint32(7, index);
  nonce[11] = Number(index === count - 1);
  return chacha20poly1305(key, nonce);
}

export function* encrypt(
  pieces: string[],
  kdf: Kdf,
  key: Uint8Array,
): Task<string[]> {
  // An empty first chunk tells a wrong passphrase from damage further on.
  const texts = [''].concat(pieces);
  const lines = yield* mapInSteps(
    texts,
    (text, index) => {
      const cipher = cipherFor(key, index, texts.length);
      const chunk = toBase64(cipher.encrypt(utf8fromStringLoose(text)));
      return `${index === 0 ? '' : ','}\n"${chunk}"`;
    },
    1,
  );
  const head = JSON.stringify({
    format: BACKUP_FORMAT,
    version: FORMAT_VERSION,
    kdf,
    cipher: CIPHER,
  });
  return [`${head.slice(0, -1)},"chunks":[`].concat(lines, ']}\n');
}

function openChunk({ chunks }: Encrypted, key: Uint8Array, index: number) {
  try {
    const cipher = cipherFor(key, index, chunks.length);
    return utf8toString(cipher.decrypt(fromBase64(chunks[index]!)));
  } catch {
    return null;
  }
}

export const keyFits = (encrypted: Encrypted, key: Uint8Array) =>
  openChunk(encrypted, key, 0) !== null;

export const decrypt = (
  encrypted: Encrypted,
  key: Uint8Array,
): Task<string[]> =>
  mapInSteps(
    encrypted.chunks,
    (_, index) => {
      const text = openChunk(encrypted, key, index);
      if (text === null) {
        throw new FileError(
          'The passphrase is right, but this backup is damaged. Try another copy of it.',
        );
      }
      return text;
    },
    1,
  );
