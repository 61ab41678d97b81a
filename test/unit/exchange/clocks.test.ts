import { partialMovie } from '../../../src/movies/movie';
import { films } from '../../stand-ins/movies';
import { swap } from '../../support/swap';
import { idOf, pair, starsFrom, withStranger } from './meeting';

const { matrix } = films;
const inMinutes = minutes =>
  new Date(Date.now() + minutes * 60_000).toISOString();

test('a far-future time neither counts as an update each time nor freezes the rating', async () => {
  const { ana, stranger, receiveRows } = await withStranger();
  const fromTheFuture = { stars: 3, updatedAt: '2099-01-01T00:00:00Z' };
  await receiveRows(fromTheFuture);
  ana.conditions.clockShift = 7_200_000;
  expect(await receiveRows(fromTheFuture)).toMatchObject({
    newCount: 0,
    updatedCount: 0,
  });

  const updatedAt = inMinutes(60);
  expect(await receiveRows({ stars: 5, updatedAt })).toMatchObject({
    updatedCount: 1,
  });
  expect(starsFrom(ana, stranger.peerId)).toEqual({ [matrix.id]: 5 });
});

test('two far-future rows of one movie do not count as an update each time', async () => {
  const { receiveRows } = await withStranger();
  const updatedAt = '2099-01-01T00:00:00Z';
  const rows = [
    { stars: 1, updatedAt },
    { stars: 5, updatedAt, movieId: 'thematrix-1999' },
  ];
  await receiveRows(...rows);

  expect(await receiveRows(...rows)).toMatchObject({ updatedCount: 0 });
});

test('a change gets through from a phone whose clock was once years ahead', async () => {
  const { ana, bo } = await pair({ conditions: { clockShift: 1e12 } });
  await swap(ana, bo);
  ana.conditions.clockShift = 0;
  await ana.library.rate(matrix, 1);
  await swap(ana, bo);

  expect(starsFrom(bo, idOf(ana))).toEqual({ [matrix.id]: 1 });
});

test('a change gets through from a clock that was put right, to a little behind ours', async () => {
  const { ana, stranger, receiveRows } = await withStranger();
  await receiveRows({ stars: 3, updatedAt: '2099-01-01T00:00:00Z' });
  await receiveRows({ stars: 5, updatedAt: inMinutes(-5) });

  expect(starsFrom(ana, stranger.peerId)).toEqual({ [matrix.id]: 5 });
});

test('a far-future time that came while our own clock was ahead freezes nothing', async () => {
  const { ana, stranger, receiveRows } = await withStranger({
    conditions: { clockShift: 1e12 },
  });
  await receiveRows({ stars: 3, updatedAt: inMinutes(1e6) });
  ana.conditions.clockShift = 0;
  await receiveRows({ stars: 5, updatedAt: inMinutes(0) });

  expect(starsFrom(ana, stranger.peerId)).toEqual({ [matrix.id]: 5 });
});

test('a clock that is a little ahead still has its older rating ignored', async () => {
  const { ana, stranger, receiveRows } = await withStranger();
  await receiveRows({ stars: 3, updatedAt: inMinutes(8) });
  await receiveRows({ stars: 5, updatedAt: inMinutes(4) });

  expect(starsFrom(ana, stranger.peerId)).toEqual({ [matrix.id]: 3 });
});

test('after two ratings were joined and deleted, a new one gets through though the clock went back', async () => {
  const { ana, bo } = await pair({ conditions: { clockShift: 300_000 } });
  ana.conditions.clockShift = 0;
  await ana.library.rate(partialMovie({ ...matrix, id: 'thematrix-1999' }), 2);
  await swap(ana, bo);
  await ana.library.deleteRating(matrix.id);
  await ana.library.rate(matrix, 1);
  await swap(ana, bo);

  expect(starsFrom(bo, idOf(ana))).toEqual({ [matrix.id]: 1 });
});
