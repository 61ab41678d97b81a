import { useMemo } from 'react';
import { meetingsOf } from '../../people/meetings';
import { useData } from '../../stores/hooks';

/** All meetings, or those of one session or one club night. */
export function useMeetings(within?: string) {
  const sessions = useData(data => data.sessions);
  const peers = useData(data => data.peers);
  return useMemo(
    () => meetingsOf({ sessions, peers }, within),
    [sessions, peers, within],
  );
}
