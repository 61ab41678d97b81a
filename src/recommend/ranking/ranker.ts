/**
 * How likely the owner is to watch a movie and love it, on a log scale:
 *
 *   rank(i) = Σ WEIGHTS[t]·term_t(i)
 */
import { memoizeWeakTask } from '../../lib/memoize';
import type { Task } from '../../lib/task';
import { eachItem, mapItems, type ByItem } from '../features/passes';
import type { Trainset } from '../features/trainset';
import { labelRegression } from '../predictors/labelRegression';
import { fit } from '../predictors/predictor';
import {
  eraAffinity,
  facetAffinity,
  facetDominance,
  recencyOf,
  seriesAffinity,
} from './affinities';
import { coViewing, likeMinded } from './peers';
import { tasteScorer } from './taste';

/** Fitted on the benchmark's tuning owners, but for `niche`, which few of them show. */
export const WEIGHTS = {
  popularity: 0.42,
  recency: 0.05,
  sequel: -0.25,
  stars: 0.68,
  dislike: -1.4,
  taste: 0.56,
  niche: 2.5,
  audience: 0.085,
  genre: 0.04,
  language: 0.25,
  era: 0.26,
  director: 0.34,
  actor: 0.13,
  series: 0.73,
  coViewing: 1.15,
  likeMinded: 0.3,
};
type Term = keyof typeof WEIGHTS;

const USUAL_RATINGS = 30;
const LUKEWARM_STARS = 3.5;

function* termsOf(trainset: Trainset): Task<Record<Term, ByItem>> {
  const { popularity, year, owner, peers } = trainset;
  const { firstParts } = trainset.catalogue;
  const taste = yield* mapItems(
    trainset,
    yield* tasteScorer(trainset, [owner]),
  );
  const prediction = yield* fit(labelRegression, trainset);
  const lift = yield* mapItems(trainset, prediction.lift);
  const audience = yield* facetAffinity(trainset, 'audience');
  const size = owner.items.length / USUAL_RATINGS;
  const trustInAudience = size ** 0.3;
  // Many peers know what is popular better than the catalogue does.
  const trustInPopularity = size ** 0.1 / (1 + peers.length / 5) ** 0.15;
  return {
    popularity: item =>
      trustInPopularity * popularity[item]! * (1 - popularity[item]! / 15),
    recency: item => (year[item] ? recencyOf(year[item]) : 0),
    sequel: item => ((firstParts[item] ?? item) === item ? 0 : 1),
    stars: item => lift[item]!,
    dislike: item => Math.max(0, LUKEWARM_STARS - owner.mean - lift[item]!),
    taste: item => taste[item]!,
    niche: yield* facetDominance(trainset, 'audience'),
    audience: item => trustInAudience * audience(item),
    genre: yield* facetAffinity(trainset, 'genre'),
    language: yield* facetAffinity(trainset, 'language'),
    era: yield* eraAffinity(trainset),
    director: yield* facetAffinity(trainset, 'director'),
    actor: yield* facetAffinity(trainset, 'actor'),
    series: seriesAffinity(trainset),
    coViewing: yield* coViewing(trainset),
    likeMinded: yield* likeMinded(trainset, taste),
  };
}

export function* rankWith(
  trainset: Trainset,
  weights: typeof WEIGHTS,
): Task<ByItem> {
  const terms = yield* termsOf(trainset);
  const ranks = new Float32Array(trainset.movies.length);
  for (const name of Object.keys(terms) as Term[]) {
    const [term, weight] = [terms[name], weights[name]];
    yield* eachItem(trainset, item => (ranks[item]! += weight * term(item)));
  }
  return item => ranks[item]!;
}

export const rankOf = memoizeWeakTask((trainset: Trainset) =>
  rankWith(trainset, WEIGHTS),
);
