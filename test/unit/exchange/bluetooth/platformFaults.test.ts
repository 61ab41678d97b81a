import { describeReport } from '../../../../src/exchange/bluetooth/reports';
import {
  addPhone,
  connectedRoom,
  expectCleanStop,
  noise,
  pass,
  room,
  settled,
  until,
  withFakeClock,
} from './room';

withFakeClock();

test.each([
  ['refusedWrites', { refusedWrite: 0.2 }],
  ['stalledWrites', { unsettledWrite: 0.05 }],
])('%s are only lost frames, in either role', async (counter, faults) => {
  const { ada, bo } = await connectedRoom({ faults });
  const message = noise(20_000);
  [ada, bo].forEach(phone => phone.link.send(message));
  await until(() => ada.messages.length && bo.messages.length);

  expect([ada.drops, bo.drops]).toEqual([[], []]);
  await expectCleanStop(ada, bo);
  for (const phone of [ada, bo]) {
    expect(Buffer.compare(phone.messages[0], message)).toBe(0);
    expect(phone.link.lastConnection().connection[counter]).toBeGreaterThan(0);
  }
});

test.each(['refusedWrite', 'unsettledWrite'])(
  'when every write is a %s, the connection is lost and released',
  async fault => {
    const faults = {};
    const { ada, bo } = await connectedRoom({ faults });
    faults[fault] = 1;
    const sending = ada.link.send(noise(20_000));
    await pass(10_500);
    expect([await sending, ada.drops, bo.drops]).toEqual([
      false,
      ['lost'],
      ['lost'],
    ]);
    await expectCleanStop(ada, bo);
  },
);

test("a peripheral that was not told the MTU uses the central's limit", async () => {
  const { radio, ada, bo } = await connectedRoom({ faults: { missedMtu: 1 } });
  await settled(bo.link.send(noise(2000)));
  await expectCleanStop(ada, bo);
  expect(Math.max(...radio.frames.map(({ bytes }) => bytes.length))).toBe(182);
  expect(bo.link.lastConnection().connection).toMatchObject({
    ownFrameLimit: 512,
    frameSize: 182,
  });
});

describe.each(['central', 'peripheral'])('a %s that leaves the app', role => {
  test.each([
    ['in range', true, ['closed']],
    ['out of range', false, []],
  ])(
    'releases the radio with no timer, its peer %s',
    async (_, isInRange, drops) => {
      const { ada, bo } = await connectedRoom();
      const [leaver, stayer] = role === 'central' ? [ada, bo] : [bo, ada];
      leaver.link.send(noise(20_000));
      await pass(500);
      stayer.handset.isInRange = isInRange;

      leaver.link.stop();
      leaver.leaveApp();
      await pass(0);

      expect(leaver.isRadioInUse()).toBe(false);
      expect(stayer.drops).toEqual(drops);
    },
  );
});

describe('reports', () => {
  const logOf = phone => phone.reports.map(describeReport);

  test("give a connection's frame size and speed, without the wait before it", async () => {
    const { ada, bo } = await connectedRoom({ bytesPerSecond: 5000 });
    ada.link.send(noise(100));
    await pass(30_000);
    await settled(ada.link.send(noise(20_000)));
    await expectCleanStop(ada, bo);

    expect([ada, bo].flatMap(logOf)).toEqual(
      ['central', 'peripheral'].map(role =>
        expect.stringMatching(
          `^Bluetooth transfer as ${role} closed: frames of 182 bytes .own limit 182., 48\\d\\d bytes/s, writes refused 0, stalled 0$`,
        ),
      ),
    );
  });

  test('tell status 133 from a time-out', async () => {
    const { ada, bo } = await room();
    ada.handset.attemptsToFail = 2;
    bo.link.stop();
    await settled(ada.connectTo('Bo'));
    expect(logOf(ada)).toEqual([
      'Bluetooth connect failed (Android 133)',
      'Bluetooth connect failed (Android 133)',
      'Bluetooth connect failed (timeout)',
    ]);
    expect(ada.link.lastConnection()).toEqual({
      step: 'connect',
      errorCode: 'timeout',
    });
  });

  test('give a failed scan or advert once, however often it is retried', async () => {
    const { radio } = await room();
    const cy = addPhone(radio, 'Cy', { canAdvertise: false });
    cy.handset.hasLocationServices = false;
    cy.start();
    await pass(20_000);
    expect(logOf(cy)).toEqual([
      'Bluetooth advertise failed (refused)',
      'Bluetooth scan failed (locationOff)',
    ]);
    expect(cy.link.lastConnection()).toBeNull();
  });

  test('leave out a phone that was told "busy"', async () => {
    const { radio, bo } = await connectedRoom();
    const cy = addPhone(radio, 'Cy');
    cy.start();
    await pass(500);
    await settled(cy.connectTo('Bo'));
    await pass(5000);
    expect([bo.reports, cy.reports]).toEqual([[], []]);
  });
});
