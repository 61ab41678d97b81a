/**
 * Content filtering. A movie is a vector x with a 1 for each of its genres,
 * directors and actors:
 *
 *   profile(u) = Σ (stars(u, j) − mean(u))·x(j)   over the movies j that u rated
 *   score(u, i) = cos(profile(u), x(i))
 */
import type { Task } from '../../lib/task';
import type { Facet } from '../features/facets';
import type { Rater } from '../features/raters';
import type { Predictor } from './predictor';

/** Likes and dislikes that cancel out leave no more than this behind. */
const ROUNDING_ERROR = 1e-7;

export const content: Predictor = function* ({ facets }, person) {
  const parts = [
    yield* profileOver(facets.genre, person),
    yield* profileOver(facets.director, person),
    yield* profileOver(facets.actor, person),
  ];
  const length = Math.hypot(...parts.map(part => part.length));

  function score(item: number) {
    let product = 0;
    let names = 0;
    for (let at = 0; at < parts.length; at++) {
      const { matrix, profile } = parts[at]!;
      product += matrix.dot(item, profile);
      names += matrix.squaredNorm(item);
    }
    return length > ROUNDING_ERROR ? product / Math.sqrt(names) / length : NaN;
  }
  return { score, lift: score };
};

function* profileOver(
  { matrix, width }: Facet,
  { items, stars, mean }: Rater,
): Task<Pick<Facet, 'matrix'> & { profile: Float64Array; length: number }> {
  const profile = new Float64Array(width);
  items.forEach((item, at) => matrix.addTo(profile, item, stars[at]! - mean));
  yield;
  const length = Math.sqrt(profile.reduce((sum, x) => sum + x * x, 0));
  return { matrix, profile, length };
}
