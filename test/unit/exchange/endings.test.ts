/** What the owner is told when an exchange ends badly. */
import { likelyPeer, listNearbyPeers } from '../../../src/exchange/nearby';
import { explain } from '../../../src/exchange/outcomes';
import { newSession } from '../../../src/exchange/session';
import { rowsBy } from '../../../src/lib/rows';
import { startPhone } from '../../support/phone';
import { swap, when } from '../../support/swap';
import {
  fillDiskAtSaving,
  idOf,
  openSheets,
  pair,
  reaches,
  stateOf,
} from './meeting';
import { inFakeTime, pass } from './time';

const INTERRUPTED = { state: 'failed', error: 'The exchange was interrupted' };

function adviceOn(phone) {
  const { outcome, outgoing } = stateOf(phone).encounter;
  return explain(outcome, outgoing).advice;
}

/** Ana's payload has gone, while Bo's is stuck halfway. */
async function afterSending() {
  const phones = await pair();
  phones.bo.radio.faults.payload = 'stall';
  const sessions = swap(phones.ana, phones.bo);
  await when(phones.ana, now => now.encounter?.outgoing?.state === 'sent');
  return { ...phones, sessions };
}

test('cancelling after ours have gone says that they were sent', async () => {
  const { ana, sessions } = await afterSending();
  ana.exchange.cancel();

  expect((await sessions)[0]).toMatchObject({
    state: 'cancelled',
    sentCount: 1,
  });
  expect(adviceOn(ana)).toMatch('You had already sent 1 rating.');
});

test.each([
  ['at the end', fillDiskAtSaving, true],
  ['from the start', phone => (phone.storage.writesLeft = 0), false],
])('a disk that is full %s says whether ours went', async (_, fill, went) => {
  const { ana, bo } = await pair();
  fill(ana);
  await swap(ana, bo);

  expect(adviceOn(ana).includes('already sent')).toBe(went);
  expect(bo.data.get().peerRatings.has(idOf(ana))).toBe(went);
});

test('leaving the app after accepting reads as an interruption on both phones', async () => {
  const { ana, bo } = await pair();
  const { sessions } = await openSheets(ana, bo);
  ana.exchange.accept();
  await reaches(ana, 'waiting');
  ana.leaveApp();

  expect(await sessions).toMatchObject([INTERRUPTED, INTERRUPTED]);
});

test('an app killed in the middle has a failed session and a notice, and is listed once', () =>
  inFakeTime(async () => {
    const { room, ana, bo } = await pair();
    bo.radio.faults.payload = 'stall';
    await openSheets(ana, bo);
    [ana, bo].forEach(phone => phone.exchange.accept());
    await pass(1000);
    const disk = new Map(ana.disk);
    ana.radio.setState('off');
    const relaunched = await room.startPhone({ disk });
    await relaunched.exchange.start();
    await pass(1000);

    expect([...relaunched.data.get().sessions.values()]).toMatchObject([
      { ...INTERRUPTED, peerId: idOf(bo) },
    ]);
    expect(relaunched.notice().text).toMatch(
      'Your 1 rating may have reached them.',
    );
    const { nearby, earlier, encounter } = stateOf(bo);
    expect(listNearbyPeers(nearby, earlier, encounter)).toMatchObject([
      { inRange: true, encounter: { outcome: 'lost' } },
    ]);
  }));

test('several abandoned sessions fail in one write, and the notice counts what may have gone', async () => {
  const { data, disk } = await startPhone({ alias: 'Ana' });
  const abandoned = [0, 7, 0].map((sentCount, at) => ({
    ...newSession(at),
    sentCount,
  }));
  await data.changeAll(() => ({ sessions: rowsBy(abandoned, 'id') }));
  const later = await startPhone({ disk });

  expect(later.storage.writes).toBe(1);
  expect([...later.data.get().sessions.values()]).toMatchObject(
    abandoned.map(() => INTERRUPTED),
  );
  expect(later.notice().text).toMatch('Your 7 ratings may have reached them.');
});

test('the exchange stops after five minutes out of view with nothing under way', () =>
  inFakeTime(async () => {
    const { ana, bo } = await pair();
    await bo.exchange.start();
    await pass(10 * 60_000);
    bo.exchange.setInView(false);
    await pass(4.5 * 60_000);
    await (
      await openSheets(ana, bo)
    ).sessions;
    await pass(4.9 * 60_000);
    expect(stateOf(bo).mode).toBe('on');

    await pass(0.2 * 60_000);
    expect([stateOf(bo).mode, bo.radio.isInUse()]).toEqual(['idle', false]);
  }));

test('location capture takes effect while the exchange is on', async () => {
  const { ana, bo } = await pair();
  await ana.profile.prefer({ captureLocation: false });
  await ana.exchange.start();
  await ana.profile.prefer({ captureLocation: true });
  await swap(ana, bo);

  expect(ana.seen.fixesAsked).toBe(1);
});

test.each([
  ['Matine', 'Matinee Mo'],
  ['Mat', undefined],
  ['Sam', undefined],
  [null, undefined],
])('an advert that reads %s is taken for %s', (label, alias) => {
  const peers = new Map(
    ['Matinee Mo', 'Sam', 'Sam'].map((name, at) => [at, { alias: name }]),
  );

  expect(likelyPeer(label, peers)?.alias).toBe(alias);
});
