import { utf8fromString } from '@exodus/bytes/utf8.js';
import { equalBytes } from '@noble/ciphers/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, createView, randomBytes } from '@noble/hashes/utils.js';
import { runInSlices } from '../../lib/task';
import { fail } from './channelError';
import type { Cipher } from './cipher';
import { startHandshake, type Handshake } from './noise';
import { seal, unseal } from './records';
import type { Wire } from './wire';

const PREAMBLE = utf8fromString('foyer/2');
const NONCE_BYTES = 16;

/** Who placed a call: this phone's owner, its club night, or the other phone. */
export type Origin = 'owner' | 'automatic' | 'incoming';

export interface SecureChannel {
  isCaller: boolean;
  /** Unique to this connection, so a proof that covers it is worthless on another. */
  binding: Uint8Array;
  /**
   * Six digits, which differ on the two phones if someone sits between them.
   * An automatic call has none, so no owner can be asked about it.
   */
  code: string | null;
  /** One at a time in each direction. */
  send(message: Uint8Array): Promise<void>;
  receive(): Promise<Uint8Array>;
  rekey(ciphers: { sending: Cipher; receiving: Cipher }): void;
}

/** Encrypts a wire with keys made for the occasion. Neither end has said who it is. */
export async function secure(
  wire: Wire,
  origin: Origin,
): Promise<SecureChannel> {
  const [theirPreamble] = await Promise.all([
    wire.receive(),
    wire.send(PREAMBLE),
  ]);
  if (!equalBytes(theirPreamble, PREAMBLE)) {
    fail('unknownVersion');
  }
  const isCaller = origin !== 'incoming';
  const handshake = startHandshake('NN', {
    isInitiator: isCaller,
    prologue: PREAMBLE,
  });
  const nonce = await (isCaller
    ? initiate(wire, handshake, origin)
    : respond(wire, handshake));
  const keys = handshake.finish();

  return {
    isCaller,
    binding: keys.hash,
    code: nonce ? codeOf(keys.hash, nonce) : null,
    send: async message =>
      wire.send(await runInSlices(seal(keys.sending, message))),
    receive: async () =>
      runInSlices(unseal(keys.receiving, await wire.receive())),
    rekey: ciphers => Object.assign(keys, ciphers),
  };
}

function codeOf(hash: Uint8Array, nonce: Uint8Array) {
  const digest = createView(sha256(concatBytes(hash, nonce)));
  return String(digest.getUint32(0) % 1e6).padStart(6, '0');
}

// The caller commits to its nonce, and reveals it only after the other's key.
// So neither end can try out keys until the code is one that it wants.

async function initiate(wire: Wire, handshake: Handshake, origin: Origin) {
  const nonce = origin === 'owner' ? randomBytes(NONCE_BYTES) : undefined;
  await wire.send(await runInSlices(handshake.write(nonce && sha256(nonce))));
  await runInSlices(handshake.read(await wire.receive()));
  await (nonce && wire.send(nonce));
  return nonce;
}

async function respond(wire: Wire, handshake: Handshake) {
  const commitment = await runInSlices(handshake.read(await wire.receive()));
  await wire.send(await runInSlices(handshake.write()));
  const nonce = commitment.length > 0 ? await wire.receive() : undefined;
  if (nonce && !equalBytes(sha256(nonce), commitment)) {
    fail('garbled');
  }
  return nonce;
}
