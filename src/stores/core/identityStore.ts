import { createStore } from 'zustand/vanilla';
import { newIdentity, peerIdOf, provenBy } from '../../people/identity';
import type { Ports } from '../../ports';
import { copyToKeyStore } from '../../storage/secretKey';
import type { DataStore } from './dataStore';
import type { DataState } from './storedData';

type KeyProblem = 'locked' | 'missing';

const isOpen = ({ collectedReady, trouble }: DataState) =>
  collectedReady && !trouble;

/** Fetches the secret key, which the app can do without until it has to prove who it is. */
export function createIdentityStore({ keyStore }: Ports, data: DataStore) {
  const state = createStore(() => ({
    /** What the owner is being told. */
    problem: null as KeyProblem | null,
  }));
  const dismiss = () => state.setState({ problem: null });
  let checking = Promise.resolve();

  async function readKey(): Promise<KeyProblem | null> {
    const { identity } = data.get();
    if (identity.secretKey) {
      return null;
    }
    const peerId = peerIdOf(identity);
    const found = await keyStore.get(peerId).then(
      secretKey => provenBy(secretKey, peerId) ?? ('missing' as const),
      () => 'locked' as const,
    );
    if (data.get().identity !== identity) {
      // A restore may have made the owner someone else meanwhile.
      return readKey();
    }
    if (typeof found === 'string') {
      return found;
    }
    data.holdKey(found);
    return null;
  }

  async function checkAtLaunch() {
    const { identity } = data.get();
    if (identity.secretKey) {
      // Outside the queue of writes, which a silent key store would hold up.
      if (await copyToKeyStore(keyStore, identity)) {
        await data.maintain(database =>
          database.write({ identity: data.get().identity }),
        );
      }
      return;
    }
    const problem = await readKey();
    if (problem === 'missing') {
      state.setState({ problem });
    } else if (!problem) {
      await data.maintain(database =>
        database.removeOtherKeys(peerIdOf(data.get().identity)),
      );
    }
  }

  data.state.subscribe((now, before) => {
    if (isOpen(now) && !isOpen(before)) {
      checking = data.opened().then(checkAtLaunch);
    }
  });

  return {
    state,
    dismiss,
    /** Settles once this launch has moved or read the key, or could not. */
    checked: () => checking,

    /** Whether `data` now holds the secret key. If not, the owner has been told why. */
    async requireKey() {
      const problem = await readKey();
      state.setState({ problem });
      return !problem;
    },

    /** For an owner whose key is gone. All else stays. */
    async takeNewPeerId() {
      dismiss();
      await data.change(own => {
        if (own.identity.secretKey) {
          return {};
        }
        const identity = newIdentity();
        return {
          identity,
          profile: { ...own.profile, peerId: peerIdOf(identity) },
        };
      });
    },
  };
}
