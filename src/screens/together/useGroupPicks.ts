import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Evening, GroupPick } from '../../recommend/together';
import { useData, useFoyer } from '../../stores/hooks';

export type Outcome = GroupPick[] | 'computing' | 'failed';

/** New wishes clear the list. New ratings refresh it in place. */
export function useGroupPicks(): Outcome {
  const { together } = useFoyer();
  const evening = useStore(together.state);
  const ratings = useData(data => data.ratings);
  const hidden = useData(data => data.hidden);
  const peerRatings = useData(data => data.peerRatings);
  const [found, setFound] = useState<{ evening: Evening; outcome: Outcome }>();

  useEffect(() => {
    const work = new AbortController();
    const settle = (outcome: Outcome) =>
      work.signal.aborted || setFound({ evening, outcome });
    together.findMovies(work.signal).then(settle, () => settle('failed'));
    return () => work.abort();
  }, [together, evening, ratings, hidden, peerRatings]);

  return found?.evening === evening ? found.outcome : 'computing';
}
