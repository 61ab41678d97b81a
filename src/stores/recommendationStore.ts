import { noop } from 'es-toolkit/function';
import { v4 as uuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import { runInSlices, type Task } from '../lib/task';
import type { Data } from '../model/data';
import type { RecommendationRun } from '../model/runs';
import { isFiltering, NO_FILTER, type MovieFilter } from '../movies/filter';
import { ALGORITHMS } from '../recommend/algorithms';
import { digestInputs, INPUTS, type Sources } from '../recommend/inputs';
import { shortfallOf } from '../recommend/needs';
import { recommend, warmUp, type Request } from '../recommend/recommend';
import { holdsPeersOf, keepRun, latestRun } from '../recommend/runs';
import type { Core } from './core';
import { createJob, type Watch } from './job';

interface RecommendationState extends Request {
  filter: MovieFilter;
  /** The list under that filter. It is for tonight, and is not saved. */
  filtered: RecommendationRun | undefined;
  computing: boolean;
  /** From 0 to 1, for work that can tell. */
  progress: number | null;
}

const NOT_ENOUGH = { text: 'There is not enough to go on yet.' };

export function createRecommendationStore({
  ports: { clock },
  data,
  movies,
  notices,
  log,
  lifetime,
}: Core) {
  const state = createStore<RecommendationState>(() => ({
    algorithm: 'forYou',
    candidates: 'safeBets',
    filter: NO_FILTER,
    filtered: undefined,
    computing: false,
    progress: null,
  }));
  const job = createJob(lifetime, progress =>
    state.setState({ computing: !!progress, progress: progress?.done || null }),
  );
  /** What an automatic list was computed from, if that was since the app started. */
  const sourcesOfRun = new WeakMap<RecommendationRun, Sources>();

  /** Without the catalogue, the movies saved on the phone will do. */
  async function readSources() {
    const [, online] = await Promise.all([
      data.opened(),
      movies.loadCatalogue(),
    ]);
    return { ...data.get(), catalogue: movies.catalogue(), offline: !online };
  }

  /** Runs any of the recommender's tasks on the data as it is. Rejects once `signal` aborts. */
  const ask = async <Result>(
    task: (sources: Sources) => Task<Result>,
    signal = lifetime,
  ) => runInSlices(task(await readSources()), { signal });

  const fail = () => notices.fail('The list could not be computed. Try again.');
  const compute = () => job.start(computeAndKeep, fail);

  async function computeAndKeep(watch: Watch, signal: AbortSignal) {
    const { algorithm, candidates, filter } = state.getState();
    const request = { algorithm, candidates };
    const computing = watch();
    const sources = await readSources();
    if (shortfallOf(sources, algorithm)) {
      return notices.show(NOT_ENOUGH);
    }
    const startedAt = clock.now();
    const run = {
      id: uuid(),
      ...request,
      ...(await runInSlices(recommend(sources, request, filter), computing)),
      inputs: await runInSlices(digestInputs(sources), { signal }),
      offline: sources.offline,
      computedAt: clock.now(),
    };
    if (ALGORITHMS[algorithm].automatic) {
      sourcesOfRun.set(run, sources);
    }
    if (isFiltering(filter)) {
      return signal.aborted || state.setState({ filtered: run });
    }
    await data.changeAll(all => (signal.aborted ? {} : keepRun(all, run)));
    await log.note(
      `Computed ${run.items.length} picks by ${algorithm} from ${run.peerIds.length} people in ${run.computedAt - startedAt} ms`,
    );
  }

  /** Computes a list that needs no tap, unless the one on show is current. */
  async function refresh() {
    const now = state.getState();
    const all = data.get();
    const run = shownRun(now, all);
    const last = run && !run.offline && sourcesOfRun.get(run);
    if (
      (ALGORITHMS[now.algorithm].automatic ||
        (isFiltering(now.filter) && !run)) &&
      !shortfallOf(all, now.algorithm) &&
      !(last && INPUTS.every(name => last[name] === all[name]))
    ) {
      await compute();
    }
  }

  function choose(change: Partial<Request>) {
    const before = state.getState();
    const { algorithm, candidates: wanted } = { ...before, ...change };
    const candidates = ALGORITHMS[algorithm].liftWeight ? wanted : 'safeBets';
    if (algorithm !== before.algorithm || candidates !== before.candidates) {
      job.cancel();
      notices.dismissIf(notice => notice === NOT_ENOUGH);
      state.setState({ algorithm, candidates, filtered: undefined });
    }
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

  return {
    state,
    choose,
    compute,
    refresh,
    cancel: job.cancel,
    ask,
    /** If this fails, so will the list that needs it, which then says so. */
    warmUp: () => ask(warmUp).catch(noop),

    setFilter(filter: MovieFilter) {
      job.cancel();
      state.setState({ filter, filtered: undefined });
      return refresh();
    },
  };
}

export function shownRun(
  { filter, filtered, ...request }: Omit<RecommendationState, 'progress'>,
  data: Data,
) {
  return isFiltering(filter)
    ? filtered && (holdsPeersOf(data, filtered) ? filtered : undefined)
    : latestRun(data.runs, request);
}
