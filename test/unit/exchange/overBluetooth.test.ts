/** Whole phones, on the real link and a simulated radio. */
import fc from '../../support/fastCheck';
import { manyFilms } from '../../stand-ins/movies';
import { createSimulatedRadio } from '../../stand-ins/simulatedRadio';
import { withRatings } from '../../support/history';
import { startPhone } from '../../support/phone';
import {
  acceptEveryone,
  nextSession,
  swap,
  when,
  whenCrossed,
} from '../../support/swap';
import {
  call,
  expectNothingCollected,
  idOf,
  openSheets,
  reaches,
  starsFrom,
  stateOf,
} from './meeting';
import { inFakeTime, pass } from './time';

async function addPhone(radio, alias, count) {
  const { link, ...hardware } = radio.addPhone(alias);
  const phone = await startPhone({ alias, link, conditions: { spot: null } });
  const opinions = manyFilms(count, alias.length).map((movie, at) => ({
    movie,
    stars: 1 + (at % 5),
  }));
  await phone.data.changeAll(data => withRatings(data, opinions));
  return { ...phone, ...hardware };
}

async function club(options = {}, count = 12) {
  const radio = createSimulatedRadio(options);
  return {
    radio,
    ana: await addPhone(radio, 'Ana', count),
    bo: await addPhone(radio, 'Bo', count),
  };
}

const sessionsOf = phone => [...phone.data.get().sessions.values()];

function expectAllOf(other, phone) {
  const given = [...other.data.get().ratings.values()];
  expect(starsFrom(phone, idOf(other))).toEqual(
    Object.fromEntries(given.map(({ movieId, stars }) => [movieId, stars])),
  );
}

/** Ana calls Bo on a radio that `spoil` has got at. Gives how each one's sessions ended. */
async function expectAllOrNothing(spoil) {
  const { radio, ana, bo } = await club();
  [ana, bo].forEach(acceptEveryone);
  spoil(radio);
  await bo.exchange.start();
  await call(ana, 'Bo');
  for (const phone of [ana, bo]) {
    await when(phone, ({ encounter }) => encounter?.outcome !== null);
  }
  const frames = radio.frames.length;
  [ana, bo].forEach(phone => phone.exchange.stop());
  await pass(4000);

  for (const [phone, other] of [
    [ana, bo],
    [bo, ana],
  ]) {
    if (
      sessionsOf(phone).some(({ state }) => state === 'done') ||
      sessionsOf(other).some(session => session.deliveryConfirmed)
    ) {
      expectAllOf(other, phone);
    } else {
      expectNothingCollected(phone);
    }
    expect(phone.isRadioInUse()).toBe(false);
  }
  expect(jest.getTimerCount()).toBe(0);
  return { frames, outcome: stateOf(ana).encounter.outcome };
}

test('a cut at any frame leaves each phone with all or nothing', () =>
  inFakeTime(async () => {
    const { frames } = await expectAllOrNothing(() => {});
    const outcomes = new Set();
    for (let frame = 0; frame < frames; frame++) {
      outcomes.add(
        (await expectAllOrNothing(radio => radio.cutAt(frame))).outcome,
      );
    }
    expect(outcomes).toEqual(new Set(['done', 'lost']));
  }));

test('a mutated frame never crashes, hangs or stores anything wrong', () =>
  inFakeTime(async () => {
    const { frames } = await expectAllOrNothing(() => {});
    await fc.assert(
      fc.asyncProperty(
        fc.nat(frames - 1),
        fc.nat(),
        fc.integer({ min: 1, max: 255 }),
        async (frame, at, flips) => {
          await expectAllOrNothing(radio =>
            radio.mutateAt(frame, bytes =>
              bytes.map((byte, index) =>
                index === at % bytes.length ? byte ^ flips : byte,
              ),
            ),
          );
        },
      ),
      { numRuns: 15, unbiased: true },
    );
  }));

test('on a poor radio it all arrives, and repeating the exchange changes nothing', () =>
  fc.assert(
    fc.asyncProperty(
      fc.nat(),
      fc.integer({ min: 23, max: 517 }),
      fc.nat(60),
      (seed, mtu, count) =>
        inFakeTime(async () => {
          const faults = { loss: 0.05, duplication: 0.1, reordering: 0.1 };
          const { ana, bo } = await club({ seed, mtu, faults }, count);
          await swap(ana, bo);
          expectAllOf(ana, bo);
          expectAllOf(bo, ana);
          const { peerRatings, peerMovies, ratings, movies } = ana.data.get();
          await pass(5000);

          const unchanged = {
            state: 'done',
            receivedCount: 0,
            newCount: 0,
            updatedCount: 0,
          };
          expect(await swap(bo, ana)).toMatchObject([unchanged, unchanged]);
          expect(ana.data.get()).toMatchObject({
            peerRatings,
            peerMovies,
            ratings,
            movies,
          });
        }),
    ),
    { numRuns: 5 },
  ));

test('when both tap Connect, each has one session, and it is done', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(), fc.nat(500), (seed, lag) =>
      inFakeTime(async () => {
        const { ana, bo } = await club({ seed });
        [ana, bo].forEach(acceptEveryone);
        await Promise.all([ana, bo].map(phone => phone.exchange.start()));
        await when(bo, ({ nearby }) => nearby[0]);
        await Promise.all([
          nextSession(ana),
          nextSession(bo),
          call(ana, 'Bo'),
          pass(lag).then(() => call(bo, 'Ana')),
        ]);
        await pass(5000);

        expect([ana, bo].flatMap(sessionsOf)).toMatchObject([
          { state: 'done' },
          { state: 'done' },
        ]);
      }),
    ),
    { numRuns: 5 },
  ));

test('a third phone waits its turn, and busy is not recorded', () =>
  inFakeTime(async () => {
    const { radio, ana, bo } = await club();
    const cy = await addPhone(radio, 'Cyril', 3);
    const { sessions } = await openSheets(ana, bo);
    await call(cy, 'Bo');
    await reaches(cy, 'queued');

    [ana, bo].forEach(phone => phone.exchange.accept());
    [bo, cy].forEach(acceptEveryone);
    await Promise.all([sessions, nextSession(cy)]);
    expect(sessionsOf(cy)).toMatchObject([{ state: 'done' }]);
    expectAllOf(ana, bo);
    expectAllOf(cy, bo);
  }));

test('each transfer counts up from 0%, and its steps leave the screen alone', () =>
  inFakeTime(async () => {
    const { ana, bo } = await club({}, 300);
    const [percents, redraw] = [[], jest.fn()];
    ana.exchange.percents.subscribe(now => percents.push(now.in));
    ana.exchange.state.subscribe(redraw);
    await swap(ana, bo);
    expect(percents.at(-1)).toBe(100);
    expect(redraw.mock.calls.length).toBeLessThan(percents.length);

    percents.length = 0;
    await swap(ana, bo);
    expect(percents[0]).toBe(0);
  }));

test('Bluetooth switched off in the middle fails both, though the radio says nothing', () =>
  inFakeTime(async () => {
    const { ana, bo } = await club({}, 300);
    const sessions = swap(ana, bo);
    await whenCrossed(ana, percents => percents.in > 30);
    ana.setPower('off');

    expect(await sessions).toMatchObject([
      { error: 'Bluetooth was switched off' },
      { error: 'Connection lost' },
    ]);
    [ana, bo].forEach(expectNothingCollected);
  }));

test.each([
  [300, { state: 'done' }, [1, 15]],
  [3000, { state: 'failed', error: 'Timed out' }, [15, 15.2]],
])(
  'a slow transfer goes on past a minute, but not past fifteen (%i ratings)',
  (count, ending, [least, most]) =>
    inFakeTime(async () => {
      const { ana, bo } = await club({ bytesPerSecond: 30 }, count);
      const sessions = await swap(ana, bo);

      expect(sessions).toMatchObject([ending, ending]);
      const minutes = (sessions[0].endedAt - sessions[0].startedAt) / 60_000;
      expect(minutes).toBeGreaterThan(least);
      expect(minutes).toBeLessThan(most);
    }),
);

test.each([1, 2, 3])(
  'refused and unsettled writes cost no exchange, and are logged (seed %i)',
  seed =>
    inFakeTime(async () => {
      const faults = {
        refusedWrite: 0.1,
        unsettledWrite: 0.02,
        missedMtu: 0.5,
      };
      const { ana, bo } = await club({ seed, faults }, 300);
      await ana.data.change(({ profile }) => ({
        profile: { ...profile, diagnosticsOptIn: true },
      }));
      await swap(ana, bo);
      await pass(4000);

      expectAllOf(ana, bo);
      expectAllOf(bo, ana);
      expect(
        [...ana.data.get().log.values()].map(({ text }) => text),
      ).toContainEqual(
        expect.stringMatching(
          /^Bluetooth transfer as central .* refused [1-9]/,
        ),
      );
    }),
);
