import { LibraryDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { KeyValueStore } from '../ports/KeyValueStore';

/** The database is under this folder. Android's manifest does the same job. */
async function keepOutOfICloud() {
  if (Platform.OS === 'ios') {
    await mkdir(`${LibraryDirectoryPath}/Application Support`, {
      NSURLIsExcludedFromBackupKey: true,
    });
  }
}

export function openStorage(): KeyValueStore {
  const store = createAsyncStorage('foyer');
  const exclusion = keepOutOfICloud();
  return {
    getAllKeys: () => store.getAllKeys(),
    getMany: keys => store.getMany(keys),
    // Nothing is written where a backup could pick it up.
    setMany: entries => exclusion.then(() => store.setMany(entries)),
    removeMany: keys => store.removeMany(keys),
  };
}
