import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createFoyer } from '../src/stores/foyer';
import { standInDevice, usualConditions } from '../test/stand-ins/device';
import { androidLike } from '../test/stand-ins/storage';
import * as history from '../test/support/history';
import { browserFiles } from './browserFiles';
import { catalogue } from './catalogue';
import { createBrowserRadio } from './radio';
import { sampleOpinions, withSampleLife } from './sampleData';
import {
  bringSampleClub,
  bringSamplePeople,
  SAMPLE_PHRASE,
} from './samplePeople';
import { setTextSize } from './textSize';

const usual = () => ({ ...usualConditions(), radioOn: true });
export type DevConditions = ReturnType<typeof usual>;

/** A phone in the browser, with the controls that the panel and the tests use. */
export function createDevPhone(name: string) {
  const key = `foyer-${name}`;
  const conditions: DevConditions = {
    ...usual(),
    ...JSON.parse(sessionStorage.getItem(key) ?? '{}'),
  };
  const disk = createAsyncStorage(key);
  const keys = createAsyncStorage(`keys-of-${key}`);
  const storage = androidLike(disk);
  const { ports, seen, leaveApp } = standInDevice(catalogue, conditions, keys);
  const radio = createBrowserRadio();
  radio.setOn(conditions.radioOn);
  const foyer = createFoyer({
    ...ports,
    storage,
    link: radio.link,
    files: browserFiles,
    streetMap: null,
  });

  return {
    foyer,
    storage,
    radio,
    conditions,
    seen,
    leaveApp,
    setTextSize,
    catalogue,
    history: { ...history, sampleOpinions },
    bringSamplePeople,
    bringSampleClub,
    samplePhrase: SAMPLE_PHRASE,

    set(changed: Partial<DevConditions>) {
      Object.assign(conditions, changed);
      sessionStorage.setItem(key, JSON.stringify(conditions));
      radio.setOn(conditions.radioOn);
    },

    async loadSample() {
      const movies = await catalogue.all();
      await foyer.data.changeAll(data => withSampleLife(data, movies, name));
    },

    async loseKey() {
      await foyer.identity.checked();
      await keys.clear();
      window.location.reload();
    },

    async reset() {
      foyer.dispose();
      storage.writesLeft = 0;
      sessionStorage.removeItem(key);
      await disk.clear();
      window.location.reload();
    },
  };
}

export type DevPhone = ReturnType<typeof createDevPhone>;

declare global {
  interface Window {
    phone: DevPhone;
  }
}
