import type { Choice } from '../../files/import/answers';
import { applyPlan } from '../../files/import/apply';
import { describeUndo, effectsOf } from '../../files/import/effects';
import type { ImportFile } from '../../files/import/fileRow';
import {
  hasNoAlternative,
  planImport,
  type Plan,
} from '../../files/import/plan';
import { prepare } from '../../files/import/prepare';
import { fileOfUnanswered } from '../../files/import/unanswered';
import { copyOf, type Rows } from '../../lib/rows';
import { runInSlices, scaleProgress } from '../../lib/task';
import { undo as undoChange } from '../../library/undo';
import type { Data } from '../../model/data';
import type { Core } from '../core';
import type { ImportFlow, Step, StepNamed } from './importFlow';
import type { Watch } from '../job';

type Draft = Pick<StepNamed<'preview'>, 'reading' | 'choices' | 'share'>;

// A rating that has been sent cannot be taken back.
const UNDECIDED: Draft = { choices: new Map(), share: false };

/** Previewing, importing and undoing another app's history. */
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
      plan: yield* scaleProgress(
        1,
        1,
        planImport(prepared, choices, clock.now()),
      ),
    };
  }

  async function preview(
    file: ImportFile,
    watch: Watch,
    draft?: Partial<Draft>,
  ): Promise<Step> {
    const { reading, choices, share } = { ...UNDECIDED, ...draft };
    const matching = watch('Matching movies…');
    await movies.loadCatalogue();
    const weighed = await runInSlices(
      weigh(file, data.get(), choices),
      matching,
    );
    return { name: 'preview', file, reading, choices, share, ...weighed };
  }

  const decide = (decisions: (plan: Plan) => [key: string, choice: Choice][]) =>
    from('preview', async step => {
      const choices = copyOf(step.choices);
      decisions(step.plan).forEach(([key, choice]) =>
        // Whose stars stand was said of one movie, not of the next.
        choices.set(
          key,
          choice.stars ? { ...choices.get(key), ...choice } : choice,
        ),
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
          share,
          now: clock.now(),
        });
        return runInSlices(scaleProgress(0, 0.5, applying), saving);
      });
      if (!receipt) {
        return step;
      }
      // Answers alone leave the last import to be undone.
      const effects = effectsOf(plan);
      if (effects.movies > 0) {
        state.setState({ receipt });
      }
      log.note(
        `Imported from ${file.source}: ${effects.ratings} ratings, ${effects.diary} diary entries, ${effects.listed} to watch, ${effects.waiting} to answer, ${effects.leftOut} left out`,
      );
      return { name: 'imported', plan, share };
    });

  const undo = () =>
    from(state.getState().step.name, async (step, watch) => {
      const { receipt } = state.getState();
      const undoing = watch('Undoing…');
      const undone =
        receipt &&
        (await save(all =>
          runInSlices(undoChange(all, receipt, clock.now()), undoing),
        ));
      if (!receipt || !undone) {
        return step;
      }
      state.setState({ receipt: null });
      notices.show({ text: describeUndo(receipt, undone) });
      return { name: 'start' };
    });

  return {
    preview,
    actions: {
      /** Previews what earlier imports left unanswered. */
      reviewUnanswered: () =>
        from('start', async (step, watch) => {
          await data.opened();
          const { unanswered } = data.get();
          return unanswered.size > 0
            ? preview(fileOfUnanswered(unanswered), watch)
            : step;
        }),

      /** Settles every row with this key. */
      choose: (key: string, choice: Choice) => decide(() => [[key, choice]]),

      /** Takes as written each doubt that could be no other movie. It overwrites no rating. */
      keepAllAsWritten: () =>
        decide(({ doubtful }) =>
          doubtful
            .filter(hasNoAlternative)
            .map(({ match: { row, movie } }) => [row.key, { movie }]),
        ),

      setShare: (share: boolean) =>
        from('preview', async step => ({ ...step, share })),
      confirm,
      undo,
    },
  };
}
