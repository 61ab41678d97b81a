import { applyPlan } from '../files/import/apply';
import type { ImportFile } from '../files/import/fileRow';
import { planImport, type Choice, type Plan } from '../files/import/plan';
import { prepare } from '../files/import/prepare';
import { undo as undoChange } from '../library/undo';
import type { Data } from '../model/data';
import { copyOf, type Rows } from '../lib/rows';
import { runInSlices, scaleProgress } from '../lib/task';
import type { Core } from './core';
import type { ImportFlow, Step } from './importFlow';
import type { Watch } from './job';

/** Previewing, importing and undoing another app's ratings. */
export function createRatingsImport(
  { ports: { clock }, data, movies, notices, log }: Core,
  { state, from, save }: ImportFlow,
) {
  function* weigh(file: ImportFile, against: Data, choices: Rows<Choice>) {
    const prepared = yield* prepare(
      file.rows,
      against,
      movies.catalogue(),
      clock.now(),
    );
    return {
      against,
      prepared,
      plan: yield* planImport(prepared, choices, clock.now()),
    };
  }

  async function preview(file: ImportFile, watch: Watch): Promise<Step> {
    const matching = watch('Matching movies…');
    await movies.loadCatalogue();
    const choices = new Map<string, Choice>();
    const weighed = await runInSlices(
      weigh(file, data.get(), choices),
      matching,
    );
    // A rating that has been sent cannot be taken back.
    return { name: 'preview', file, choices, share: false, ...weighed };
  }

  const decide = (decisions: (plan: Plan) => [key: string, choice: Choice][]) =>
    from('preview', async step => {
      const choices = copyOf(step.choices);
      decisions(step.plan).forEach(([key, choice]) =>
        choices.set(key, { ...choices.get(key), ...choice }),
      );
      const plan = await runInSlices(
        planImport(step.prepared, choices, clock.now()),
      );
      return { ...step, choices, plan };
    });

  const confirm = () =>
    from('preview', async (step, watch) => {
      const { file, choices, share } = step;
      const saving = watch('Saving…');
      let { prepared, plan } = step;
      const receipt = await save(async all => {
        // An exchange can end while the preview is open.
        if (all !== step.against) {
          ({ prepared, plan } = await runInSlices(weigh(file, all, choices)));
        }
        const applying = applyPlan(prepared.base, plan, {
          choices,
          share,
          now: clock.now(),
        });
        return runInSlices(scaleProgress(0, 0.5, applying), saving);
      });
      if (!receipt) {
        return step;
      }
      // One that changed nothing leaves the last import to be undone.
      if (plan.new.length + plan.changed.length > 0) {
        state.setState({ receipt });
      }
      const counts = Object.entries(plan).map(
        ([outcome, { length }]) => `${length} ${outcome}`,
      );
      log.note(`Imported from ${file.source}: ${counts.join(', ')}`);
      return { name: 'imported', plan, share };
    });

  const undo = () =>
    from(state.getState().step.name, async (step, watch) => {
      const { receipt } = state.getState();
      const undoing = watch('Undoing…');
      if (
        !receipt ||
        !(await save(all =>
          runInSlices(undoChange(all, receipt, clock.now()), undoing),
        ))
      ) {
        return step;
      }
      state.setState({ receipt: null });
      notices.show({ text: 'Import undone.' });
      return { name: 'start' };
    });

  return {
    preview,
    actions: {
      /** Settles every row with this key. */
      choose: (key: string, choice: Choice) => decide(() => [[key, choice]]),

      /** Takes each doubtful row as the file has it. It overwrites no rating. */
      keepAllAsWritten: () =>
        decide(({ doubtful }) =>
          doubtful
            .filter(({ rival }) => !rival)
            .map(({ match: { row, movie } }) => [row.key, { movie }]),
        ),

      setShare: (share: boolean) =>
        from('preview', async step => ({ ...step, share })),
      confirm,
      undo,
    },
  };
}
