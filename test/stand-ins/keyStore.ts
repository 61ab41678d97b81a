import type { KeyStore } from '../../src/ports/KeyStore';
import type { KeyValueStore } from '../../src/ports/KeyValueStore';

/** A `forgetful` one says that it has taken a secret, and has not. A `silent` one never answers. */
export type KeyStoreCondition = 'open' | 'locked' | 'forgetful' | 'silent';

export function standInKeyStore(
  secrets: KeyValueStore,
  condition: () => KeyStoreCondition,
): KeyStore {
  async function unlocked() {
    if (condition() === 'locked') {
      throw new Error('User interaction is not allowed.');
    }
    return condition() === 'silent' ? new Promise<never>(() => {}) : secrets;
  }
  return {
    names: async () => (await unlocked()).getAllKeys(),
    get: async name => (await (await unlocked()).getMany([name]))[name] ?? null,
    set: async (name, secret) =>
      (await unlocked()).setMany(
        condition() === 'forgetful' ? {} : { [name]: secret },
      ),
    remove: async name => (await unlocked()).removeMany([name]),
  };
}
