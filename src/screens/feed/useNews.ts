import { useCallback } from 'react';
import type { Meeting } from '../../people/meetings';
import { newsOf } from '../../people/news';
import { useCollections, useTask } from '../../stores/hooks';

/** Undefined until it has been gathered. Memoize `meetings`. */
export function useNews(meetings: readonly Meeting[], limit?: number) {
  const data = useCollections('ratings', 'peerRatings');
  return useTask(
    useCallback(() => newsOf(data, meetings, limit), [data, meetings, limit]),
  );
}
