import { delay } from 'es-toolkit/promise';
import { createNanoEvents } from 'nanoevents';
import type { Spot } from '../../src/model/values';
import type { Ports } from '../../src/ports';
import type { MovieSource } from '../../src/ports/MovieSource';
import { standInKeyStore, type KeyStoreCondition } from './keyStore';
import { memoryStore } from './storage';

export const usualConditions = () => ({
  nearbyAllowed: true,
  locationAllowed: true,
  /** Null gives no fix. */
  spot: { lat: 52.52, lon: 13.41 } as Spot | null,
  fixDelay: 0,
  sourceOffline: false,
  sourceDelay: 0,
  /** How far the clock is from the true time, in ms. */
  clockShift: 0,
  keyStore: 'open' as KeyStoreCondition,
});

export type Conditions = ReturnType<typeof usualConditions>;

const wait = (ms: number) => ms > 0 && delay(ms);

/** A phone's surroundings. Change `conditions` at any time, and read `seen`. */
export function standInDevice(
  source: MovieSource,
  conditions = usualConditions(),
  keys = memoryStore(),
) {
  const events = createNanoEvents<{ leave(): void; return(): void }>();
  const seen = { awake: false, fixesAsked: 0, settingsOpened: [] as string[] };

  async function reach() {
    await wait(conditions.sourceDelay);
    if (conditions.sourceOffline) {
      throw new Error('The movie source is unreachable');
    }
    return source;
  }

  const ports = {
    clock: { now: () => Date.now() + conditions.clockShift },
    keyStore: standInKeyStore(keys, () => conditions.keyStore),
    screenWake: { keepAwake: on => (seen.awake = on) },
    foreground: {
      onLeave: listener => events.on('leave', listener),
      onReturn: listener => events.on('return', listener),
    },
    permissions: {
      request: async wantLocation => ({
        nearby: conditions.nearbyAllowed,
        location: wantLocation && conditions.locationAllowed,
      }),
      async openSettings(page) {
        seen.settingsOpened.push(page);
      },
    },
    locator: {
      async locate() {
        seen.fixesAsked++;
        await wait(conditions.fixDelay);
        return conditions.locationAllowed ? conditions.spot : null;
      },
    },
    movieSource: {
      search: async title => (await reach()).search(title),
      get: async id => (await reach()).get(id),
      all: async () => (await reach()).all(),
    },
  } satisfies Partial<Ports>;

  return {
    ports,
    conditions,
    seen,
    leaveApp: () => events.emit('leave'),
    returnToApp: () => events.emit('return'),
  };
}
