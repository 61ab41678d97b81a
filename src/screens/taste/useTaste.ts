import { useCallback } from 'react';
import { runInSlices } from '../../lib/task';
import { tasteOf } from '../../library/taste';
import { useData, useJob, useResolver } from '../../stores/hooks';

/** The last taste worked out, which stays on show while the next is. */
export function useTaste(year: string | null) {
  const ratings = useData(data => data.ratings);
  const diary = useData(data => data.diary);
  const peerRatings = useData(data => data.peerRatings);
  const movies = useResolver();
  return useJob(
    useCallback(
      (signal: AbortSignal) =>
        runInSlices(tasteOf({ ratings, diary, peerRatings }, movies, year), {
          signal,
        }),
      [ratings, diary, peerRatings, movies, year],
    ),
  ).result;
}
