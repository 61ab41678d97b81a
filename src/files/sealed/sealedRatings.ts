/**
 * An exchange in a file. The payloads are encrypted once, and a one-way Noise
 * message for each reader carries their key and their digest. The digest stops
 * one reader from forging ratings for another.
 */
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromString, utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { equalBytes } from '@noble/ciphers/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import {
  bytesToHex,
  concatBytes,
  hexToBytes,
  randomBytes,
} from '@noble/hashes/utils.js';
import { isPlainObject } from 'es-toolkit/predicate';
import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import { reasonOf } from '../../exchange/channel/channelError';
import { createCipher } from '../../exchange/channel/cipher';
import { startHandshake } from '../../exchange/channel/noise';
import { seal, unseal } from '../../exchange/channel/records';
import { FAILURES } from '../../exchange/outcomes';
import { pack, type EncodedPayload } from '../../exchange/pack';
import {
  unpack,
  type ProvedPeer,
  type Received,
  type Trailer,
} from '../../exchange/payload';
import type { Task } from '../../lib/task';
import type { OwnData } from '../../model/data';
import type { Identity } from '../../model/owner';
import { peerIdOfKey, secretOf } from '../../people/identity';
import { MAX_MESSAGE_BYTES } from '../../ports/PeerLink';
import { FileError, NEWER_VERSION } from '../fileError';

export const MAX_READERS = 100;
/** Enough for all that a phone keeps of one person. */
const MAX_PAYLOADS = 10;

const FORMAT = 'foyer-ratings';
const VERSION = 1;
const PROLOGUE = utf8fromString(`${FORMAT}/${VERSION}`);
const KEY_BYTES = 32;
const DIGEST_STEP = 8192;

const fileSchema = z.object({
  version: z.literal(VERSION),
  checksum: z.string(),
  readers: z.array(z.string().max(256)).max(MAX_READERS),
  payloads: z
    .array(z.string().refine(text => text.length * 0.75 <= MAX_MESSAGE_BYTES))
    .min(1)
    .max(MAX_PAYLOADS),
});

export interface SealedRatings extends Received {
  peer: ProvedPeer;
  /** The same for every copy of a file. */
  id: string;
}

const ALTERED =
  'This file was changed or damaged after it was sealed. Ask them to send it again.';

export const isSealedRatings = (
  json: unknown,
): json is Record<string, unknown> =>
  isPlainObject(json) && json.format === FORMAT;

/** A file has no reply, so it holds every shared rating. */
export function* sealRatings(
  library: OwnData,
  readerKeys: string[],
  now: number,
): Task<string> {
  const key = randomBytes(KEY_BYTES);
  const cipher = createCipher(key);
  const payloads: string[] = [];
  let packed: (EncodedPayload & Trailer) | undefined;
  do {
    packed = yield* pack(library, now, packed?.cursor);
    payloads.push(toBase64(yield* seal(cipher, packed.bytes)));
  } while (packed.remaining > 0 && payloads.length < MAX_PAYLOADS);

  const digest = yield* digestOf(payloads);
  const readers: string[] = [];
  for (const readerKey of readerKeys) {
    const handshake = startHandshake('X', {
      isInitiator: true,
      prologue: PROLOGUE,
      staticSecret: secretOf(library.identity),
      remoteKey: hexToBytes(readerKey),
    });
    readers.push(toBase64(yield* handshake.write(concatBytes(key, digest))));
  }
  const checksum = yield* checksumOf(readers, digest);
  return JSON.stringify({
    format: FORMAT,
    version: VERSION,
    checksum,
    readers,
    payloads,
  });
}

/** Throws a `FileError` that says why a file cannot be taken. */
export function* openRatings(
  json: Record<string, unknown>,
  identity: Identity,
): Task<SealedRatings> {
  if (Number(json.version) > VERSION) {
    throw new FileError(NEWER_VERSION);
  }
  const file = fileSchema.safeParse(json).data;
  const digest = yield* digestOf(file?.payloads ?? []);
  if (!file || file.checksum !== (yield* checksumOf(file.readers, digest))) {
    throw new FileError(ALTERED);
  }
  const { secret, senderKey } = yield* findOurs(file.readers, identity);
  if (!equalBytes(secret.subarray(KEY_BYTES), digest)) {
    throw new FileError(ALTERED);
  }
  const peerId = peerIdOfKey(senderKey);
  const received = yield* unpackAll(
    file.payloads,
    secret.slice(0, KEY_BYTES),
    peerId,
  );
  return {
    ...received,
    peer: { peerId, alias: received.alias, publicKey: bytesToHex(senderKey) },
    id: uuid({ random: digest.slice(0, 16) }),
  };
}

/** A file does not name its readers, so each message is tried. */
function* findOurs(readers: string[], identity: Identity) {
  for (const message of readers) {
    const handshake = startHandshake('X', {
      isInitiator: false,
      prologue: PROLOGUE,
      staticSecret: secretOf(identity),
    });
    try {
      const secret = yield* handshake.read(fromBase64(message));
      return { secret, senderKey: handshake.finish().remoteKey };
    } catch {
      continue;
    }
  }
  throw new FileError(
    'This file was sealed for someone else, or for a phone that you had before. Only the people chosen by its sender can open it.',
  );
}

function* unpackAll(
  payloads: string[],
  key: Uint8Array,
  peerId: string,
): Task<Received> {
  const cipher = createCipher(key);
  const parts: Received[] = [];
  try {
    for (const payload of payloads) {
      const packed = yield* unseal(cipher, fromBase64(payload));
      parts.push(yield* unpack(packed, peerId));
    }
  } catch (error) {
    throw refusalOf(error);
  }
  return {
    ...parts[parts.length - 1]!,
    ratings: parts.flatMap(({ ratings }) => ratings),
    formerIds: parts.flatMap(({ formerIds }) => formerIds),
  };
}

/** What an exchange would have said. */
export function refusalOf(error: unknown) {
  const { message, advice } = FAILURES[reasonOf(error)];
  return new FileError(`${message}. ${advice}`);
}

/** Of the texts, each ended by a line feed. */
function* digestOf(texts: string[]): Task<Uint8Array> {
  const hash = sha256.create();
  const all = texts.concat('').join('\n');
  for (let start = 0; start < all.length; start += DIGEST_STEP) {
    hash.update(utf8fromStringLoose(all.slice(start, start + DIGEST_STEP)));
    yield;
  }
  return hash.digest();
}

/** It proves nothing, and only tells damage from a file for someone else. */
function* checksumOf(readers: string[], digest: Uint8Array): Task<string> {
  return bytesToHex(yield* digestOf(readers.concat(bytesToHex(digest))));
}
