/**
 * The first three messages on a connection: the peripheral's hello, the
 * central's hello and the peripheral's answer. The peripheral starts, since
 * only it can tell when the central's subscription is live.
 */
import { createView } from '@noble/hashes/utils.js';
import { TAG_LENGTH } from './advert';
import type { ReliableConnection } from './reliableConnection';

const TIMEOUT_MS = 15_000;
const HELLO_BYTES = 8;
const ANSWERS = ['busy', 'accepted'] as const;

export type Answer = (typeof ANSWERS)[number];

/** Who a phone is, from one start to the next stop. */
export interface Hello {
  tag: string;
  /** When two phones connect to each other, the lower one stays the central. */
  nonce: number;
}

function sendHello(connection: ReliableConnection, { tag, nonce }: Hello) {
  const bytes = new Uint8Array(HELLO_BYTES);
  bytes.set([tag.charCodeAt(0), tag.charCodeAt(1)]);
  createView(bytes).setUint32(2, nonce);
  createView(bytes).setUint16(6, connection.stats.ownFrameLimit);
  connection.send(bytes);
}

async function readHello(
  connection: ReliableConnection,
): Promise<Hello | undefined> {
  const bytes = await connection.read();
  if (bytes?.length !== HELLO_BYTES) {
    return undefined;
  }
  connection.setPeerFrameLimit(createView(bytes).getUint16(6));
  return {
    tag: String.fromCharCode(...bytes.subarray(0, TAG_LENGTH)),
    nonce: createView(bytes).getUint32(2),
  };
}

/** Keep-alives would otherwise hold an unfinished handshake open for ever. */
function withTimeout<Result>(
  connection: ReliableConnection,
  work: () => Promise<Result>,
) {
  const timer = setTimeout(() => connection.close('timeout'), TIMEOUT_MS);
  return work().finally(() => clearTimeout(timer));
}

/** Undefined if the connection ended first, or `shouldContinue` said no. */
export function handshakeAsCentral(
  connection: ReliableConnection,
  ours: Hello,
  shouldContinue: (theirs: Hello) => boolean,
): Promise<Answer | undefined> {
  return withTimeout(connection, async () => {
    const theirs = await readHello(connection);
    if (!theirs || !shouldContinue(theirs)) {
      return undefined;
    }
    sendHello(connection, ours);
    const reply = await connection.read();
    return ANSWERS.find((_, code) => reply?.length === 1 && reply[0] === code);
  });
}

/** Gives the central's hello, or undefined if the connection ended first. */
export function handshakeAsPeripheral(
  connection: ReliableConnection,
  ours: Hello,
): Promise<Hello | undefined> {
  sendHello(connection, ours);
  return withTimeout(connection, () => readHello(connection));
}

export const sendAnswer = (connection: ReliableConnection, answer: Answer) =>
  connection.send(Uint8Array.of(ANSWERS.indexOf(answer)));

/** Waits for the central to give up. */
export const withholdAnswer = (connection: ReliableConnection) =>
  withTimeout(connection, connection.read);
