import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { runInSlices } from '../lib/task';
import type { Identity } from '../model/owner';
import { peerIdOfKey, secretOf } from '../people/identity';
import { startHandshake } from './channel/noise';
import type { SecureChannel } from './channel/secureChannel';
import { receiveBytes, sendBytes } from './messages';

/**
 * A second handshake, inside the channel, proves both lasting keys and gives it
 * new ciphers. An end that holds the other's key starts IK, which shows its own
 * key only to the true owner of that one. Two strangers use XX.
 */
export async function proveKeys(
  channel: SecureChannel,
  identity: Identity,
  { theirKey, theyHaveOurs }: { theirKey?: string; theyHaveOurs: boolean },
) {
  const isInitiator =
    !!theirKey === theyHaveOurs ? channel.isCaller : !!theirKey;
  const handshake = startHandshake(theirKey || theyHaveOurs ? 'IK' : 'XX', {
    isInitiator,
    prologue: channel.binding,
    staticSecret: secretOf(identity),
    remoteKey: theirKey && isInitiator ? hexToBytes(theirKey) : undefined,
  });
  while (!handshake.isFinished()) {
    await (handshake.isOurTurn()
      ? sendBytes(channel, 'proof', await runInSlices(handshake.write()))
      : runInSlices(handshake.read(await receiveBytes(channel, 'proof'))));
  }
  const { sending, receiving, remoteKey } = handshake.finish();
  channel.rekey({ sending, receiving });
  return { peerId: peerIdOfKey(remoteKey), publicKey: bytesToHex(remoteKey) };
}
