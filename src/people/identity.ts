import { x25519 } from '@noble/curves/ed25519.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { v4 as uuid } from 'uuid';
import { memoizeWeak } from '../lib/memoize';
import type { Identity } from '../model/owner';

export const newIdentity = (): Identity => ({
  secretKey: bytesToHex(x25519.utils.randomSecretKey()),
});

/** The same array each time, so that its public key is worked out once. */
export const secretOf = memoizeWeak(({ secretKey }: Identity) =>
  hexToBytes(secretKey),
);

/**
 * A v4 uuid whose random bytes are the hash of the key, so claiming an ID
 * takes its secret key.
 */
export const peerIdOfKey = (publicKey: Uint8Array) =>
  uuid({ random: sha256(publicKey).slice(0, 16) });

export const peerIdOf = (identity: Identity) =>
  peerIdOfKey(x25519.getPublicKey(secretOf(identity)));
