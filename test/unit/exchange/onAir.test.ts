import { aliasCaution, listNearbyPeers } from '../../../src/exchange/nearby';
import { nextSession, swap, when } from '../../support/swap';
import { call, openSheets, pair, reaches, stateOf } from './meeting';
import { inFakeTime, pass } from './time';

const holds = phone => ({
  radio: phone.radio.isInUse(),
  wake: phone.seen.awake,
});
const NEITHER = { radio: false, wake: false };

test.each([
  ['Stop', 'idle', phone => phone.exchange.stop()],
  ['leaving the app', 'idle', phone => phone.leaveApp()],
  ['the end of the app', 'idle', phone => phone.dispose()],
  ['a change of alias', 'idle', phone => phone.profile.setAlias('Anna')],
  [
    'a revoked permission',
    'refused',
    phone => phone.radio.setState('unauthorized'),
  ],
  [
    'a missing radio',
    'unsupported',
    phone => phone.radio.setState('unsupported'),
  ],
])(
  '%s releases the radio and the screen, and ends the session',
  async (cause, mode, leave) => {
    const { ana, bo } = await pair();
    const { sessions } = await openSheets(ana, bo);
    expect(holds(ana)).toEqual({ radio: true, wake: true });
    await leave(ana);

    expect(holds(ana)).toEqual(NEITHER);
    expect(stateOf(ana)).toMatchObject({ mode, nearby: [] });
    expect((await sessions)[0].state).toBe(
      mode === 'idle' && cause !== 'leaving the app' ? 'cancelled' : 'failed',
    );
  },
);

test('a refused permission leaves the radio alone, and is asked for again at the next start', async () => {
  const { ana } = await pair({ conditions: { nearbyAllowed: false } });
  await ana.exchange.start();
  expect([stateOf(ana).mode, holds(ana)]).toEqual(['refused', NEITHER]);

  ana.conditions.nearbyAllowed = true;
  await ana.exchange.start();
  expect(stateOf(ana).mode).toBe('on');
});

test("the system's permission prompt does not count as leaving, but a stop does", async () => {
  const { ana, bo } = await pair();
  const starting = [ana.exchange.start(), bo.exchange.start()];
  ana.leaveApp();
  bo.exchange.stop();
  await Promise.all(starting);

  expect(stateOf(ana).mode).toBe('on');
  expect(holds(bo)).toEqual(NEITHER);
});

test('started with Bluetooth off, it resumes when that is switched on', async () => {
  const { ana, bo } = await pair();
  ana.radio.setState('off');
  const sessions = swap(ana, bo);
  await when(ana, ({ radio }) => radio === 'off');
  ana.radio.setState('on');

  expect(await sessions).toMatchObject([{ state: 'done' }, { state: 'done' }]);
});

test('a caller who cannot be found is listed while the exchange lasts', async () => {
  const { ana, bo } = await pair();
  const listed = () => {
    const { nearby, earlier, encounter } = stateOf(bo);
    return listNearbyPeers(nearby, earlier, encounter);
  };
  ana.radio.setState('unseen');
  const { sessions } = await openSheets(ana, bo);
  expect(listed()).toMatchObject([
    { inRange: false, encounter: { peer: { alias: 'Ana' } } },
  ]);

  [ana, bo].forEach(phone => phone.exchange.accept());
  await sessions;
  expect(listed()).toEqual([]);
});

test.each([
  [
    'nobody answers',
    () => {},
    { state: 'failed', error: 'Could not reach them' },
  ],
  ['is called off', phone => phone.exchange.cancel(), { state: 'cancelled' }],
  [
    'loses Bluetooth',
    phone => phone.radio.setState('off'),
    { error: 'Bluetooth was switched off' },
  ],
])('a dial that %s is stored with no peer ID', (_, interrupt, ending) =>
  inFakeTime(async () => {
    const { ana } = await pair();
    await ana.exchange.start();
    const session = nextSession(ana);
    ana.exchange.connect('departed');
    interrupt(ana);

    expect(await session).toMatchObject({ ...ending, peerId: null });
  }),
);

test('a call that comes while the last exchange is being stored does not disturb it', () =>
  inFakeTime(async () => {
    const { room, ana, bo } = await pair();
    const cy = await room.startPhone({ alias: 'Cy' });
    const { setMany } = bo.storage;
    bo.storage.setMany = entries => pass(1000).then(() => setMany(entries));
    const { sessions } = await openSheets(ana, bo);
    [ana, bo].forEach(phone => phone.exchange.accept());
    await reaches(bo, 'saving');
    ana.exchange.stop();
    await call(cy, 'Bo');
    await reaches(cy, 'queued');

    expect((await sessions)[1]).toMatchObject({ state: 'done', newCount: 1 });
    expect(bo.data.get().sessions.size).toBe(1);
  }));

test('double taps make one session', async () => {
  const { ana, bo } = await pair();
  await Promise.all([bo.exchange.start(), bo.exchange.start()]);
  await Promise.all([call(ana, 'Bo'), call(ana, 'Bo')]);
  await Promise.all([reaches(ana, 'asking'), reaches(bo, 'asking')]);
  [ana, ana, bo, bo].forEach(phone => phone.exchange.accept());

  for (const phone of [ana, bo]) {
    await when(phone, ({ encounter }) => encounter.outcome);
    expect([...phone.data.get().sessions.values()]).toMatchObject([
      { state: 'done' },
    ]);
  }
});

test('the diagnostics log gets the outcome and counts, and no names', async () => {
  const { ana, bo } = await pair();
  await ana.profile.setDiagnostics(true);
  await swap(ana, bo);
  await ana.data.change(() => ({}));

  expect([...ana.data.get().log.values()].map(entry => entry.text)).toEqual([
    expect.stringMatching(/^Exchange done after \d+ ms: 1 sent, 1 received$/),
  ]);
});

test.each([
  ['known', 'Wren', null],
  ['known', 'Robin', 'You knew them as Wren.'],
  ['unknown', 'wren.', 'This is not the phone you know as Wren.'],
  ['unknown', '🎬', null],
])(
  'a %s ID under the alias %s brings the caution: %s',
  (peerId, alias, caution) => {
    const peers = new Map([
      ['known', { alias: 'Wren' }],
      ['other', { alias: '🍿' }],
    ]);

    expect(aliasCaution({ peerId, alias }, peers)).toBe(caution);
  },
);
