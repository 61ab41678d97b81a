import { pick } from 'es-toolkit/object';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { GroupPick } from '../../recommend/together';
import { useData, useFoyer, useJob } from '../../stores/hooks';

export type Outcome = GroupPick[] | 'computing' | 'failed';

/** New wishes clear the list. New ratings refresh it in place. */
export function useGroupPicks(): Outcome {
  const { together } = useFoyer();
  const evening = useStore(together.state);
  const inputs = useData(
    useShallow(data =>
      pick(data, ['ratings', 'hidden', 'diary', 'peerRatings']),
    ),
  );
  const { result, failed } = useJob(
    useCallback(
      async signal => ({
        evening,
        inputs,
        picks: await together.findMovies(signal),
      }),
      [together, evening, inputs],
    ),
  );
  if (failed) {
    return 'failed';
  }
  return result?.evening === evening ? result.picks : 'computing';
}
