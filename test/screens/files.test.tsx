import * as fs from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { clearSharedFiles, files } from '../../src/native/files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  appendFile: jest.fn(),
  copyFile: jest.fn(),
  mkdir: jest.fn(),
  pickFile: jest.fn(),
  read: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

beforeEach(() => jest.resetAllMocks());

test('closing the picker gives no file', async () => {
  fs.pickFile.mockResolvedValue([]);
  expect(await files.pick()).toBeNull();
});

test.each([
  [
    'content://a.documents/document/primary%3ADownload%2Fmy%20watchlist.csv',
    'my watchlist.csv',
  ],
  ['content://a.documents/document/msf%3A1042', ''],
  ['bookmark://Ym9vaw/+A==', ''],
])(
  '%s is read whole from a copy, under the name "%s"',
  async (address, name) => {
    const content = Buffer.alloc(500_000, 'Été, 1999\n');
    fs.pickFile.mockResolvedValue([address]);
    fs.stat.mockResolvedValue({ size: content.length });
    fs.read.mockImplementation(async (_, length, at) =>
      content.toString('base64', at, at + length),
    );

    const picked = await files.pick();
    expect(picked).toMatchObject({ name, size: content.length });
    expect(content.equals(await picked.read())).toBe(true);
    expect(fs.copyFile).toHaveBeenCalledWith(address, fs.read.mock.lastCall[0]);
  },
);

test('a file is written in pieces, in the folder that the next launch clears', async () => {
  fs.unlink.mockRejectedValue(new Error('ENOENT'));
  await clearSharedFiles();
  await files.share({
    name: 'a.csv',
    mimeType: 'text/csv',
    pieces: ['one', 'two'],
  });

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
