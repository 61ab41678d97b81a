import { range, sum } from 'es-toolkit/math';
import { deriveId } from '../../../src/movies/movieId';
import { hide } from '../../../src/library/changes';
import { matchPercent, shownStars } from '../../../src/recommend/algorithms';
import { trainsetOf } from '../../../src/recommend/features/trainset';
import { recommend } from '../../../src/recommend/recommend';
import { cholesky } from '../../../src/recommend/ranking/cholesky';
import { ease } from '../../../src/recommend/ranking/ease';
import { shortlist } from '../../../src/recommend/ranking/shortlist';
import {
  film,
  filmsOf,
  finish,
  gave,
  listFor,
  randomClub,
  REQUESTS,
  sourcesOf,
  titles,
} from './club';

const rated = [...filmsOf('Comedy', 3), ...filmsOf('War', 2)];
const own = gave(rated, [5, 4.5, 4, 2, 1]);
const comedy = (title, facts) => film(title, { genres: ['Comedy'], ...facts });
const sketchOf = movie => ({ ...movie, id: deriveId(movie.title, movie.year) });

describe.each(REQUESTS)('$algorithm $candidates', request => {
  const list = sources =>
    listFor(sources, request.algorithm, request.candidates);

  test('gives 20 different unrated movies, in order of score', () => {
    const sources = sourcesOf(randomClub());
    const items = list(sources);
    const scores = items.map(({ score }) => score);
    expect(new Set(titles(items)).size).toBe(20);
    expect(scores.every(Number.isFinite)).toBe(true);
    expect(scores).toEqual([...scores].sort((a, b) => b - a));
    for (const { movieId, raters, reason } of items) {
      const held = [...sources.peerRatings.values()];
      expect(sources.ratings.has(movieId)).toBe(false);
      expect(raters).toBe(sum(held.map(rows => Number(rows.has(movieId)))));
      expect(reason).toMatch(/(Peer|Movie) \d/);
    }
  });

  test('is the same whatever order the data was read in', () => {
    const reversed = rows =>
      rows instanceof Map
        ? new Map([...rows].reverse().map(([key, row]) => [key, reversed(row)]))
        : rows;
    const sources = sourcesOf(randomClub());
    const reread = Object.fromEntries(
      reversed(new Map(Object.entries(sources))),
    );
    expect(
      finish(recommend({ ...reread, catalogue: sources.catalogue }, request)),
    ).toEqual(finish(recommend(sources, request)));
  });

  test("is the same when the peers' part is reused after a new rating", () => {
    const club = randomClub();
    const before = sourcesOf({ ...club, own: club.own.slice(9) });
    list(before);
    const after = sourcesOf(club);
    const { peerRatings } = before;
    expect(list({ ...after, peerRatings })).toEqual(list(after));
  });

  test('has nothing rated, hidden or repeated under a second id', () => {
    const [seen, also, hidden, twice] = ['Seen', 'Also', 'Hidden', 'Twice'].map(
      title => comedy(title),
    );
    const sources = sourcesOf({
      catalogue: [seen, comedy('Seen'), also, hidden, twice],
      own: [...own, ...gave([sketchOf(seen), also], 4)],
      peers: {
        Ada: [...own, ...gave([seen, hidden, twice], 5)],
        Bo: [...own, ...gave([also, twice].map(sketchOf), 5)],
      },
    });
    const hiding = hide(sources, sketchOf(hidden), 'seen', 0);
    expect(titles(list({ ...sources, ...hiding }))).toEqual(['Twice']);
  });
});

test('with no peers, Safe bets are famous and Long shots need not be', () => {
  const famous = filmsOf('Comedy', 25, { popularity: 8, actors: ['Mia Holt'] });
  const sources = sourcesOf({
    own,
    catalogue: [
      ...rated.map(movie => ({ ...movie, popularity: 8 })),
      ...famous,
      ...filmsOf('War', 25, { popularity: 8 }),
      comedy('Obscure', { popularity: 2 }),
    ],
  });
  expect(titles(listFor(sources, 'content'))).toEqual(
    Array(20).fill(expect.stringMatching(/^Comedy/)),
  );
  expect(titles(listFor(sources, 'content', 'longShots'))[0]).toBe('Obscure');
});

test('one small peer gives CF no scores, so what they liked follows unscored', () => {
  const Ada = gave([rated[0], film('Liked'), film('Disliked')], [5, 4.5, 2]);
  const sources = sourcesOf({ own, peers: { Ada }, catalogue: [film('Else')] });
  expect(listFor(sources, 'ucf')).toMatchObject([
    { title: 'Liked', score: null, reason: 'Ada gave it 4.5' },
  ]);
  expect(titles(listFor(sources, 'mf'))).toEqual(['Liked']);
});

test('unscored movies come after all that CF can score', () => {
  const peers = {
    Twin: [...own, ...gave([film('Scored')], 3)],
    Stranger: gave(filmsOf('Comedy', 30), 5),
  };
  const scores = listFor(sourcesOf({ own, peers }), 'ucf').map(x => x.score);
  expect(scores).toEqual([expect.closeTo(3.05), ...Array(19).fill(null)]);
});

test.each(['ucf', 'content', 'mf'])(
  'by %s, a movie that peers only disliked is at best a long shot',
  algorithm => {
    const theirs = [
      ...own,
      ...gave([comedy('Flop'), comedy('Fine')], [2.5, 3]),
    ];
    const sources = sourcesOf({ own, peers: { Ada: theirs, Bo: theirs } });
    expect(titles(listFor(sources, algorithm))).toEqual(['Fine']);
    expect(titles(listFor(sources, algorithm, 'longShots'))).toContain('Flop');
  },
);

test("Safe bets prefer what many liked to one person's favourite", () => {
  const liked = [...own, ...gave(filmsOf('Comedy', 20), 4.5)];
  const Ada = [...liked, ...gave([comedy('Favourite')], 5)];
  const sources = sourcesOf({ own, peers: { Ada, Bo: liked, Cy: liked } });
  expect(titles(listFor(sources, 'ucf'))).not.toContain('Favourite');
  expect(titles(listFor(sources, 'ucf', 'longShots'))[0]).toBe('Favourite');
});

test('the shortlist asks more of a movie that would head the list', () => {
  const contenders = range(21).map(item => ({
    item,
    score: { 0: -1, 20: -1.1 }[item] ?? 0,
  }));
  expect(shortlist(contenders, item => -item)).toEqual(range(1, 21));
});

test('EASE solves its equations', () => {
  const [a, b] = filmsOf('War', 2);
  const peers = { Ada: gave([a, b], [2, 1]), Bo: gave([b], 3) };
  const trainset = finish(trainsetOf(sourcesOf({ own: gave([a], 5), peers })));
  // [[5 + 1, 3], [3, 9 + 1]]·weights = [10, 0], so weights = [100, −30] ÷ 51.
  const blend = finish(ease(trainset, 1));
  expect(blend[trainset.itemOf(b.id)]).toBeCloseTo(10 / 51, 10);
});

test('the Cholesky solver solves its equations', () => {
  const rows = [
    [4, 2, 0],
    [2, 5, 1],
    [0, 1, 3],
  ].map(row => Float64Array.from(row));
  const x = finish(cholesky(rows))(Float64Array.of(8, 15, 11));
  expect([...x]).toEqual([1, 2, 3].map(value => expect.closeTo(value, 10)));
});

test('equal ratings give Content no percentages, so the picks of For you follow', () => {
  const sources = sourcesOf({ ...randomClub(), own: gave(rated, 5) });
  const list = listFor(sources, 'content');
  expect(list.map(({ score }) => score)).toEqual(Array(20).fill(null));
  expect(titles(list)).toEqual(titles(listFor(sources, 'forYou')).slice(0, 20));
});

test("Content's Long shots are not filled by a peer's movies of which only a genre is known", () => {
  const sources = sourcesOf({
    own,
    catalogue: filmsOf('Comedy', 25, { director: 'Ro Vance' }),
    peers: { Ada: gave([comedy('Bare')], 5) },
  });
  expect(titles(listFor(sources, 'content', 'longShots'))).not.toContain(
    'Bare',
  );
});

test('a movie that was rated under a near year is not suggested', () => {
  const [listed, remake] = [2000, 2020].map(year => comedy('Tide', { year }));
  const sources = sourcesOf({
    catalogue: [listed, remake],
    own: [...own, ...gave([sketchOf({ ...listed, year: 2002 })], 4)],
  });
  expect(listFor(sources, 'forYou')).toMatchObject([{ movieId: remake.id }]);
});

test('scores are shown within their scales', () => {
  expect([-1, 3.25, 6].map(shownStars)).toEqual([0.5, 3.25, 5]);
  expect([-1, 0, 0.5, 1].map(matchPercent)).toEqual([0, 50, 75, 100]);
});
