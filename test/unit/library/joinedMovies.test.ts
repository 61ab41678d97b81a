import { restored } from '../../../src/files/backup/restore';
import { runInSlices } from '../../../src/lib/task';
import { partialMovie } from '../../../src/movies/movie';
import { films } from '../../stand-ins/movies';
import { swap } from '../../support/swap';
import { idOf, pair, starsFrom } from '../exchange/meeting';

const typed = partialMovie({ id: 'abel-1986', title: 'Abel', year: 1986 });
const listed = { ...typed, id: 'tt0090579' };

async function bothRated(shared) {
  const { ana, bo } = await pair();
  await ana.library.rate(typed, 2, shared);
  await bo.library.rate(listed, 3);
  return { ana, bo, joined: () => ana.data.get().ratings.get(listed.id) };
}

test('new stars for a movie that was just joined stay private', async () => {
  const { ana, bo, joined } = await bothRated(false);
  await swap(ana, bo);
  await ana.library.rate(typed, 1);
  expect(joined()).toMatchObject({ stars: 1, shared: false });
});

test('a rating made private while its movie is being joined is private', async () => {
  const { ana, joined } = await bothRated(true);
  await ana.library.addToWatchlist(listed);
  await Promise.all([
    ana.data.change(ana.movies.reconciled),
    ana.library.setShared([typed.id], false),
  ]);
  expect(joined().shared).toBe(false);
});

test('a deletion is undone under the joined id', async () => {
  const { ana, bo, joined } = await bothRated(true);
  await ana.library.deleteRating(typed.id);
  const { undo } = ana.notice();
  await swap(ana, bo);
  await undo();
  expect(joined().stars).toBe(2);
});

test('a restored rating outranks a later one that was sent and then deleted', async () => {
  const { ana, bo } = await pair();
  const backup = ana.data.get();
  await ana.library.rate(films.matrix, 1);
  await swap(ana, bo);
  await ana.library.deleteRating(films.matrix.id);
  await ana.data.changeAll(all =>
    runInSlices(restored(all, backup, new Map(), Date.now())),
  );
  await swap(ana, bo);
  expect(starsFrom(bo, idOf(ana))).toEqual({ [films.matrix.id]: 4 });
});
