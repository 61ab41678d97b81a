import type { Pipe, Power } from '../../../src/exchange/bluetooth/pipes';

export interface HandsetOptions {
  platform?: 'android' | 'ios';
  canAdvertise?: boolean;
}

export type Handset = ReturnType<typeof createHandset>;

/** The state of one phone's Bluetooth hardware. */
export function createHandset(
  name: string,
  { platform = 'android', canAdvertise = true }: HandsetOptions,
) {
  return {
    name,
    platform,
    canAdvertise,
    address: name,
    power: 'on' as Power,
    hasLocationServices: true,
    isInRange: true,
    /** False while others hear its advert but miss its scan response. */
    isLabelAudible: true,
    attemptsToFail: 0,
    attempts: 0,
    scans: 0,
    scansRefused: 0,
    /** Aborted once the app is left, where Android runs no timers. */
    timers: new AbortController(),
    advert: null as string | null,
    onSubscribe: null as ((pipe: Pipe) => void) | null,
    powerListeners: new Set<(power: Power) => void>(),
    connections: new Set<RadioConnection>(),
  };
}

/** One central's connection to one peripheral, by their names. */
export interface RadioConnection {
  central: string;
  peripheral: string;
  /** Only an `announced` end reaches the two pipes' listeners. */
  sever(how: 'announced' | 'silent'): void;
}

export const canHear = (one: Handset, other: Handset) =>
  one !== other &&
  [one, other].every(({ power, isInRange }) => power === 'on' && isInRange);
