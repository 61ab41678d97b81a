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
  await phone.library.deleteRating(matrix.id);
  await phone.notice().undo();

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

test('deleting a rating or making it private says that peers keep their copy', async () => {
  const phone = await startPhone();
  await phone.library.rate(matrix, 4);
  await phone.library.setShared([matrix.id], false);
  expect(phone.notice().text).toMatch(/^Private.*keep their copy/);
  await phone.library.deleteRating(matrix.id);
  expect(phone.notice().text).toMatch(/^Rating deleted.*keep their copy/);
  expect(ratingOf(phone, matrix)).toBeUndefined();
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
