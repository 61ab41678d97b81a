/**
 * What people watch in general: the catalogue, weighted by popularity. A taste
 * is how someone differs from it, so it needs nobody's ratings.
 */
import { memoizeWeakTask } from '../../lib/memoize';
import type { Task } from '../../lib/task';
import type { Facet } from '../features/facets';
import type { Items } from '../features/items';
import { eachItem } from '../features/passes';
import type { Rater } from '../features/raters';

/** The logarithm of how much each step of popularity multiplies viewings by. */
const GROWTH = 0.6;

/** By item: its share of all viewings. */
export const viewingShares = memoizeWeakTask(function* (
  catalogue: Items,
): Task<Float32Array> {
  const shares = new Float32Array(catalogue.movies.length);
  let total = 0;
  yield* eachItem(catalogue, item => {
    total += shares[item] = Math.exp(GROWTH * catalogue.popularity[item]!);
  });
  yield* eachItem(catalogue, item => (shares[item]! /= total));
  return shares;
});

/** The mean row of one of the catalogue's matrices, over all viewings. */
export const backgroundMean = memoizeWeakTask(function* (
  matrix: Facet['matrix'],
  width: number,
  catalogue: Items,
): Task<Float64Array> {
  const shares = yield* viewingShares(catalogue);
  const mean = new Float64Array(width);
  yield* eachItem(catalogue, item => matrix.addTo(mean, item, shares[item]!));
  return mean;
});

/**
 * Visits someone's ratings as viewings, and returns their total weight. A movie
 * counts in full from 3 stars, and not at all up to 1.
 */
export function eachViewing(
  { items, stars }: Rater,
  visit: (item: number, weight: number) => void,
) {
  let total = 0;
  for (let at = 0; at < items.length; at++) {
    const weight = Math.min(1, (stars[at]! - 1) / 2);
    if (weight > 0) {
      visit(items[at]!, weight);
      total += weight;
    }
  }
  return total;
}
