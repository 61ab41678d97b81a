import { createStore } from 'zustand/vanilla';
import type { Snapshot } from '../../files/backup/format';
import type { Encrypted } from '../../files/backup/encryption';
import type { Choice } from '../../files/import/answers';
import type { ImportFile } from '../../files/import/fileRow';
import type { Plan } from '../../files/import/plan';
import type { Prepared } from '../../files/import/prepare';
import type { Answers, Question } from '../../files/import/question';
import { messageOf } from '../../files/fileError';
import type { LoadedFile } from '../../files/loadFile';
import type { SealedRatings } from '../../files/sealed/sealedRatings';
import type { Receipt } from '../../library/undo';
import type { Data } from '../../model/data';
import type { Rows } from '../../lib/rows';
import type { Core } from '../core';
import { createJob, type Progress, type Watch } from '../job';

/** A picked file, and what the owner has said about how to read it. */
export interface Reading {
  loaded: LoadedFile;
  answers: Answers;
}

export type Step =
  | { name: 'start'; problem?: string }
  | {
      name: 'question';
      question: Question;
      reading: Reading;
      /** The step that the question interrupted. */
      previous: Step;
    }
  | {
      name: 'preview';
      file: ImportFile;
      /** Absent for what earlier imports left unanswered. */
      reading?: Reading;
      /** The data that the file was matched against. */
      against: Data;
      prepared: Prepared;
      choices: Rows<Choice>;
      plan: Plan;
      share: boolean;
    }
  | { name: 'imported'; plan: Plan; share: boolean }
  | { name: 'sealed'; file: SealedRatings }
  | { name: 'received'; sessionId: string }
  | { name: 'locked'; encrypted: Encrypted; wrongPassphrase?: boolean }
  | { name: 'restorable'; snapshot: Snapshot }
  | { name: 'restored'; withIdentity: boolean };

export type StepNamed<Name extends Step['name']> = Extract<
  Step,
  { name: Name }
>;

interface ImportState {
  step: Step;
  progress: Progress | null;
  /** A write has begun, and can no longer be cancelled. */
  saving: boolean;
  /** The last import, which can be undone until the app is closed. */
  receipt: Receipt | null;
}

const UNREADABLE =
  'This file could not be read. Save a copy on this phone and choose that.';

/** The steps that a picked file goes through, whatever it turns out to be. */
export function createImportFlow({ lifetime, data, log }: Core) {
  const state = createStore<ImportState>(() => ({
    step: { name: 'start' },
    progress: null,
    saving: false,
    receipt: null,
  }));
  const job = createJob(lifetime, progress => state.setState({ progress }));

  /** Works out the next step, provided that the flow is at step `name` and stays there. */
  async function from<Name extends Step['name']>(
    name: Name,
    next: (step: StepNamed<Name>, watch: Watch) => Promise<Step>,
  ) {
    const { step } = state.getState();
    if (step.name !== name) {
      return;
    }
    await job.start(
      async watch => {
        const following = await next(step as StepNamed<Name>, watch);
        if (state.getState().step === step) {
          state.setState({ step: following });
        }
      },
      error => {
        state.setState({
          step: { name: 'start', problem: messageOf(error, UNREADABLE) },
        });
        log.note(`File refused at step: ${name}`);
      },
    );
  }

  /** A new step object, so that whatever was under way finds that the flow has moved. */
  function interrupt(step: Step) {
    if (!state.getState().saving) {
      job.cancel();
      state.setState({ step: { ...step } });
    }
  }

  return {
    state,
    from,
    cancel: () => interrupt(state.getState().step),
    reset: () => interrupt({ name: 'start' }),
    back() {
      const { step } = state.getState();
      interrupt(step.name === 'question' ? step.previous : { name: 'start' });
    },

    /** One write. Null if it failed, which the owner has then been told. */
    save(edit: (all: Data) => Promise<Partial<Data>>) {
      state.setState({ saving: true });
      return data
        .changeAll(edit)
        .finally(() => state.setState({ saving: false }));
    },
  };
}

export type ImportFlow = ReturnType<typeof createImportFlow>;
