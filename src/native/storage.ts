import { LibraryDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { KeyValueStore } from '../ports/KeyValueStore';

/** Marks the folder above the database, and resolves with whether it could. */
const keepOutOfICloud = () =>
  mkdir(`${LibraryDirectoryPath}/Application Support`, {
    NSURLIsExcludedFromBackupKey: true,
  }).then(
    () => true,
    () => false,
  );

export function openStorage(): KeyValueStore {
  const store = createAsyncStorage('foyer');
  // Android's manifest does the same job.
  let isOutOfBackups = Platform.OS !== 'ios';
  return {
    getAllKeys: () => store.getAllKeys(),
    getMany: keys => store.getMany(keys),
    async setMany(entries) {
      // A failure is tried again at the next write. Refusing this one would
      // leave the owner unable to save, or even to delete.
      isOutOfBackups ||= await keepOutOfICloud();
      return store.setMany(entries);
    },
    removeMany: keys => store.removeMany(keys),
  };
}
