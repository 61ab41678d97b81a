import { range } from 'es-toolkit/math';
import { merge } from '../../../src/exchange/merge';
import { newSession } from '../../../src/exchange/session';
import { nothingCollected } from '../../../src/model/data';
import * as ids from '../../../src/movies/movieId';
import { newOwner } from '../../../src/people/newOwner';
import { finish } from '../../../scripts/finish';
import { withStranger } from './meeting';

test('merging namesakes takes work in proportion to their number', () => {
  const looksAtIds = jest.spyOn(ids, 'isImdbId');
  const [few, many] = [200, 2000].map(count => {
    looksAtIds.mockClear();
    const ratings = range(count).map(n => ({
      movie: {
        id: n % 2 ? `tt${9000000 + n}` : `abel-1986~${n}`,
        title: 'Abel',
        year: 1986,
        genres: [],
      },
      stars: 3,
      updatedAt: 1,
    }));
    const data = { ...newOwner(0), ...nothingCollected };
    finish(
      merge(data, new Map(), {
        peer: data.profile,
        ratings,
        formerIds: [],
        session: newSession(0),
        now: 2,
      }),
    );
    return looksAtIds.mock.calls.length;
  });
  looksAtIds.mockRestore();
  expect(many / few).toBeLessThan(11);
});

test('a peer who keeps sending new long titles reaches a limit', async () => {
  const { ana, receiveRows } = await withStranger();
  const longTitles = first =>
    range(first, first + 4000).map(n => ({
      movieId: `tt${9000000 + n}`,
      title: `${n}`.padEnd(300, 'x'),
    }));
  await receiveRows(...longTitles(0));
  expect(await receiveRows(...longTitles(4000))).toMatchObject({
    error: 'Too many ratings from one person',
  });
  expect(ana.data.get().peerMovies.size).toBe(4000);
});
