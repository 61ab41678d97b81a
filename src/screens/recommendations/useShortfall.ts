import { shortfallOf } from '../../recommend/needs';
import { useCollections } from '../../stores/hooks';
import { useRecommendations } from '../../stores/recommendationHooks';

/** What the chosen algorithm still needs, if anything. */
export const useShortfall = () =>
  shortfallOf(
    useCollections('ratings', 'peerRatings'),
    useRecommendations().algorithm,
  );
