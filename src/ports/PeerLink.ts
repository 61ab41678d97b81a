export type RadioState =
  | 'on'
  /** This phone can find and call others, but cannot be found. */
  | 'unseen'
  | 'off'
  /** Android 11 and older cannot scan while location services are off. */
  | 'locationOff'
  | 'unauthorized'
  | 'unsupported';

export interface NearbyPhone {
  /** Names that phone until its owner stops the exchange, and no longer. */
  handle: string;
  /** The start of its alias, unverified. Null until it has been heard. */
  label: string | null;
}

export interface Connection {
  /** Exactly one end is the caller, even if both tapped Connect. */
  role: 'caller' | 'callee';
  /** The other phone, which discovery may not have listed. */
  handle: string;
}

/** `stopped`: this phone hung up, stopped or lost its radio while dialling. */
export type DialOutcome = 'connected' | 'busy' | 'notFound' | 'stopped';

export type DropReason =
  /** The other phone called `disconnect` or `stop`. */
  | 'hungUp'
  | 'lost'
  /** This phone's Bluetooth was switched off. */
  | 'radioOff'
  /** A message over 1 MB, a failed checksum or a frame that makes no sense. */
  | 'garbled';

/** How much of the message now on the air has crossed. */
export interface LinkProgress {
  direction: 'in' | 'out';
  bytes: number;
  total: number;
}

type Unsubscribe = () => void;

/**
 * Carries whole messages, in order, to one nearby phone at a time. While it has
 * a connection it answers other callers "busy". No method throws or rejects,
 * and the radio is left alone until one of the two `start` methods is called.
 */
export interface PeerLink {
  /** Stays findable until `stop`, resuming whenever the radio comes back. */
  startAdvertising(alias: string): void;
  /** Reports everyone in range, whenever that changes, until `stop`. */
  startDiscovery(onNearby: (phones: NearbyPhone[]) => void): void;
  /** On success `onConnected` has already fired. */
  connect(handle: string): Promise<DialOutcome>;
  /**
   * Queues a message. True once every byte has gone out, which does not prove
   * that it arrived; false if the connection ended first.
   */
  send(message: Uint8Array): Promise<boolean>;
  /**
   * Ends the connection or the dial, with no `onDrop` at this end. Messages
   * whose `send` has resolved still get a moment to arrive.
   */
  disconnect(): void;
  /** Disconnects, and releases the radio. Listeners stay subscribed. */
  stop(): void;

  /** Fires after a start, and again at each change. */
  onRadio(listener: (state: RadioState) => void): Unsubscribe;
  /** Fires at both ends, before any message. */
  onConnected(listener: (connection: Connection) => void): Unsubscribe;
  onPayload(listener: (message: Uint8Array) => void): Unsubscribe;
  onProgress(listener: (progress: LinkProgress) => void): Unsubscribe;
  /** Fires at most once a connection, after its last message. */
  onDrop(listener: (reason: DropReason) => void): Unsubscribe;
}
