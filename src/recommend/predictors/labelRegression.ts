/**
 * Stars from what a movie is like. A baseline is what people give it, and a
 * ridge regression learns how one person's stars differ from that:
 *
 *   prior(i)    = 3.5 + 0.3·(acclaim(i) − 6)
 *   baseline(i) = prior(i) + Σ (stars(v, i) − prior(i) − bias(v)) ÷ (raters + 10)
 *   score(u, i) = baseline(i) + bias(u) + w(u)·x(i)
 *
 * x(i) holds the movie's labels and its directors.
 */
import { memoizeWeakTask } from '../../lib/memoize';
import { eachInSteps, type Task } from '../../lib/task';
import type { Items } from '../features/items';
import { LABEL_WIDTH } from '../features/labels';
import type { ByItem } from '../features/passes';
import type { Rater } from '../features/raters';
import type { Crowd } from '../features/trainset';
import type { Predictor } from './predictor';

const MEAN_STARS = 3.5;
export const STARS_PER_ACCLAIM = 0.3;
const SHRINKAGE = { item: 10, person: 5 };
/** The prior variance of each kind of weight, where a rating's noise has 1. */
const VARIANCE = { label: 0.07, director: 0.2 };
const EPOCHS = 4;
/** Stepping by a large prime visits each rating once, out of order. */
const SHUFFLE = 1_000_003;

export const labelRegression: Predictor = function* (trainset, person) {
  const { labels, facets, peers, raterCounts, acclaim } = trainset;
  const directors = facets.director.matrix;
  const baseline = yield* baselineOf(peers, raterCounts, acclaim);
  const bias = biasOf(person, baseline);
  const byLabel = new Float64Array(LABEL_WIDTH);
  const byDirector = new Float64Array(facets.director.width);
  const estimate: ByItem = item =>
    baseline(item) +
    bias +
    labels.dot(item, byLabel) +
    directors.dot(item, byDirector);

  // Dual coordinate ascent: each step fits one rating exactly, given the others.
  const { items, stars } = person;
  const duals = Array.from(items, () => 0);
  function fitOne(_: number, turn: number) {
    const at = (turn * SHUFFLE) % items.length;
    const item = items[at]!;
    const step =
      (stars[at]! - estimate(item) - duals[at]!) /
      (1 +
        VARIANCE.label * labels.squaredNorm(item) +
        VARIANCE.director * directors.squaredNorm(item));
    duals[at]! += step;
    labels.addTo(byLabel, item, VARIANCE.label * step);
    directors.addTo(byDirector, item, VARIANCE.director * step);
  }
  for (let epoch = 0; epoch < EPOCHS; epoch++) {
    yield* eachInSteps(duals, fitOne);
  }
  return {
    score: item => saturate(estimate(item)),
    lift: item => estimate(item) - person.mean,
  };
};

/** Five stars is the most anyone can give, so an expected value only nears it. */
const saturate = (stars: number) =>
  stars > 4 ? 4 + Math.tanh(stars - 4) : stars;

const baselineOf = memoizeWeakTask(function* (
  peers: Crowd['peers'],
  raterCounts: Crowd['raterCounts'],
  acclaim: Items['acclaim'],
): Task<ByItem> {
  const prior: ByItem = item => MEAN_STARS + STARS_PER_ACCLAIM * acclaim[item]!;
  const offsets = new Float32Array(acclaim.length);
  for (const peer of peers) {
    const bias = biasOf(peer, prior);
    peer.items.forEach((item, at) => {
      offsets[item]! +=
        (peer.stars[at]! - prior(item) - bias) /
        (raterCounts[item]! + SHRINKAGE.item);
    });
    yield;
  }
  return item => prior(item) + offsets[item]!;
});

/** How much more than `expected` someone gives. */
function biasOf({ items, stars }: Rater, expected: ByItem) {
  let sum = 0;
  for (let at = 0; at < items.length; at++) {
    sum += stars[at]! - expected(items[at]!);
  }
  return sum / (items.length + SHRINKAGE.person);
}
