import { utf8fromString } from '@exodus/bytes/utf8.js';
import type {
  OutgoingFile,
  PickedFile,
  ShareOutcome,
} from '../../src/ports/Files';

export function standInFiles() {
  let offered: PickedFile | null = null;
  const shared: OutgoingFile[] = [];
  const sheet = { outcome: 'shared' as ShareOutcome };
  const cache = new Set<OutgoingFile>();
  return {
    shared,
    /** Set how the share sheet will end. */
    sheet,
    cache,
    /** Sets what the owner will pick next. */
    offer(name: string, content: string | Uint8Array) {
      const bytes =
        typeof content === 'string' ? utf8fromString(content) : content;
      offered = { name, size: bytes.length, read: async () => bytes };
    },
    pick: async () => offered,
    async share(file: OutgoingFile) {
      shared.push(file);
      cache.add(file);
      return sheet.outcome;
    },
    clearShared: async () => cache.clear(),
  };
}
