import { pick } from 'es-toolkit/object';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { runInSlices, yieldThread, type Task } from '../lib/task';
import type { Data } from '../model/data';
import { createResolver } from '../movies/resolver';
import type { Foyer } from './foyer';
import { createJob } from './job';

export const FoyerContext = createContext<Foyer | null>(null);

export function useFoyer(): Foyer {
  const foyer = useContext(FoyerContext);
  if (!foyer) {
    throw new Error('useFoyer needs a FoyerContext above it.');
  }
  return foyer;
}

/** Select something stored, or a primitive. Derive anything else in `useMemo`. */
export function useData<Selected>(select: (data: Data) => Selected): Selected {
  const { data } = useFoyer();
  return useStore(data.state, () => select(data.get()));
}

/** The same object for as long as none of them changes. */
export const useCollections = <Name extends keyof Data>(...names: Name[]) =>
  useData(useShallow(data => pick(data, names)));

/** False for a moment after launch, while peers' data is still being read. */
export const useCollectedReady = () =>
  useStore(useFoyer().data.state, state => state.collectedReady);

export function useResolver() {
  const catalogue = useStore(useFoyer().movies.state, state => state.catalogue);
  const saved = useCollections(
    'movies',
    'movieAliases',
    'peerMovies',
    'peerMovieAliases',
  );
  return useMemo(() => createResolver(catalogue, saved), [catalogue, saved]);
}

type Work<Result> = (signal: AbortSignal) => Promise<Result>;

/**
 * Runs `work` whenever it changes, so memoize it. The last result stays, with
 * `isCurrent` false, until the next one is ready.
 */
export function useJob<Result>(work: Work<Result>) {
  const [last, setLast] = useState<{
    work: Work<Result>;
    result?: Result;
    failed?: boolean;
  }>();
  useEffect(() => {
    const mounted = new AbortController();
    createJob(mounted.signal).start(
      async (_, signal) => {
        // A tap's effects run before its frame is drawn.
        await yieldThread();
        const result = await work(signal);
        return signal.aborted || setLast({ work, result });
      },
      () => setLast({ work, failed: true }),
    );
    return () => mounted.abort();
  }, [work]);
  return {
    result: last?.result,
    failed: !!last?.failed,
    isCurrent: last?.work === work,
  };
}

/** The last result of a task that is run whenever it changes, so memoize it. */
export const useTask = <Result>(task: () => Task<Result>) =>
  useJob(useCallback(signal => runInSlices(task(), { signal }), [task])).result;
