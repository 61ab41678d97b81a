import { userBased } from '../../../src/recommend/predictors/userBased';
import { film, filmsOf, gave, verdict } from './club';

const common = filmsOf('Drama', 3);
const target = film('Target');
const own = gave(common, [5, 3, 1]);
const peer = (...stars) => gave([...common, target], stars);
const predict = peers => verdict(userBased, { own, peers }, target);

test("adds the peers' weighted deviations to the owner's mean", () => {
  // Similarities 1 and 0.5; means 3.5 and 2.75.
  const { score } = predict({ Ada: peer(4, 3, 2, 5), Bo: peer(4, 2, 3, 2) });
  expect(score).toBeCloseTo(3 + (1 * 1.5 + 0.5 * -0.75) / 1.5, 12);
});

test.each([
  ['opposite taste', peer(1, 3, 5, 5)],
  ['the same stars for all', peer(4, 4, 4, 5)],
  ['two movies in common', peer(5, 3, 1, 5).slice(1)],
])('a peer with %s is no neighbour', (_, Ada) => {
  expect(predict({ Ada }).score).toBeNaN();
});

test('only the 20 most similar peers count', () => {
  const twins = count =>
    Object.fromEntries(Array.from({ length: count }, (_, at) => [at, own]));
  const Bo = peer(4, 2, 3, 5);
  expect(predict({ ...twins(19), Bo }).score).toBeCloseTo(4.5, 12);
  expect(predict({ ...twins(20), Bo }).score).toBeNaN();
});
