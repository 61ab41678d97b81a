import fc from '../../support/fastCheck';
import { inflateSync, strFromU8 } from 'fflate';
import * as records from '../../../src/exchange/channel/records';
import { fitsOnAir } from '../../../src/exchange/messages';
import { tallyOutgoing } from '../../../src/exchange/outgoing';
import { pack } from '../../../src/exchange/pack';
import { unpack } from '../../../src/exchange/payload';
import { seededRandom } from '../../../src/lib/random';
import { runInSlices } from '../../../src/lib/task';
import { partialMovie } from '../../../src/movies/movie';
import { newOwner } from '../../../src/people/newOwner';
import { films, manyFilms } from '../../stand-ins/movies';
import { withMeetings, withRatings } from '../../support/history';
import { swap } from '../../support/swap';
import { idOf, openSheets, pair, starsFrom } from './meeting';

const PAYLOAD = 5;

const owner = newOwner(0);
owner.profile.alias = '🎬'.repeat(24);
const libraryOf = opinions => withRatings(owner, opinions);

async function roundTrip(opinions) {
  const payload = await runInSlices(pack(libraryOf(opinions), 0));
  const { ratings } = await runInSlices(
    unpack(payload.bytes, owner.profile.peerId),
  );
  return { ...payload, rows: ratings };
}

afterEach(() => jest.restoreAllMocks());

test('before encryption, what is sent is an alias, an ID and the shared ratings, and no more', async () => {
  const seal = jest.spyOn(records, 'seal');
  const fates = fc.array(
    fc.constantFrom('shared', 'private', 'saved', 'hidden', 'collected'),
    { minLength: 8 },
  );

  await fc.assert(
    fc.asyncProperty(fates, async chosen => {
      const { ana, bo } = await pair();
      const those = fate =>
        manyFilms(chosen.length).filter((_, at) => chosen[at] === fate);
      await ana.library.setShared([films.matrix.id], false);
      await Promise.all([
        ...those('shared').map(movie => ana.library.rate(movie, 4, true)),
        ...those('private').map(movie => ana.library.rate(movie, 1, false)),
        ...those('saved').map(movie => ana.library.addToWatchlist(movie)),
        ...those('hidden').map(movie => ana.library.hide(movie)),
      ]);
      const opinions = those('collected').map(movie => ({ movie, stars: 2 }));
      await ana.data.changeAll(data =>
        withMeetings(data, [{ alias: 'Cy', lat: 38.72, lon: -9.14, opinions }]),
      );
      seal.mockClear();
      await swap(ana, bo);

      const [cipher] = seal.mock.calls.find(([, said]) =>
        /^.{"alias":"Ana","idToken":"[^"]{20}"}$/.test(strFromU8(said)),
      );
      const said = seal.mock.calls
        .filter(([used]) => used === cipher)
        .map(([, message]) => message);
      expect(said.map(([kind]) => kind)).toEqual([1, 2, 3, 3]);
      const [json, trailer] = seal.mock.calls
        .filter(([, [kind]]) => kind === PAYLOAD)
        .map(([, payload]) => strFromU8(inflateSync(payload.slice(1))))
        .find(text => text.includes(idOf(ana)))
        .split('\x1e');
      expect(JSON.parse(trailer)).toEqual({
        formerIds: [],
        cursor: expect.stringMatching(/^.{64}$/),
        remaining: 0,
      });
      const { ratings, ...envelope } = JSON.parse(json);
      expect(envelope).toEqual({
        v: 1,
        peerId: idOf(ana),
        alias: 'Ana',
        sentAt: expect.stringMatching(/^[\d-]+T[\d:.]+Z$/),
      });
      expect(new Set(ratings)).toEqual(
        new Set(
          those('shared').map(({ id, title, year, genres }) => ({
            movieId: id,
            title,
            year,
            genres,
            stars: 4,
            updatedAt: new Date(
              ana.data.get().ratings.get(id).updatedAt,
            ).toISOString(),
          })),
        ),
      );
    }),
    { numRuns: 10 },
  );
});

test('neither a lasting key nor a rating is even encrypted until both have accepted', async () => {
  const seal = jest.spyOn(records, 'seal');
  const taps = fc.array(
    fc.tuple(
      fc.constantFrom('ana', 'bo'),
      fc.constantFrom('accept', 'accept', 'accept', 'cancel', 'stop'),
    ),
    { minLength: 2, maxLength: 4 },
  );

  await fc.assert(
    fc.asyncProperty(taps, async tapped => {
      const phones = await pair();
      seal.mockClear();
      const { sessions } = await openSheets(phones.ana, phones.bo);
      const accepted = new Set();
      let isOver = false;
      for (const [who, tap] of tapped) {
        phones[who].exchange[tap]();
        isOver ||= tap !== 'accept';
        if (!isOver) {
          accepted.add(who);
        }
        await new Promise(resolve => setTimeout(resolve, 5));
        const hasLeft = seal.mock.calls.some(([, said]) => said[0] >= 3);
        expect(hasLeft && accepted.size < 2).toBe(false);
      }
      phones.ana.dispose();
      await sessions;
    }),
    { numRuns: 12 },
  );
});

test('a change made while the sheet is open is in what leaves', async () => {
  const { ana, bo } = await pair();
  const { sessions } = await openSheets(ana, bo);
  ana.exchange.accept();
  await ana.library.setShared([films.matrix.id], false);
  await ana.library.rate(films.heat, 2);
  bo.exchange.accept();
  await sessions;

  expect(starsFrom(bo, idOf(ana))).toEqual({ [films.heat.id]: 2 });
});

test('of more than 5,000 shared ratings, the most recently updated are sent', async () => {
  const opinions = manyFilms(5011).map((movie, at) => ({
    movie,
    stars: 3,
    at,
    shared: at < 5010,
  }));
  const { rows } = await roundTrip(opinions);

  expect(rows).toHaveLength(5000);
  expect(Math.min(...rows.map(row => row.updatedAt))).toBe(10);
  expect(tallyOutgoing(libraryOf(opinions).ratings)).toEqual({
    sent: 5000,
    kept: 1,
    later: 10,
  });
});

test('whatever we send, we would accept', () => {
  const text = maxLength =>
    fc.string({ unit: 'binary', minLength: 1, maxLength, size: 'max' });
  const opinion = fc.record({
    movie: fc
      .record({
        id: fc.oneof(text(130), fc.stringMatching(/^tt\d{7}$/)),
        title: fc.oneof(
          text(400),
          fc.constant('\u202e'),
          fc.constant('\ud83c'),
        ),
        year: fc.option(
          fc.oneof(fc.integer({ min: 0, max: 3000 }), fc.double()),
        ),
        genres: fc.array(text(50), { maxLength: 15, size: 'max' }),
      })
      .map(partialMovie),
    stars: fc.constantFrom(0.5, 5),
    at: fc.integer({ min: -62167219200000, max: 253402300799999 }),
  });
  return fc.assert(
    fc.asyncProperty(fc.array(opinion), async opinions => {
      const { rows } = await roundTrip(opinions);
      expect(rows).toHaveLength(
        tallyOutgoing(libraryOf(opinions).ratings).sent,
      );
    }),
    { numRuns: 40 },
  );
});

test('a library too bulky for the air leaves its oldest ratings behind', async () => {
  const random = seededRandom('bulk');
  const babble = () =>
    String.fromCharCode(
      ...Array.from({ length: 300 }, () => 0x4e00 + random() * 20_000),
    );
  const { rows, count, bytes } = await roundTrip(
    manyFilms(1700).map((movie, at) => ({
      movie: { ...movie, title: babble() },
      stars: 3,
      at,
    })),
  );

  expect(fitsOnAir(bytes)).toBe(true);
  expect(count).toBeLessThan(1700);
  expect(Math.min(...rows.map(row => row.updatedAt))).toBe(1700 - count);
});
