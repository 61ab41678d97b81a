import { omit } from 'es-toolkit/object';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Task } from '../lib/task';
import type { RecommendationRun } from '../model/runs';
import { digestInputs, INPUTS, type Sources } from '../recommend/inputs';
import { useCollections, useData, useFoyer, useJob } from './hooks';
import { shownRun } from './recommendationStore';

/** Leaves out the progress, which changes many times a second. */
export function useRecommendations() {
  const state = useStore(
    useFoyer().recommendations.state,
    useShallow(all => omit(all, ['progress'])),
  );
  return { ...state, run: useData(data => shownRun(state, data)) };
}

/** Runs a task again whenever it or the data changes, so memoize it. */
export function useRecommender<Result>(
  task: (sources: Sources) => Task<Result>,
) {
  const { recommendations, movies } = useFoyer();
  const inputs = useCollections(...INPUTS);
  const listed = useStore(movies.state, ({ catalogue }) => catalogue.size);
  return useJob(
    useCallback(
      signal => recommendations.ask(task, signal),
      // eslint-disable-next-line react-hooks/exhaustive-deps -- `ask` reads the last two itself
      [recommendations, task, inputs, listed],
    ),
  );
}

export function useOutOfDate(run: RecommendationRun | undefined) {
  const { result } = useRecommender(digestInputs);
  return !!run && result !== undefined && result !== run.inputs;
}

/** A saved list holds only ids, and the catalogue arrives after the first screen. */
export const useCatalogueSettled = () =>
  useJob(useFoyer().movies.loadCatalogue).isCurrent;
