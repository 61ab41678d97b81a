import { deflateRawSync, inflateRawSync } from 'node:zlib';
import { deflate, inflate } from '../../../../src/exchange/channel/compression';
import { runInSlices } from '../../../../src/lib/task';
import { manyFilms } from '../../../stand-ins/movies';

const json = Buffer.from(JSON.stringify(manyFilms(1000)));

test.each([1, 16_384, 16_385, 65_536, 65_537, 200_000])(
  'another deflate agrees with ours about %i bytes',
  async length => {
    const bytes = json.subarray(0, length);

    expect(
      bytes.equals(inflateRawSync(await runInSlices(deflate(bytes)))),
    ).toBe(true);
    expect(
      bytes.equals(await runInSlices(inflate(deflateRawSync(bytes)))),
    ).toBe(true);
  },
);

test('a bomb is given up after a few steps, long before its end', () => {
  const bomb = deflateRawSync(Buffer.alloc(32 * 2 ** 20));
  const task = inflate(bomb);

  expect(bomb.length).toBeGreaterThan(30 * 1024);
  expect(() => Array.from({ length: 6 }, () => task.next())).toThrow('garbled');
});
