/** The native halves of the file system, the document picker and the share sheet. */
import assert from 'node:assert/strict';
import type { Handset } from '../handset';
import { emitsEvents, withConstants } from './inert';

const CACHE = '/cache';

export function fileModules(handset: Handset) {
  const { os, files } = handset;
  const uriOf = (name: string) =>
    os === 'android' ? 'content://documents/msf%3A7' : `file:///iCloud/${name}`;

  return {
    ReactNativeFs: withConstants(
      { CachesDirectoryPath: CACHE, LibraryDirectoryPath: '/Library' },
      {
        ...emitsEvents,
        mkdir: async () => {},
        writeFile: async (path, base64) =>
          files.set(path, Buffer.from(base64, 'base64')),
        appendFile: async (path, base64) =>
          files.set(
            path,
            Buffer.concat([files.get(path), Buffer.from(base64, 'base64')]),
          ),
        async copyFile(from, to) {
          const { name, text } = handset.offered;
          assert.equal(from, uriOf(name).replace('file://', ''));
          files.set(to, Buffer.from(text));
        },
        stat: async path => ({ size: files.get(path).length }),
        read: async (path, length, at) =>
          files.get(path).toString('base64', at, at + length),
        unlink: async folder =>
          files.forEach(
            (_, path) => path.startsWith(folder) && files.delete(path),
          ),
      },
    ),

    RNDocumentPicker: {
      async pick() {
        if (!handset.offered) {
          throw Object.assign(new Error(), { code: 'OPERATION_CANCELED' });
        }
        const { name, text } = handset.offered;
        return [
          {
            uri: uriOf(encodeURIComponent(name)),
            name,
            size: Buffer.byteLength(text),
            type: 'text/plain',
          },
        ];
      },
      releaseSecureAccess: async () => null,
    },

    RNShare: withConstants(
      {},
      {
        isBase64File: async url => url.startsWith('data:'),
        async open({ url, urls = [url] }) {
          const path = urls[0].replace('file://', '');
          assert(path.startsWith(CACHE), 'Android shares only from the cache');
          handset.shareSheets++;
          if (!handset.closesShareSheet) {
            handset.shared.push(files.get(path).toString());
          }
          // Few Android apps report back that they took the file.
          return { success: os === 'ios' && !handset.closesShareSheet };
        },
      },
    ),
  };
}
