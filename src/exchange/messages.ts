/** What phones say over a secure channel: a byte for the kind, then its body. */
import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { noop } from 'es-toolkit/function';
import { z } from 'zod';
import { cursorSchema } from '../model/people';
import { MAX_MESSAGE_BYTES } from '../ports/PeerLink';
import { fail, REFUSALS } from './channel/channelError';
import { sealedLength } from './channel/records';
import type { SecureChannel } from './channel/secureChannel';
import { aliasSchema } from './payload';

/** In the order that they are sent. A refusal can take the place of any. */
const KINDS = {
  refusal: 0,
  hello: 1,
  accept: 2,
  proof: 3,
  request: 4,
  payload: 5,
  receipt: 6,
};
type Kind = keyof typeof KINDS;

/** The kinds whose body is JSON. Unknown fields are ignored, so each can grow. */
const BODIES = {
  refusal: z.object({ reason: z.enum(REFUSALS).catch('declined') }),
  hello: z.object({
    alias: aliasSchema,
    idToken: z.string(),
    phraseToken: z.string().optional(),
  }),
  accept: z.object({ hasYourKey: z.boolean() }),
  request: z.object({ cursor: cursorSchema.optional() }),
  receipt: z.object({}),
};
type JsonKind = keyof typeof BODIES;
export type Body<Of extends JsonKind> = z.infer<(typeof BODIES)[Of]>;

const MAX_JSON_BYTES = 4096;

export const sendBytes = (
  channel: SecureChannel,
  kind: Kind,
  body: Uint8Array,
) => channel.send(concatBytes(Uint8Array.of(KINDS[kind]), body));

/** It never rejects: the next `receiveJson` tells better why the other end has gone. */
export const sendJson = <Of extends JsonKind>(
  channel: SecureChannel,
  kind: Of,
  body: Body<Of>,
) => sendBytes(channel, kind, utf8fromString(JSON.stringify(body))).catch(noop);

export async function receiveBytes(channel: SecureChannel, kind: Kind) {
  const message = await channel.receive();
  const body = message.subarray(1);
  if (message[0] === KINDS.refusal) {
    fail(parseBody('refusal', body).reason);
  }
  return message[0] === KINDS[kind] ? body : fail('garbled');
}

export const receiveJson = async <Of extends JsonKind>(
  channel: SecureChannel,
  kind: Of,
) => parseBody(kind, await receiveBytes(channel, kind));

const parseBody = <Of extends JsonKind>(kind: Of, body: Uint8Array) =>
  body.length <= MAX_JSON_BYTES
    ? (BODIES[kind].parse(JSON.parse(utf8toString(body))) as Body<Of>)
    : fail('garbled');

export const fitsOnAir = (body: Uint8Array) =>
  sealedLength(1 + body.length) <= MAX_MESSAGE_BYTES;
