import { chacha20poly1305 } from '@noble/ciphers/chacha.js';

export interface Cipher {
  encrypt(plain: Uint8Array, associated?: Uint8Array): Uint8Array;
  /** Throws unless this is the next thing that the other end encrypted. */
  decrypt(sealed: Uint8Array, associated?: Uint8Array): Uint8Array;
}

export const TAG_BYTES = 16;

/** Noise's CipherState for ChaChaPoly: one key, and a nonce that counts its uses. */
export function createCipher(key: Uint8Array): Cipher {
  let uses = 0;
  function next(associated?: Uint8Array) {
    const nonce = new Uint8Array(12);
    // The counter has 64 bits, of which an exchange needs 7.
    new DataView(nonce.buffer).setUint32(4, uses++, true);
    return chacha20poly1305(key, nonce, associated);
  }
  return {
    encrypt: (plain, associated) => next(associated).encrypt(plain),
    decrypt: (sealed, associated) => next(associated).decrypt(sealed),
  };
}
