import { withTimeout } from 'es-toolkit/promise';
import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyStore } from '../ports/KeyStore';

/** Other writes can be queued behind a call. */
const promptly = <Result>(call: () => Promise<Result>) =>
  withTimeout(call, 5000);

/** The library keeps one password for each service, so a name is a service. */
export const keyStore: KeyStore = {
  names: () => promptly(() => getAllGenericPasswordServices({})),

  async get(service) {
    const found = await promptly(() => getGenericPassword({ service }));
    return found ? found.password : null;
  },

  async set(service, secret) {
    await promptly(() =>
      // Android refuses an empty user name.
      setGenericPassword('foyer', secret, {
        service,
        accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      }),
    );
  },

  async remove(service) {
    await promptly(() => resetGenericPassword({ service }));
  },
};
