/**
 * The first three messages on a line: the callee's hello, the caller's hello
 * and the callee's verdict. The callee starts, since only it can tell when the
 * caller's subscription is live.
 */
import { createView } from '@noble/hashes/utils.js';
import { TAG_LENGTH } from './advert';
import type { Line } from './reliableConnection';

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

function sayHello(line: Line, { tag, nonce }: Badge) {
  const hello = new Uint8Array(HELLO_BYTES);
  hello.set([tag.charCodeAt(0), tag.charCodeAt(1)]);
  createView(hello).setUint32(2, nonce);
  createView(hello).setUint16(6, line.frameLimit);
  line.send(hello);
}

async function hearHello(line: Line): Promise<Badge | undefined> {
  const hello = await line.read();
  if (hello?.length !== HELLO_BYTES) {
    return undefined;
  }
  line.widen(createView(hello).getUint16(6));
  return {
    tag: String.fromCharCode(...hello.subarray(0, TAG_LENGTH)),
    nonce: createView(hello).getUint32(2),
  };
}

/** Hangs up on a phone that keeps the line alive but never gets to the point. */
function inTime<Result>(line: Line, greet: () => Promise<Result>) {
  const deadline = setTimeout(line.hangUp, GREETING_MS);
  return greet().finally(() => clearTimeout(deadline));
}

/** Undefined if the line ended first, or `shouldAsk` turned the callee down. */
export function greetCallee(
  line: Line,
  me: Badge,
  shouldAsk: (callee: Badge) => boolean,
): Promise<Verdict | undefined> {
  return inTime(line, async () => {
    const callee = await hearHello(line);
    if (!callee || !shouldAsk(callee)) {
      return undefined;
    }
    sayHello(line, me);
    const reply = await line.read();
    return VERDICTS.find((_, code) => reply?.length === 1 && reply[0] === code);
  });
}

/** Undefined if the line ended first. */
export function greetCaller(line: Line, me: Badge): Promise<Badge | undefined> {
  sayHello(line, me);
  return inTime(line, () => hearHello(line));
}

export function giveVerdict(line: Line, verdict: Verdict): Promise<boolean> {
  return line.send(Uint8Array.of(VERDICTS.indexOf(verdict)));
}

/** Gives no verdict, and waits for the caller to give up. */
export async function leaveRinging(line: Line): Promise<void> {
  await inTime(line, line.read);
}
