/**
 * Matrix factorization, with biases:
 *
 *   score(u, i) = μ + b(u) + b(i) + p(u)·q(i)
 *
 * where μ is the mean of every rating on the phone, and the rest is learnt.
 */
import type { Predictor } from './predictor';
import { BIAS, FACTORS, ROW, train } from './sgd';

export const factorization: Predictor = function* (trainset, person) {
  const { mean, people, movies } = yield* train(trainset);
  const own = people.get(person);

  function score(item: number) {
    if (!own || !trainset.raterCounts[item]) {
      return NaN;
    }
    const row = item * ROW;
    let sum = mean + own[BIAS]! + movies[row + BIAS]!;
    for (let factor = 0; factor < FACTORS; factor++) {
      sum += own[factor]! * movies[row + factor]!;
    }
    return sum;
  }
  return { score, lift: item => score(item) - person.mean };
};
