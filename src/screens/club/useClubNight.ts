import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { attendanceOf } from '../../exchange/club/attendance';
import type { Evening } from '../../exchange/club/evening';
import { useAppNavigation } from '../../navigation/routes';
import { meetingsOf } from '../../people/meetings';
import { useCollections, useFoyer } from '../../stores/hooks';
import { useExchange } from '../exchange/useExchange';

export const useEvening = () =>
  useStore(useFoyer().clubNight.state, state => state.evening);

export function useAttendance(evening: Evening) {
  const data = useCollections('clubs', 'peers', 'sessions');
  const nearby = useExchange(state => state.nearby);
  return useMemo(
    () => attendanceOf(evening, data, nearby),
    [evening, data, nearby],
  );
}

/** A club night shows on the Exchange tab, wherever it is started from. */
export function useStartClubNight() {
  const { start } = useFoyer().clubNight;
  const navigation = useAppNavigation();
  return (...terms: Parameters<typeof start>) => {
    start(...terms);
    navigation.popTo('Tabs', { screen: 'Exchange' });
  };
}

/** An evening in which anyone was met ends on its summary. */
export function useEveningOutcome() {
  const { clubNight, data } = useFoyer();
  const navigation = useAppNavigation();
  useEffect(
    () =>
      clubNight.state.subscribe((now, { evening }) => {
        if (evening && !now.evening && meetingsOf(data.get(), evening.id)[0]) {
          navigation.navigate('Evening', { eveningId: evening.id });
        }
      }),
    [clubNight, data, navigation],
  );
}
