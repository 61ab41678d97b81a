/** One film can go by several ids, and one id can come to mean another film. */
import { films, fixedSource } from '../../stand-ins/movies';
import { startPhone } from '../../support/phone';
import { anaAndBo, swap } from '../../support/swap';
import {
  addAndRate,
  exported,
  facts,
  heldBy,
  importRows,
  libraryOf,
  restore,
  withImdbId,
} from './owner';

const { heat } = films;
const abel = withImdbId('tt0090579', 'Abel', 1986);
const asCorrection = { isCorrection: true };

describe('a private film stays so under another id', () => {
  test('when it is rated again', async () => {
    const phone = await startPhone();
    await phone.search.deleteMovie(
      await addAndRate(phone, facts('Abel', 1986), 2, false),
    );
    await phone.library.rate(abel, 3);
    expect(libraryOf(phone)).toEqual({ 'Abel 1986': '3 private' });
  });

  test('in a restore', async () => {
    const phone = await startPhone({ alias: 'Ana' });
    const added = await addAndRate(phone, facts('Abel', 1986), 2);
    const file = await exported(phone);
    await phone.search.deleteMovie(added);
    await phone.library.rate(abel, 3, false);
    await restore(phone, file);
    expect(libraryOf(phone)).toEqual({ 'Abel 1986': '2 private' });
  });
});

describe('a peer ends with the present stars, once', () => {
  test('after a correction to a film that they hold later stars for', async () => {
    const { ana, bo } = await anaAndBo();
    const typo = await addAndRate(ana, facts('Cain', 1986), 2);
    await importRows(ana, ['Abel,1986,5'], true);
    await swap(ana, bo);
    await ana.imports.undo();
    await ana.search.correctMovie(typo, facts('Abel', 1986));
    await swap(ana, bo);
    expect(heldBy(bo, ana)).toEqual({ 'Abel 1986': 2 });
  });

  test('after undoing an import that brought the IMDb id', async () => {
    const { ana, bo } = await anaAndBo();
    await addAndRate(ana, facts('Abel', 1986), 2);
    await importRows(ana, [`Abel,1986,5,${abel.id}`], true, ['imdbID']);
    await swap(ana, bo);
    await ana.imports.undo();
    await swap(ana, bo);
    expect(heldBy(bo, ana)).toEqual({ 'Abel 1986': 2 });
  });

  test('for two films that were joined and have parted again', async () => {
    const { ana, bo } = await anaAndBo();
    await ana.library.rate(abel, 4);
    await ana.library.rate(heat, 2);
    await swap(ana, bo);
    await bo.search.joinMovies(abel, heat);
    const { undo } = bo.notice();
    await swap(ana, bo);
    expect(heldBy(bo, ana)).toEqual({ 'Heat 1995': 2 });
    await undo();
    expect(heldBy(bo, ana)).toEqual({ 'Abel 1986': 4, 'Heat 1995': 2 });
  });

  test('after a correction away from an IMDb id', async () => {
    const { ana, bo } = await anaAndBo();
    await ana.library.rate(abel, 4);
    await swap(ana, bo);
    await ana.search.joinMovies(abel, heat, asCorrection);
    await swap(ana, bo);
    expect(heldBy(bo, ana)).toEqual({ 'Heat 1995': 4 });
  });
});

test('undoing a join of equal stars gives each rating its own date back', async () => {
  const phone = await startPhone();
  await phone.library.rate(films.heat, 3);
  const dateOfHeat = () => phone.data.get().ratings.get(films.heat.id).ratedAt;
  const before = dateOfHeat();
  phone.conditions.clockShift = 1e9;
  await phone.search.joinMovies(
    await addAndRate(phone, facts('Haet', 1995), 3),
    films.heat,
  );
  await phone.notice().undo();
  expect(dateOfHeat()).toBe(before);
});

test("correcting a movie that gained an IMDb id leaves a peer's rating behind", async () => {
  const { ana, bo } = await anaAndBo();
  await addAndRate(ana, facts('Abel', 1986), 4);
  await addAndRate(bo, facts('Abel', 1986), 2);
  await swap(ana, bo);
  await ana.library.addToWatchlist(abel);
  await ana.search.joinMovies(abel, heat, asCorrection);
  expect(heldBy(ana, bo)).toEqual({ 'Abel 1986': 2 });
});

test('a name that was joined to a deleted movie means itself again', async () => {
  const { ana, bo } = await anaAndBo();
  await addAndRate(bo, facts('Cain', 1986), 2);
  await swap(ana, bo);
  await ana.search.joinMovies(
    await addAndRate(ana, facts('Cain', 1986), 3),
    abel,
  );
  await ana.search.deleteMovie(abel);
  const { id } = await addAndRate(ana, facts('Cain', 1986), 4);
  expect([id, heldBy(ana, bo)]).toEqual(['cain-1986', { 'Cain 1986': 2 }]);
});

test('a name that was joined to an id which the catalogue drops means itself again', async () => {
  const listed = { ...heat, id: 'heat-1995' };
  const { ana, bo } = await anaAndBo({ source: fixedSource([listed]) });
  const cain = await addAndRate(bo, facts('Cain', 1986), 2);
  await swap(ana, bo);
  await ana.search.joinMovies(cain, listed);
  const later = await startPhone({ disk: ana.disk });
  await later.library.rate(cain, 4);
  expect([...later.data.get().ratings.keys()]).toEqual([cain.id]);
});

test("correcting the director to a namesake's asks whether they are one", async () => {
  const phone = await startPhone();
  const directedBy = director => facts('Heat', 1995, { director });
  const other = await addAndRate(phone, directedBy('Al Bo'), 1);
  expect(
    await phone.search.correctMovie(other, directedBy(heat.director)),
  ).toEqual({ kind: 'ask', namesakes: [heat] });
});

test('stars that an Undo brought back do not count as the later given', async () => {
  const phone = await startPhone();
  const typo = await addAndRate(phone, facts('Haet', 1995), 1);
  await phone.library.rate(heat, 2);
  await phone.library.rate(typo, 3);
  await phone.notice().undo();
  await phone.search.joinMovies(typo, heat);
  expect(libraryOf(phone)).toEqual({ 'Heat 1995': '2 shared' });
});

describe('a late Undo', () => {
  test('of a correction loses nothing once the old name is rated again', async () => {
    const phone = await startPhone();
    const typo = await addAndRate(phone, facts('Cain', 1986), 2);
    await phone.search.correctMovie(typo, facts('Abel', 1986));
    const { undo } = phone.notice();
    await addAndRate(phone, facts('Cain', 1986), 5);
    await undo();
    expect(libraryOf(phone)).toEqual({
      'Abel 1986': '2 shared',
      'Cain 1986': '5 shared',
    });
  });

  test('of a join leaves the stars of a movie corrected since', async () => {
    const phone = await startPhone();
    const cain = await addAndRate(phone, facts('Cain', 1986), 5);
    const seth = await addAndRate(phone, facts('Seth', 1990), 3);
    await phone.search.joinMovies(cain, seth);
    const { undo } = phone.notice();
    await phone.search.correctMovie(seth, facts('Cain', 1986));
    await undo();
    expect(libraryOf(phone)).toEqual({ 'Cain 1986': '3 shared' });
  });

  test('of a deletion does not rate a namesake', async () => {
    const phone = await startPhone();
    const directedBy = director => facts('Abel', 1986, { director });
    await phone.search.deleteMovie(
      await addAndRate(phone, directedBy('Warmerdam'), 2),
    );
    const { undo } = phone.notice();
    await phone.search.addMovie(directedBy('Okafor'));
    await undo();
    expect(libraryOf(phone)).toEqual({});
  });
});

test.each([
  ['keeps', phone => phone.library.rate(abel, 1), 1],
  ['does not bring back', phone => phone.library.removeFromWatchlist(abel), 0],
])(
  'undoing stars that brought the IMDb id %s a watchlist entry',
  async (_, act, entries) => {
    const phone = await startPhone();
    await phone.library.addToWatchlist(
      await addAndRate(phone, facts('Abel', 1986), 2),
    );
    await phone.library.rate(abel, 5);
    const { undo } = phone.notice();
    await act(phone);
    await undo();
    expect(phone.data.get().watchlist.size).toBe(entries);
  },
);

test('a movie can be corrected to a name that was joined to it', async () => {
  const phone = await startPhone();
  const cain = await addAndRate(phone, facts('Cain', 1986), 2);
  await phone.search.joinMovies(
    await addAndRate(phone, facts('Abel', 1986), 3),
    cain,
  );
  expect(await phone.search.correctMovie(cain, facts('Abel', 1986))).toEqual({
    kind: 'open',
    movieId: 'abel-1986',
  });
});

test('a correction to a name that a private rating has left keeps its sharing', async () => {
  const phone = await startPhone();
  const first = await addAndRate(phone, facts('Abel', 1986), 2, false);
  await phone.search.correctMovie(first, facts('Seth', 1990));
  const second = await addAndRate(phone, facts('Cain', 1986), 4);
  await phone.search.correctMovie(second, facts('Abel', 1986));
  expect(libraryOf(phone)).toEqual({
    'Seth 1990': '2 private',
    'Abel 1986': '4 shared',
  });
});
