import { pick } from 'es-toolkit/object';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { RecommendationRun } from '../model/runs';
import { runInSlices } from '../lib/task';
import { digestInputs } from '../recommend/inputs';
import { useData, useFoyer, useJob } from './hooks';

/** Leaves out the progress, which changes many times a second. */
export const useRecommendations = () =>
  useStore(
    useFoyer().recommendations.state,
    useShallow(({ algorithm, candidates, computing }) => ({
      algorithm,
      candidates,
      computing,
    })),
  );

export function useOutOfDate(run: RecommendationRun) {
  const sources = useData(
    useShallow(data =>
      pick(data, ['ratings', 'hidden', 'diary', 'peerRatings']),
    ),
  );
  const { result } = useJob(
    useCallback(
      signal => runInSlices(digestInputs(sources), { signal }),
      [sources],
    ),
  );
  return result !== undefined && result !== run.inputs;
}

/** A saved list holds only ids, and the catalogue arrives after the first screen. */
export const useCatalogueSettled = () =>
  useJob(useFoyer().movies.loadCatalogue).isCurrent;
