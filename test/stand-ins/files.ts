import { utf8fromString } from '@exodus/bytes/utf8.js';
import type { OutgoingFile, PickedFile } from '../../src/ports/Files';

export function standInFiles() {
  let offered: PickedFile | null = null;
  const shared: OutgoingFile[] = [];
  return {
    shared,
    /** Sets what the owner will pick next. */
    offer(name: string, content: string | Uint8Array) {
      const bytes =
        typeof content === 'string' ? utf8fromString(content) : content;
      offered = { name, size: bytes.length, read: async () => bytes };
    },
    pick: async () => offered,
    async share(file: OutgoingFile) {
      shared.push(file);
    },
  };
}
