import { openConnection } from '../../../../src/exchange/bluetooth/reliableConnection';
import {
  addPhone,
  connectedRoom,
  expectCleanStop,
  noise,
  pass,
  room,
  settled,
  withFakeClock,
} from './room';

withFakeClock();

test('both ends hear of a connection, under the handles they listed', async () => {
  const { ada, bo } = await room();
  const heardByThen = ada.call('Bo').then(() => [...ada.connections]);
  expect(await settled(heardByThen)).toEqual([
    { role: 'caller', handle: ada.nearby[0].handle },
  ]);
  expect(bo.connections).toEqual([
    { role: 'callee', handle: bo.nearby[0].handle },
  ]);
});

test.each([
  [2, 'connected'],
  [3, 'notFound'],
])('after status 133 %i times a dial is %s', async (failures, outcome) => {
  const { ada, bo } = await room();
  ada.handset.dialsToFail = failures;
  expect(await settled(ada.call('Bo'))).toBe(outcome);
  expect(ada.handset.dials).toBe(3);
  expect(ada.handset.scans).toBe(outcome === 'connected' ? 0 : 1);
  expect([ada.drops, bo.drops]).toEqual([[], []]);
});

test('a phone that has just left is not found', async () => {
  const { ada, bo } = await room();
  bo.link.stop();
  expect(await settled(ada.call('Bo'))).toBe('notFound');
});

test('a double tap dials once', async () => {
  const { ada } = await room();
  const outcomes = await settled(Promise.all([ada.call('Bo'), ada.call('Bo')]));
  expect(outcomes).toEqual(['connected', 'connected']);
  expect(ada.handset.dials).toBe(1);
  expect(ada.story).toEqual(['connected']);
});

test.each([
  ['disconnecting', phone => phone.link.disconnect()],
  ['stopping', phone => phone.link.stop()],
  ['losing the radio', phone => phone.setPower('off')],
])('%s stops a dial', async (_, interrupt) => {
  const { ada, bo } = await room();
  const outcome = ada.call('Bo');
  await pass(600);
  interrupt(ada);
  expect(await outcome).toBe('stopped');
  await pass(5000);
  expect([ada.story, bo.story]).toEqual([[], []]);
  await expectCleanStop(ada, bo);
});

test('the advert ends with the stop, without waiting for a goodbye', async () => {
  const { ada, bo } = await connectedRoom();
  ada.handset.isInRange = false;
  bo.link.stop();
  expect([bo.handset.advert, bo.handset.scans]).toEqual([null, 0]);
  await expectCleanStop(ada, bo);
});

test.each(['caller', 'callee'])(
  'the %s can call again straight after hanging up',
  async role => {
    const { ada, bo } = await connectedRoom();
    const [one, other] = role === 'caller' ? [ada, bo] : [bo, ada];
    one.link.disconnect();
    expect(await settled(one.call(other.handset.name))).toBe('connected');
    one.link.send(noise(500));
    await pass(20_000);
    expect(other.story).toEqual(['connected', 'drop', 'connected', 'message']);
  },
);

test('a phone that is dialling someone else is busy', async () => {
  const { radio, ada, bo } = await room();
  const cy = addPhone(radio, 'Cy');
  cy.start();
  await pass(500);
  bo.handset.isInRange = false;
  ada.call('Bo');
  expect(await settled(cy.call('Ada'))).toBe('busy');
});

test('a caller that never says hello blocks nobody, and is hung up on', async () => {
  const { radio, ada, bo } = await room();
  const { central } = radio.addPhone('Mute');
  const connection = openConnection(await settled(central.dial('Bo')));

  expect(await settled(ada.call('Bo'))).toBe('connected');
  await settled(connection.released);
  expect(connection.endReason()).toBe('hungUp');
  expect(bo.story).toEqual(['connected']);
});

test('when crossed dials both get as far as asking, exactly one stands', async () => {
  const roles = new Set();
  for (let seed = 0; seed < 8; seed++) {
    // So slow that each hello is still on the air when the other is sent.
    const { ada, bo } = await room({ seed, bytesPerSecond: 50 });
    await settled(Promise.all([ada.call('Bo'), bo.call('Ada')]));
    await pass(20_000);
    expect([ada.story, bo.story]).toEqual([['connected'], ['connected']]);
    expect([ada.handset.dials, bo.handset.dials]).toEqual([1, 1]);
    roles.add(`${ada.connections[0].role} ${bo.connections[0].role}`);
    await expectCleanStop(ada, bo);
  }
  expect(roles).toEqual(new Set(['caller callee', 'callee caller']));
});

test('of a flood of callers, only sixteen are greeted', async () => {
  const { bo } = await room();
  const write = jest.fn(async () => {});
  const close = jest.fn();
  for (let callers = 0; callers < 100; callers++) {
    bo.handset.onCaller({ frameLimit: 20, listen() {}, write, close });
  }
  expect([write.mock.calls.length, close.mock.calls.length]).toEqual([16, 84]);
});
