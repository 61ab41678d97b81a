/** A longer message ends its connection as `garbled`. */
export const MAX_MESSAGE_BYTES = 1024 * 1024;

export type RadioState =
  | 'on'
  /** This phone can find others and connect to them, but cannot be found. */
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
  /** Exactly one end is the central, even if both tapped Connect. */
  role: 'central' | 'peripheral';
  /** The other phone, which discovery may not have listed. */
  handle: string;
}

/**
 * `busy`: either phone has another call, which may have come in meanwhile.
 * `stopped`: this phone disconnected, stopped or lost its radio while connecting.
 */
export type ConnectOutcome = 'connected' | 'busy' | 'notFound' | 'stopped';

export type DropReason =
  /** The other phone called `disconnect` or `stop`. */
  | 'closed'
  | 'lost'
  /** This phone's Bluetooth was switched off. */
  | 'radioOff'
  /** A message over the limit, a failed checksum or a frame that makes no sense. */
  | 'garbled';

/** How much of the message now on the air has crossed. */
export interface LinkProgress {
  direction: 'in' | 'out';
  bytes: number;
  total: number;
}

export interface ConnectionStats {
  /** The MTU less 3, as this end saw it. */
  ownFrameLimit: number;
  /** In bytes: the lower of the two ends' limits, or 20 before the handshake. */
  frameSize: number;
  /** Of the longest message, one way. Null if none was long enough to time. */
  bytesPerSecond: number | null;
  refusedWrites: number;
  stalledWrites: number;
}

/** A failure or a finished connection. It holds no address, tag or alias. */
export interface LinkReport {
  /** How far it got. */
  step:
    | 'advertise'
    | 'scan'
    | 'connect'
    | 'discovery'
    | 'mtu'
    | 'handshake'
    | 'transfer';
  /** The last error, such as "ble-plx 201, Android 133" or "timeout". */
  errorCode: string | null;
  /** From the handshake on. */
  connection?: ConnectionStats & {
    role: Connection['role'];
    ending: DropReason;
  };
}

type Unsubscribe = () => void;

/**
 * Carries whole messages, in order, to one nearby phone at a time. While it has
 * a connection it answers other phones "busy". No method throws or rejects,
 * and the radio is left alone until one of the two `start` methods is called.
 * Leaving the app closes the connection.
 */
export interface PeerLink {
  /** Stays findable until `stop`, resuming whenever the radio comes back. */
  startAdvertising(alias: string): void;
  /** Reports everyone in range, whenever that changes, until `stop`. */
  startDiscovery(onNearby: (phones: NearbyPhone[]) => void): void;
  /** On success `onConnected` has already fired. */
  connect(handle: string): Promise<ConnectOutcome>;
  /**
   * Queues a message. True once every byte has gone out, which does not prove
   * that it arrived; false if the connection ended first.
   */
  send(message: Uint8Array): Promise<boolean>;
  /**
   * Ends the connection or the attempt, with no `onDrop` at this end. Messages
   * whose `send` has resolved still get a moment to arrive.
   */
  disconnect(): void;
  /** Disconnects, and releases the radio. Listeners stay subscribed. */
  stop(): void;
  /** The latest report of a connection, or of an attempt at one, since launch. */
  lastConnection(): LinkReport | null;

  /** Fires after a start, and again at each change. */
  onRadio(listener: (state: RadioState) => void): Unsubscribe;
  /** Fires at both ends, before any message. */
  onConnected(listener: (connection: Connection) => void): Unsubscribe;
  onPayload(listener: (message: Uint8Array) => void): Unsubscribe;
  onProgress(listener: (progress: LinkProgress) => void): Unsubscribe;
  /** Fires at most once a connection, after its last message. */
  onDrop(listener: (reason: DropReason) => void): Unsubscribe;
  /** A connection is reported once it has closed, which can be after `stop`. */
  onReport(listener: (report: LinkReport) => void): Unsubscribe;
}
