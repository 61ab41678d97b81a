import {
  appendFile,
  CachesDirectoryPath,
  copyFile,
  mkdir,
  read,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  releaseSecureAccess,
} from '@react-native-documents/picker';
import { noop } from 'es-toolkit/function';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { v4 as uuid } from 'uuid';
import { OPENING_BYTES, type Files } from '../ports/Files';

// Of the app's own folders, Android can share only from the cache.
const SCRATCH = `${CachesDirectoryPath}/files`;
const BYTES_A_READ = 192 * 1024;
const NO_SUCCESS = Platform.OS === 'android' ? 'unknown' : 'cancelled';

async function scratchPath(name: string) {
  const folder = `${SCRATCH}/${uuid()}`;
  await mkdir(folder);
  return `${folder}/${name}`;
}

/** Bytes cross from native code as base64, so a large file comes in parts. */
async function readInParts(path: string, vet?: (opening: Uint8Array) => void) {
  const { size } = await stat(path);
  vet?.(fromBase64(await read(path, OPENING_BYTES, 0, 'base64')));
  const bytes = new Uint8Array(size);
  for (let at = 0; at < size; at += BYTES_A_READ) {
    const length = Math.min(BYTES_A_READ, size - at);
    bytes.set(fromBase64(await read(path, length, at, 'base64')), at);
  }
  return bytes;
}

/**
 * Only a real file can be measured or read in parts. The picker's own
 * `keepLocalCopy` will not do: on iOS it moves the owner's file.
 */
async function withCopy<Result>(
  uri: string,
  work: (path: string) => Promise<Result>,
) {
  const path = await scratchPath('picked');
  try {
    await copyFile(
      uri.startsWith('file:') ? decodeURIComponent(uri) : uri,
      path,
    );
    return await work(path);
  } finally {
    await unlink(path).catch(noop);
  }
}

function ignoreCancel(error: unknown): [] {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return [];
  }
  throw error;
}

export const files: Files = {
  async pick() {
    // In its other mode, iOS copies the file before its size is known.
    const [picked] = await pick({ mode: 'open' }).catch(ignoreCancel);
    if (!picked) {
      return null;
    }
    const { uri, name, size } = picked;
    return {
      name: name ?? '',
      size: size ?? (await withCopy(uri, stat)).size,
      read: vet =>
        withCopy(uri, path => readInParts(path, vet)).finally(() =>
          releaseSecureAccess([uri]),
        ),
    };
  },

  async share({ name, mimeType, pieces }) {
    const path = await scratchPath(name);
    await writeFile(path, '');
    for (const piece of pieces) {
      await appendFile(path, piece);
    }
    const { success } = await Share.open({
      url: `file://${path}`,
      type: mimeType,
      failOnCancel: false,
    });
    // The file stays, because the app that was handed it may read it late.
    return success ? 'shared' : NO_SUCCESS;
  },

  clearShared: () => unlink(SCRATCH).catch(noop),
};
