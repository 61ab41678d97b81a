import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { scryptAsync } from '@noble/hashes/scrypt.js';
import { bytesToHex, hexToBytes, randomBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import type { RunOptions } from '../../lib/task';
import { codePoints } from '../../lib/text';

export const MIN_PASSPHRASE_CHARS = 12;

/** What is wrong with a new passphrase, or null. */
export const passphraseProblem = (typed: string) =>
  codePoints(typed.trim()).length < MIN_PASSPHRASE_CHARS
    ? `Use at least ${MIN_PASSPHRASE_CHARS} characters.`
    : null;

/** Bounded, so that no file can ask a phone for more than 128 MB. */
export const kdfSchema = z.object({
  name: z.literal('scrypt'),
  N: z.literal([2 ** 14, 2 ** 15, 2 ** 16, 2 ** 17]),
  r: z.literal(8),
  p: z.literal(1),
  salt: z.hex().length(32),
});
export type Kdf = z.infer<typeof kdfSchema>;

/** As costly as a phone's interpreter can finish in a few seconds. */
export const newKdf = (): Kdf => ({
  name: 'scrypt',
  N: 2 ** 14,
  r: 8,
  p: 1,
  salt: bytesToHex(randomBytes(16)),
});

/** Rejects once `signal` aborts. */
export function deriveKey(
  passphrase: string,
  { N, r, p, salt }: Kdf,
  { signal, onProgress }: RunOptions = {},
) {
  // Keyboards differ in how they compose accents, and add a space after a word.
  const secret = utf8fromStringLoose(passphrase.trim().normalize('NFKC'));
  let reported = 0;
  return scryptAsync(secret, hexToBytes(salt), {
    N,
    r,
    p,
    dkLen: 32,
    onProgress(done) {
      if (signal?.aborted) {
        throw new Error('Cancelled');
      }
      // It is called ten thousand times, which is too often to redraw.
      if (done - reported >= 0.01) {
        reported = done;
        onProgress?.(done);
      }
    },
  });
}
