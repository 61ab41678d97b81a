import * as fs from '@dr.pogodin/react-native-fs';
import { pick, releaseSecureAccess } from '@react-native-documents/picker';
import Share from 'react-native-share';
import { files } from '../../src/native/files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  appendFile: jest.fn(),
  copyFile: jest.fn(),
  mkdir: jest.fn(),
  read: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
  releaseSecureAccess: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

beforeEach(() => {
  jest.resetAllMocks();
  fs.unlink.mockResolvedValue();
});

test('closing the picker gives no file, and any other failure rejects', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await files.pick()).toBeNull();
  pick.mockRejectedValue({ code: 'NULL_PRESENTER' });
  await expect(files.pick()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});

test.each([
  ['content://documents/msf%3A1042', 'content://documents/msf%3A1042'],
  ['file:///iCloud/100%25%20mine.csv', 'file:///iCloud/100% mine.csv'],
])(
  '%s is copied only to be read, and the copy is deleted',
  async (uri, source) => {
    const content = Buffer.alloc(500_000, 'Été, 1999\n');
    const facts = { name: 'watchlist.csv', size: content.length };
    pick.mockResolvedValue([{ uri, ...facts }]);
    fs.stat.mockResolvedValue(facts);
    fs.read.mockImplementation(async (_, length, at) =>
      content.toString('base64', at, at + length),
    );

    const picked = await files.pick();
    expect(picked).toMatchObject(facts);
    expect(fs.copyFile).not.toHaveBeenCalled();

    expect(content.equals(await picked.read())).toBe(true);
    const [copy] = fs.read.mock.lastCall;
    expect(fs.copyFile.mock.calls).toEqual([[source, copy]]);
    expect(fs.unlink.mock.calls).toEqual([[copy]]);
    expect(releaseSecureAccess).toHaveBeenCalledWith([uri]);
  },
);

test('a file of unknown size is measured, and no copy outlasts a failure', async () => {
  pick.mockResolvedValue([
    { uri: 'content://cloud/1', name: null, size: null },
  ]);
  fs.stat.mockResolvedValue({ size: 12 });
  const picked = await files.pick();
  expect(picked).toMatchObject({ name: '', size: 12 });

  fs.copyFile.mockRejectedValue(new Error('ENOSPC'));
  await expect(picked.read()).rejects.toThrow('ENOSPC');
  expect(fs.unlink.mock.calls.flat()).toEqual(
    fs.copyFile.mock.calls.map(([, copy]) => copy),
  );
});

test('a file is written in pieces, in the folder that the next launch clears', async () => {
  fs.unlink.mockRejectedValue(new Error('ENOENT'));
  Share.open.mockResolvedValue({ success: false });
  await files.clearShared();
  const outcome = await files.share({
    name: 'a.csv',
    mimeType: 'text/csv',
    pieces: ['one', 'two'],
  });

  expect(outcome).toBe('cancelled');
  const [path] = fs.writeFile.mock.lastCall;
  expect(path).toMatch(
    new RegExp(`^${fs.unlink.mock.lastCall[0]}/.+/a\\.csv$`),
  );
  expect(fs.appendFile.mock.calls).toEqual([
    [path, 'one'],
    [path, 'two'],
  ]);
  expect(Share.open).toHaveBeenCalledWith({
    url: `file://${path}`,
    type: 'text/csv',
    failOnCancel: false,
  });
});
