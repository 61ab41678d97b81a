import {
  appendFile,
  CachesDirectoryPath,
  copyFile,
  mkdir,
  pickFile,
  read,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { noop } from 'es-toolkit/function';
import Share from 'react-native-share';
import { v4 as uuid } from 'uuid';
import type { Files } from '../ports/Files';

// Of the app's own folders, Android can share only from the cache.
const SCRATCH = `${CachesDirectoryPath}/files`;
const BYTES_A_READ = 192 * 1024;

async function scratchPath(name: string) {
  const folder = `${SCRATCH}/${uuid()}`;
  await mkdir(folder);
  return `${folder}/${name}`;
}

/** Bytes cross from native code as base64, so a large file comes in parts. */
async function readInParts(path: string, size: number) {
  const bytes = new Uint8Array(size);
  for (let at = 0; at < size; at += BYTES_A_READ) {
    const length = Math.min(BYTES_A_READ, size - at);
    bytes.set(fromBase64(await read(path, length, at, 'base64')), at);
  }
  return bytes;
}

/**
 * The picker gives no name. Some Android addresses end in one; the rest, and
 * iOS bookmarks, leave it empty.
 */
const nameIn = (address: string) =>
  /[^/:]+\.\w+$/.exec(decodeURIComponent(address))?.[0] ?? '';

export const files: Files = {
  async pick() {
    const [address] = await pickFile();
    if (!address) {
      return null;
    }
    // Only a file with a real path can be measured.
    const path = await scratchPath('picked');
    await copyFile(address, path);
    const { size } = await stat(path);
    return { name: nameIn(address), size, read: () => readInParts(path, size) };
  },

  async share({ name, mimeType, pieces }) {
    const path = await scratchPath(name);
    await writeFile(path, '');
    for (const piece of pieces) {
      await appendFile(path, piece);
    }
    await Share.open({
      url: `file://${path}`,
      type: mimeType,
      failOnCancel: false,
    });
  },
};

/**
 * Deletes the copies of picked and shared files, if there are any. It waits for
 * the next launch because the app that was handed a file may read it late.
 */
export const clearSharedFiles = () => unlink(SCRATCH).catch(noop);
