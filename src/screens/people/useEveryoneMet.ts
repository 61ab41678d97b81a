import { useCallback } from 'react';
import { runInSlices } from '../../lib/task';
import type { Data } from '../../model/data';
import { everyoneMet, type PeopleOrder } from '../../people/everyone';
import { useData, useJob } from '../../stores/hooks';

/** Undefined until their taste matches are worked out. Memoize `peers`. */
export function useEveryoneMet(peers: Data['peers'], order: PeopleOrder) {
  const ratings = useData(data => data.ratings);
  const peerRatings = useData(data => data.peerRatings);
  return useJob(
    useCallback(
      signal =>
        runInSlices(everyoneMet({ peers, peerRatings, ratings }, order), {
          signal,
        }),
      [peers, peerRatings, ratings, order],
    ),
  ).result;
}
