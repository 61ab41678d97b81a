import { MAX_MESSAGE_BYTES } from '../../../../src/ports/PeerLink';
import {
  connectedRoom,
  expectCleanStop,
  noise,
  pass,
  settled,
  until,
  withFakeClock,
} from './room';

withFakeClock();

const same = (one, other) => Buffer.compare(one, other) === 0;

test('138 KB crosses both ways at once in under 31 s of air time, with under 6% added', async () => {
  const { ada, bo } = await connectedRoom({ mtu: 185, bytesPerSecond: 5000 });
  const message = noise(138 * 1024);
  ada.link.send(message);
  bo.link.send(message);

  const ms = await until(() => ada.messages.length && bo.messages.length);

  expect(ms).toBeLessThan(31_000);
  for (const phone of [ada, bo]) {
    expect(same(phone.messages[0], message)).toBe(true);
    expect(phone.bytesSent() / message.length).toBeLessThan(1.06);
  }
  await expectCleanStop(ada, bo);
});

test.each([
  [23, 20],
  [185, 182],
  [517, 512],
])('at MTU %i the longest frame is %i bytes', async (mtu, longest) => {
  const { radio, ada } = await connectedRoom({ mtu });
  await settled(ada.link.send(noise(2000)));
  const lengths = radio.frames.map(({ bytes }) => bytes.length);
  expect(Math.max(...lengths)).toBe(longest);
});

test('frame numbers wrap around without harm', async () => {
  const faults = { loss: 0.01, duplication: 0.02, reordering: 0.02 };
  const { ada, bo } = await connectedRoom({ mtu: 23, faults });
  const message = noise(16 * 4200);
  ada.link.send(message);
  await until(() => bo.messages.length);
  expect(same(bo.messages[0], message)).toBe(true);
});

test('progress climbs to the length of the message at both ends', async () => {
  const { ada, bo } = await connectedRoom();
  await settled(bo.link.send(noise(400)));
  const steps = direction =>
    [174, 352, 400].map(bytes => ({ direction, bytes, total: 400 }));
  expect(bo.progress).toEqual(steps('out'));
  expect(ada.progress).toEqual(steps('in'));
});

test('a message of 1 MB arrives, and one byte more is refused at its first frame', async () => {
  const { radio, ada, bo } = await connectedRoom({
    mtu: 517,
    bytesPerSecond: 500_000,
  });
  await settled(ada.link.send(new Uint8Array(MAX_MESSAGE_BYTES)));
  const framesBefore = radio.frames.length;

  const sent = await settled(
    ada.link.send(new Uint8Array(MAX_MESSAGE_BYTES + 1)),
  );

  expect(sent).toBe(false);
  expect(bo.messages.map(({ length }) => length)).toEqual([MAX_MESSAGE_BYTES]);
  expect([ada.drops, bo.drops]).toEqual([['lost'], ['garbled']]);
  expect(radio.frames.length - framesBefore).toBeLessThan(5);
});

test('an idle connection outlasts a minute', async () => {
  const { ada, bo } = await connectedRoom({ faults: { loss: 0.2 } });
  await pass(90_000);
  ada.link.send(noise(10));
  await until(() => bo.messages.length);
  expect([ada.drops, bo.drops]).toEqual([[], []]);
});

test('silence is a drop, and fails the sends that were waiting', async () => {
  const { ada, bo } = await connectedRoom();
  const sends = [ada.link.send(noise(50_000)), ada.link.send(noise(1))];
  await pass(1000);
  bo.handset.isInRange = false;
  await pass(10_500);

  expect([ada.drops, bo.drops]).toEqual([['lost'], ['lost']]);
  expect(await Promise.all(sends)).toEqual([false, false]);
  expect(await ada.link.send(noise(1))).toBe(false);
  expect(bo.messages).toEqual([]);
});

test('Bluetooth switched off mid-transfer is a drop, though no pipe says so', async () => {
  const { ada, bo } = await connectedRoom();
  ada.link.send(noise(50_000));
  await pass(1000);
  bo.setPower('off');
  await pass(0);
  expect(bo.drops).toEqual(['radioOff']);
  await pass(10_500);
  expect([ada.drops, bo.drops]).toEqual([['lost'], ['radioOff']]);
});

describe.each(['disconnect', 'stop'])('%s', leave => {
  test.each(['central', 'peripheral'])(
    'by the %s lets a sent message arrive, even if it must be sent again',
    async role => {
      const faults = { loss: 0 };
      const { ada, bo } = await connectedRoom({ faults });
      const [leaver, stayer] = role === 'central' ? [ada, bo] : [bo, ada];
      faults.loss = 1;
      await settled(leaver.link.send(noise(300)));
      faults.loss = 0;
      const unfinished = leaver.link.send(noise(5000));

      leaver.link[leave]();
      await pass(2000);

      expect(await unfinished).toBe(false);
      expect(stayer.story).toEqual(['connected', 'message', 'drop']);
      expect([leaver.drops, stayer.drops]).toEqual([[], ['closed']]);
    },
  );
});
