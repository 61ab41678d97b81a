import { mean, range, sumBy } from 'es-toolkit/math';
import { seededRandom } from '../../../src/lib/random';
import { factorization } from '../../../src/recommend/predictors/factorization';
import { trainsetOf } from '../../../src/recommend/features/trainset';
import { train } from '../../../src/recommend/predictors/sgd';
import { filmsOf, finish, gave, randomClub, sourcesOf, verdict } from './club';

test('the unrolled training equals textbook gradient descent', () => {
  const trainset = finish(
    trainsetOf(sourcesOf({ ...randomClub(3), catalogue: [] })),
  );
  const raters = [...trainset.peers, trainset.owner];
  const overall = mean(raters.flatMap(rater => [...rater.stars]));
  const random = seededRandom('factors');
  const start = () => ({
    factors: range(10).map(() => (2 * random() - 1) * 0.1),
    bias: 0,
  });
  const movies = trainset.movies.map(start);
  const people = raters.map(start);

  function learn(p, q, stars) {
    const dot = sumBy(range(10), f => p.factors[f] * q.factors[f]);
    const error = stars - (overall + p.bias + q.bias + dot);
    const moved = (x, slope) => x + 0.01 * (error * slope - 0.05 * x);
    [p.bias, q.bias] = [moved(p.bias, 1), moved(q.bias, 1)];
    [p.factors, q.factors] = [
      p.factors.map((x, f) => moved(x, q.factors[f])),
      q.factors.map((x, f) => moved(x, p.factors[f])),
    ];
  }
  range(30).forEach(() =>
    raters.forEach(({ items, stars }, person) =>
      items.forEach((item, at) =>
        learn(people[person], movies[item], stars[at]),
      ),
    ),
  );

  const trained = finish(train(trainset));
  const actual = [...trained.movies, ...trained.people.get(trainset.owner)];
  const expected = [...movies, people.at(-1)].flatMap(row => [
    ...row.factors,
    row.bias,
  ]);
  const gaps = expected.map((value, at) => Math.abs(value - actual[at]));
  expect(Math.max(...gaps)).toBeLessThan(1e-9);
});

test('learns which camp the owner is in', () => {
  const [horror, musicals] = [filmsOf('Horror', 12), filmsOf('Musical', 12)];
  const camp = (a, b) => [...gave(horror, a), ...gave(musicals, b)];
  const club = {
    own: [...gave(horror.slice(1), 5), ...gave(musicals.slice(1), 1)],
    peers: Object.fromEntries(
      range(10).map(at => [at, at % 2 ? camp(5, 1) : camp(1, 5)]),
    ),
  };
  const scary = verdict(factorization, club, horror[0]);
  expect(scary.score).toBeGreaterThan(4.5);
  expect(verdict(factorization, club, musicals[0]).score).toBeLessThan(1.5);
});
