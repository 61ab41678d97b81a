import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { listOf } from '../../../src/lib/rows';
import format1 from '../../fixtures/stores/format-1.json';
import corrected from '../../fixtures/stores/format-1-corrected.json';
import format2 from '../../fixtures/stores/format-2.json';
import { startPhone } from '../../support/phone';
import { libraryOf, restore } from '../library/owner';

const formatsOn = disk =>
  new Set([...disk.values()].flatMap(text => JSON.parse(text).format ?? []));

test.each([0, 1, 2, Infinity])(
  'a store of format 1 opens whole, though the app is killed after %d writes',
  async writesLeft => {
    const disk = new Map(Object.entries(format1));
    expectWhole(await startPhone({ disk, writesLeft }));
    expect(formatsOn(disk).size).toBe(1);
    expectWhole(await startPhone({ disk }));
    expect(formatsOn(disk)).toEqual(new Set([2]));
    expectWhole(await startPhone({ disk }));
  },
);

test('an upgrade that could not be written goes out with the next change', async () => {
  const disk = new Map(Object.entries(format1));
  const phone = await startPhone({ disk, writesLeft: 0 });
  phone.storage.writesLeft = 1;
  await phone.profile.prefer({ defaultShare: false });
  expect(formatsOn(disk)).toEqual(new Set([2]));
  expectWhole(await startPhone({ disk }));
});

test("movies that were corrected in format 1, the owner's and a peer's, free their old ids", async () => {
  const phone = await startPhone({ disk: new Map(Object.entries(corrected)) });
  const { ratings, peerRatings } = phone.data.get();
  expect([ratings, ...peerRatings.values()].flatMap(listOf)).toMatchObject([
    { movieId: 'abel-1986', stars: 3, shared: false },
    { movieId: 'saltroad2-2018', stars: 2 },
  ]);
  expect(phone.movies.resolver().get('saltroad2-2018').year).toBe(2018);
});

test.each([
  ['a store', () => startPhone({ disk: new Map(Object.entries(format2)) })],
  [
    'an export',
    async () => {
      const phone = await startPhone();
      await restore(
        phone,
        readFileSync(
          join(__dirname, '../../fixtures/backups/export-v2.txt'),
          'utf8',
        ),
      );
      return phone;
    },
  ],
])('%s of format 2 opens whole', async (_, open) => {
  const phone = await open();
  const { diary, clubs, peers, peerRatings } = phone.data.get();
  expect(phone.data.state.getState().trouble).toBeNull();
  expect(libraryOf(phone)).toEqual({
    'The Matrix 1999': '4.5 shared',
    'Heat 1995': '3 shared',
    'Alien 1979': '4 private',
  });
  expect(
    [diary, clubs, peers, ...peerRatings.values()].flatMap(listOf),
  ).toMatchObject([
    { watchedOn: '2026-10-31', note: 'With Ben.' },
    { name: 'Film club' },
    { alias: 'Ben', nickname: 'Benji' },
    { movieId: 'tt0113277', sentAs: 'haet-1995', stars: 2 },
    { stars: 5 },
  ]);
});

function expectWhole(phone) {
  const data = phone.data.get();
  const [ben] = listOf(data.peers);

  expect(phone.data.state.getState().trouble).toBeNull();
  expect(data.profile).toMatchObject({
    alias: 'Ana 🎬',
    diagnosticsOptIn: true,
    mapStyle: null,
  });
  expect(
    listOf(data.ratings).map(({ movieId, stars, shared }) => [
      data.movies.get(movieId).title,
      stars,
      shared,
    ]),
  ).toEqual([
    ['The Matrix', 4.5, true],
    ['Alien', 4, false],
    ['Blade Runner', 3.5, true],
    ['Amélie', 3, true],
    ['Heat', 2.5, true],
    ['Кино на даче', 3, false],
  ]);
  expect(data.ratings.get('кинонадаче-1987').ratedAt).toBe('2019-03-01');
  expect([ben.alias, data.peerRatings.get(ben.peerId).size]).toEqual([
    'Ben',
    8,
  ]);
  expect(listOf(data.sessions)).toMatchObject([
    { state: 'done', placeLabel: 'Berlin', sentCount: 4 },
  ]);
  const { watchlist, diary, importMatches, peerMovies, runs, log } = data;
  expect(
    [watchlist, diary, importMatches, peerMovies, runs, log].map(
      rows => rows.size,
    ),
  ).toEqual([1, 1, 1, 8, 1, 3]);
}
