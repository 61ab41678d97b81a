import { loadFile, openFile, type LoadedFile } from '../files/openFile';
import { Question, type Answers } from '../files/import/question';
import { runInSlices } from '../lib/task';
import { createRestore } from './backupRestore';
import type { Core } from './core';
import { createImportFlow, type Step } from './importFlow';
import type { Watch } from './job';
import { createRatingsImport } from './importRatings';

const READING = 'Reading the file…';

/** One picker for every file. Nothing is written before the owner has seen what it holds. */
export function createImportStore(core: Core) {
  const flow = createImportFlow(core);
  const ratings = createRatingsImport(core, flow);

  async function open(
    loaded: LoadedFile,
    answers: Answers,
    watch: Watch,
  ): Promise<Step> {
    try {
      const opened = await runInSlices(
        openFile(loaded, answers),
        watch(READING),
      );
      switch (opened.kind) {
        case 'ratings':
          return await ratings.preview(opened.file, watch);
        case 'export':
          return { name: 'restorable', snapshot: opened.snapshot };
        case 'backup':
          return { name: 'locked', sealed: opened.sealed };
      }
    } catch (error) {
      if (error instanceof Question) {
        return { name: 'question', question: error, loaded, answers };
      }
      throw error;
    }
  }

  return {
    state: flow.state,
    /** Stops the work under way, and stays at this step. */
    cancel: flow.cancel,
    /** Lets go of the file. */
    reset: flow.reset,

    pick: () =>
      flow.from('start', async (step, watch) => {
        const picked = await core.ports.files.pick();
        if (!picked) {
          return step;
        }
        watch(READING);
        await core.data.opened();
        return open(await loadFile(picked), {}, watch);
      }),

    answer: (answer: string) =>
      flow.from('question', ({ question, loaded, answers }, watch) =>
        open(loaded, { ...answers, [question.topic]: answer }, watch),
      ),

    ...ratings.actions,
    ...createRestore(core, flow),
  };
}
