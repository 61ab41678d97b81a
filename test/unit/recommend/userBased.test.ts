import { userBased } from '../../../src/recommend/userBased';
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

test('the note names who raised the score most, and a strong dissenter', () => {
  const { because } = predict({
    Ada: peer(4, 3, 2, 4.5),
    Bo: peer(4, 3, 2, 5),
    Cy: peer(4, 2, 3, 4),
    Di: peer(4, 3, 2, 1),
    Opposite: peer(1, 2, 3, 5),
  });
  expect(because()).toBe(
    'Because Bo gave it 5 stars and Ada 4.5, and you rate alike. But Di gave it 1 star.',
  );
});

test('the note does not pass a low rating off as praise', () => {
  expect(predict({ Ada: peer(5, 4, 3, 3) }).because()).toBe(
    'Of those who rate like you, Ada gave it 3 stars, no more than they usually give.',
  );
});

test('the note names two people who agree together', () => {
  const both = peer(4, 3, 2, 5);
  expect(predict({ Ada: both, Bo: both }).because()).toMatch(
    /^Because (Ada and Bo|Bo and Ada) gave it 5 stars,/,
  );
});
