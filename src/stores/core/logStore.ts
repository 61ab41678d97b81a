import { addToLog, logAsLines } from '../../model/diagnosticsLog';
import type { Ports } from '../../ports';
import type { DataStore } from './dataStore';
import type { NoticeStore } from './noticeStore';

export function createLogStore(
  { clock, files }: Ports,
  data: DataStore,
  notices: NoticeStore,
) {
  return {
    /**
     * Kept only if the owner opted in. They may share it, so give outcomes,
     * counts and times: never a title, stars, an alias, a place or a key.
     */
    note: (text: string) =>
      data.change(({ profile, log }) =>
        profile.diagnosticsOptIn
          ? { log: addToLog(log, text, clock.now()) }
          : {},
      ),

    share: () =>
      files
        .share({
          name: 'foyer-diagnostics.txt',
          mimeType: 'text/plain',
          pieces: logAsLines(data.get().log),
        })
        .catch(() => notices.fail('The log could not be shared. Try again.')),
  };
}
