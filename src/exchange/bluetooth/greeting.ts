/**
 * The first three messages on a connection: the callee's hello, the caller's hello
 * and the callee's verdict. The callee starts, since only it can tell when the
 * caller's subscription is live.
 */
import { createView } from '@noble/hashes/utils.js';
import { TAG_LENGTH } from './advert';
import type { ReliableConnection } from './reliableConnection';

const GREETING_MS = 15_000;
const HELLO_BYTES = 8;
const VERDICTS = ['busy', 'welcome'] as const;

export type Verdict = (typeof VERDICTS)[number];

/** Who a phone is, from one start to the next stop. */
export interface Badge {
  tag: string;
  /** When two phones dial each other, the call of the lower one stands. */
  nonce: number;
}

function sayHello(connection: ReliableConnection, { tag, nonce }: Badge) {
  const hello = new Uint8Array(HELLO_BYTES);
  hello.set([tag.charCodeAt(0), tag.charCodeAt(1)]);
  createView(hello).setUint32(2, nonce);
  createView(hello).setUint16(6, connection.frameLimit);
  connection.send(hello);
}

async function hearHello(
  connection: ReliableConnection,
): Promise<Badge | undefined> {
  const hello = await connection.read();
  if (hello?.length !== HELLO_BYTES) {
    return undefined;
  }
  connection.widen(createView(hello).getUint16(6));
  return {
    tag: String.fromCharCode(...hello.subarray(0, TAG_LENGTH)),
    nonce: createView(hello).getUint32(2),
  };
}

/** Hangs up on a phone that keeps the connection alive but never gets to the point. */
function inTime<Result>(
  connection: ReliableConnection,
  greet: () => Promise<Result>,
) {
  const deadline = setTimeout(connection.hangUp, GREETING_MS);
  return greet().finally(() => clearTimeout(deadline));
}

/** Undefined if the connection ended first, or `shouldAsk` turned the callee down. */
export function greetCallee(
  connection: ReliableConnection,
  me: Badge,
  shouldAsk: (callee: Badge) => boolean,
): Promise<Verdict | undefined> {
  return inTime(connection, async () => {
    const callee = await hearHello(connection);
    if (!callee || !shouldAsk(callee)) {
      return undefined;
    }
    sayHello(connection, me);
    const reply = await connection.read();
    return VERDICTS.find((_, code) => reply?.length === 1 && reply[0] === code);
  });
}

/** Undefined if the connection ended first. */
export function greetCaller(
  connection: ReliableConnection,
  me: Badge,
): Promise<Badge | undefined> {
  sayHello(connection, me);
  return inTime(connection, () => hearHello(connection));
}

export function giveVerdict(
  connection: ReliableConnection,
  verdict: Verdict,
): Promise<boolean> {
  return connection.send(Uint8Array.of(VERDICTS.indexOf(verdict)));
}

/** Gives no verdict, and waits for the caller to give up. */
export async function leaveRinging(
  connection: ReliableConnection,
): Promise<void> {
  await inTime(connection, connection.read);
}
