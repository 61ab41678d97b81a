import { listOf, mapRows, withoutRow, withRow } from '../../../src/lib/rows';
import { digestInputs } from '../../../src/recommend/inputs';
import { shownRun } from '../../../src/stores/recommendationStore';
import { fixedSource } from '../../stand-ins/movies';
import { peerIdFor } from '../../support/history';
import { startPhone } from '../../support/phone';
import { film, finish, randomClub, withClub } from './club';

const club = randomClub();
const source = fixedSource(club.catalogue);

async function clubPhone(changes = {}) {
  const phone = await startPhone({ alias: 'Ana', source });
  await phone.data.changeAll(data => withClub(data, { ...club, ...changes }));
  return phone;
}

const runsOn = phone => listOf(phone.data.get().runs);
const pickerOf = phone => phone.recommendations.state.getState();

function compute(phone, algorithm, candidates = 'safeBets') {
  phone.recommendations.choose({ algorithm, candidates });
  return phone.recommendations.compute();
}

/** Starts factorization, and comes back in the middle of its training. */
async function startTraining(phone) {
  let now = 0;
  const slow = jest.spyOn(performance, 'now').mockImplementation(() => now++);
  const computed = compute(phone, 'mf');
  await new Promise(resolve =>
    phone.recommendations.state.subscribe(
      ({ progress }) => progress && resolve(),
    ),
  );
  slow.mockRestore();
  return { computed };
}

test('keeps the latest list of each kind, and shows it after a restart', async () => {
  const phone = await clubPhone();
  await phone.profile.prefer({ algorithm: 'content' });
  await compute(phone, 'mf');
  await compute(phone, 'mf');
  await compute(phone, 'content', 'longShots');
  expect(runsOn(phone).map(run => run.items.length)).toEqual([20, 20]);

  const restarted = await startPhone({ disk: phone.disk, source });
  expect(restarted.data.get().runs).toEqual(phone.data.get().runs);
  expect(pickerOf(restarted)).toMatchObject({
    algorithm: 'content',
    candidates: 'longShots',
  });
  const { inputs } = runsOn(phone)[0];
  expect(finish(digestInputs(restarted.data.get()))).toBe(inputs);
});

test('the picker follows the default algorithm, and nothing else moves it', async () => {
  const phone = await clubPhone();
  expect(pickerOf(phone).algorithm).toBe('forYou');
  await phone.profile.prefer({ algorithm: 'mf' });
  expect(pickerOf(phone).algorithm).toBe('mf');

  phone.recommendations.choose({ algorithm: 'ucf' });
  await phone.library.rate(film('New'), 4);
  expect(pickerOf(phone).algorithm).toBe('ucf');
  expect(pickerOf(await startPhone({ disk: phone.disk })).algorithm).toBe('mf');
});

test.each([
  ['content', 'four ratings', { own: club.own.slice(0, 4) }],
  ['mf', 'four ratings', { own: club.own.slice(0, 4) }],
  ['ucf', 'no peers', { peers: {} }],
  ['mf', 'a peer who shared nothing', { peers: { Ada: [] } }],
])('%s computes nothing from %s', async (algorithm, _, changes) => {
  const phone = await clubPhone(changes);
  await compute(phone, algorithm);
  expect(runsOn(phone)).toEqual([]);
  expect(pickerOf(phone).computing).toBe(false);
});

test('content needs only five ratings', async () => {
  const phone = await clubPhone({ own: club.own.slice(0, 5), peers: {} });
  await compute(phone, 'content');
  expect(runsOn(phone)[0].items).toHaveLength(20);
});

test('Cancel stops training at once, and Compute works again after it', async () => {
  const phone = await clubPhone();
  const { computed } = await startTraining(phone);
  phone.recommendations.cancel();
  expect(pickerOf(phone).computing).toBe(false);
  await computed;
  expect(runsOn(phone)).toEqual([]);
  expect(phone.notice()).toBeNull();

  await compute(phone, 'mf');
  expect(runsOn(phone)).toHaveLength(1);
});

test('a list is not saved if one of its peers was forgotten meanwhile', async () => {
  const phone = await clubPhone();
  const { computed } = await startTraining(phone);
  await phone.data.changeAll(({ peerRatings }) => ({
    peerRatings: withoutRow(peerRatings, peerIdFor('Peer 0')),
  }));
  await computed;
  expect(runsOn(phone)).toEqual([]);
});

test('nothing is computed if the peers were cleared while the catalogue was read', async () => {
  const phone = await clubPhone();
  phone.movies.loadCatalogue = phone.profile.clearCollected;
  await compute(phone, 'mf');
  expect(runsOn(phone)).toEqual([]);
});

test('a list goes out of date with ratings, hidden movies, names and facts, not the watchlist', async () => {
  const phone = await clubPhone();
  const digest = () => finish(digestInputs(phone.data.get()));
  const digests = [digest()];
  await phone.library.addToWatchlist(film('Later'));
  expect(digest()).toBe(digests[0]);

  await phone.library.rate(club.own[0].movie, 0.5);
  digests.push(digest());
  await phone.library.hide(film('Seen'));
  digests.push(digest());
  const peers = { 'Peer 0': [{ ...club.peers['Peer 0'][0], stars: 1, at: 2 }] };
  await phone.data.changeAll(data => withClub(data, { own: [], peers }));
  digests.push(digest());
  await phone.data.changeAll(data => ({
    peers: mapRows(data.peers, peer => ({ ...peer, alias: 'Renamed' })),
  }));
  digests.push(digest());
  const added = film('Home movie');
  await phone.library.rate(added, 4);
  digests.push(digest());
  await phone.data.change(({ movies }) => ({
    movies: withRow(movies, added.id, { ...added, genres: ['War'] }),
  }));
  digests.push(digest());
  expect(new Set(digests).size).toBe(7);
});

test('For you refreshes itself only when something has changed, and the others wait for Compute', async () => {
  const phone = await clubPhone();
  const { refresh, choose } = phone.recommendations;
  await refresh();
  const [first] = runsOn(phone);
  await refresh();
  expect(runsOn(phone)[0]).toBe(first);

  await phone.library.rate(film('New'), 4);
  await refresh();
  expect(runsOn(phone)[0].id).not.toBe(first.id);

  choose({ algorithm: 'mf' });
  await refresh();
  expect(runsOn(phone)).toHaveLength(1);
});

test('a filtered list is not saved, and goes when one of its peers is forgotten', async () => {
  const phone = await clubPhone();
  const shown = () => shownRun(pickerOf(phone), phone.data.get());
  await phone.recommendations.setFilter({ decade: '1980' });
  const years = shown().items.map(
    ({ movieId }) => phone.movies.resolver().get(movieId).year,
  );
  expect(new Set(years.map(year => Math.floor(year / 10)))).toEqual(
    new Set([198]),
  );
  expect(runsOn(phone)).toEqual([]);

  await phone.profile.clearCollected();
  expect(shown()).toBeUndefined();
});

test('a list made while the movie source was unreachable says so, and is made again', async () => {
  const all = jest.fn(() => Promise.reject(new Error('Unreachable')));
  const phone = await startPhone({ source: { ...source, all } });
  await phone.data.changeAll(data => withClub(data, club));
  await phone.recommendations.refresh();
  expect(runsOn(phone)).toMatchObject([{ offline: true }]);

  all.mockImplementation(source.all);
  await phone.recommendations.refresh();
  expect(runsOn(phone)).toMatchObject([{ offline: false }]);
});

test('the notice that an algorithm lacks data goes when another is chosen', async () => {
  const phone = await startPhone({ alias: 'Ana', source });
  const notice = () => phone.notices.state.getState().notice;
  await compute(phone, 'mf');
  expect(notice().text).toMatch(/not enough/);

  phone.recommendations.choose({ algorithm: 'forYou' });
  expect(notice()).toBeNull();
});
