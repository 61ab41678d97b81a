import { standInRadio } from '../../stand-ins/link';
import { nextSession, swap, when, whenCrossed } from '../../support/swap';
import {
  call,
  expectNothingCollected,
  idOf,
  openSheets,
  pair,
  reaches,
  stateOf,
} from './meeting';
import { inFakeTime, pass } from './time';

const TIMED_OUT = { state: 'failed', error: 'Timed out' };
const lasted = session => session.endedAt - session.startedAt;
const isHalfway = phone => whenCrossed(phone, ({ out }) => out === 50);

test('both sheets show the same code, and the ID and alias of someone met before', async () => {
  const { ana, bo } = await pair({ alias: '🎬'.repeat(24) });
  await swap(ana, bo);
  await openSheets(ana, bo);

  const { code } = stateOf(ana).encounter.peer;
  expect(code).toMatch(/^\d{6}$/);
  expect(stateOf(ana).encounter.peer).toMatchObject({
    peerId: idOf(bo),
    alias: 'Bo',
    code,
  });
  expect(stateOf(bo).encounter.peer).toMatchObject({
    peerId: idOf(ana),
    alias: '🎬'.repeat(24),
    code,
  });
  ana.dispose();
});

test('declining cancels both sessions, even after the other has accepted', async () => {
  const { ana, bo } = await pair();
  const { sessions } = await openSheets(ana, bo);
  ana.exchange.accept();
  await reaches(ana, 'waiting');
  bo.exchange.cancel();

  const cancelled = { state: 'cancelled', sentCount: 0, error: null };
  expect(await sessions).toMatchObject([
    { ...cancelled, peerId: null },
    cancelled,
  ]);
  expect(stateOf(ana)).toMatchObject({
    mode: 'on',
    encounter: { outcome: 'declined' },
  });
  expectNothingCollected(bo);
});

test('a drop in the middle of a transfer fails both sessions, and a retry works', async () => {
  const { ana, bo } = await pair();
  ana.radio.faults.payload = 'drop';

  const lost = { state: 'failed', error: 'Connection lost' };
  expect(await swap(ana, bo)).toMatchObject([lost, lost]);
  [ana, bo].forEach(expectNothingCollected);

  ana.radio.faults.payload = null;
  expect(await swap(ana, bo)).toMatchObject([{ newCount: 1 }, { newCount: 1 }]);
  expect(ana.data.get().sessions.size).toBe(2);
});

test('stopping in the middle of a transfer is cancelled here, and failed there', async () => {
  const { ana, bo } = await pair();
  ana.radio.faults.payload = 'stall';
  const sessions = swap(ana, bo);
  await isHalfway(ana);
  ana.exchange.stop();

  expect(await sessions).toMatchObject([
    { state: 'cancelled', sentCount: 0 },
    { state: 'failed', error: 'The exchange was interrupted' },
  ]);
  [ana, bo].forEach(expectNothingCollected);
});

test('a stalled transfer times out after 60 s', () =>
  inFakeTime(async () => {
    const { ana, bo } = await pair();
    ana.radio.faults.payload = 'stall';
    const sessions = await swap(ana, bo);

    expect(sessions).toMatchObject([TIMED_OUT, TIMED_OUT]);
    expect(lasted(sessions[1])).toBeCloseTo(60_000, -3);
    [ana, bo].forEach(expectNothingCollected);
  }));

test('a sheet left unanswered for 60 s times out on both phones', () =>
  inFakeTime(async () => {
    const { ana, bo } = await pair();
    const { sessions } = await openSheets(ana, bo);
    await pass(30_000);
    ana.exchange.accept();

    expect(await sessions).toMatchObject([TIMED_OUT, TIMED_OUT]);
    expect(lasted((await sessions)[0])).toBeCloseTo(60_000, -3);
  }));

test('a phone that connects and says nothing times out, with no peer ID', () =>
  inFakeTime(async () => {
    const { room, ana } = await pair();
    standInRadio(room.ether).link.startAdvertising('Mute');
    const session = nextSession(ana);
    await call(ana, 'Mute');

    expect(await session).toMatchObject({ ...TIMED_OUT, peerId: null });
  }));

test('a lost receipt is still done, with delivery unconfirmed', () =>
  inFakeTime(async () => {
    const { ana, bo } = await pair();
    const { send } = bo.radio.link;
    bo.radio.link.send = async message =>
      stateOf(bo).encounter?.stage === 'saving' || send(message);

    expect(await swap(ana, bo)).toMatchObject([
      { state: 'done', newCount: 1, deliveryConfirmed: false },
      { state: 'done', newCount: 1, deliveryConfirmed: true },
    ]);
  }));

describe('location', () => {
  const placed = async (phone, { id }) => {
    await when(phone, ({ locating }) => locating === null);
    return phone.data.get().sessions.get(id);
  };

  test('a slow fix does not delay the transfer, and is added when it comes', () =>
    inFakeTime(async () => {
      const { ana, bo } = await pair({ conditions: { fixDelay: 9000 } });
      const [ofAna, ofBo] = await swap(ana, bo);
      expect(ofAna).toMatchObject({ state: 'done', lat: null });

      const berlin = {
        lat: 52.52,
        lon: 13.41,
        placeLabel: 'Berlin',
        newCount: 1,
        deliveryConfirmed: true,
      };
      expect(await placed(ana, ofAna)).toMatchObject(berlin);
      expect(await placed(bo, ofBo)).toMatchObject(berlin);
      expect(ana.seen.fixesAsked).toBe(1);
    }));

  test('a late fix does not bring back a session that was cleared', () =>
    inFakeTime(async () => {
      const { ana, bo } = await pair({ conditions: { fixDelay: 9000 } });
      const [session] = await swap(ana, bo);
      await ana.profile.clearCollected();

      expect(await placed(ana, session)).toBeUndefined();
    }));

  test('none is asked for when it is switched off or refused, and the exchange goes on', async () => {
    const { ana, bo } = await pair({ conditions: { locationAllowed: false } });
    await bo.profile.prefer({ captureLocation: false });

    const nowhere = { state: 'done', lat: null, lon: null, placeLabel: null };
    expect(await swap(ana, bo)).toMatchObject([nowhere, nowhere]);
    expect([ana.seen.fixesAsked, bo.seen.fixesAsked]).toEqual([0, 0]);
  });
});
