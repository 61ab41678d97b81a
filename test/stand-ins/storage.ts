import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { KeyValueStore } from '../../src/ports/KeyValueStore';

export const memoryStore = (
  values = new Map<string, string>(),
): KeyValueStore => ({
  getAllKeys: async () => [...values.keys()],
  getMany: async keys =>
    Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
  setMany: async entries =>
    Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
  removeMany: async keys => keys.forEach(key => values.delete(key)),
});

const MAX_VALUE_BYTES = 512 * 1024;
const MAX_KEYS = 500;

/** Wraps a store with Android's limits, a meter, and faults that a test can switch on. */
export function androidLike(inner: KeyValueStore) {
  function admit(keys: string[], broken: boolean) {
    if (broken || keys.length > MAX_KEYS) {
      throw new Error(broken ? 'Disk error' : 'Too many SQL variables');
    }
  }
  const store = {
    failReads: false,
    /** How many more writes succeed. Zero is a full disk, or a killed app. */
    writesLeft: Infinity,
    writes: 0,
    bytesWritten: 0,

    async getAllKeys() {
      admit([], store.failReads);
      return inner.getAllKeys();
    },
    async getMany(keys: string[]) {
      admit(keys, store.failReads);
      return inner.getMany(keys);
    },
    async setMany(entries: Record<string, string>) {
      admit(Object.keys(entries), store.writesLeft-- <= 0);
      const sizes = Object.values(entries).map(
        value => utf8fromStringLoose(value).length,
      );
      if (sizes.some(size => size > MAX_VALUE_BYTES)) {
        throw new Error('Row too big');
      }
      await inner.setMany(entries);
      store.writes++;
      sizes.forEach(size => (store.bytesWritten += size));
    },
    async removeMany(keys: string[]) {
      admit(keys, store.writesLeft-- <= 0);
      await inner.removeMany(keys);
    },
  };
  return store;
}
