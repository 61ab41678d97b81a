import { strToU8 } from 'fflate';
import * as records from '../../../src/exchange/channel/records';
import { MAX_FAILURES_KEPT } from '../../../src/exchange/session';
import { MISSED_CALLS } from '../../../src/exchange/throttle';
import { standInRadio } from '../../stand-ins/link';
import { strangerOn } from '../../stand-ins/linkStranger';
import { acceptEveryone, nextSession, swap, when } from '../../support/swap';
import { call, idOf, openSheets, pair, reaches, stateOf } from './meeting';
import { inFakeTime, pass } from './time';

afterEach(() => jest.restoreAllMocks());

test('before the owner accepts, a phone says its alias and a token that is never the same', async () => {
  const { ana, bo } = await pair();
  const seal = jest.spyOn(records, 'seal');
  for (let tries = 0; tries < 2; tries++) {
    const { sessions } = await openSheets(ana, bo);
    expect(stateOf(ana).encounter.peer.peerId).toBeNull();
    ana.exchange.stop();
    await sessions;
  }

  const said = seal.mock.calls.map(([, bytes]) =>
    JSON.parse(Buffer.from(bytes.slice(1))),
  );
  const hello = { alias: expect.any(String), idToken: expect.any(String) };
  expect(said).toEqual([hello, hello, hello, hello]);
  expect(new Set(said.map(({ idToken }) => idToken)).size).toBe(4);
});

test.each([
  ['whose key is known learns nothing', peer => peer, false],
  [
    'met before keys were kept is caught',
    peer => ({ ...peer, publicKey: undefined }),
    true,
  ],
])('posing as someone %s', async (_, age, learnsId) => {
  const { room, ana, bo } = await pair();
  await swap(ana, bo);
  await ana.data.changeAll(({ peers }) => ({
    peers: new Map([[idOf(bo), age(peers.get(idOf(bo)))]]),
  }));
  const impostor = strangerOn(standInRadio(room.ether).link);
  impostor.peerId = idOf(bo);
  acceptEveryone(ana);
  await call(ana, 'Stranger');

  expect(await nextSession(ana)).toMatchObject({ state: 'failed' });
  expect(stateOf(ana).encounter.outgoing).toBeNull();
  await impostor.ended;
  expect(impostor.learnt.some(({ type }) => type === 'proved')).toBe(learnsId);
});

test('a phone on protocol 1 is told our version, and we hint at an update', async () => {
  const { room, ana } = await pair();
  const { link } = standInRadio(room.ether);
  const heard = [];
  link.onConnected(() => link.send(strToU8('foyer/1')));
  link.onPayload(message => heard.push(message));
  link.startAdvertising('Old');
  await call(ana, 'Old');
  await nextSession(ana);

  expect(stateOf(ana).encounter.outcome).toBe('unknownVersion');
  expect(heard).toEqual([strToU8('foyer/2')]);
});

test('calls that come to nothing are counted, slowed and then capped, and not stored', () =>
  inFakeTime(async () => {
    const { room, ana, bo } = await pair();
    const { link } = standInRadio(room.ether);
    await bo.exchange.start();
    const [{ handle }] = await new Promise(found =>
      link.startDiscovery(all => all[0] && found(all)),
    );
    async function pester(seconds) {
      for (let tries = 0; tries < 2 * seconds; tries++) {
        await link.connect(handle);
        link.disconnect();
        await pass(500);
      }
    }

    await pester(5);
    expect(stateOf(bo).missedCalls).toBe(MISSED_CALLS.free + 1);
    await pester(200);
    expect(stateOf(bo).missedCalls).toBe(MISSED_CALLS.most);
    expect(bo.data.get().sessions.size).toBe(0);

    await call(ana, 'Bo');
    await reaches(ana, 'queued');
    bo.exchange.answerAgain();
    await reaches(bo, 'asking');
  }));

test('only the latest failures are kept', async () => {
  const { ana, bo } = await pair();
  await swap(ana, bo);
  await ana.exchange.start();
  for (let tries = 0; tries < MAX_FAILURES_KEPT + 3; tries++) {
    await Promise.all([ana.exchange.connect('gone'), ana.exchange.cancel()]);
  }

  expect(ana.data.get().sessions.size).toBe(MAX_FAILURES_KEPT + 1);
});

test('three people who each dial the next do not wait for ever, and store no "busy"', () =>
  inFakeTime(async () => {
    const { room, ana, bo } = await pair();
    const phones = [ana, bo, await room.startPhone({ alias: 'Cy' })];
    phones.forEach(acceptEveryone);
    await Promise.all(phones.map(phone => phone.exchange.start()));
    await pass(1);
    ['Bo', 'Cy', 'Ana'].forEach((alias, at) => call(phones[at], alias));
    await Promise.all(
      phones.map(phone => when(phone, now => now.encounter?.outcome)),
    );

    const stored = phones.flatMap(one => [...one.data.get().sessions.values()]);
    expect(new Set(stored.map(({ state }) => state))).toEqual(
      new Set(['done']),
    );
  }));
