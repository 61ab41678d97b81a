import { useMemo } from 'react';
import { watchlistOrders } from '../../library/sortAndFilter';
import type { Movie } from '../../model/movie';
import { starsPredictor } from '../../recommend/aboutMovie';
import { useRecommender } from '../../stores/recommendationHooks';

/** The watchlist's own orders, and one by predicted stars. */
export function useWatchlistOrders() {
  const { result: predict } = useRecommender(starsPredictor);
  return useMemo(
    () => ({
      best: {
        label: 'Best for me',
        rank: (_: unknown, { id }: Movie) => -(predict?.(id) ?? 0),
      },
      ...watchlistOrders,
    }),
    [predict],
  );
}
