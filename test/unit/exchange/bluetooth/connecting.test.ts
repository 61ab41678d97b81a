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
  const heardByThen = ada.connectTo('Bo').then(() => [...ada.connections]);
  expect(await settled(heardByThen)).toEqual([
    { role: 'central', handle: ada.nearby[0].handle },
  ]);
  expect(bo.connections).toEqual([
    { role: 'peripheral', handle: bo.nearby[0].handle },
  ]);
});

test.each([
  [2, 'connected'],
  [3, 'notFound'],
])('after status 133 %i times the outcome is %s', async (failures, outcome) => {
  const { ada, bo } = await room();
  ada.handset.attemptsToFail = failures;
  expect(await settled(ada.connectTo('Bo'))).toBe(outcome);
  expect(ada.handset.attempts).toBe(3);
  expect(ada.handset.scans).toBe(outcome === 'connected' ? 0 : 1);
  expect([ada.drops, bo.drops]).toEqual([[], []]);
});

test('a phone that has just left is not found', async () => {
  const { ada, bo } = await room();
  bo.link.stop();
  expect(await settled(ada.connectTo('Bo'))).toBe('notFound');
});

test('a double tap connects once', async () => {
  const { ada } = await room();
  const outcomes = await settled(
    Promise.all([ada.connectTo('Bo'), ada.connectTo('Bo')]),
  );
  expect(outcomes).toEqual(['connected', 'connected']);
  expect(ada.handset.attempts).toBe(1);
  expect(ada.story).toEqual(['connected']);
});

test.each([
  ['disconnecting', phone => phone.link.disconnect()],
  ['stopping', phone => phone.link.stop()],
  ['losing the radio', phone => phone.setPower('off')],
])('%s stops an attempt to connect', async (_, interrupt) => {
  const { ada, bo } = await room();
  const outcome = ada.connectTo('Bo');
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

test.each(['central', 'peripheral'])(
  'the %s can connect again straight after disconnecting',
  async role => {
    const { ada, bo } = await connectedRoom();
    const [one, other] = role === 'central' ? [ada, bo] : [bo, ada];
    one.link.disconnect();
    expect(await settled(one.connectTo(other.handset.name))).toBe('connected');
    one.link.send(noise(500));
    await pass(20_000);
    expect(other.story).toEqual(['connected', 'drop', 'connected', 'message']);
  },
);

test('a phone that is connecting to someone else takes the call instead', async () => {
  const { radio, ada, bo } = await room();
  const cy = addPhone(radio, 'Cy');
  cy.start();
  await pass(500);
  bo.handset.isInRange = false;
  const givenUp = ada.connectTo('Bo');
  expect(await settled(cy.connectTo('Ada'))).toBe('connected');
  expect(await givenUp).toBe('busy');
});

test('a central that never says hello blocks nobody, and is disconnected', async () => {
  const { radio, ada, bo } = await room();
  const { central } = radio.addPhone('Mute');
  const connection = openConnection(await settled(central.connect('Bo')));

  expect(await settled(ada.connectTo('Bo'))).toBe('connected');
  await settled(connection.released);
  expect(connection.endReason()).toBe('closed');
  expect(bo.story).toEqual(['connected']);
  await pass(0);
  expect(bo.reports).toMatchObject([
    { step: 'handshake', errorCode: 'timeout' },
  ]);
});

test('when crossed attempts both get as far as their hellos, exactly one is accepted', async () => {
  const roles = new Set();
  for (let seed = 0; seed < 8; seed++) {
    // So slow that each hello is still on the air when the other is sent.
    const { ada, bo } = await room({ seed, bytesPerSecond: 50 });
    await settled(Promise.all([ada.connectTo('Bo'), bo.connectTo('Ada')]));
    await pass(20_000);
    expect([ada.story, bo.story]).toEqual([['connected'], ['connected']]);
    expect([ada.handset.attempts, bo.handset.attempts]).toEqual([1, 1]);
    roles.add(`${ada.connections[0].role} ${bo.connections[0].role}`);
    await expectCleanStop(ada, bo);
  }
  expect(roles).toEqual(new Set(['central peripheral', 'peripheral central']));
});

test('of a flood of centrals, only sixteen get a hello', async () => {
  const { bo } = await room();
  const write = jest.fn(async () => {});
  const close = jest.fn();
  for (let centrals = 0; centrals < 100; centrals++) {
    bo.handset.onSubscribe({ frameLimit: 20, listen() {}, write, close });
  }
  expect([write.mock.calls.length, close.mock.calls.length]).toEqual([16, 84]);
});
