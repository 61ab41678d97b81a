/**
 * Linear discriminant analysis between someone's movies and everyone's:
 *
 *   taste(i) = (x(i) − μ)ᵀ (C + 0.15·I)⁻¹ Σ (x(j) − μ) ÷ (n + 10)
 *
 * over their n viewings j. μ and C are the mean and covariance of the labels x.
 * Dividing by C keeps labels that go together from being counted twice.
 */
import { memoizeWeakTask } from '../../lib/memoize';
import type { Task } from '../../lib/task';
import type { Items } from '../features/items';
import { LABEL_WIDTH as WIDTH } from '../features/labels';
import { eachItem, type ByItem } from '../features/passes';
import type { Rater } from '../features/raters';
import type { Trainset } from '../features/trainset';
import { backgroundMean, eachViewing, viewingShares } from './background';
import { cholesky } from './cholesky';

const RIDGE = 0.15;
const SHRINKAGE = 10;

/** Of several people, it is the mean of their tastes. */
export function* tasteScorer(
  { labels, catalogue }: Trainset,
  people: readonly Rater[],
): Task<ByItem> {
  const { mean, solve } = yield* labelStatistics(catalogue);
  const gap = new Float64Array(WIDTH);
  for (const person of people) {
    const sum = new Float64Array(WIDTH);
    const count = eachViewing(person, (item, weight) =>
      labels.addTo(sum, item, weight),
    );
    sum.forEach((total, at) => {
      gap[at]! +=
        (total - count * mean[at]!) / (count + SHRINKAGE) / people.length;
    });
    yield;
  }
  const weights = solve(gap);
  const usual = weights.reduce(
    (sum, weight, at) => sum + weight * mean[at]!,
    0,
  );
  yield;
  return item => labels.dot(item, weights) - usual;
}

const labelStatistics = memoizeWeakTask(function* (catalogue: Items) {
  const shares = yield* viewingShares(catalogue);
  const mean = yield* backgroundMean(catalogue.labels, WIDTH, catalogue);
  const covariance: Float64Array[] = [];
  for (let row = 0; row < WIDTH; row++) {
    covariance.push(
      mean.map((other, at) => (at === row ? RIDGE : 0) - mean[row]! * other),
    );
    yield;
  }
  yield* eachItem(catalogue, item => {
    const { features, values } = catalogue.labels.cells(item);
    // Each pair once, in the lower triangle, which is all that is read.
    for (let a = 0, end = features.length; a < end; a++) {
      const first = features[a]!;
      const value = shares[item]! * values[a]!;
      for (let b = 0; b <= a; b++) {
        const second = features[b]!;
        if (second < first) {
          covariance[first]![second]! += value * values[b]!;
        } else {
          covariance[second]![first]! += value * values[b]!;
        }
      }
    }
  });
  return { mean, solve: yield* cholesky(covariance) };
});
