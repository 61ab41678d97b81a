import type { DialOutcome } from '../../ports/PeerLink';
import { deferred } from '../../lib/deferred';
import type { ReliableConnection } from './reliableConnection';

/** This phone's dealings with one other, from the first ring to the end. */
export interface Call {
  readonly handle: string;
  readonly outcome: ReturnType<typeof deferred<DialOutcome>>;
  /** Aborted when the call is over. */
  readonly life: AbortController;
  /** The connection that our dial is greeting on, and whose verdict it has asked for. */
  attempt?: { connection: ReliableConnection; calleeNonce?: number };
  /** The connection, whichever phone dialled it. */
  connection?: ReliableConnection;
}

export const createCall = (handle: string): Call => ({
  handle,
  outcome: deferred(),
  life: new AbortController(),
});

export const isRinging = (call: Call) =>
  !call.connection && !call.life.signal.aborted;
