import { useMemo } from 'react';
import { meetingsOf } from '../../people/meetings';
import { useCollections } from '../../stores/hooks';

/** All meetings, or those of one session or one club night. */
export function useMeetings(within?: string) {
  const data = useCollections('sessions', 'peers');
  return useMemo(() => meetingsOf(data, within), [data, within]);
}
