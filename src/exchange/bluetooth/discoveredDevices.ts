import { maxBy, minBy, remove } from 'es-toolkit/array';
import type { NearbyPhone } from '../../ports/PeerLink';
import { readAdvert, type Advert } from './advert';
import type { ScanResult } from './pipes';

const DEPARTED_MS = 10_000;
export const MAX_DEVICES = 100;

interface Entry extends NearbyPhone {
  /** Null until its advert or its hello has arrived. */
  tag: string | null;
  /** Its newest address. Null for a central that no scan has seen. */
  address: string | null;
  unseenMs: number;
}

export type DiscoveredDevices = ReturnType<typeof createDiscoveredDevices>;

/**
 * Turns scan results from ever-changing addresses into a steady list of phones. A
 * departed phone is remembered, so that it returns under the same handle.
 */
export function createDiscoveredDevices(
  newHandle: () => string,
  onChange: (phones: NearbyPhone[]) => void,
) {
  const entries: Entry[] = [];
  let listed: NearbyPhone[] = [];

  function add(tag: string | null): Entry {
    if (entries.length >= MAX_DEVICES) {
      const stalest = maxBy(entries, ({ unseenMs }) => unseenMs);
      remove(entries, entry => entry === stalest);
    }
    const entry = {
      handle: newHandle(),
      label: null,
      tag,
      address: null,
      unseenMs: DEPARTED_MS,
    };
    entries.push(entry);
    return entry;
  }

  function identify({ tag, label }: Advert, atAddress?: Entry): Entry {
    const known = entries.find(
      entry => entry.tag === tag && (entry.label ?? label) === label,
    );
    const phone = known ?? (atAddress?.tag === null ? atAddress : add(tag));
    // Another entry at this address is the same phone, unnamed or restarted.
    remove(entries, entry => entry === atAddress && entry !== phone);
    return Object.assign(phone, { tag, label });
  }

  function publish() {
    const present = entries.filter(({ unseenMs }) => unseenMs < DEPARTED_MS);
    const isListed = ({ handle, label }: Entry, at: number) =>
      listed[at]?.handle === handle && listed[at].label === label;
    if (present.length !== listed.length || !present.every(isListed)) {
      listed = present.map(({ handle, label }) => ({ handle, label }));
      onChange(listed);
    }
  }

  return {
    list: () => listed,

    find: (handle: string): Readonly<Entry> | undefined =>
      entries.find(entry => entry.handle === handle),

    /** A central's address need not be the one scanned, so its tag names it. */
    handleOf(tag: string): string {
      const sameTag = entries.filter(entry => entry.tag === tag);
      return (minBy(sameTag, ({ unseenMs }) => unseenMs) ?? add(tag)).handle;
    },

    see(result: ScanResult) {
      const { address } = result;
      const advert = readAdvert(result.advert);
      const atAddress = entries.find(entry => entry.address === address);
      const phone = advert
        ? identify(advert, atAddress)
        : (atAddress ?? add(null));
      phone.address = address;
      phone.unseenMs = 0;
      publish();
    },

    age(ms: number) {
      entries.forEach(entry => (entry.unseenMs += ms));
      publish();
    },

    expireAll() {
      this.age(DEPARTED_MS);
    },
  };
}
