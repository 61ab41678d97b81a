/**
 * The secret key lies in the key store, under its peer ID, and storage holds
 * only that ID. So a new key is written beside the old one, and a fresh install
 * has no name by which to find an earlier install's.
 */
import { noop } from 'es-toolkit/function';
import type { Data } from '../model/data';
import type { Identity } from '../model/owner';
import { peerIdOf } from '../people/identity';
import type { KeyStore } from '../ports/KeyStore';
import type { openDatabase } from './database';

/** True once the key has been read back from the key store. */
export async function copyToKeyStore(keyStore: KeyStore, identity: Identity) {
  const { secretKey } = identity;
  const peerId = peerIdOf(identity);
  const isThere = async () =>
    (await keyStore.get(peerId).catch(() => null)) === secretKey;
  return (
    !!secretKey &&
    ((await isThere()) ||
      keyStore.set(peerId, secretKey).then(isThere, () => false))
  );
}

export function withKeyStore(
  database: ReturnType<typeof openDatabase>,
  keyStore: KeyStore,
) {
  /** Leaves one key on the phone: the key store's, for this peer ID. */
  async function removeOtherKeys(peerId: string) {
    await database.discardDamage(['identity']);
    for (const name of await keyStore.names()) {
      if (name !== peerId) {
        await keyStore.remove(name);
      }
    }
  }

  /** A key that the key store will not take goes to storage. */
  async function write(change: Partial<Data>) {
    if (change.identity && (await copyToKeyStore(keyStore, change.identity))) {
      const peerId = peerIdOf(change.identity);
      await database.write({ ...change, identity: { peerId } });
      // If this fails, the next launch does it.
      await removeOtherKeys(peerId).catch(noop);
    } else {
      await database.write(change);
    }
  }

  return { ...database, write, removeOtherKeys };
}

export type Database = ReturnType<typeof withKeyStore>;
