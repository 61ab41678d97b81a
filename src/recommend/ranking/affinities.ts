/**
 * How much more the owner watches of something than most people would. With c
 * viewings of it, where the background predicts e:
 *
 *   affinity = ln((c + k) ÷ (e + k))
 *
 * k is how many viewings it takes to tell a habit from chance.
 */
import { memoizeWeakTask } from '../../lib/memoize';
import type { Task } from '../../lib/task';
import { MOVIE_LIMITS } from '../../movies/movie';
import type { FacetName } from '../features/facets';
import type { Items } from '../features/items';
import { eachItem, type ByItem } from '../features/passes';
import type { Trainset } from '../features/trainset';
import { backgroundMean, eachViewing, viewingShares } from './background';

const SMOOTHING = 1;
/** A movie counts towards the years around its own, fading out at this gap. */
const ERA_YEARS = 3;

type Measure = (count: number, expected: number, total: number) => number;

const affinity: Measure = (count, expected) =>
  Math.log((count + SMOOTHING) / (expected + SMOOTHING));

/** Near 0 unless it is most of what the owner watches, as with five documentaries. */
const dominance: Measure = (count, expected, total) =>
  (Math.max(0, count - expected) / (total + SMOOTHING)) ** 3;

/** The sum over a movie's genres, directors or whatever the facet holds. */
const sumOver = (measure: Measure) =>
  function* (trainset: Trainset, name: FacetName): Task<ByItem> {
    const { catalogue, owner } = trainset;
    const known = catalogue.facets[name];
    const usual = yield* backgroundMean(known.matrix, known.width, catalogue);
    const { matrix, width } = trainset.facets[name];
    const counts = new Float64Array(width);
    const total = eachViewing(owner, (item, weight) =>
      matrix.addTo(counts, item, weight),
    );
    yield;
    const values = counts.map((count, id) =>
      measure(count, total * (usual[id] ?? 0), total),
    );
    yield;
    return item => matrix.dot(item, values);
  };

export const facetAffinity = sumOver(affinity);
export const facetDominance = sumOver(dominance);

/** A peer may send any year up to 2200, so it has a ceiling. */
export const recencyOf = (year: number) => Math.min(2, (year - 2000) / 20);

/**
 * The ratio itself, not its logarithm, so that a year with no viewings costs
 * little. It counts for more in recent years, whose movies people see as they come out.
 */
export function* eraAffinity({
  catalogue,
  owner,
  year,
}: Trainset): Task<ByItem> {
  const usual = yield* usualEras(catalogue);
  const counts = new Float64Array(usual.length);
  const total = eachViewing(owner, (item, weight) => {
    counts[year[item]!]! += weight;
  });
  const affinities = blurred(counts).map(
    (count, at) =>
      Math.expm1(affinity(count, total * usual[at]!, total)) *
      Math.exp(0.45 * recencyOf(at)),
  );
  yield;
  return item => (year[item] ? affinities[year[item]]! : 0);
}

const usualEras = memoizeWeakTask(function* (catalogue: Items) {
  const shares = yield* viewingShares(catalogue);
  const byYear = new Float64Array(MOVIE_LIMITS.lastYear + 1);
  yield* eachItem(catalogue, item => {
    byYear[catalogue.year[item]!]! += shares[item]!;
  });
  return blurred(byYear);
});

function blurred(byYear: Float64Array) {
  const sums = new Float64Array(byYear.length);
  byYear.forEach((count, year) => {
    for (let gap = 1 - ERA_YEARS; count > 0 && gap < ERA_YEARS; gap++) {
      sums[year + gap]! += count * (1 - Math.abs(gap) / ERA_YEARS);
    }
  });
  return sums;
}

/** ln(1 + the owner's viewings of that movie's series) */
export function seriesAffinity({ catalogue, owner, movies }: Trainset): ByItem {
  const { firstParts } = catalogue;
  const counts = new Float32Array(movies.length);
  eachViewing(owner, (item, weight) => {
    counts[firstParts[item] ?? item]! += weight;
  });
  return item => {
    const count = counts[firstParts[item] ?? item]!;
    return count && Math.log1p(count);
  };
}
