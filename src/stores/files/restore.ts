import { deriveKey } from '../../files/backup/passphrase';
import { restored } from '../../files/backup/restore';
import { keyFits } from '../../files/backup/encryption';
import { openBackup } from '../../files/openFile';
import { runInSlices, scaleProgress } from '../../lib/task';
import type { Core } from '../core';
import type { ImportFlow } from './importFlow';

/** Unlocking and restoring Foyer's own files. */
export function createRestore(
  { ports: { clock }, movies, log }: Core,
  { state, from, save }: ImportFlow,
) {
  return {
    unlock: (passphrase: string) =>
      from('locked', async ({ encrypted }, watch) => {
        const key = await deriveKey(
          passphrase,
          encrypted.kdf,
          watch('Checking the passphrase…'),
        );
        if (!keyFits(encrypted, key)) {
          return { name: 'locked', encrypted, wrongPassphrase: true };
        }
        const snapshot = await runInSlices(
          openBackup(encrypted, key),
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
          `Restored ${snapshot.ratings.size} ratings, ${snapshot.peers.size} people`,
        );
        return { name: 'restored', withIdentity: !!snapshot.identity };
      }),
  };
}
