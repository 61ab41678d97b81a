import type { Algorithm } from '../model/runs';
import { listOf } from '../lib/rows';
import { ALGORITHMS } from './algorithms';
import type { Sources } from './inputs';

export const MIN_RATINGS = 5;

export interface Shortfall {
  /** How many more movies the owner must rate. */
  ratings: number;
  /** Whether they must first collect someone's ratings. */
  peer: boolean;
}

/** What an algorithm lacks before it can run. Null if nothing. */
export function shortfallOf(
  data: Pick<Sources, 'ratings' | 'peerRatings'>,
  algorithm: Algorithm,
): Shortfall | null {
  const ratings = Math.max(0, MIN_RATINGS - data.ratings.size);
  const peer =
    ALGORITHMS[algorithm].needsPeer &&
    listOf(data.peerRatings).every(theirs => theirs.size === 0);
  return ratings > 0 || peer ? { ratings, peer } : null;
}

/** Equal ratings show no likes or dislikes: no content profile, and no correlation. */
export function ratesAllAlike(ratings: Sources['ratings']) {
  const all = listOf(ratings);
  return all.every(({ stars }) => stars === all[0]!.stars);
}
