/** A frame is 4 bits of kind, 12 bits of number, a body and a CRC-16. */
import { createView } from '@noble/hashes/utils.js';

/** What the smallest MTU, 23, leaves after the attribute header. */
export const SMALLEST_FRAME_LIMIT = 20;
/** An attribute holds no more, whatever the MTU. */
export const LARGEST_FRAME_LIMIT = 512;
export const FRAME_OVERHEAD = 4;
/** A message starts with its length. */
export const LENGTH_BYTES = 4;
/** How far a sender may run ahead of its oldest unacknowledged frame. */
export const WINDOW = 32;

const KINDS = ['first', 'more', 'goodbye', 'ack', 'abort'] as const;

export interface Frame {
  kind: (typeof KINDS)[number];
  /** Only its low 12 bits travel: compare with `distance`. */
  number: number;
  body: Uint8Array;
}

/** The other phone sent something that no working client would. */
export class GarbledError extends Error {}

export const NO_BYTES = new Uint8Array(0);

export const uint32Bytes = (value: number) =>
  Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);

export function readUint32(body: Uint8Array): number {
  if (body.length < 4) {
    throw new GarbledError('A body is cut short');
  }
  return createView(body).getUint32(0);
}

/** How far frame `to` is ahead of frame `from`, or behind it if negative. */
export const distance = (from: number, to: number) => ((to - from) << 20) >> 20;

/** CRC-16/CCITT-FALSE. It is zero over bytes that end in their own CRC. */
export function crc16(bytes: Uint8Array): number {
  let crc = 0xffff;
  for (let at = 0, end = bytes.length; at < end; at++) {
    let top = (crc >> 8) ^ bytes[at]!;
    top ^= top >> 4;
    crc = ((crc << 8) ^ (top << 12) ^ (top << 5) ^ top) & 0xffff;
  }
  return crc;
}

export function encodeFrame({ kind, number, body }: Frame): Uint8Array {
  const bytes = new Uint8Array(body.length + FRAME_OVERHEAD);
  const view = createView(bytes);
  view.setUint16(0, (KINDS.indexOf(kind) << 12) | (number & 0xfff));
  bytes.set(body, 2);
  view.setUint16(bytes.length - 2, crc16(bytes.subarray(0, -2)));
  return bytes;
}

export function decodeFrame(bytes: Uint8Array): Frame {
  if (bytes.length < FRAME_OVERHEAD || bytes.length > LARGEST_FRAME_LIMIT) {
    throw new GarbledError('A frame has an impossible length');
  }
  if (crc16(bytes) !== 0) {
    throw new GarbledError('A frame fails its checksum');
  }
  const header = createView(bytes).getUint16(0);
  const kind = KINDS[header >> 12];
  if (!kind) {
    throw new GarbledError('A frame is of an unknown kind');
  }
  return { kind, number: header & 0xfff, body: bytes.subarray(2, -2) };
}
