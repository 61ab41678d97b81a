import { listOf } from '../../../src/lib/rows';
import format1 from '../../fixtures/stores/format-1.json';
import { startPhone } from '../../support/phone';

test('a store of format 1 opens whole', async () => {
  const phone = await startPhone({ disk: new Map(Object.entries(format1)) });
  const data = phone.data.get();
  const [ben] = listOf(data.peers);

  expect(phone.data.state.getState().trouble).toBeNull();
  expect(data.profile).toMatchObject({
    alias: 'Ana 🎬',
    diagnosticsOptIn: true,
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
  const { watchlist, hidden, importMatches, peerMovies, runs, log } = data;
  expect(
    [watchlist, hidden, importMatches, peerMovies, runs, log].map(
      rows => rows.size,
    ),
  ).toEqual([1, 1, 1, 8, 1, 3]);
});
