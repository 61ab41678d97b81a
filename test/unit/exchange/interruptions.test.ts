/** Other things that happen on a phone while it is exchanging. */
import { newOwner } from '../../../src/people/newOwner';
import { partialMovie } from '../../../src/movies/movie';
import { films } from '../../stand-ins/movies';
import { peerIdFor, withMeetings } from '../../support/history';
import { startPhone } from '../../support/phone';
import { createRoom, swap } from '../../support/swap';
import {
  expectNothingCollected,
  idOf,
  openSheets,
  pair,
  reaches,
  starsFrom,
  stateOf,
  withStranger,
} from './meeting';
import { inFakeTime, pass } from './time';

const { matrix, alien, heat } = films;

function slowWrites({ storage }) {
  const { setMany } = storage;
  storage.setMany = entries => pass(1000).then(() => setMany(entries));
}

test('a rating made private stays behind, even if that is still being saved', () =>
  inFakeTime(async () => {
    const { ana, bo } = await pair();
    await ana.library.rate(heat, 2);
    slowWrites(ana);
    ana.library.setShared([matrix.id], false);
    await swap(ana, bo);

    expect(starsFrom(bo, idOf(ana))).toEqual({ [heat.id]: 2 });
  }));

test('a restored library does not leave under the identity that it replaced', async () => {
  const { ana, bo } = await pair();
  const { sessions } = await openSheets(ana, bo);
  const { identity, profile } = newOwner(0);
  await ana.data.change(() => ({
    identity,
    profile: { ...profile, alias: 'Ana' },
  }));
  [ana, bo].forEach(phone => phone.exchange.accept());

  expect((await sessions)[0].state).toBe('cancelled');
  expectNothingCollected(bo);
});

test.each([
  ['clearing collected data', phone => phone.profile.clearCollected()],
  [
    'forgetting someone else',
    phone =>
      phone.people.forget({ peerId: peerIdFor('Cy') }, { meetingsToo: true }),
  ],
])('%s in the middle leaves the new ratings whole', (_, remove) =>
  inFakeTime(async () => {
    const { ana, bo } = await pair();
    const opinions = [alien, heat].map(movie => ({ movie, stars: 1 }));
    await ana.data.changeAll(data =>
      withMeetings(data, [{ alias: 'Cy', opinions }]),
    );
    slowWrites(ana);
    await Promise.all([
      swap(ana, bo),
      reaches(ana, 'transferring').then(() => remove(ana)),
    ]);

    const later = (await startPhone({ disk: ana.disk })).data.get();
    expect([...later.peerRatings.keys()]).toEqual([idOf(bo)]);
    expect([...later.peerMovies.keys()]).toEqual([alien.id]);
    expect([...later.sessions.values()]).toMatchObject([{ newCount: 1 }]);
  }),
);

test('a store in trouble keeps the radio off', async () => {
  const { disk } = await startPhone({ alias: 'Ana' });
  disk.set('peers', 'damaged');
  const ana = await createRoom().startPhone({ disk });
  await ana.exchange.start();

  expect([stateOf(ana).mode, ana.radio.isInUse()]).toEqual(['idle', false]);
});

test('leaving the app while peers are still being read keeps the radio off', () =>
  inFakeTime(async () => {
    const { ana } = await pair();
    ana.data.opened = () => pass(1000);
    await Promise.all([ana.exchange.start(), pass(500).then(ana.leaveApp)]);

    expect([stateOf(ana).mode, ana.radio.isInUse()]).toEqual(['idle', false]);
  }));

test("the catalogue's facts beat a peer's, even before it has been read", async () => {
  const { ana, receiveRows } = await withStranger({
    conditions: { sourceOffline: true },
  });
  const name = { title: 'Abel', year: 1986 };
  await ana.library.rate(partialMovie({ id: 'abel-1986', ...name }), 5);
  ana.conditions.sourceOffline = false;
  await receiveRows({ movieId: matrix.id, ...name });

  expect([...ana.data.get().ratings.keys()]).toEqual(['abel-1986']);
});
