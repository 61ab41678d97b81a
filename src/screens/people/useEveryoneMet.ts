import { useCallback } from 'react';
import type { Data } from '../../model/data';
import { everyoneMet, type PeopleOrder } from '../../people/everyone';
import { useCollections, useTask } from '../../stores/hooks';

/** Undefined until their taste matches are worked out. Memoize `peers`. */
export function useEveryoneMet(peers: Data['peers'], order: PeopleOrder) {
  const data = useCollections('ratings', 'peerRatings');
  return useTask(
    useCallback(
      () => everyoneMet({ ...data, peers }, order),
      [data, peers, order],
    ),
  );
}
