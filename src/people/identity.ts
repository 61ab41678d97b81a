import { x25519 } from '@noble/curves/ed25519.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { v4 as uuid } from 'uuid';
import type { Identity } from '../model/owner';

export const newIdentity = (): Identity => ({
  secretKey: bytesToHex(x25519.utils.randomSecretKey()),
});

/**
 * A v4 uuid whose random bytes are the hash of the key, so claiming an ID
 * takes its secret key.
 */
export const peerIdOfKey = (publicKey: Uint8Array) =>
  uuid({ random: sha256(publicKey).slice(0, 16) });

export const peerIdOf = ({ secretKey }: Identity) =>
  peerIdOfKey(x25519.getPublicKey(hexToBytes(secretKey)));
