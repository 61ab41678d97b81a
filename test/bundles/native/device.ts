/** The native halves of storage, the key store, permissions, location and the rest. */
import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { setImmediate as crossing } from 'node:timers/promises';
import { androidLike, memoryStore } from '../../stand-ins/storage';
import { moveApp, type Handset } from '../handset';
import { emitsEvents, inert } from './inert';

const BERLIN = { latitude: 52.52, longitude: 13.41 };

function asyncStorage({ storage }: Handset) {
  const store = androidLike(memoryStore(storage));
  return {
    getKeys: store.getAllKeys,
    getValues: async (_, keys) =>
      Object.entries(await store.getMany(keys)).map(([key, value]) => ({
        key,
        value,
      })),
    setValues: (_, entries) =>
      store.setMany(
        Object.fromEntries(entries.map(({ key, value }) => [key, value])),
      ),
    removeValues: (_, keys) => store.removeMany(keys),
  };
}

const keychainManager = ({ keychain }: Handset) => ({
  getAllGenericPasswordServices: async () => [...keychain.keys()],
  getGenericPasswordForOptions: async ({ service }) =>
    keychain.get(service) ?? false,
  async setGenericPasswordForOptions(
    { service, accessible },
    username,
    password,
  ) {
    assert(username && password);
    keychain.set(service, { password, accessible });
    return { service };
  },
  resetGenericPasswordForOptions: async ({ service }) =>
    keychain.delete(service),
});

function permissions(handset: Handset) {
  const statuses = new Map<string, string>();
  const check = async (name: string) => statuses.get(name) ?? 'denied';

  async function requestMultiple(names: string[]) {
    const prompts = names.some(name => statuses.get(name) !== 'granted');
    // Android's prompt is another activity.
    if (prompts && handset.os === 'android') {
      moveApp(handset, 'background');
      await crossing();
      moveApp(handset, 'active');
    }
    for (const name of names) {
      const isRefused = name.includes('BLUETOOTH') && !handset.allowsBluetooth;
      statuses.set(name, isRefused ? 'blocked' : 'granted');
    }
    return Object.fromEntries(names.map(name => [name, statuses.get(name)]));
  }

  return {
    check,
    requestMultiple,
    request: async name => (await requestMultiple([name]))[name],
    openSettings: async () => handset.settingsOpened++,
  };
}

export const deviceModules = (handset: Handset) => ({
  RNAsyncStorage: asyncStorage(handset),
  RNKeychainManager: keychainManager(handset),
  RNPermissions: permissions(handset),
  RNCGeolocation: {
    ...emitsEvents,
    setConfiguration() {},
    getCurrentPosition: (_, onFix) =>
      setImmediate(onFix, { coords: BERLIN, timestamp: Date.now() }),
  },
  ReactNativeKCKeepAwake: {
    activate: () => (handset.isAwake = true),
    deactivate: () => (handset.isAwake = false),
  },
  RNGetRandomValues: {
    getRandomBase64: length => randomBytes(length).toString('base64'),
  },
  RNMapsAirModule: inert(),
});
