import { FileError } from '../../files/fileError';
import { loadFile } from '../../files/loadFile';
import { openFile } from '../../files/openFile';
import { Question, type Topic } from '../../files/import/question';
import { runInSlices } from '../../lib/task';
import { createRestore } from './restore';
import type { Core } from '../core';
import {
  createImportFlow,
  type Reading,
  type Step,
  type StepNamed,
} from './importFlow';
import type { Watch } from '../job';
import { createRatingsImport } from './importRatings';
import { createSealedImport } from './importSealed';

const READING = 'Reading the file…';

/** The preview that the owner was at before any questions, whose choices carry over. */
const previewBefore = (step: Step): StepNamed<'preview'> | null =>
  step.name === 'question'
    ? previewBefore(step.previous)
    : step.name === 'preview'
      ? step
      : null;

/** One picker for every file. Nothing is written before the owner has seen what it holds. */
export function createImportStore(core: Core) {
  const flow = createImportFlow(core);
  const ratings = createRatingsImport(core, flow);
  const sealed = createSealedImport(core, flow);

  async function open(
    reading: Reading,
    previous: Step,
    watch: Watch,
  ): Promise<Step> {
    try {
      const opened = await runInSlices(
        openFile(reading.loaded, reading.answers),
        watch(READING),
      );
      switch (opened.kind) {
        case 'ratings':
          return await ratings.preview(opened.file, watch, {
            ...previewBefore(previous),
            reading,
          });
        case 'sealed':
          return await sealed.open(opened.json, watch);
        case 'export':
          return { name: 'restorable', snapshot: opened.snapshot };
        case 'backup':
          return { name: 'locked', encrypted: opened.encrypted };
      }
    } catch (error) {
      if (error instanceof Question) {
        return { name: 'question', question: error, reading, previous };
      }
      // A wrong answer must not cost the owner the file, or their other answers.
      if (error instanceof FileError && previous.name !== 'start') {
        core.notices.fail(error.message);
        return previous;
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
    /** Leaves a question for the step before it, and any other step for the start. */
    back: flow.back,

    pick: () =>
      flow.from('start', async (step, watch) => {
        const picked = await core.ports.files.pick();
        if (!picked) {
          return step;
        }
        watch(READING);
        await core.data.opened();
        return open(
          { loaded: await loadFile(picked), answers: {} },
          { name: 'start' },
          watch,
        );
      }),

    /** Reads the file again, with a question answered or a setting changed. */
    answer: (topic: Topic, value: string) =>
      flow.from(flow.state.getState().step.name, async (step, watch) => {
        const reading = 'reading' in step && step.reading;
        return reading
          ? open(
              { ...reading, answers: { ...reading.answers, [topic]: value } },
              step,
              watch,
            )
          : step;
      }),

    acceptSealed: sealed.accept,
    ...ratings.actions,
    ...createRestore(core, flow),
  };
}
