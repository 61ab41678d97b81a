import { v4 as uuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import { runInSlices } from '../lib/task';
import { shortfallOf } from '../recommend/needs';
import { recommend, type Request } from '../recommend/recommend';
import { keepRun, latestRun } from '../recommend/runs';
import type { Core } from './core';
import { createJob, type Watch } from './job';

interface RecommendationState extends Request {
  computing: boolean;
  /** From 0 to 1, for work that can tell. */
  progress: number | null;
}

export function createRecommendationStore({
  ports: { clock },
  data,
  movies,
  notices,
  log,
  lifetime,
}: Core) {
  const state = createStore<RecommendationState>(() => ({
    algorithm: 'content',
    candidates: 'safeBets',
    computing: false,
    progress: null,
  }));
  const job = createJob(lifetime, progress =>
    state.setState({ computing: !!progress, progress: progress?.done || null }),
  );

  function choose(change: Partial<Request>) {
    const before = state.getState();
    const { algorithm, candidates } = { ...before, ...change };
    if (algorithm !== before.algorithm || candidates !== before.candidates) {
      job.cancel();
      state.setState({ algorithm, candidates });
    }
  }

  const compute = () =>
    job.start(computeAndSave, () =>
      notices.fail('The list could not be computed. Try again.'),
    );

  async function computeAndSave(watch: Watch, signal: AbortSignal) {
    const { algorithm, candidates } = state.getState();
    const request = { algorithm, candidates };
    const computing = watch();
    // Without the catalogue, the movies saved on the phone will do.
    await Promise.all([data.opened(), movies.loadCatalogue()]);
    if (shortfallOf(data.get(), request.algorithm)) {
      return notices.show({ text: 'There is not enough to go on yet.' });
    }
    const startedAt = clock.now();
    const list = await runInSlices(
      recommend({ ...data.get(), ...movies.state.getState() }, request),
      computing,
    );
    const run = { id: uuid(), computedAt: clock.now(), ...request, ...list };
    await data.changeAll(all => (signal.aborted ? {} : keepRun(all, run)));
    await log.note(
      `Computed ${run.items.length} picks by ${run.algorithm} from ${run.peerIds.length} peers in ${run.computedAt - startedAt} ms`,
    );
  }

  // The picker opens on the default algorithm, at the list it last gave.
  const stopFollowing = data.state.subscribe((now, before) => {
    const preferred = now.data?.profile.algorithm;
    if (preferred && preferred !== before.data?.profile.algorithm) {
      choose({ algorithm: preferred });
    }
    const { algorithm, computing } = state.getState();
    if (now.collectedReady && !before.collectedReady && !computing) {
      choose(latestRun(data.get().runs, { algorithm }) ?? {});
    }
  });
  lifetime.addEventListener('abort', stopFollowing);

  return { state, choose, compute, cancel: job.cancel };
}
