/**
 * Matrix factorization, with biases:
 *
 *   score(u, i) = μ + b(u) + b(i) + p(u)·q(i)
 *
 * where μ is the mean of every rating on the phone, and the rest is learnt.
 */
import { spokenStars } from '../lib/text';
import type { Corpus } from './corpus';
import type { Predictor } from './predictor';
import type { Rater } from './ratingTable';
import { memoizeWeakTask } from '../lib/memoize';
import { BIAS, FACTORS, ROW, train } from './training';

/** The seed is fixed, so the same ratings would train the same factors again. */
const factorsOf = memoizeWeakTask(train);

export const factorization: Predictor = function* (corpus, person) {
  const { mean, people, movies } = yield* factorsOf(corpus.table);
  const own = people.get(person);

  function score(column: number) {
    const row = column * ROW;
    return own && row < movies.length
      ? mean + own[BIAS]! + movies[row + BIAS]! + dot(own, 0, movies, row)
      : NaN;
  }
  return {
    score,
    lift: column => score(column) - person.mean,
    because: column => explain(corpus, person, movies, column),
  };
};

function dot(a: Float64Array, aRow: number, b: Float64Array, bRow: number) {
  let sum = 0;
  for (let factor = 0; factor < FACTORS; factor++) {
    sum += a[aRow + factor]! * b[bRow + factor]!;
  }
  return sum;
}

const LIKED_STARS = 3.5;

/** Names the liked movie whose factors point most nearly the same way. */
function explain(
  corpus: Corpus,
  { columns, stars, mean }: Rater,
  movies: Float64Array,
  column: number,
) {
  const liked = Math.max(mean, LIKED_STARS);
  let nearest = -1;
  let closest = 0;
  for (let at = 0, end = columns.length; at < end; at++) {
    const row = columns[at]! * ROW;
    const along =
      stars[at]! < liked ? 0 : dot(movies, row, movies, column * ROW);
    const closeness =
      along > 0 ? along / Math.sqrt(dot(movies, row, movies, row)) : 0;
    if (closeness > closest) {
      nearest = at;
      closest = closeness;
    }
  }
  if (nearest < 0) {
    return null;
  }
  const { title } = corpus.movies[columns[nearest]!]!;
  return `Because it averages ${spokenStars(corpus.average(column))} and is rated most like ${title}, which you gave ${stars[nearest]}.`;
}
