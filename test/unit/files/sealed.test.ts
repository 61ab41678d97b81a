import { createHash } from 'node:crypto';
import fc from '../../support/fastCheck';
import * as packing from '../../../src/exchange/pack';
import { films, manyFilms } from '../../stand-ins/movies';
import { withRatings } from '../../support/history';
import { importSealed, sealFor } from '../../support/sealedFile';
import { swap } from '../../support/swap';
import { idOf, pair, starsFrom } from '../exchange/meeting';

const { matrix, heat, alien } = films;

/** Ana and Bo have met, and she has rated Heat since. */
async function apart() {
  const phones = await pair();
  await swap(phones.ana, phones.bo);
  await phones.ana.library.rate(heat, 2);
  return phones;
}

async function expectRefusal(phone, file, reason) {
  const before = phone.data.get();
  expect((await importSealed(phone, file)).problem).toMatch(reason);
  expect(phone.data.get()).toBe(before);
}

afterEach(() => jest.restoreAllMocks());

test('a sealed file is an exchange with no location, for each of its readers', async () => {
  const { room, ana, bo } = await apart();
  const cy = await room.startPhone({ alias: 'Cy' });
  await swap(ana, cy);
  await cy.profile.clearCollected();
  await ana.library.rate(alien, 1, false);
  const file = await sealFor(ana, [bo, cy]);

  expect(file).not.toMatch(new RegExp(`"Ana"|Matrix|${idOf(ana)}|${idOf(bo)}`));
  for (const [reader, newCount] of [
    [bo, 1],
    [cy, 2],
  ]) {
    const { sessionId } = await importSealed(reader, file);
    expect(reader.data.get().sessions.get(sessionId)).toMatchObject({
      state: 'done',
      peerId: idOf(ana),
      newCount,
      lat: null,
    });
    expect(starsFrom(reader, idOf(ana))).toEqual({
      [matrix.id]: 4,
      [heat.id]: 2,
    });
  }
  expect((await swap(ana, bo))[0].sentCount).toBe(0);
});

test('a library over the limit fits in one file', async () => {
  const { ana, bo } = await apart();
  const opinions = manyFilms(5000).map(movie => ({ movie, stars: 3 }));
  await ana.data.changeAll(data => withRatings(data, opinions));
  await importSealed(bo, await sealFor(ana, [bo]));

  expect(bo.data.get().peerRatings.get(idOf(ana)).size).toBe(5002);
});

test('a file that is replayed, older or for someone else is refused', async () => {
  const { ana, bo } = await apart();
  const older = await sealFor(ana, [bo]);
  ana.conditions.clockShift = 1000;
  const file = await sealFor(ana, [bo]);
  await importSealed(bo, file);

  await expectRefusal(
    bo,
    JSON.stringify(JSON.parse(file), null, 2),
    'imported this file before',
  );
  await expectRefusal(bo, older, 'older than');
  await expectRefusal(ana, file, 'someone else');
  await expectRefusal(
    bo,
    file.replace('"version":1', '"version":2'),
    'newer version',
  );
});

test('a clock that was once far ahead does not bar later files', async () => {
  const { ana, bo } = await pair({ conditions: { clockShift: 1e11 } });
  await swap(ana, bo);
  ana.conditions.clockShift = 0;
  await ana.library.rate(matrix, 1);
  await importSealed(bo, await sealFor(ana, [bo]));

  expect(starsFrom(bo, idOf(ana))).toEqual({ [matrix.id]: 1 });
});

test('any altered character is noticed', async () => {
  const { ana, bo } = await apart();
  const file = JSON.parse(await sealFor(ana, [bo]));
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('readers', 'payloads'),
      fc.nat(),
      (field, n) => {
        const [text] = file[field];
        const at = n % text.length;
        const altered =
          text.slice(0, at) +
          (text[at] === 'A' ? 'B' : 'A') +
          text.slice(at + 1);
        return expectRefusal(
          bo,
          JSON.stringify({ ...file, [field]: [altered] }),
          'changed or damaged',
        );
      },
    ),
    { numRuns: 20 },
  );
});

test('other payloads under a mended checksum are noticed', async () => {
  const { ana, bo } = await apart();
  const { readers } = JSON.parse(await sealFor(ana, [bo]));
  const other = JSON.parse(await sealFor(ana, [bo]));
  const hash = lines =>
    createHash('sha256')
      .update(`${lines.join('\n')}\n`)
      .digest('hex');
  const checksum = hash([...readers, hash(other.payloads)]);

  expect(hash([...other.readers, hash(other.payloads)])).toBe(other.checksum);
  await expectRefusal(
    bo,
    JSON.stringify({ ...other, readers, checksum }),
    'changed or damaged',
  );
});

test("a file's payload is checked as an exchange's is", async () => {
  const { ana, bo } = await apart();
  const { pack } = packing;
  jest
    .spyOn(packing, 'pack')
    .mockImplementation((library, now) =>
      pack({ ...library, profile: bo.data.get().profile }, now),
    );

  await expectRefusal(
    bo,
    await sealFor(ana, [bo]),
    'Incompatible data from peer',
  );
});
