import { mapRows } from '../../../src/lib/rows';
import { withMeetings } from '../../support/history';
import { films } from '../../stand-ins/movies';
import { startPhone } from '../../support/phone';

const { matrix, alien } = films;
const ratingOf = (phone, movie) => phone.data.get().ratings.get(movie.id);

test('a new rating takes the default share setting, and keeps it when rated again', async () => {
  const phone = await startPhone();
  await phone.library.rate(matrix, 4);
  await phone.profile.prefer({ defaultShare: false });
  await phone.library.rate(alien, 3);
  await phone.library.rate(matrix, 4.5);

  expect(phone.data.get().ratings.size).toBe(2);
  expect(ratingOf(phone, matrix)).toMatchObject({ stars: 4.5, shared: true });
  expect(ratingOf(phone, alien)).toMatchObject({ stars: 3, shared: false });
});

test('updatedAt moves only when the stars change', async () => {
  const phone = await startPhone();
  await phone.library.rate(matrix, 4);
  const { updatedAt } = ratingOf(phone, matrix);
  phone.conditions.clockShift = 60_000;
  await phone.library.rate(matrix, 4);
  await phone.library.setShared([matrix.id], false);

  expect(ratingOf(phone, matrix)).toMatchObject({ updatedAt, shared: false });
});

test('updatedAt moves forward after a deletion, even if the clock went back', async () => {
  const phone = await startPhone();
  await phone.library.rate(matrix, 4);
  const { updatedAt } = ratingOf(phone, matrix);
  await phone.library.deleteRating(matrix.id);
  const later = await startPhone({
    disk: phone.disk,
    conditions: { clockShift: -1e10 },
  });
  await later.library.rate(matrix, 2);

  expect(ratingOf(later, matrix).updatedAt).toBeGreaterThan(updatedAt);
});

test('only someone who has met people is told that they keep their copy', async () => {
  const phone = await startPhone();
  await phone.library.rate(matrix, 4);
  await phone.library.rate(alien, 4);
  await phone.library.setShared([matrix.id], false);
  expect(phone.notice().text).toBe('The Matrix is private now.');
  await phone.data.changeAll(data => withMeetings(data, [{ alias: 'Bo' }]));
  await phone.library.deleteRating(alien.id);
  expect(phone.notice().text).toMatch(/Alien.*keep their copy/);
});

test.each([
  ['a first rating', ({ library }) => library.rate(films.up, 1), 'Up'],
  ['new stars', ({ library }) => library.rate(matrix, 1), 'The Matrix'],
  ['sharing', ({ library }) => library.setShared([alien.id], true), 'Alien'],
  [
    'making private',
    ({ library }) => library.setShared([matrix.id, alien.id], false),
    'The Matrix',
  ],
  ['a deletion', ({ library }) => library.deleteRating(alien.id), 'Alien'],
])('%s has an Undo that names the movie', async (_, act, title) => {
  const phone = await startPhone();
  await phone.library.rate(matrix, 4);
  await phone.library.rate(alien, 3, false);
  const shown = () =>
    mapRows(phone.data.get().ratings, ({ stars, shared, ratedAt }) => [
      stars,
      shared,
      ratedAt,
    ]);
  const before = shown();
  phone.conditions.clockShift = 60_000;
  await act(phone);
  expect(phone.notice().text).toContain(title);
  await phone.notice().undo();
  expect([shown(), phone.notice()]).toEqual([before, null]);
});

test('"could not be saved" goes once a retry has worked', async () => {
  const phone = await startPhone();
  phone.storage.writesLeft = 0;
  await phone.library.addToWatchlist(matrix);
  expect(phone.notice().isError).toBe(true);
  phone.storage.writesLeft = Infinity;
  await phone.library.addToWatchlist(matrix);
  expect(phone.notice()).toBeNull();
});

test('a watchlisted movie that the owner keeps is asked about once', async () => {
  const { library, data } = await startPhone();
  await library.addToWatchlist(matrix);
  await library.rate(matrix, 4);
  expect(library.state.getState().watched).toBe(matrix);
  await library.answerWatched('keep');
  await library.rate(matrix, 4.5);

  expect(library.state.getState().watched).toBeNull();
  expect(data.get().watchlist.has(matrix.id)).toBe(true);
});

test('changes made at once all take effect, in order', async () => {
  const phone = await startPhone();
  await Promise.all([
    phone.library.rate(matrix, 1),
    phone.library.rate(alien, 2),
    phone.library.rate(matrix, 5),
    phone.library.addToWatchlist(films.up),
    phone.library.addToWatchlist(films.up),
  ]);
  const restarted = await startPhone({ disk: phone.disk });

  expect(
    [matrix, alien].map(movie => ratingOf(restarted, movie).stars),
  ).toEqual([5, 2]);
  expect(restarted.data.get().watchlist.size).toBe(1);
});
