import { compareTastes } from '../../../src/people/comparison';
import { finish } from '../../../scripts/finish';
import { everyoneMet } from '../../../src/people/everyone';
import { tasteMatch, verdictOn } from '../../../src/people/tasteMatch';

/** Stars for movies m0, m1 and so on. Zero leaves one unrated. */
const rated = (...all) =>
  new Map(all.flatMap((stars, at) => (stars ? [[`m${at}`, { stars }]] : [])));
const ids = rows => rows.map(({ movieId }) => movieId);

describe('the taste match', () => {
  test('follows its formula', () => {
    // r = 8 / √(10 · 10), so 50 + 50 · 0.8 · 5/8 = 75.
    const [a, b] = [rated(1, 2, 3, 4, 5), rated(2, 1, 4, 3, 5, 4)];
    expect(tasteMatch(a, b)).toEqual({
      kind: 'scored',
      inCommon: 5,
      percent: 75,
    });
    expect(tasteMatch(b, a)).toEqual(tasteMatch(a, b));
  });

  test('does not mind a harsher rater, and grows surer with more movies', () => {
    const match = movies => {
      const stars = Array.from({ length: movies }, (_, at) => 2 + (at % 4));
      return tasteMatch(rated(...stars), rated(...stars.map(n => n - 1.5)));
    };
    expect([5, 20, 500].map(movies => match(movies).percent)).toEqual([
      81, 93, 100,
    ]);
  });

  test.each([
    [rated(5, 4, 3, 2, 1), 'Opposite tastes'],
    [rated(1, 2, 3, 4, 0, 5), 'Too little in common'],
    [rated(), 'Too little in common'],
    [rated(3.5, 3.5, 3.5, 3.5, 3.5), 'Too early to tell'],
  ])('is put into words (%#)', (theirs, words) => {
    expect(verdictOn(tasteMatch(rated(1, 2, 3, 4, 5), theirs))).toBe(words);
  });
});

test('a comparison finds favourites, quarrels and what to see next', () => {
  const ratings = rated(4, 5, 5, 1, 3, 3);
  const theirs = rated(4, 4.5, 3.5, 5, 4, 4, 4, 5, 5, 5, 3.5);
  const found = compareTastes(
    { ratings, diary: new Map(), hidden: new Map([['m9', {}]]) },
    theirs,
    id => (id === 'm8' ? 4 : 1),
  );

  expect(ids(found.favourites)).toEqual(['m1', 'm0']);
  expect(ids(found.disagreements)).toEqual(['m3', 'm2']);
  expect(ids(found.unseen)).toEqual(['m8', 'm7', 'm6']);
  expect(found.tallies).toHaveLength(5);
  expect(found.tallies).toContainEqual({ mine: 3, theirs: 4, movies: 2 });
});

test('people sort by match, the unscored last, or by when they were last seen', () => {
  const peerRatings = new Map([
    ['opposite', rated(5, 4, 3, 2, 1)],
    ['twin', rated(1, 2, 3, 4, 5)],
    ['stranger', rated(3)],
  ]);
  const peers = new Map(
    [...peerRatings.keys()].map((peerId, lastSeen) => [
      peerId,
      { peerId, lastSeen },
    ]),
  );
  const sorted = order =>
    finish(
      everyoneMet({ peers, peerRatings, ratings: rated(1, 2, 3, 4, 5) }, order),
    ).map(({ peer }) => peer.peerId);

  expect(sorted('match')).toEqual(['twin', 'opposite', 'stranger']);
  expect(sorted('lastSeen')).toEqual(['stranger', 'twin', 'opposite']);
});
