/**
 * The Noise XX handshake:
 *
 *     -> e
 *     <- e, ee, s, es
 *     -> s, se
 */
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { createCipher, TAG_BYTES, type Cipher } from './cipher';

export const NOISE_PROTOCOL = 'Noise_XX_25519_ChaChaPoly_SHA256';
const KEY_BYTES = 32;

type Key = 'e' | 's';
/** A public key to send, or the initiator's and responder's keys to agree on a secret. */
type Token = Key | [Key, Key];

const PATTERN: Token[][] = [
  ['e'],
  ['e', ['e', 'e'], 's', ['e', 's']],
  ['s', ['s', 'e']],
];

interface Party {
  isInitiator: boolean;
  prologue: Uint8Array;
  staticSecret: Uint8Array;
  ephemeralSecret: Uint8Array;
}

export type Handshake = ReturnType<typeof startHandshake>;

/** The initiator writes, reads and writes. The responder reads, writes and reads. */
export function startHandshake(party: Party) {
  const secrets = { e: party.ephemeralSecret, s: party.staticSecret };
  const remote: Partial<Record<Key, Uint8Array>> = {};
  const transcript = startTranscript(party.prologue);
  const oursFirst = <Item>([first, second]: [Item, Item]): [Item, Item] =>
    party.isInitiator ? [first, second] : [second, first];
  let turn = 0;

  function takeTurn(passKey: (key: Key) => void) {
    PATTERN[turn++]!.forEach(token => {
      if (typeof token === 'string') {
        passKey(token);
      } else {
        const [ours, theirs] = oursFirst(token);
        transcript.mixKey(
          x25519.getSharedSecret(secrets[ours], remote[theirs]!),
        );
      }
    });
  }

  return {
    write(payload: Uint8Array) {
      const keys: Uint8Array[] = [];
      takeTurn(key =>
        keys.push(transcript.encrypt(x25519.getPublicKey(secrets[key]))),
      );
      return concatBytes(...keys, transcript.encrypt(payload));
    },

    read(message: Uint8Array) {
      let rest = message;
      takeTurn(key => {
        const length = KEY_BYTES + transcript.overhead();
        remote[key] = transcript.decrypt(rest.subarray(0, length));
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

/**
 * Noise's SymmetricState. Until it has a key it only hashes, and XX sends both
 * ephemeral keys before then, so they need no case of their own.
 */
function startTranscript(prologue: Uint8Array) {
  // The name is exactly one hash long, so it is neither padded nor hashed.
  let chainingKey: Uint8Array = utf8fromString(NOISE_PROTOCOL);
  let hash = sha256(concatBytes(chainingKey, prologue));
  let cipher: Cipher | undefined;

  function derive(secret: Uint8Array): [Uint8Array, Uint8Array] {
    const keys = hkdf(sha256, secret, chainingKey, undefined, 2 * KEY_BYTES);
    return [keys.slice(0, KEY_BYTES), keys.slice(KEY_BYTES)];
  }

  return {
    mixKey(secret: Uint8Array) {
      const [next, key] = derive(secret);
      chainingKey = next;
      cipher = createCipher(key);
    },
    encrypt(plain: Uint8Array) {
      const sealed = cipher?.encrypt(plain, hash) ?? plain;
      hash = sha256(concatBytes(hash, sealed));
      return sealed;
    },
    decrypt(sealed: Uint8Array) {
      const plain = cipher?.decrypt(sealed, hash) ?? sealed;
      hash = sha256(concatBytes(hash, sealed));
      return plain;
    },
    overhead: () => (cipher ? TAG_BYTES : 0),
    hash: () => hash,
    split: () => derive(new Uint8Array()),
  };
}
