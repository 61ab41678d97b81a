import { checkIsFresh, receiveFile } from '../../files/sealed/receive';
import { openRatings } from '../../files/sealed/sealedRatings';
import { runInSlices } from '../../lib/task';
import type { Core } from '../core';
import type { ImportFlow, Step } from './importFlow';
import type { Watch } from '../job';

/** Taking someone's sealed file as an exchange. */
export function createSealedImport(
  { ports: { clock }, data, identity, movies }: Core,
  { from, save }: ImportFlow,
) {
  return {
    async open(json: Record<string, unknown>, watch: Watch): Promise<Step> {
      if (!(await identity.requireKey())) {
        return { name: 'start' };
      }
      const file = await runInSlices(
        openRatings(json, data.get().identity),
        watch('Unsealing…'),
      );
      checkIsFresh(data.get(), file, clock.now());
      return { name: 'sealed', file };
    },

    accept: () =>
      from('sealed', async (step, watch) => {
        await movies.loadCatalogue();
        const saving = watch('Saving their ratings…');
        const saved = await save(all =>
          runInSlices(
            receiveFile(all, movies.catalogue(), step.file, clock.now()),
            saving,
          ),
        );
        return saved ? { name: 'received', sessionId: step.file.id } : step;
      }),
  };
}
