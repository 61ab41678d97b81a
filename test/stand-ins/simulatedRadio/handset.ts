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
    dialsToFail: 0,
    dials: 0,
    scans: 0,
    scansRefused: 0,
    advert: null as string | null,
    onCaller: null as ((pipe: Pipe) => void) | null,
    powerListeners: new Set<(power: Power) => void>(),
    wires: new Set<Wire>(),
  };
}

/** One central's connection to one peripheral, by their names. */
export interface Wire {
  caller: string;
  callee: string;
  /** Only an `announced` end reaches the two pipes' listeners. */
  sever(how: 'announced' | 'silent'): void;
}

export const canHear = (one: Handset, other: Handset) =>
  one !== other &&
  [one, other].every(({ power, isInRange }) => power === 'on' && isInRange);
