import fc from '../../support/fastCheck';
import { deflateSync, strToU8 } from 'fflate';
import { startPhone } from '../../support/phone';
import { createRoom, swap } from '../../support/swap';
import {
  expectNothingCollected,
  matrixRow,
  stateOf,
  withStranger,
} from './meeting';

const INCOMPATIBLE = { state: 'failed', error: 'Incompatible data from peer' };
const numbered = count =>
  Array.from({ length: count }, (_, n) => ({
    ...matrixRow,
    movieId: `tt${9000000 + n}`,
  }));

describe('a payload is rejected whole', () => {
  let meeting;
  beforeAll(async () => (meeting = await withStranger()));

  async function expectRejection(session, outcome = 'garbled') {
    expect(await session).toMatchObject({
      ...INCOMPATIBLE,
      peerId: meeting.stranger.peerId,
    });
    expect(stateOf(meeting.ana).encounter.outcome).toBe(outcome);
    expectNothingCollected(meeting.ana);
  }

  test('for an unknown version, with a hint to update', () =>
    expectRejection(meeting.receive('{"v":2}'), 'unknownVersion'));

  test.each([
    ['invalid JSON', () => '{"v":1,'],
    ['JSON that is no object', () => 'null'],
    ['bottomless nesting', () => '['.repeat(500_000)],
    ['no bytes', () => new Uint8Array()],
    ['JSON that was not deflated', json => strToU8(json)],
    [
      'a stream without its end',
      json => deflateSync(strToU8(json)).slice(0, -2),
    ],
    [
      'bytes that are not UTF-8',
      json => deflateSync(strToU8(json.replace('Matrix', 'M\xe4trix'), true)),
    ],
    ['over 4 MB inflated', json => json.padEnd(4 * 2 ** 20 + 1)],
    [
      'over 1 MB on air',
      json => deflateSync(strToU8(json.padEnd(2 ** 20)), { level: 0 }),
    ],
  ])('for %s', (_, spoil) =>
    expectRejection(meeting.receive(spoil(meeting.payload()))),
  );

  test.each([
    ['no version', { v: undefined }],
    [
      "an ID other than the handshake's",
      { peerId: '3f2a0000-0000-4000-8000-000000000000' },
    ],
    ['an overlong alias', { alias: 'a'.repeat(25) }],
    ['a bad sending time', { sentAt: 'yesterday' }],
    ['ratings that are no list', { ratings: { length: 0 } }],
    ['a row that is no object', { ratings: [null] }],
    ['5,001 rows', { ratings: numbered(5001) }],
  ])('for %s', (_, fields) =>
    expectRejection(meeting.receive(meeting.payload(fields))),
  );

  test.each([
    { stars: 0 },
    { stars: 5.5 },
    { stars: 3.25 },
    { stars: '4' },
    { movieId: matrixRow.movieId },
    { movieId: `${matrixRow.movieId}\u202e` },
    { movieId: '' },
    { movieId: 'x'.repeat(121) },
    { title: '\u0007' },
    { title: 'x'.repeat(301) },
    { year: 1999.5 },
    { year: 99 },
    { year: undefined },
    { genres: 'Drama' },
    { genres: Array(13).fill('Drama') },
    { genres: ['x'.repeat(41)] },
    { updatedAt: '2023-02-29T00:00:00Z' },
    { updatedAt: 1714507200000 },
  ])('for one bad row among good ones (%#)', bad =>
    expectRejection(meeting.receiveRows({}, { movieId: 'tt0090579', ...bad })),
  );
});

test('a copy of this very phone is refused, with the cause', async () => {
  const room = createRoom();
  const ana = await room.startPhone({ alias: 'Ana' });
  const twin = await room.startPhone({ disk: new Map(ana.disk) });

  const copy = { state: 'failed', error: 'That phone is a copy of yours' };
  expect(await swap(ana, twin)).toMatchObject([copy, copy]);
  expectNothingCollected(ana);
});

test.each(['', '\u202e', 'a'.repeat(25)])(
  'the alias %j never reaches the accept sheet',
  async alias => {
    const { ana, stranger, receiveRows } = await withStranger();
    stranger.alias = alias;

    expect(await receiveRows({})).toMatchObject(INCOMPATIBLE);
    expect(stateOf(ana).encounter.peer).toBeNull();
  },
);

test('no rows, and exactly 5,000, are both valid', async () => {
  const { receiveRows } = await withStranger();

  expect(await receiveRows()).toMatchObject({
    state: 'done',
    receivedCount: 0,
  });
  expect(await receiveRows(...numbered(5000))).toMatchObject({
    state: 'done',
    newCount: 5000,
  });
});

test('control and direction-override characters are stripped', async () => {
  const { ana, stranger, receiveRows } = await withStranger();
  stranger.alias = 'Ke\u202estrel\n';
  await receiveRows({
    movieId: '__proto__',
    title: 'A\u0000bel\u2066',
    year: null,
    genres: ['Dra\u001bma', '\u200f'],
  });

  const { peers, peerMovies } = (
    await startPhone({ disk: ana.disk })
  ).data.get();
  expect(peers.get(stranger.peerId).alias).toBe('Kestrel');
  expect(peerMovies.get('abel-')).toMatchObject({
    title: 'Abel',
    year: null,
    genres: ['Drama'],
  });
});

test('a mutated payload is refused with no write, or else is stored soundly', async () => {
  const { ana, payload, receive } = await withStranger();
  const json = strToU8(payload({ ratings: numbered(3) }));
  const mutantsOf = bytes =>
    fc
      .tuple(fc.nat(bytes.length - 1), fc.integer({ min: 1, max: 255 }))
      .map(([at, flips]) =>
        bytes.map((byte, index) => (index === at ? byte ^ flips : byte)),
      );
  const withAnyValue = fc
    .tuple(fc.constantFrom(...Object.keys(matrixRow)), fc.jsonValue())
    .map(([field, value]) =>
      payload({ ratings: [{ ...matrixRow, [field]: value }] }),
    );
  const mutants = fc.oneof(
    mutantsOf(json).map(bytes => deflateSync(bytes)),
    mutantsOf(deflateSync(json)),
    withAnyValue,
  );

  await fc.assert(
    fc.asyncProperty(fc.noBias(mutants), async mutant => {
      const before = ana.data.get();
      const session = await receive(mutant);
      if (session.state === 'done') {
        const later = await startPhone({ disk: new Map(ana.disk) });
        expect(later.data.state.getState().trouble).toBeNull();
      } else {
        expect(session).toMatchObject(INCOMPATIBLE);
        expect({ ...ana.data.get(), sessions: null }).toEqual({
          ...before,
          sessions: null,
        });
      }
    }),
    { numRuns: 45 },
  );
});
