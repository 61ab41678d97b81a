import { useCallback } from 'react';
import { runInSlices } from '../../lib/task';
import type { Meeting } from '../../people/meetings';
import { newsOf } from '../../people/news';
import { useData, useJob } from '../../stores/hooks';

/** Undefined until it has been gathered. Memoize `meetings`. */
export function useNews(meetings: readonly Meeting[]) {
  const ratings = useData(data => data.ratings);
  const peerRatings = useData(data => data.peerRatings);
  return useJob(
    useCallback(
      signal =>
        runInSlices(newsOf({ ratings, peerRatings }, meetings), { signal }),
      [ratings, peerRatings, meetings],
    ),
  ).result;
}
