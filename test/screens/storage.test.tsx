import { mkdir } from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { openStorage } from '../../src/native/storage';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  LibraryDirectoryPath: '/Library',
  mkdir: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));

test('a failed iCloud exclusion loses no write, and is tried until it holds', async () => {
  const steps = [];
  createAsyncStorage.mockReturnValue({
    setMany: async ({ key }) => steps.push(key),
  });
  mkdir
    .mockRejectedValueOnce(new Error('No space left on device'))
    .mockImplementation(async () => steps.push('excluded'));

  const storage = openStorage();
  for (const key of ['first', 'second', 'third']) {
    await storage.setMany({ key });
  }

  expect(steps).toEqual(['first', 'excluded', 'second', 'third']);
  expect(mkdir).toHaveBeenLastCalledWith('/Library/Application Support', {
    NSURLIsExcludedFromBackupKey: true,
  });
});
