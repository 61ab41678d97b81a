import { partialMovie } from '../../../src/movies/movie';
import { deriveId } from '../../../src/movies/movieId';
import { films, manyFilms } from '../../stand-ins/movies';
import { withRatings } from '../../support/history';
import { startPhone } from '../../support/phone';
import { swap } from '../../support/swap';
import {
  expectNothingCollected,
  fillDiskAtSaving,
  idOf,
  pair,
  starsFrom,
  stateOf,
  withStranger,
} from './meeting';

const { matrix, alien, heat } = films;
const added = (title, year) =>
  partialMovie({ id: deriveId(title, year), title, year });

test('both phones end done, with matching counts, and still hold it all after a restart', async () => {
  const { ana, bo } = await pair();
  await ana.library.rate(heat, 2);
  const [ofAna, ofBo] = await swap(ana, bo);

  const done = {
    state: 'done',
    updatedCount: 0,
    deliveryConfirmed: true,
    error: null,
  };
  expect(ofAna).toMatchObject({
    ...done,
    peerId: idOf(bo),
    sentCount: 2,
    receivedCount: 1,
    newCount: 1,
  });
  expect(ofBo).toMatchObject({
    ...done,
    peerId: idOf(ana),
    sentCount: 1,
    receivedCount: 2,
    newCount: 2,
  });
  const later = await startPhone({ disk: bo.disk });
  expect(starsFrom(later, idOf(ana))).toEqual({ [matrix.id]: 4, [heat.id]: 2 });
  expect(later.data.get().peers.get(idOf(ana)).alias).toBe('Ana');
});

test('a newer rating replaces the old one, and one that is no longer sent is kept', async () => {
  const { ana, bo } = await pair();
  await ana.library.rate(heat, 2);
  await swap(ana, bo);
  await ana.library.rate(matrix, 5);
  await ana.library.deleteRating(heat.id);
  const [, ofBo] = await swap(ana, bo);

  expect(ofBo).toMatchObject({
    receivedCount: 1,
    newCount: 0,
    updatedCount: 1,
  });
  expect(starsFrom(bo, idOf(ana))).toEqual({ [matrix.id]: 5, [heat.id]: 2 });
});

test('an older rating is ignored', async () => {
  const { ana, stranger, receiveRows } = await withStranger();
  await receiveRows({ stars: 3 });
  const session = await receiveRows({
    stars: 1,
    updatedAt: '2020-01-01T00:00:00Z',
  });

  expect(session).toMatchObject({ state: 'done', updatedCount: 0 });
  expect(starsFrom(ana, stranger.peerId)).toEqual({ [matrix.id]: 3 });
});

test.each([
  ['both added it by hand', added('de noorderlingen!', 1992)],
  [
    'only one knows its IMDb id',
    partialMovie({ id: 'tt0105014', title: 'De Noorderlingen', year: 1992 }),
  ],
])(
  'one title and year is one movie with both ratings when %s',
  async (_, ofBo) => {
    const { ana, bo } = await pair();
    await ana.library.rate(added('De Noorderlingen', 1992), 5);
    await bo.library.rate(ofBo, 3);
    await swap(ana, bo);
    const again = await swap(ana, bo);

    for (const [phone, other, mine, theirs] of [
      [ana, bo, 5, 3],
      [bo, ana, 3, 5],
    ]) {
      const { id } = phone.movies.resolver().get('denoorderlingen-1992');
      expect(phone.movies.resolver().get(ofBo.id).id).toBe(id);
      expect(phone.data.get().ratings.get(id).stars).toBe(mine);
      expect(starsFrom(phone, idOf(other))[id]).toBe(theirs);
    }
    const unchanged = { receivedCount: 0, newCount: 0, updatedCount: 0 };
    expect(again).toMatchObject([unchanged, unchanged]);
  },
);

test('a rating that comes back under its IMDb id is updated, not new', async () => {
  const { ana, stranger, receiveRows } = await withStranger();
  const name = { title: 'Abel', year: 1986 };
  await receiveRows({ ...name, movieId: 'abel-1986', stars: 2 });
  const session = await receiveRows({
    ...name,
    movieId: 'tt0090579',
    stars: 4,
    updatedAt: '2024-06-01T00:00:00Z',
  });

  expect(session).toMatchObject({ newCount: 0, updatedCount: 1 });
  expect(starsFrom(ana, stranger.peerId)).toEqual({ tt0090579: 4 });
});

test("the catalogue's facts beat a peer's, and no URL is taken", async () => {
  const { ana, receiveRows } = await withStranger();
  await receiveRows(
    { title: 'Not The Matrix', year: 1950 },
    {
      movieId: 'tt0090579',
      title: 'Abel',
      posterUrl: 'https://example.invalid/a.png',
    },
  );

  const { peerMovies } = ana.data.get();
  expect(peerMovies.get(matrix.id)).toMatchObject({
    title: 'The Matrix',
    year: 1999,
  });
  expect(peerMovies.get('tt0090579')).toMatchObject({
    title: 'Abel',
    posterUrl: null,
  });
});

test('a movie received while the source was offline is enriched later', async () => {
  const { ana, bo } = await pair({ conditions: { sourceOffline: true } });
  await swap(ana, bo);
  expect(ana.movies.resolver().get(alien.id)).toMatchObject({
    title: 'Alien',
    genres: alien.genres,
    director: '',
  });

  ana.conditions.sourceOffline = false;
  await ana.movies.enrich(alien.id);
  expect(ana.movies.resolver().get(alien.id).director).toBe('Ridley Scott');
});

test('ratings, movies, peer and session need only one write', async () => {
  const { ana, bo } = await pair();
  await ana.data.changeAll(data =>
    withRatings(
      data,
      manyFilms(999).map(movie => ({ movie, stars: 3 })),
    ),
  );
  fillDiskAtSaving(bo, 1);
  await swap(ana, bo);

  const { peers, peerRatings, peerMovies, sessions } = (
    await startPhone({ disk: bo.disk })
  ).data.get();
  expect([
    peers.size,
    peerRatings.get(idOf(ana)).size,
    peerMovies.size,
  ]).toEqual([1, 1000, 1000]);
  expect([...sessions.values()]).toMatchObject([{ state: 'done' }]);
});

test('a full disk stores nothing, and the sender is not told that it arrived', async () => {
  const { ana, bo } = await pair();
  fillDiskAtSaving(bo);
  const [ofAna] = await swap(ana, bo);

  expect(stateOf(bo).encounter.outcome).toBe('notSaved');
  expectNothingCollected(bo);
  expect(ofAna).toMatchObject({ state: 'done', deliveryConfirmed: false });
});
