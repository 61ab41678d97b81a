import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { RecommendationRun } from '../model/schemas';
import { runInSlices } from '../lib/task';
import { digestInputs } from '../recommend/inputs';
import { useData, useFoyer } from './hooks';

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
  const ratings = useData(data => data.ratings);
  const hidden = useData(data => data.hidden);
  const peerRatings = useData(data => data.peerRatings);
  const [inputs, setInputs] = useState<string | null>(null);

  useEffect(() => {
    let current = true;
    runInSlices(digestInputs({ ratings, hidden, peerRatings })).then(
      digest => current && setInputs(digest),
    );
    return () => {
      current = false;
    };
  }, [ratings, hidden, peerRatings]);

  return inputs !== null && inputs !== run.inputs;
}

/** A saved list holds only ids, and the catalogue arrives after the first screen. */
export function useCatalogueSettled() {
  const { movies } = useFoyer();
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    movies.loadCatalogue().then(() => setSettled(true));
  }, [movies]);
  return settled;
}
