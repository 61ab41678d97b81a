import { MAX_BACKUP_VALUES } from '../files/backup/format';
import { deriveKey } from '../files/backup/passphrase';
import { readDecrypted } from '../files/backup/readExport';
import { restored } from '../files/backup/restore';
import { keyFits, unseal, type Sealed } from '../files/backup/seal';
import { parseJsonInSteps } from '../files/import/json';
import { runInSlices, scaleProgress } from '../lib/task';
import type { Core } from './core';
import type { ImportFlow } from './importFlow';

function* decrypt(sealed: Sealed, key: Uint8Array) {
  const pieces = yield* scaleProgress(0, 0.6, unseal(sealed, key));
  const json = yield* scaleProgress(
    0.6,
    0.8,
    parseJsonInSteps(pieces.join(''), MAX_BACKUP_VALUES),
  );
  return yield* scaleProgress(0.8, 1, readDecrypted(json));
}

/** Unlocking and restoring Foyer's own files. */
export function createRestore(
  { ports: { clock }, movies, log }: Core,
  { state, from, save }: ImportFlow,
) {
  return {
    unlock: (passphrase: string) =>
      from('locked', async ({ sealed }, watch) => {
        const key = await deriveKey(
          passphrase,
          sealed.kdf,
          watch('Checking the passphrase…'),
        );
        if (!keyFits(sealed, key)) {
          return { name: 'locked', sealed, wrongPassphrase: true };
        }
        const snapshot = await runInSlices(
          decrypt(sealed, key),
          watch('Decrypting…'),
        );
        return { name: 'restorable', snapshot };
      }),

    restore: () =>
      from('restorable', async (step, watch) => {
        const { snapshot } = step;
        await movies.loadCatalogue();
        const restoring = watch('Restoring…');
        const saved = await save(all =>
          runInSlices(
            scaleProgress(
              0,
              0.5,
              restored(all, snapshot, movies.catalogue(), clock.now()),
            ),
            restoring,
          ),
        );
        if (!saved) {
          return step;
        }
        state.setState({ receipt: null });
        log.note(
          `Restored ${snapshot.ratings.size} ratings, ${snapshot.peers.size} peers`,
        );
        return { name: 'restored', withIdentity: !!snapshot.identity };
      }),
  };
}
