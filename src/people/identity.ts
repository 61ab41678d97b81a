import { x25519 } from '@noble/curves/ed25519.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { v4 as uuid } from 'uuid';
import { memoizeWeak } from '../lib/memoize';
import { keySchema, type Identity } from '../model/owner';

export const newIdentity = (): Identity => ({
  secretKey: bytesToHex(x25519.utils.randomSecretKey()),
});

/** The same array each time, so that its public key is worked out once. */
export const secretOf = memoizeWeak(({ secretKey }: Identity) => {
  if (!secretKey) {
    throw new Error('The secret key has not been read.');
  }
  return hexToBytes(secretKey);
});

/** `getPublicKey` first builds a table, which holds a phone's thread for too long. */
export const publicKeyOf = memoizeWeak((secret: Uint8Array) =>
  x25519.scalarMult(secret, x25519.GuBytes),
);

/**
 * A v4 uuid whose random bytes are the hash of the key, so claiming an ID
 * takes its secret key.
 */
export const peerIdOfKey = (publicKey: Uint8Array) =>
  uuid({ random: sha256(publicKey).slice(0, 16) });

export const peerIdOf = memoizeWeak(
  (identity: Identity) =>
    identity.peerId ?? peerIdOfKey(publicKeyOf(secretOf(identity))),
);

/** The identity of `peerId`, if this is indeed its key. */
export function provenBy(secretKey: string | null, peerId: string) {
  const identity = keySchema.safeParse({ secretKey }).data;
  return identity && peerIdOf(identity) === peerId ? identity : null;
}
