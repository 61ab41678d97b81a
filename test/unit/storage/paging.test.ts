import fc from '../../support/fastCheck';
import { STAR_STEPS } from '../../../src/model/values';
import { rowsWhere } from '../../../src/lib/rows';
import { films, manyFilms } from '../../stand-ins/movies';
import { withRatings } from '../../support/history';
import { startPhone } from '../../support/phone';
import { addAndRate, facts } from '../library/owner';
import { digest, lifeOf } from './lifeOf';

test('a fresh install has no movies, and keeps its peer ID', async () => {
  const phone = await startPhone();
  const restarted = await startPhone({ disk: phone.disk });

  expect(phone.data.get().movies.size).toBe(0);
  expect(restarted.data.get()).toEqual(phone.data.get());
  expect(restarted.storage.writes).toBe(0);
});

describe('with 3,000 ratings and 30 peers of 1,500', () => {
  let phone;
  beforeAll(async () => {
    phone = await startPhone({ alias: 'Ana' });
    await phone.data.changeAll(
      lifeOf({ ratings: 3000, peers: 30, each: 1500 }),
    );
  });

  test("everything is there after a restart, within Android's limits", async () => {
    const restarted = await startPhone({ disk: phone.disk });
    expect(restarted.data.get().peerRatings.size).toBe(30);
    expect(digest(restarted) === digest(phone)).toBe(true);
  });

  test.each([
    ['a new', films.matrix],
    ['a changed', manyFilms(1, 1201)[0]],
  ])('%s rating is one write of under 64 KB', async (_, movie) => {
    Object.assign(phone.storage, { writes: 0, bytesWritten: 0 });
    await phone.library.rate(movie, 4.5);
    expect(phone.storage.writes).toBe(1);
    expect(phone.storage.bytesWritten).toBeLessThan(64 * 1024);
  });

  test('clearing collected data leaves none of it in storage', async () => {
    await phone.profile.clearCollected();
    expect(
      [...phone.disk.keys()].filter(key => /^(peer\w+|sessions)\//.test(key)),
    ).toEqual([]);
    expect(phone.data.get().ratings.size).toBe(3001);
  });
});

test('any run of additions, changes and removals reads back the same', async () => {
  const step = fc.record({
    first: fc.nat(600),
    count: fc.nat(300),
    stars: fc.option(fc.constantFrom(...STAR_STEPS)),
    plot: fc.string({ unit: 'binary' }),
  });
  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 6 }),
    async steps => {
      const phone = await startPhone();
      for (const { first, count, stars, plot } of steps) {
        const movies = manyFilms(count, first).map(movie => ({
          ...movie,
          plot,
        }));
        const ids = new Set(movies.map(movie => movie.id));
        await phone.data.changeAll(data =>
          stars
            ? withRatings(
                data,
                movies.map(movie => ({ movie, stars })),
              )
            : {
                ratings: rowsWhere(data.ratings, row => !ids.has(row.movieId)),
              },
        );
      }
      expect(digest(await startPhone({ disk: phone.disk }))).toBe(
        digest(phone),
      );
    },
  );
  await fc.assert(property, { numRuns: 25 });
});

test('an optional field that a row lacks reads back as missing', async () => {
  const phone = await startPhone();
  await addAndRate(phone, facts('Abel', 1986), 4);
  await phone.library.rate(manyFilms(1)[0], 3);
  const restarted = await startPhone({ disk: phone.disk });
  expect(phone.disk.get('ratings/all/0a')).toContain('null]');
  expect(restarted.data.state.getState().trouble).toBeNull();
  expect(digest(restarted)).toBe(digest(phone));
});
