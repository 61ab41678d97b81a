/** What phones say over a secure channel: a byte for the kind, then its body. */
import { concatBytes } from '@noble/hashes/utils.js';
import { ChannelError } from './channel/channelError';
import { sealedLength } from './channel/records';
import type { SecureChannel } from './channel/secureChannel';
import { MAX_MESSAGE_BYTES } from '../ports/PeerLink';

/** Each phone sends each kind once, in this order. */
const KINDS = { hello: 1, accept: 2, payload: 3, receipt: 4 };
type Kind = keyof typeof KINDS;

export const say = (
  channel: SecureChannel,
  kind: Kind,
  body: Uint8Array = new Uint8Array(),
) => channel.send(concatBytes(Uint8Array.of(KINDS[kind]), body));

export async function hear(channel: SecureChannel, kind: Kind) {
  const message = await channel.receive();
  if (message[0] !== KINDS[kind]) {
    throw new ChannelError('garbled');
  }
  return message.subarray(1);
}

export const fitsOnAir = (body: Uint8Array) =>
  sealedLength(1 + body.length) <= MAX_MESSAGE_BYTES;
