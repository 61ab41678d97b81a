/**
 * Whether a movie is of a kind, and from a time, that the owner watches more
 * than most people do. A trait or a year that makes up a share m of the owner's
 * stars, and b of everyone's, has
 *
 *   affinity = ln((m + 0.02) ÷ (b + 0.02))
 */
import type { Task } from '../lib/task';
import { MOVIE_LIMITS } from '../movies/movie';
import { eachColumn, starsByColumn, type ByColumn } from './columns';
import type { Corpus } from './corpus';
import { project } from './traits';

const RARE_SHARE = 0.02;
/** The owner's shares start at everyone's, as if from this many stars. */
const PRIOR_STARS = { traits: 50, years: 25 };
/** A movie counts towards the years around its own, fading out at this gap. */
const ERA_YEARS = 6;
const ERA_WEIGHT = 0.63;

const { firstYear, lastYear } = MOVIE_LIMITS;

const yearSlot = ({ movies }: Corpus, column: number) =>
  (movies[column]!.year ?? firstYear) - firstYear;

export function* viewingHabits(
  corpus: Corpus,
  renown: Float64Array,
): Task<ByColumn> {
  const own = yield* tally(corpus, starsByColumn(corpus, corpus.table.owner));
  const all = yield* tally(corpus, renown);

  const affinities = (kind: keyof typeof PRIOR_STARS) =>
    own[kind].map((stars, at) => {
      const prior = PRIOR_STARS[kind];
      const usual = all[kind][at]! / (all.total || 1);
      const mine = (stars + prior * usual) / (own.total + prior);
      return Math.log((mine + RARE_SHARE) / (usual + RARE_SHARE));
    });
  const traits = affinities('traits');
  const years = affinities('years');
  yield;

  return column =>
    (project(traits, corpus.traitsOf[column]!) || 0) +
    ERA_WEIGHT * (years[yearSlot(corpus, column)] ?? 0);
}

/** Adds up stars by trait and by year. */
function* tally(corpus: Corpus, starsFor: Float64Array) {
  const traits = new Float64Array(corpus.traits.length);
  const exact = new Float64Array(lastYear - firstYear + 1);
  let total = 0;
  yield* eachColumn(corpus, column => {
    const stars = starsFor[column]!;
    if (stars > 0) {
      total += stars;
      exact[yearSlot(corpus, column)]! += stars;
      corpus.traitsOf[column]!.forEach(trait => (traits[trait]! += stars));
    }
  });
  const years = exact.map((_, year) => {
    let sum = 0;
    for (let gap = -ERA_YEARS; gap < ERA_YEARS; gap++) {
      sum += (exact[year + gap] ?? 0) * (1 - Math.abs(gap) / ERA_YEARS);
    }
    return sum;
  });
  return { traits, years, total };
}
