import { fromHex, toHex } from '@exodus/bytes/hex.js';
import {
  crc16,
  encodeFrame,
  NO_BYTES,
  uint32Bytes,
} from '../../../../src/exchange/bluetooth/frames';
import { openConnection } from '../../../../src/exchange/bluetooth/reliableConnection';
import { pass, withFakeClock } from './room';

withFakeClock();

const frame = (kind, number, ...body) =>
  encodeFrame({ kind, number, body: Uint8Array.from(body) });

/** A connection whose other end is played by the test. */
function connectionReceiving(...frames) {
  const written = [];
  let receive;
  const connection = openConnection({
    frameLimit: 20,
    listen: onFrame => (receive = onFrame),
    write: async bytes => written.push(toHex(bytes)),
  });
  frames.forEach(receive);
  return { connection, written };
}

test('the checksum gives the published check value of CRC-16/CCITT-FALSE', () => {
  expect(crc16(Buffer.from('123456789'))).toBe(0x29b1);
});

test('the example in docs/bluetooth.md is read and acknowledged', async () => {
  const { connection, written } = connectionReceiving(
    fromHex('00000000000268692052'),
  );
  await pass(250);
  expect(Buffer.from(await connection.read()).toString()).toBe('hi');
  expect(written).toEqual(['3001000000008bcd']);
});

test.each([
  ['an empty frame', [NO_BYTES]],
  ['a frame over 512 bytes', [frame('ack', 0, ...new Uint8Array(509))]],
  ['a frame of an unknown kind', [fromHex('f0000ece')]],
  ['a frame beyond the window', [frame('more', 32, 1)]],
  ['a first frame with no length', [frame('first', 0, 0, 0)]],
  ['a message with no first frame', [frame('more', 0, 1)]],
  ['a length of 4 GB', [frame('first', 0, 255, 255, 255, 255)]],
  ['more bytes than announced', [frame('first', 0, ...uint32Bytes(1), 7, 7)]],
  [
    'fewer bytes than announced',
    [
      frame('first', 0, ...uint32Bytes(2), 7),
      frame('first', 1, ...uint32Bytes(1), 7),
    ],
  ],
  ['an acknowledgement of nothing', [frame('ack', 1, ...uint32Bytes(0))]],
  ['an acknowledgement with no body', [frame('ack', 0)]],
])(
  '%s garbles the connection, and the other end is told',
  async (_, frames) => {
    const { connection, written } = connectionReceiving(...frames);
    await connection.released;
    expect(await connection.read()).toBeNull();
    expect(connection.endReason()).toBe('garbled');
    expect(written).toEqual([toHex(frame('abort', 0))]);
    expect(jest.getTimerCount()).toBe(0);
  },
);
