import type { ConnectOutcome } from '../../ports/PeerLink';
import { deferred } from '../../lib/deferred';
import type { ReliableConnection } from './reliableConnection';

/** The one phone that this one is connecting or connected to. */
export interface ActivePeer {
  readonly handle: string;
  readonly outcome: ReturnType<typeof deferred<ConnectOutcome>>;
  /** Aborted when it stops being the active peer. */
  readonly lifetime: AbortController;
  /** Our own attempt, during its handshake. The nonce comes with the peer's hello. */
  attempt?: { connection: ReliableConnection; peerNonce?: number };
  /** The accepted connection, whichever phone initiated it. */
  connection?: ReliableConnection;
}

export const createActivePeer = (handle: string): ActivePeer => ({
  handle,
  outcome: deferred(),
  lifetime: new AbortController(),
});

export const isConnecting = (peer: ActivePeer) =>
  !peer.connection && !peer.lifetime.signal.aborted;
