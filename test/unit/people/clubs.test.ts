import { finish } from '../../../scripts/finish';
import { nextClub } from '../../../src/people/clubs';
import { clubTaste } from '../../../src/people/clubTaste';
import { meetingsOf } from '../../../src/people/meetings';
import { newsOf } from '../../../src/people/news';
import { countedOccasions } from '../../../src/people/occasions';
import { films } from '../../stand-ins/movies';
import { startPhone } from '../../support/phone';
import { swap } from '../../support/swap';
import { idOf, pair } from '../exchange/meeting';

const { matrix, heat, alien } = films;

test('the news names what is new and what changed, beside our own stars', async () => {
  const { ana, bo } = await pair();
  await ana.library.rate(heat, 3);
  await swap(ana, bo);
  bo.conditions.clockShift = 1000;
  await ana.library.rate(matrix, 2);
  await ana.library.rate(alien, 5);
  await ana.library.rate(heat, 1);
  await ana.library.rate(heat, 3);
  await swap(ana, bo);
  await swap(ana, bo);

  const data = (await startPhone({ disk: bo.disk })).data.get();
  expect(
    finish(newsOf(data, meetingsOf(data))).map(({ items }) => items),
  ).toEqual([
    [
      { movieId: matrix.id, theirs: 2, was: 4 },
      { movieId: alien.id, theirs: 5, mine: 3.5 },
    ],
    [{ movieId: heat.id, theirs: 3 }],
  ]);
  expect(finish(newsOf(data, meetingsOf(data), 1))).toMatchObject([
    { items: { length: 2 } },
  ]);
});

test('a nickname outlasts an exchange, and Forget takes someone out of a club', async () => {
  const { ana, bo } = await pair();
  const peer = () => ana.data.get().peers.get(idOf(bo));
  await swap(ana, bo);
  await ana.people.setNickname(idOf(bo), ' Big\u202e Bo ');
  await ana.people.saveClub({
    ...nextClub(new Map(), 0),
    memberIds: [idOf(bo)],
  });
  await swap(ana, bo);
  expect(peer()).toMatchObject({ alias: 'Bo', nickname: 'Big Bo' });

  await ana.people.setNickname(idOf(bo), ' ');
  await ana.people.forget(peer(), { meetingsToo: false });
  expect(peer()).not.toHaveProperty('nickname');
  expect([...ana.data.get().clubs.values()]).toMatchObject([{ memberIds: [] }]);
});

describe("a club's taste", () => {
  const rows = stars =>
    new Map(
      Object.keys(stars).map(movieId => [
        movieId,
        { movieId, stars: stars[movieId] },
      ]),
    );
  const data = {
    ratings: rows({ loved: 5, split: 1, dull: 3, solo: 5 }),
    diary: new Map([['1', { movieId: 'seen' }]]),
    peerRatings: new Map([
      ['a', rows({ loved: 4.5, split: 5, dull: 3, all: 3, most: 3, seen: 3 })],
      ['b', rows({ split: 4.5, all: 3, most: 3, seen: 3 })],
      ['c', rows({ all: 2, seen: 3 })],
      ['d', rows({ solo: 5, most: 3 })],
    ]),
  };
  const ids = list => list.map(({ movieId }) => movieId);

  test('rests on its members alone', () => {
    const { favourites, divisive, missed } = finish(
      clubTaste(data, ['a', 'b', 'c', 'forgotten']),
    );
    expect([favourites, divisive, missed].map(ids)).toEqual([
      ['loved'],
      ['split'],
      ['all'],
    ]);
  });

  test('falls back on what most have seen', () => {
    expect(ids(finish(clubTaste(data, ['a', 'b', 'c', 'd'])).missed)).toEqual([
      'most',
      'all',
    ]);
  });
});

test('a new club takes a name that no other has', () => {
  const nameBeside = (...names) =>
    nextClub(new Map(names.map(name => [name, { name }])), 0).name;
  expect(nameBeside('Movie club', 'Movie club 3')).toBe('Movie club 2');
  expect(nameBeside('Movie club 2')).toBe('Movie club');
});

test('a club night is not counted as one meeting', () => {
  const [night, meeting] = [{ clubNight: {} }, {}];
  expect(countedOccasions([night])).toBe('1 club night');
  expect(countedOccasions([night, meeting, night])).toMatch(
    /^2 club nights\s· 1 meeting$/,
  );
});
