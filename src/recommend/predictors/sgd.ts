/**
 * Stochastic gradient descent for matrix factorization. For each rating, with
 * error e = stars − (μ + b(u) + b(i) + p(u)·q(i)):
 *
 *   b ← b + γ(e − λb)    p ← p + γ(e·q − λp)    q ← q + γ(e·p − λq)
 */
import { sumBy } from 'es-toolkit/math';
import { seededRandom } from '../../lib/random';
import type { Task } from '../../lib/task';
import { eachItem } from '../features/passes';
import { starsOf, type Rater } from '../features/raters';
import type { Trainset } from '../features/trainset';

export const FACTORS = 10;
export const LEARNING_RATE = 0.01;
export const REGULARIZATION = 0.05;
export const EPOCHS = 30;
const STARTING_RANGE = 0.1;

/** A person's or a movie's row holds its factors, then its bias. */
export const ROW = FACTORS + 1;
export const BIAS = FACTORS;

interface Factors {
  mean: number;
  people: ReadonlyMap<Rater, Float64Array>;
  /** The rows of all items, end to end. An unrated one's stays zero. */
  movies: Float64Array;
}

export function* train(trainset: Trainset): Task<Factors> {
  const { owner, peers, raterCounts } = trainset;
  const raters = [...peers, owner].filter(rater => rater.stars.length > 0);
  const mean =
    sumBy(raters, rater => rater.mean * rater.stars.length) /
    sumBy(raters, rater => rater.stars.length);

  const random = seededRandom('factors');
  const movies = new Float64Array(trainset.movies.length * ROW);
  yield* eachItem(trainset, item => {
    if (raterCounts[item] || starsOf(owner, item)) {
      initialize(movies, item * ROW, random);
    }
  });
  const people = new Map(
    raters.map(rater => [rater, initialize(new Float64Array(ROW), 0, random)]),
  );

  for (let epoch = 0; epoch < EPOCHS; epoch++) {
    for (let at = 0; at < raters.length; at++) {
      descend(raters[at]!, people.get(raters[at]!)!, movies, mean);
      yield epoch / EPOCHS;
    }
  }
  return { mean, people, movies };
}

function initialize(rows: Float64Array, start: number, random: () => number) {
  for (let factor = 0; factor < FACTORS; factor++) {
    rows[start + factor] = (2 * random() - 1) * STARTING_RANGE;
  }
  return rows;
}

/**
 * One pass over one person's ratings. The ten factors are written out, and the
 * person's are kept in locals: on Hermes that is twice as fast as a loop.
 */
function descend(
  { items, stars }: Rater,
  person: Float64Array,
  movies: Float64Array,
  mean: number,
) {
  const keep = 1 - LEARNING_RATE * REGULARIZATION;
  let p0 = person[0]!;
  let p1 = person[1]!;
  let p2 = person[2]!;
  let p3 = person[3]!;
  let p4 = person[4]!;
  let p5 = person[5]!;
  let p6 = person[6]!;
  let p7 = person[7]!;
  let p8 = person[8]!;
  let p9 = person[9]!;
  let bias = person[BIAS]!;

  for (let at = 0, end = items.length; at < end; at++) {
    const row = items[at]! * ROW;
    const q0 = movies[row]!;
    const q1 = movies[row + 1]!;
    const q2 = movies[row + 2]!;
    const q3 = movies[row + 3]!;
    const q4 = movies[row + 4]!;
    const q5 = movies[row + 5]!;
    const q6 = movies[row + 6]!;
    const q7 = movies[row + 7]!;
    const q8 = movies[row + 8]!;
    const q9 = movies[row + 9]!;
    const movieBias = movies[row + BIAS]!;
    // A processor can work on several short sums at once, but not on one long one.
    const first = p0 * q0 + p1 * q1 + p2 * q2;
    const second = p3 * q3 + p4 * q4 + p5 * q5;
    const third = p6 * q6 + p7 * q7 + (p8 * q8 + p9 * q9);
    const unbiased = stars[at]! - mean - movieBias - bias;
    const step = LEARNING_RATE * (unbiased - first - (second + third));

    movies[row] = keep * q0 + step * p0;
    p0 = keep * p0 + step * q0;
    movies[row + 1] = keep * q1 + step * p1;
    p1 = keep * p1 + step * q1;
    movies[row + 2] = keep * q2 + step * p2;
    p2 = keep * p2 + step * q2;
    movies[row + 3] = keep * q3 + step * p3;
    p3 = keep * p3 + step * q3;
    movies[row + 4] = keep * q4 + step * p4;
    p4 = keep * p4 + step * q4;
    movies[row + 5] = keep * q5 + step * p5;
    p5 = keep * p5 + step * q5;
    movies[row + 6] = keep * q6 + step * p6;
    p6 = keep * p6 + step * q6;
    movies[row + 7] = keep * q7 + step * p7;
    p7 = keep * p7 + step * q7;
    movies[row + 8] = keep * q8 + step * p8;
    p8 = keep * p8 + step * q8;
    movies[row + 9] = keep * q9 + step * p9;
    p9 = keep * p9 + step * q9;
    movies[row + BIAS] = keep * movieBias + step;
    bias = keep * bias + step;
  }

  person[0] = p0;
  person[1] = p1;
  person[2] = p2;
  person[3] = p3;
  person[4] = p4;
  person[5] = p5;
  person[6] = p6;
  person[7] = p7;
  person[8] = p8;
  person[9] = p9;
  person[BIAS] = bias;
}
