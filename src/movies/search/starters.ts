/**
 * Films to rate on the spot, those that the owner has most likely seen first:
 *
 *   score = 0.5 popularity + 0.15 acclaim + the sum of its features' lifts
 *   lift = ln((rated + k) / (expected + k))
 *
 * `rated` counts the owner's films with that feature, whatever their stars, and
 * `expected` is that count for someone to whom features make no difference.
 */
import { chunk, maxBy } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { sumBy } from 'es-toolkit/math';
import type { Movie } from '../../model/movie';
import { seededRandom } from '../../lib/random';
import { listOf, type Rows } from '../../lib/rows';
import {
  eachInSteps,
  groupInSteps,
  mapInSteps,
  type Task,
} from '../../lib/task';

/** About a screenful, so that each answers the ratings given just before. */
const BATCH = 6;
const SHORTLIST = 10 * BATCH;
const PER_AUDIENCE = 40;
/** The k above. */
const SHRINKAGE = 1.5;
const WEIGHTS = { popularity: 0.5, acclaim: 0.15, jitter: 0.3, repeat: 0.1 };

interface Candidate {
  movie: Movie;
  features: string[];
  score: number;
}

const featuresOf = ({ audiences, genres, year, language, axes }: Movie) =>
  [
    `era ${Math.floor((year ?? 0) / 5)}`,
    `arthouse ${Math.floor(Number(axes?.[0] ?? 0) / 3)}`,
  ].concat(
    audiences ?? [],
    genres[0] ?? [],
    language && language !== 'en' ? `in ${language}` : [],
  );

/** Each audience's best-known wanted films, so that every taste has some. */
export function* starterPool(
  catalogue: Rows<Movie>,
  wanted: (movie: Movie) => boolean,
  seed: string,
): Task<Candidate[]> {
  const random = seededRandom(seed);
  const tiers = yield* groupInSteps(listOf(catalogue), movie => [
    movie.popularity ?? 0,
  ]);
  const pool: Candidate[] = [];
  const taken = new Map<string | undefined, number>();
  for (const [popularity, tier] of [...tiers].sort(([a], [b]) => b - a)) {
    yield* eachInSteps(tier, movie => {
      const audience = movie.audiences?.[0];
      const count = taken.get(audience) ?? 0;
      if (count < PER_AUDIENCE && wanted(movie)) {
        taken.set(audience, count + 1);
        const score =
          WEIGHTS.popularity * popularity +
          WEIGHTS.acclaim * (movie.acclaim ?? 0) +
          WEIGHTS.jitter * random();
        pool.push({ movie, features: featuresOf(movie), score });
      }
    });
  }
  return pool;
}

export type StarterPool = Candidate[];

function createTally() {
  const counts = new Map<string, number>();
  const of = (feature: string) => counts.get(feature) ?? 0;
  const add = (features: string[], weight = 1) =>
    features.forEach(feature => counts.set(feature, of(feature) + weight));
  return { of, add };
}

function* liftsFor(pool: StarterPool, offered: Movie[], rated: Movie[]) {
  const [found, expected] = [createTally(), createTally()];
  yield* eachInSteps(rated, movie => found.add(featuresOf(movie)));

  const ratedHere = offered.filter(movie => rated.includes(movie)).length;
  yield* eachInSteps(offered, movie =>
    expected.add(featuresOf(movie), ratedHere / offered.length),
  );
  // The other ratings are taken to be chosen from among the best-known films.
  const elsewhere = rated.length - ratedHere;
  const bestKnown = pool.slice(0, Math.max(200, 3 * elsewhere));
  yield* eachInSteps(bestKnown, ({ features }) =>
    expected.add(features, elsewhere / bestKnown.length),
  );
  return memoize((feature: string) =>
    Math.log(
      (found.of(feature) + SHRINKAGE) / (expected.of(feature) + SHRINKAGE),
    ),
  );
}

/** The films to put under those already offered. They are kept unlike each other. */
export function* nextStarters(
  pool: StarterPool,
  offered: Movie[],
  rated: Movie[],
): Task<Movie[]> {
  const liftOf = yield* liftsFor(pool, offered, rated);
  const used = new Set(offered.concat(rated));
  const scored = yield* mapInSteps(
    pool.filter(({ movie }) => !used.has(movie)),
    ({ movie, features, score }) => ({
      movie,
      features,
      score: score + sumBy(features, liftOf),
    }),
  );
  const shortlist = yield* bestOf(scored);

  const picked: Movie[] = [];
  const repeats = createTally();
  while (picked.length < BATCH && shortlist.length > 0) {
    const next = maxBy(
      shortlist,
      ({ score, features }) =>
        score - WEIGHTS.repeat * sumBy(features, repeats.of),
    )!;
    shortlist.splice(shortlist.indexOf(next), 1);
    repeats.add(next.features);
    picked.push(next.movie);
  }
  return picked;
}

/** Sorting them all at once would freeze Hermes. */
function* bestOf(candidates: Candidate[]): Task<Candidate[]> {
  let best: Candidate[] = [];
  for (const some of chunk(candidates, 200)) {
    const least = best[SHORTLIST - 1]?.score ?? -Infinity;
    best = best
      .concat(some.filter(({ score }) => score > least))
      .sort((a, b) => b.score - a.score)
      .slice(0, SHORTLIST);
    yield;
  }
  return best;
}
