import { useFocusEffect, useNavigationState } from '@react-navigation/native';
import { useCallback, useLayoutEffect } from 'react';
import { useCollectedReady, useFoyer } from '../../stores/hooks';
import { useRecommendations } from '../../stores/recommendationHooks';
import { useShortfall } from './useShortfall';

/**
 * Arriving is choosing this tab, or another algorithm. Coming back from a movie
 * is not, so the owner keeps their place in the list. It is a component, so that
 * leaving the tab does not redraw the list.
 */
export function RefreshOnArrival() {
  const { refresh } = useFoyer().recommendations;
  const { algorithm, candidates, run } = useRecommendations();
  const shortfall = useShortfall();
  const canCompute = useCollectedReady() && !shortfall;
  const isChosenTab = useNavigationState(
    ({ routes, index }) => routes[index]?.name === 'Recommendations',
  );
  const hasArrived = canCompute && isChosenTab;
  const lacksList = canCompute && !run;

  // Before the old list is drawn, so that none is swapped under a finger.
  useLayoutEffect(() => {
    if (hasArrived) {
      refresh();
    }
  }, [hasArrived, algorithm, candidates, refresh]);

  // Not `useIsFocused`, which would redraw the list under each screen opened from it.
  useFocusEffect(
    useCallback(() => {
      if (lacksList) {
        refresh();
      }
    }, [lacksList, refresh]),
  );
  return null;
}
