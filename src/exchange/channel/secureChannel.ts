import { utf8fromString } from '@exodus/bytes/utf8.js';
import { equalBytes } from '@noble/ciphers/utils.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { sha256 } from '@noble/hashes/sha2.js';
import {
  concatBytes,
  createView,
  hexToBytes,
  randomBytes,
} from '@noble/hashes/utils.js';
import { peerIdOfKey } from '../../people/identity';
import type { Identity } from '../../model/owner';
import { runInSlices } from '../../lib/task';
import type { Connection } from '../../ports/PeerLink';
import { ChannelError } from './channelError';
import { startHandshake, type Handshake } from './noise';
import { seal, unseal } from './records';
import type { Wire } from './wire';

const PREAMBLE = utf8fromString('foyer/1');
const NONCE_BYTES = 16;

export interface SecureChannel {
  /** Proved by the handshake. */
  peerId: string;
  /** Six digits. They differ on the two phones if someone sits between them. */
  code: string;
  /** One at a time in each direction. */
  send(message: Uint8Array): Promise<void>;
  receive(): Promise<Uint8Array>;
}

export async function secure(
  wire: Wire,
  role: Connection['role'],
  identity: Identity,
): Promise<SecureChannel> {
  const [theirPreamble] = await Promise.all([
    wire.receive(),
    wire.send(PREAMBLE),
  ]);
  if (!equalBytes(theirPreamble, PREAMBLE)) {
    throw new ChannelError('unknownVersion');
  }
  const handshake = startHandshake({
    isInitiator: role === 'central',
    prologue: PREAMBLE,
    staticSecret: hexToBytes(identity.secretKey),
    ephemeralSecret: x25519.utils.randomSecretKey(),
  });
  const nonces = await (role === 'central' ? initiate : respond)(
    wire,
    handshake,
  );
  const { sending, receiving, hash, remoteKey } = handshake.finish();
  const digest = createView(sha256(concatBytes(hash, ...nonces)));

  return {
    peerId: peerIdOfKey(remoteKey),
    code: String(digest.getUint32(0) % 1e6).padStart(6, '0'),
    send: async message => wire.send(await runInSlices(seal(sending, message))),
    receive: async () => runInSlices(unseal(receiving, await wire.receive())),
  };
}

// The peripheral commits to its nonce, and reveals it only after the central's
// last word. So neither end can try out keys until the code is one that it
// wants.

async function initiate(wire: Wire, handshake: Handshake) {
  const ours = randomBytes(NONCE_BYTES);
  await wire.send(handshake.write(new Uint8Array()));
  const commitment = handshake.read(await wire.receive());
  await wire.send(handshake.write(ours));
  const theirs = await wire.receive();
  if (!equalBytes(sha256(theirs), commitment)) {
    throw new ChannelError('garbled');
  }
  return [ours, theirs];
}

async function respond(wire: Wire, handshake: Handshake) {
  const ours = randomBytes(NONCE_BYTES);
  handshake.read(await wire.receive());
  await wire.send(handshake.write(sha256(ours)));
  const theirs = handshake.read(await wire.receive());
  await wire.send(ours);
  return [theirs, ours];
}
