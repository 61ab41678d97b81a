import { sumBy } from 'es-toolkit/math';
import { createStore } from 'zustand/vanilla';
import { MAX_BACKUP_CHARS } from '../../files/backup/format';
import { writeLetterboxdCsv } from '../../files/backup/letterboxdCsv';
import { deriveKey, newKdf } from '../../files/backup/passphrase';
import { encrypt } from '../../files/backup/encryption';
import { writeExport } from '../../files/backup/writeExport';
import { messageOf, FileError } from '../../files/fileError';
import { sealRatings } from '../../files/sealed/sealedRatings';
import type { Data } from '../../model/data';
import { dayOf } from '../../lib/dates';
import { rowsWhere } from '../../lib/rows';
import { runInSlices } from '../../lib/task';
import { digestInputs } from '../../recommend/inputs';
import type { ShareOutcome } from '../../ports/Files';
import type { Core } from '../core';
import { createJob, type Progress, type Watch } from '../job';
import { createLastBackupStore } from './lastBackupStore';

const MIME_TYPES = { json: 'application/json', csv: 'text/csv' };
const TOO_LARGE =
  'That is more than one file can hold. Forget some people or clear collected data, then try again.';
const NOT_MADE =
  'The file could not be made. Free some space on your phone and try again.';

/** Making files of the phone's data. It only reads, so it works on a damaged store. */
export function createBackupStore(core: Core) {
  const { ports, data, notices, log } = core;
  const state = createStore(() => ({ progress: null as Progress | null }));
  const last = createLastBackupStore(core);
  const job = createJob(core.lifetime, progress =>
    state.setState({ progress }),
  );

  /** An outdated list is left out, since its reasons can name a deleted rating. */
  async function exportable() {
    const all = data.get();
    const inputs = await runInSlices(digestInputs(all));
    return { ...all, runs: rowsWhere(all.runs, run => run.inputs === inputs) };
  }

  const handOver = (
    kind: string,
    extension: keyof typeof MIME_TYPES,
    write: (all: Data, watch: Watch) => Promise<string[]>,
    onOutcome?: (outcome: ShareOutcome, madeAt: number) => Promise<void>,
  ) =>
    job.start(
      async watch => {
        watch('Gathering your data…');
        await data.opened();
        const madeAt = ports.clock.now();
        const pieces = await write(await exportable(), watch);
        const length = sumBy(pieces, piece => piece.length);
        if (length > MAX_BACKUP_CHARS) {
          throw new FileError(TOO_LARGE);
        }
        watch('Handing the file over…').onProgress(1);
        const outcome = await ports.files.share({
          name: `foyer-${kind}-${dayOf(madeAt)}.${extension}`,
          mimeType: MIME_TYPES[extension],
          pieces,
        });
        log.note(`File made: ${kind}, ${length} characters`);
        await onOutcome?.(outcome, madeAt);
      },
      error => {
        notices.fail(messageOf(error, NOT_MADE));
        log.note(`File not made: ${kind}`);
      },
    );

  return {
    state,
    last,
    cancel: job.cancel,

    exportJson: () =>
      handOver('export', 'json', (all, watch) =>
        runInSlices(
          writeExport(all, ports.clock.now()),
          watch('Writing your data…'),
        ),
      ),

    exportForLetterboxd: () =>
      handOver('ratings', 'csv', (all, watch) =>
        runInSlices(writeLetterboxdCsv(all), watch('Writing your ratings…')),
      ),

    /** Seals the shared ratings for the owners of these public keys. */
    sendSealed: async (readerKeys: string[]) =>
      (await core.identity.requireKey()) &&
      handOver('sealed', 'json', async (_, watch) => {
        // Behind the queued changes, since one of them may make a rating private.
        await data.change(() => ({}));
        const sealing = sealRatings(data.get(), readerKeys, ports.clock.now());
        return [await runInSlices(sealing, watch('Sealing your ratings…'))];
      }),

    exportEncrypted: async (passphrase: string) =>
      (await core.identity.requireKey()) &&
      handOver(
        'backup',
        'json',
        async (all, watch) => {
          const kdf = newKdf();
          const key = await deriveKey(
            passphrase,
            kdf,
            watch('Making the key…'),
          );
          const pieces = await runInSlices(
            writeExport(all, ports.clock.now(), all.identity),
            watch('Writing your data…'),
          );
          return runInSlices(encrypt(pieces, kdf, key), watch('Encrypting…'));
        },
        last.record,
      ),
  };
}
