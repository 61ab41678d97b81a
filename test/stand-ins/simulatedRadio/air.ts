import { seededRandom } from '../../../src/lib/random';

/** Each is a probability, from 0 to 1. */
export interface Faults {
  loss?: number;
  duplication?: number;
  reordering?: number;
  /** A write rejects, and the connection lives on. */
  refusedWrite?: number;
  /** A write neither goes out nor settles. */
  unsettledWrite?: number;
  /** A peripheral is not told the MTU. */
  missedMtu?: number;
  /** An attempt to connect fails, as with Android's status 133. */
  connectFailure?: number;
}

export interface RadioOptions {
  /** From 23 to 517. */
  mtu?: number;
  /** In each direction of each connection. */
  bytesPerSecond?: number;
  /** From the end of a write to the frame's arrival. */
  latencyMs?: number;
  /** On average. */
  connectMs?: number;
  seed?: string | number;
  faults?: Faults;
}

export interface AirFrame {
  from: string;
  to: string;
  bytes: Uint8Array;
}

/** Returns what arrives instead, or `cut` to break the connection there. */
type Tamper = (bytes: Uint8Array) => Uint8Array | 'cut';

export type Air = ReturnType<typeof createAir>;

/** What all phones share: the conditions, the random numbers and a record of every frame. */
export function createAir({
  mtu = 185,
  bytesPerSecond = 5000,
  latencyMs = 0,
  connectMs = 300,
  seed = 0,
  faults = {},
}: RadioOptions) {
  const random = seededRandom(`air ${seed}`);
  return {
    mtu,
    bytesPerSecond,
    latencyMs,
    connectMs,
    random,
    frames: [] as AirFrame[],
    tampering: new Map<number, Tamper>(),
    suffers: (fault: keyof Faults) =>
      !!faults[fault] && random() < faults[fault],
  };
}
