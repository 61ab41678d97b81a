/** The Noise handshakes that Foyer uses, over 25519, ChaChaPoly and SHA256. */
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import type { Task } from '../../lib/task';
import { publicKeyOf } from '../../people/identity';
import { createCipher, TAG_BYTES, type Cipher } from './cipher';

const KEY_BYTES = 32;

type Key = 'e' | 's';
/** A public key to send, or the initiator's and responder's keys to agree on a secret. */
type Token = Key | `${Key}${Key}`;

export const PATTERNS = {
  NN: [['e'], ['e', 'ee']],
  XX: [['e'], ['e', 'ee', 's', 'es'], ['s', 'se']],
  IK: [
    ['e', 'es', 's', 'ss'],
    ['e', 'ee', 'se'],
  ],
  X: [['e', 'es', 's', 'ss']],
} satisfies Record<string, Token[][]>;
export type Pattern = keyof typeof PATTERNS;

export const protocolName = (pattern: Pattern) =>
  `Noise_${pattern}_25519_ChaChaPoly_SHA256`;

interface Party {
  isInitiator: boolean;
  prologue: Uint8Array;
  staticSecret?: Uint8Array;
  ephemeralSecret?: Uint8Array;
  /** The responder's static key, which the initiator of IK or X must know. */
  remoteKey?: Uint8Array;
}

/** An X25519 operation is the longest step of an exchange, so a pause follows each. */
function* thenPause(result: Uint8Array): Task<Uint8Array> {
  yield;
  return result;
}

export type Handshake = ReturnType<typeof startHandshake>;

/** The two ends take turns to write and to read. The initiator writes first. */
export function startHandshake(pattern: Pattern, party: Party) {
  const secrets = {
    e: party.ephemeralSecret ?? x25519.utils.randomSecretKey(),
    s: party.staticSecret!,
  };
  const remote: Partial<Record<Key, Uint8Array>> = { s: party.remoteKey };
  const transcript = startTranscript(protocolName(pattern), party.prologue);
  const oursFirst = <Item>([first, second]: [Item, Item]): [Item, Item] =>
    party.isInitiator ? [first, second] : [second, first];
  const ourKey = (key: Key) => thenPause(publicKeyOf(secrets[key]));
  let turn = 0;

  function* takeTurn(passKey: (key: Key) => Task<void>): Task<void> {
    if (turn === 0 && (pattern === 'IK' || pattern === 'X')) {
      transcript.mixHash(party.isInitiator ? remote.s! : yield* ourKey('s'));
    }
    for (const token of PATTERNS[pattern][turn++]!) {
      yield;
      if (token === 'e' || token === 's') {
        yield* passKey(token);
      } else {
        const [ours, theirs] = oursFirst(token.split('') as [Key, Key]);
        const secret = x25519.getSharedSecret(secrets[ours], remote[theirs]!);
        transcript.mixKey(yield* thenPause(secret));
      }
    }
  }

  return {
    isFinished: () => turn === PATTERNS[pattern].length,
    isOurTurn: () => (turn % 2 === 0) === party.isInitiator,

    *write(payload: Uint8Array = new Uint8Array()): Task<Uint8Array> {
      const keys: Uint8Array[] = [];
      yield* takeTurn(function* (key) {
        const pass = key === 'e' ? transcript.mixHash : transcript.encrypt;
        keys.push(pass(yield* ourKey(key)));
      });
      return concatBytes(...keys, transcript.encrypt(payload));
    },

    *read(message: Uint8Array): Task<Uint8Array> {
      let rest = message;
      yield* takeTurn(function* (key) {
        // In these patterns, a static key always travels encrypted.
        const length = key === 'e' ? KEY_BYTES : KEY_BYTES + TAG_BYTES;
        const pass = key === 'e' ? transcript.mixHash : transcript.decrypt;
        remote[key] = pass(rest.subarray(0, length));
        rest = rest.subarray(length);
      });
      return transcript.decrypt(rest);
    },

    finish() {
      const [sending, receiving] = oursFirst(transcript.split());
      return {
        sending: createCipher(sending),
        receiving: createCipher(receiving),
        hash: transcript.hash(),
        remoteKey: remote.s!,
      };
    },
  };
}

/** Noise's SymmetricState. Until it has a key it only hashes. */
function startTranscript(name: string, prologue: Uint8Array) {
  let chainingKey: Uint8Array = utf8fromString(name.padEnd(KEY_BYTES, '\0'));
  let hash = sha256(concatBytes(chainingKey, prologue));
  let cipher: Cipher | undefined;

  function derive(secret: Uint8Array): [Uint8Array, Uint8Array] {
    const keys = hkdf(sha256, secret, chainingKey, undefined, 2 * KEY_BYTES);
    return [keys.slice(0, KEY_BYTES), keys.slice(KEY_BYTES)];
  }

  function mixHash(bytes: Uint8Array) {
    hash = sha256(concatBytes(hash, bytes));
    return bytes;
  }

  return {
    mixHash,
    mixKey(secret: Uint8Array) {
      const [next, key] = derive(secret);
      chainingKey = next;
      cipher = createCipher(key);
    },
    encrypt: (plain: Uint8Array) =>
      mixHash(cipher?.encrypt(plain, hash) ?? plain),
    decrypt(sealed: Uint8Array) {
      const plain = cipher?.decrypt(sealed, hash) ?? sealed;
      mixHash(sealed);
      return plain;
    },
    hash: () => hash,
    split: () => derive(new Uint8Array()),
  };
}
