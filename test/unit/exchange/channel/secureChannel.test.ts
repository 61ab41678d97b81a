import fc from '../../../support/fastCheck';
import { strToU8 } from 'fflate';
import { reasonOf } from '../../../../src/exchange/channel/channelError';
import { secure } from '../../../../src/exchange/channel/secureChannel';
import { openWire } from '../../../../src/exchange/channel/wire';
import { proveKeys } from '../../../../src/exchange/proof';
import { newIdentity, peerIdOf } from '../../../../src/people/identity';
import { standInRadio } from '../../../stand-ins/link';
import { memoryEther } from '../../../stand-ins/linkEther';

const [ana, bo] = [newIdentity(), newIdentity()];

/** Two connected wires. `tamper` sees each message with its number, from 0. */
async function wires(tamper = message => message) {
  const ether = memoryEther();
  let turn = 0;
  const [near, far] = [0, 1].map(() => {
    const { link } = standInRadio(ether);
    return { ...link, send: message => link.send(tamper(message, turn++)) };
  });
  far.startAdvertising('Far');
  const { handle } = await new Promise(found =>
    near.startDiscovery(([phone]) => phone && found(phone)),
  );
  await near.connect(handle);
  return [openWire(near), openWire(far)];
}

async function channels(tamper?) {
  const [near, far] = await wires(tamper);
  return Promise.all([secure(near, 'owner'), secure(far, 'incoming')]);
}

const prove = (near, far, bosKey?, anasKey?) =>
  Promise.all([
    proveKeys(near, ana, { theirKey: bosKey, theyHaveOurs: !!anasKey }),
    proveKeys(far, bo, { theirKey: anasKey, theyHaveOurs: !!bosKey }),
  ]);

test("each end proves its ID, whichever holds the other's key", async () => {
  const proved = await prove(...(await channels()));
  const [bos, anas] = proved.map(({ publicKey }) => publicKey);

  expect(proved.map(({ peerId }) => peerId)).toEqual([bo, ana].map(peerIdOf));
  for (const keys of [[bos, anas], [bos], [undefined, anas]]) {
    expect(await prove(...(await channels()), ...keys)).toEqual(proved);
  }
});

test('a relay cannot pass a proof from one channel to another', async () => {
  const [[near, left], [right, far]] = [await channels(), await channels()];
  left.receive().then(right.send);
  right.receive().then(left.send);

  await expect(prove(near, far)).rejects.toThrow('invalid tag');
});

test('both ends get one code, fresh each time, so a relay shows two', async () => {
  const relayed = await Promise.all([channels(), channels(), channels()]);

  relayed.forEach(([near, far]) => expect(near.code).toBe(far.code));
  expect(new Set(relayed.map(([{ code }]) => code)).size).toBeGreaterThan(1);
});

test('messages of any length arrive, and none can be read on the way', async () => {
  const heard = [];
  const [near, far] = await channels(message => {
    heard.push(message);
    return message;
  });
  for (const length of [0, 1, 16_383, 16_384, 16_385, 70_000]) {
    await near.send(strToU8('a'.repeat(length)));
    expect(Buffer.from(await far.receive()).toString()).toBe(
      'a'.repeat(length),
    );
  }
  expect(Buffer.concat(heard).includes('aaaaaaaa')).toBe(false);
});

test('a changed byte in any message, the revealed nonce included, is noticed', async () => {
  for (let spoilt = 0; spoilt <= 5; spoilt++) {
    await fc.assert(
      fc.asyncProperty(
        fc.nat(),
        fc.integer({ min: 1, max: 255 }),
        async (at, flips) => {
          const tamper = (message, turn) =>
            message.map((byte, index) =>
              turn === spoilt && index === at % message.length
                ? byte ^ flips
                : byte,
            );
          const ending = await channels(tamper)
            .then(([near, far]) =>
              near.send(strToU8('hello')).then(far.receive),
            )
            .catch(reasonOf);

          expect(ending).toBe(spoilt < 2 ? 'unknownVersion' : 'garbled');
        },
      ),
      { numRuns: 3, unbiased: true },
    );
  }
});

test('a message cut off at the end of a record is refused', async () => {
  const [near, far] = await channels(message => message.slice(0, 16_400));
  await near.send(new Uint8Array(20_000));

  await expect(far.receive()).rejects.toThrow();
});

test('a replayed message is refused', async () => {
  let first;
  const [near, far] = await channels((message, turn) =>
    turn < 5 ? message : (first ??= message),
  );
  await near.send(Uint8Array.of(1));
  await near.send(Uint8Array.of(1));

  expect(await far.receive()).toEqual(Uint8Array.of(1));
  await expect(far.receive()).rejects.toThrow();
});

test('a flood of messages that nobody asked for ends the connection', async () => {
  const [near, far] = await wires();
  for (let sent = 0; sent < 5; sent++) {
    await near.send(Uint8Array.of(sent));
  }

  expect(await far.broken.catch(reasonOf)).toBe('garbled');
  expect(await near.broken.catch(reasonOf)).toBe('closed');
});
