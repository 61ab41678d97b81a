import { range } from 'es-toolkit/math';
import { films, fixedSource } from '../../stand-ins/movies';
import { startPhone } from '../../support/phone';
import { anaAndBo, swap } from '../../support/swap';
import { csv, pick } from '../files/import/reading';
import {
  addAndRate,
  facts,
  heldBy,
  importRows,
  lastFile,
  libraryOf,
  PASSPHRASE,
  restore,
  withImdbId,
} from './owner';

const { heat, alien } = films;
const abel = withImdbId('tt0090579', 'Abel', 1986);

describe('undoing an import', () => {
  test.each([
    [
      'a peer',
      ({ ana, bo }) => bo.library.rate(abel, 3).then(() => swap(ana, bo)),
    ],
    ['the owner', ({ ana }) => ana.library.addToWatchlist(abel)],
  ])(
    'brings the old stars back after %s brought the IMDb id',
    async (_, identify) => {
      const phones = await anaAndBo();
      await addAndRate(phones.ana, facts('Abel', 1986), 2);
      await importRows(phones.ana, ['Abel,1986,5']);
      await identify(phones);
      await phones.ana.imports.undo();
      expect(libraryOf(phones.ana)).toEqual({ 'Abel 1986': '2 shared' });
    },
  );

  test('still works after the same file has changed nothing', async () => {
    const phone = await startPhone();
    await importRows(phone, ['Heat,1995,5']);
    await importRows(phone, ['Heat,1995,5']);
    await phone.imports.undo();
    expect(libraryOf(phone)).toEqual({});
  });

  test('leaves a viewing with the movie that it has been corrected to since', async () => {
    const phone = await startPhone();
    const { movieId } = await phone.search.addAnother(facts('Abel', 1986));
    await phone.library.markSeen(phone.movies.resolver().get(movieId));
    await importRows(phone, [`Abel,1986,5,${abel.id}`], false, ['imdbID']);
    await phone.search.joinMovies(abel, heat, { isCorrection: true });
    await phone.imports.undo();
    const [viewing] = phone.data.get().diary.values();
    expect(viewing.movieId).toBe(heat.id);
  });

  test('parts the ids that it joined', async () => {
    const phone = await startPhone();
    await addAndRate(phone, facts('Abel', 1986), 2);
    await pick(
      phone,
      csv(
        'Const,Your Rating,Date Rated,Title,Year',
        `${abel.id},9,2015-01-01,Abel,1986`,
        `${heat.id},9,,Heat,1995`,
      ),
    );
    await phone.imports.confirm();
    await phone.imports.undo();
    const { ratings, movies } = phone.data.get();
    expect([...ratings.keys(), ...movies.keys()]).toEqual([
      'abel-1986',
      'abel-1986',
    ]);
  });
});

test("an IMDb id from a file costs the catalogue's film none of its facts", async () => {
  const listed = { ...alien, id: 'alien-1979', plot: 'A crew is hunted.' };
  const phone = await startPhone({ source: fixedSource([listed]) });
  await phone.library.rate(listed, 3);
  await pick(
    phone,
    csv('Const,Your Rating,Title,Year', `${alien.id},6,Alien,1979`),
  );
  await phone.imports.confirm();
  expect([...phone.data.get().movies.values()]).toMatchObject([
    { plot: listed.plot },
  ]);
});

test("a backup's stars outrank the later ones that a peer holds", async () => {
  const { room, ana, bo } = await anaAndBo();
  await ana.library.rate(heat, 3);
  await ana.backup.exportEncrypted(PASSPHRASE);
  await ana.library.rate(heat, 5);
  await swap(ana, bo);
  const fresh = await room.startPhone({});
  await restore(fresh, lastFile(ana));
  await swap(fresh, bo);
  expect(heldBy(bo, fresh)).toEqual({ 'Heat 1995': 3 });
});

test('of an import too large for one exchange, the newest go first', async () => {
  const { ana, bo } = await anaAndBo();
  const day = n => new Date(Date.UTC(2000, 0, n)).toISOString().slice(0, 10);
  const rows = range(5100).map(
    n => `tt${9000000 + n},8,${day(n)},Movie ${n},2000`,
  );
  await pick(ana, csv('Const,Your Rating,Date Rated,Title,Year', ...rows));
  await ana.imports.setShare(true);
  await ana.imports.confirm();
  await swap(ana, bo);
  const held = heldBy(bo, ana);
  expect([99, 100, 5099].map(n => held[`Movie ${n} 2000`])).toEqual([
    undefined,
    4,
    4,
  ]);
});

test('a private import of newer stars leaves a shared rating shared', async () => {
  const phone = await startPhone();
  await phone.library.rate(heat, 2);
  await importRows(phone, ['Heat,1995,5']);
  expect(libraryOf(phone)).toEqual({ 'Heat 1995': '5 shared' });
});
