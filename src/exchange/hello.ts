/** How a phone is recognised by those who have met it, and by nobody else. */
import { toBase64 } from '@exodus/bytes/base64.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { parse as uuidBytes } from 'uuid';
import { mapInSteps, type Task } from '../lib/task';
import { fail } from './channel/channelError';
import type { SecureChannel } from './channel/secureChannel';
import type { Body } from './messages';
import type { Sender } from './payload';

const TOKEN_BYTES = 15;

type Channel = Pick<SecureChannel, 'binding' | 'isCaller' | 'code'>;

export interface Greeter extends Sender {
  /** The key of this evening's phrase. */
  phraseKey?: Uint8Array;
}

export interface Person {
  /** Null for someone new. Until both have accepted, it is only a claim. */
  peerId: string | null;
  alias: string;
}

export interface Introduction extends Person {
  code: string | null;
  knowsPhrase: boolean;
}

/** A token covers which end sent it, so the other end cannot echo it back. */
function tokenOf(key: Uint8Array, binding: Uint8Array, isCaller: boolean) {
  const message = concatBytes(binding, Uint8Array.of(Number(isCaller)));
  return toBase64(hmac(sha256, key, message).subarray(0, TOKEN_BYTES));
}

export const writeHello = (
  { binding, isCaller }: Channel,
  { peerId, alias, phraseKey }: Greeter,
): Body<'hello'> => ({
  alias,
  idToken: tokenOf(uuidBytes(peerId), binding, isCaller),
  phraseToken: phraseKey && tokenOf(phraseKey, binding, isCaller),
});

export function* readHello(
  { alias, idToken, phraseToken }: Body<'hello'>,
  { binding, isCaller, code }: Channel,
  me: Greeter,
  knownIds: string[],
): Task<Introduction> {
  const theirs = (key: Uint8Array) => tokenOf(key, binding, !isCaller);
  if (idToken === theirs(uuidBytes(me.peerId))) {
    fail('sameIdentity');
  }
  // All are tried, so the time taken does not tell whether one matched.
  const tokens = yield* mapInSteps(knownIds, id => theirs(uuidBytes(id)), 10);
  return {
    peerId: knownIds[tokens.indexOf(idToken)] ?? null,
    alias,
    code,
    knowsPhrase: !!me.phraseKey && phraseToken === theirs(me.phraseKey),
  };
}
