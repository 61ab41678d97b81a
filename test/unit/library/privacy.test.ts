import { films } from '../../stand-ins/movies';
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

const { heat, alien } = films;
const northerners = facts('De Noorderlingen', 1992);

test('undoing an import keeps private what was made private since', async () => {
  const { ana, bo } = await anaAndBo();
  await ana.library.rate(heat, 2);
  await importRows(ana, ['Heat,1995,5']);
  await ana.library.setShared([heat.id], false);
  await ana.imports.undo();
  await swap(ana, bo);
  expect([libraryOf(ana), heldBy(bo, ana)]).toEqual([
    { 'Heat 1995': '2 private' },
    {},
  ]);
});

test('an undone private import can be made again as shared', async () => {
  const phone = await startPhone();
  await importRows(phone, ['Heat,1995,5']);
  await phone.imports.undo();
  await importRows(phone, ['Heat,1995,5'], true);
  expect(libraryOf(phone)).toEqual({ 'Heat 1995': '5 shared' });
});

test.each([
  ['met under its IMDb id', (ana, bo) => swap(ana, bo)],
  [
    'joined to its IMDb id',
    ana =>
      ana.library.addToWatchlist(
        withImdbId('tt0105014', 'De Noorderlingen', 1992),
      ),
  ],
  [
    'corrected',
    (ana, _, movie) => ana.search.correctMovie(movie, facts('Abel', 1986)),
  ],
])(
  'a restore does not share a rating whose movie was %s and then made private',
  async (_, rename) => {
    const { ana, bo } = await anaAndBo();
    await bo.library.rate(withImdbId('tt0105014', 'De Noorderlingen', 1992), 3);
    const movie = await addAndRate(ana, northerners, 4);
    const file = await exported(ana);
    await rename(ana, bo, movie);
    await ana.library.setShared([...ana.data.get().ratings.keys()], false);
    await restore(ana, file);
    expect(libraryOf(ana)).toEqual({ 'De Noorderlingen 1992': '4 private' });
  },
);

test('a private rating stays so through a restore without it and one where it was shared', async () => {
  const phone = await startPhone({ alias: 'Ana' });
  const without = await exported(phone);
  await phone.library.rate(heat, 4);
  const shared = await exported(phone);
  await phone.library.setShared([heat.id], false);
  await restore(phone, without);
  const restarted = await startPhone({ disk: phone.disk });
  await restore(restarted, shared);
  expect(libraryOf(restarted)).toEqual({ 'Heat 1995': '4 private' });
});

test('a restore loosens no setting', async () => {
  const phone = await startPhone({ alias: 'Ana' });
  await phone.profile.prefer({ mapStyle: 'street' });
  await phone.profile.setDiagnostics(true);
  const file = await exported(phone);
  const strict = {
    defaultShare: false,
    captureLocation: false,
    mapStyle: 'offline',
  };
  await phone.profile.prefer(strict);
  await phone.profile.setDiagnostics(false);
  await restore(phone, file);
  expect(phone.data.get().profile).toMatchObject({
    ...strict,
    diagnosticsOptIn: false,
  });
});

test('new stars after a deleted private rating are private, unless the owner shares them', async () => {
  const phone = await startPhone();
  for (const movie of [heat, alien]) {
    await phone.library.rate(movie, 1, false);
    await phone.library.deleteRating(movie.id);
  }
  await phone.library.rate(heat, 2);
  await phone.library.rate(alien, 2, true);
  expect(libraryOf(phone)).toEqual({
    'Heat 1995': '2 private',
    'Alien 1979': '2 shared',
  });
});

test('a deleted private rating comes back private, though a namesake has had its id since', async () => {
  const phone = await startPhone();
  const { id } = await addAndRate(phone, facts('Abel', 1986), 5, false);
  await phone.library.deleteRating(id);
  const namesake = await addAndRate(phone, facts('Abel', 1986), 3, false);
  await phone.search.correctMovie(namesake, facts('Cain', 1986));
  await addAndRate(phone, facts('Abel', 1986), 5);
  expect(libraryOf(phone)).toEqual({
    'Abel 1986': '5 private',
    'Cain 1986': '3 private',
  });
});

test('a rating shared after a private one was deleted stays shared when their ids are joined', async () => {
  const phone = await startPhone();
  const abel = withImdbId('tt0090579', 'Abel', 1986);
  await phone.library.rate(abel, 3, false);
  await phone.library.deleteRating(abel.id);
  await addAndRate(phone, facts('Abel', 1986), 2, true);
  await phone.library.addToWatchlist(abel);
  expect(libraryOf(phone)).toEqual({ 'Abel 1986': '2 shared' });
});

test('an export names no movie whose rating was deleted', async () => {
  const phone = await startPhone({ alias: 'Ana' });
  for (const [at, movie] of Object.values(films).slice(0, 6).entries()) {
    await phone.library.rate(movie, movie === heat ? 5 : 1 + (at % 2), false);
  }
  await importRows(phone, ['Tin Orbit,2011,4']);
  await phone.recommendations.compute();
  await phone.library.deleteRating(heat.id);
  await phone.library.deleteRating('tinorbit-2011');
  expect(await exported(phone)).not.toMatch(/Heat|tt0113277|tin ?orbit/i);
});

test('the Undo of "make private" does not take back a later choice', async () => {
  const phone = await startPhone();
  await phone.library.rate(heat, 4);
  await phone.library.setShared([heat.id], false);
  const { undo } = phone.notice();
  await phone.library.rate(heat, 1);
  await undo();
  expect(libraryOf(phone)).toEqual({ 'Heat 1995': '1 private' });
});

test.each([
  ['Clear', phone => phone.profile.clearCollected()],
  ['Forget', (phone, peer) => phone.people.forget(peer, { meetingsToo: true })],
])('%s reaches the copies set aside of a damaged store', async (_, erase) => {
  const { ana, bo } = await anaAndBo();
  await bo.library.rate(heat, 3);
  await swap(ana, bo);
  const peer = bo.data.get().profile;
  for (const key of ['sessions/all/0a', `peerRatings/${peer.peerId}/0a`]) {
    ana.disk.set(key, ana.disk.get(key).slice(0, -2));
  }
  const phone = await startPhone({ disk: new Map(ana.disk) });
  await phone.data.carryOn();
  expect([...phone.disk.keys()].join()).toContain('damaged:');
  await erase(phone, peer);
  expect([...phone.disk].join()).not.toContain(peer.peerId);
});

test('a restore does not share a private rating under its corrected name', async () => {
  const phone = await startPhone({ alias: 'Ana' });
  const movie = await addAndRate(phone, northerners, 4);
  const uncorrected = await exported(phone);
  await phone.search.correctMovie(movie, facts('Abel', 1986));
  const corrected = await exported(phone);
  await restore(phone, uncorrected);
  await phone.library.setShared([movie.id], false);
  await restore(phone, corrected);
  expect(libraryOf(phone)).toEqual({ 'Abel 1986': '4 private' });
});

test('undoing a join that made a rating private does not share it', async () => {
  const phone = await startPhone();
  await phone.library.rate(heat, 1, false);
  await phone.library.deleteRating(heat.id);
  await phone.search.joinMovies(
    await addAndRate(phone, facts('Haet', 1995), 4),
    heat,
  );
  await phone.notice().undo();
  expect(libraryOf(phone)).toEqual({ 'Haet 1995': '4 private' });
});
