import fc from '../../support/fastCheck';
import { range } from 'es-toolkit/math';
import { covers, extend } from '../../../src/exchange/cursor';
import { restored } from '../../../src/files/backup/restore';
import { runInSlices } from '../../../src/lib/task';
import { films, manyFilms } from '../../stand-ins/movies';
import { withRatings } from '../../support/history';
import { swap, when } from '../../support/swap';
import { fillDiskAtSaving, idOf, pair, starsFrom } from './meeting';

const { matrix, heat, alien } = films;

/** Bo holds both of Ana's ratings. */
async function acquainted() {
  const phones = await pair();
  await phones.ana.library.rate(heat, 2);
  await swap(phones.ana, phones.bo);
  return phones;
}

const backUp = phone => ({ ...phone.data.get(), exportedAt: 0 });
const restore = (phone, backup) =>
  phone.data.changeAll(all =>
    runInSlices(restored(all, backup, new Map(), Date.now())),
  );

/** Exactly that many rows go, and leave Bo with all that Ana shares. */
async function expectCatchUp(ana, bo, rows) {
  const [{ sentCount }] = await swap(ana, bo);
  const shared = [...ana.data.get().ratings.values()].filter(one => one.shared);

  expect(sentCount).toBe(rows);
  expect(starsFrom(bo, idOf(ana))).toMatchObject(
    Object.fromEntries(shared.map(({ movieId, stars }) => [movieId, stars])),
  );
}

test('a repeat sends only what changed, even after both restart', async () => {
  const { room, ana, bo } = await acquainted();
  await expectCatchUp(ana, bo, 0);
  await ana.library.rate(heat, 5);
  await expectCatchUp(
    await room.startPhone({ disk: ana.disk }),
    await room.startPhone({ disk: bo.disk }),
    1,
  );
});

test('a private rating goes once it is shared', async () => {
  const { ana, bo } = await acquainted();
  await ana.library.rate(alien, 1, false);
  await expectCatchUp(ana, bo, 0);
  await ana.library.setShared([alien.id], true);
  await expectCatchUp(ana, bo, 1);
});

test('what was dropped, or arrived and was not saved, goes again', async () => {
  const { ana, bo } = await acquainted();
  await ana.library.rate(alien, 1);
  ana.radio.faults.payload = 'drop';
  await swap(ana, bo);
  ana.radio.faults.payload = null;
  fillDiskAtSaving(bo);
  expect((await swap(ana, bo))[0].state).toBe('done');
  bo.storage.writesLeft = Infinity;
  await expectCatchUp(ana, bo, 1);
});

test.each([
  ['Forget', (bo, peer) => bo.people.forget(peer, { meetingsToo: false })],
  ['Clear', bo => bo.profile.clearCollected()],
])('after %s, everything goes again', async (_, remove) => {
  const { ana, bo } = await acquainted();
  await remove(bo, bo.data.get().peers.get(idOf(ana)));
  await expectCatchUp(ana, bo, 2);
  await remove(bo, bo.data.get().peers.get(idOf(ana)));
  expect((await swap(bo, ana))[0].newCount).toBe(2);
});

test('a Clear in the middle of a repeat leaves no cursor over the lost rows', async () => {
  const { ana, bo } = await acquainted();
  when(bo, ({ encounter }) => !encounter?.outcome && encounter?.outgoing).then(
    bo.profile.clearCollected,
  );
  await swap(ana, bo);
  expect(starsFrom(bo, idOf(ana))).toEqual({});
  await expectCatchUp(ana, bo, 2);
});

test('a receiver that restores gets what its backup lacks', async () => {
  const { ana, bo } = await acquainted();
  const backup = backUp(bo);
  await ana.library.rate(alien, 1);
  await swap(ana, bo);
  await restore(bo, backup);
  await expectCatchUp(ana, bo, 1);
});

test('one backup on two phones gives each revisions of its own', async () => {
  const { room, ana, bo } = await acquainted();
  const twin = await room.startPhone({});
  await restore(twin, backUp(ana));
  await ana.library.rate(alien, 1);
  await twin.library.rate(manyFilms(1)[0], 5);
  await expectCatchUp(ana, bo, 1);
  await expectCatchUp(twin, bo, 3);
  await expectCatchUp(twin, bo, 0);
});

test.each(['peerRatings', 'peerMovies'])(
  'carrying on without a page of %s brings its rows back',
  async collection => {
    const { room, ana, bo } = await acquainted();
    const page = [...bo.disk.keys()].find(
      key => key.startsWith(collection) && key !== collection,
    );
    bo.disk.set(page, 'damaged');
    const mended = await room.startPhone({ disk: bo.disk });
    await mended.data.carryOn();
    await expectCatchUp(ana, mended, 2);
  },
);

test('a library over the limit gets through in further exchanges, newest first', async () => {
  const { ana, bo } = await pair();
  const opinions = manyFilms(5100).map(movie => ({ movie, stars: 3 }));
  await ana.data.changeAll(data => withRatings(data, opinions));

  expect((await swap(ana, bo))[1].remainingCount).toBe(101);
  expect(starsFrom(bo, idOf(ana))).not.toHaveProperty(matrix.id);
  await ana.library.rate(heat, 2);
  await expectCatchUp(ana, bo, 102);
  await expectCatchUp(ana, bo, 0);
});

test('a cursor is never the same twice, and no longer for private ratings', async () => {
  const { ana, bo } = await acquainted();
  const cursor = () => bo.data.get().peers.get(idOf(ana)).cursor.text;
  const first = cursor();
  await swap(ana, bo);
  expect(cursor()).not.toBe(first);

  const kept = manyFilms(500).map(movie => ({
    movie,
    stars: 1,
    shared: false,
  }));
  await ana.data.changeAll(data => withRatings(data, kept));
  await swap(ana, bo);
  expect(cursor()).toHaveLength(first.length);
});

test('ranges cover exactly what was added to them', () =>
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.nat(5), fc.nat(12)), { maxLength: 10 }),
      steps => {
        const added = new Set();
        let [ranges, to] = [[], 0];
        steps.forEach(([rise, depth]) => {
          to += rise;
          const from = Math.max(0, to - depth);
          range(from, to + 1).forEach(revision => added.add(revision));
          ranges = extend(ranges, from, to);
        });
        expect(new Set(range(60).filter(at => covers(ranges, at)))).toEqual(
          added,
        );
      },
    ),
  ));
