import { EVENING_HOURS } from '../../../src/exchange/club/evening';
import { newPhrase, phraseProblem } from '../../../src/exchange/club/phrase';
import { WORDS } from '../../../src/exchange/club/words';
import { withMembers } from '../../../src/people/clubs';
import { adviceOn } from '../../../src/screens/club/advice';
import { films, manyFilms } from '../../stand-ins/movies';
import { createSimulatedRadio } from '../../stand-ins/simulatedRadio';
import { attendanceOn, clubOf, until } from '../../support/clubNight';
import { withRatings } from '../../support/history';
import { startPhone } from '../../support/phone';
import { swap } from '../../support/swap';
import {
  call,
  expectNothingCollected,
  idOf,
  pair,
  reaches,
  starsFrom,
  stateOf,
} from './meeting';
import { inFakeTime, pass } from './time';

const phrase = newPhrase();
const sessionsOf = phone => [...phone.data.get().sessions.values()];
const statuses = phone =>
  attendanceOn(phone).attendees.map(
    ({ alias, status }) => `${alias} ${status}`,
  );
const adviceTo = phone =>
  adviceOn(phone.clubNight.state.getState().evening, attendanceOn(phone));
const start = (phone, options?) =>
  phone.clubNight.start(clubOf(phone), options);
const allEnded = phones => until(() => !phones.some(attendanceOn));

async function join(phone, typed = phrase) {
  await start(phone, { phrase: typed });
  phone.clubNight.beginExchanging();
}

/** Ana and Bo have met, and each has a club with the other in it. Ana has rated Heat since. */
async function members() {
  const phones = await pair();
  const { ana, bo } = phones;
  await swap(ana, bo);
  await ana.data.changeAll(all => withMembers(all, clubOf(ana), [idOf(bo)]));
  await bo.data.changeAll(all => withMembers(all, clubOf(bo), [idOf(ana)]));
  await ana.library.rate(films.heat, 2);
  return {
    ...phones,
    hasHeat: () => films.heat.id in starsFrom(bo, idOf(ana)),
  };
}

test('over Bluetooth, a first evening copes with a late arrival and an early leaver, and the next runs by itself', () =>
  inFakeTime(async () => {
    const radio = createSimulatedRadio({
      latencyMs: 30,
      faults: { connectFailure: 0.1, loss: 0.02 },
    });
    const phones = [];
    for (const movie of manyFilms(5)) {
      const alias = `Guest ${phones.length}`;
      const { link, handset } = radio.addPhone(alias);
      phones.push({ ...(await startPhone({ alias, link })), handset });
      await phones.at(-1).library.rate(movie, 4);
    }
    const [leaver, late, ...rest] = phones;
    const stayers = [late, ...rest];
    await Promise.all([leaver, ...rest].map(one => start(one, { phrase })));
    await until(() => rest.every(one => attendanceOn(one).expected === 3));
    leaver.handset.isInRange = false;
    rest.forEach(one => one.clubNight.beginExchanging());
    await pass(40_000);
    await join(late);
    await until(() => stayers.every(one => attendanceOn(one).isComplete));
    phones.forEach(one => one.clubNight.end());

    for (const phone of stayers) {
      expect(clubOf(phone).memberIds).toHaveLength(3);
      expect(phone.seen.fixesAsked).toBe(1);
      expect(sessionsOf(phone)).toMatchObject(
        Array(3).fill({ state: 'done', newCount: 1, placeLabel: 'Berlin' }),
      );
      expect(stateOf(phone).encounter).toBeNull();
    }

    await late.library.rate(films.heat, 2);
    await Promise.all(stayers.map(one => start(one)));
    await allEnded(stayers);
    for (const phone of rest) {
      expect(starsFrom(phone, idOf(late))[films.heat.id]).toBe(2);
      expect(stateOf(phone).mode).toBe('idle');
    }
  }));

test('the owner sees who has joined before anything leaves, and can leave anyone out', () =>
  inFakeTime(async () => {
    const { room, ana, bo } = await pair();
    const cy = await room.startPhone({ alias: 'Cy' });
    await Promise.all([start(ana, { phrase }), join(bo), join(cy)]);
    await pass(60_000);
    expect(statuses(ana)).toEqual(['Bo here', 'Cy here']);
    expect(sessionsOf(ana)).toEqual([]);

    const [ofBo] = attendanceOn(ana).attendees;
    ana.clubNight.leaveOut(ofBo);
    ana.clubNight.beginExchanging();
    bo.leaveApp();
    bo.returnToApp();
    await pass(60_000);
    expect(statuses(ana)).toEqual(['Bo leftOut', 'Cy done']);
    expect(bo.data.get().peers.has(idOf(ana))).toBe(false);

    ana.clubNight.letIn(ofBo);
    await pass(10_000);
    expect(attendanceOn(ana)).toMatchObject({ done: 2, expected: 2 });
  }));

test('with a member away, the owner is told once the room is done', () =>
  inFakeTime(async () => {
    const { room, ana } = await members();
    await join(ana);
    expect(adviceTo(ana)).toMatch(/^Keep Foyer open/);

    await join(await room.startPhone({ alias: 'Cy' }));
    await pass(20_000);
    expect(statuses(ana)).toEqual(['Bo away', 'Cy done']);
    expect(adviceTo(ana)).toMatch(/^That is everyone who has joined/);
  }));

test('a member who is left out gets nothing by hiding their ID behind the phrase', () =>
  inFakeTime(async () => {
    const { ana, bo, hasHeat } = await members();
    await join(ana);
    ana.clubNight.leaveOut(attendanceOn(ana).attendees[0]);
    await bo.data.change(({ profile }) => ({
      profile: { ...profile, peerId: '3f2a0000-0000-4000-8000-000000000000' },
    }));
    await join(bo);
    await pass(20_000);

    expect(sessionsOf(ana).at(-1)).toMatchObject({
      state: 'cancelled',
      sentCount: 0,
    });
    expect(hasHeat()).toBe(false);
  }));

test.each([
  ['another phrase', phone => join(phone, newPhrase())],
  ['only the exchange on', phone => phone.exchange.start()],
])('someone with %s is left alone, and gets the ordinary sheet', (_, arrive) =>
  inFakeTime(async () => {
    const { ana, bo } = await pair();
    await Promise.all([join(ana), arrive(bo)]);
    await pass(60_000);
    [ana, bo].forEach(expectNothingCollected);
    expect(stateOf(bo)).toMatchObject({ encounter: null, missedCalls: 0 });
    expect(attendanceOn(ana)).toMatchObject({
      attendees: [],
      others: [{ label: 'Bo' }],
    });
    expect(adviceTo(ana)).toMatch(/^Nobody nearby has this phrase/);

    await call(bo, 'Ana');
    await Promise.all([reaches(ana, 'asking'), reaches(bo, 'asking')]);
  }),
);

test('a member who connects by hand is accepted in advance, and both see the code', () =>
  inFakeTime(async () => {
    const { ana, bo, hasHeat } = await members();
    await start(ana);
    await call(bo, 'Ana');
    await Promise.all([reaches(ana, 'waiting'), reaches(bo, 'asking')]);
    expect(stateOf(ana).encounter.peer.code).toBe(
      stateOf(bo).encounter.peer.code,
    );

    bo.exchange.accept();
    await allEnded([ana]);
    expect(hasHeat()).toBe(true);
  }));

test('an evening expires, even while the app is in the background', () =>
  inFakeTime(async () => {
    const { ana, bo } = await pair();
    await join(ana);
    ana.leaveApp();
    ana.conditions.clockShift = EVENING_HOURS * 3_600_000;
    ana.returnToApp();
    expect([attendanceOn(ana), stateOf(ana).mode]).toEqual([null, 'idle']);

    await Promise.all([ana.exchange.start(), join(bo)]);
    await pass(20_000);
    expectNothingCollected(bo);
  }));

test('a drop is retried, and a library over the limit goes in two exchanges', () =>
  inFakeTime(async () => {
    const { ana, bo } = await members();
    const opinions = manyFilms(5000).map(movie => ({ movie, stars: 3 }));
    await ana.data.changeAll(data => withRatings(data, opinions));
    bo.radio.faults.payload = 'drop';
    await Promise.all([start(ana), start(bo)]);
    await until(() => sessionsOf(bo).some(({ state }) => state === 'failed'));
    bo.radio.faults.payload = null;
    await allEnded([ana, bo]);

    expect(bo.data.get().peerRatings.get(idOf(ana)).size).toBe(5002);
  }));

test('ending the evening in the middle of a transfer says what had gone', () =>
  inFakeTime(async () => {
    const { ana, bo } = await members();
    bo.radio.faults.payload = 'stall';
    await Promise.all([start(ana), start(ana), start(bo)]);
    await pass(10_000);
    ana.clubNight.end();

    expect(ana.notice().text).toMatch(/with Bo\. .* already sent 1 rating/);
  }));

test('a refused permission ends the evening, and stays on screen', () =>
  inFakeTime(async () => {
    const { ana } = await pair({ conditions: { nearbyAllowed: false } });
    await start(ana);
    await allEnded([ana]);

    expect(stateOf(ana)).toMatchObject({ mode: 'refused', invitation: null });
  }));

test('a phrase has 50 bits, and forgives case and punctuation but not spelling', () => {
  expect(Math.log2(new Set(WORDS).size) * phrase.split(' ').length).toBe(50);
  expect(
    phraseProblem(` ${phrase.toUpperCase().replace(/ /g, ', ')}. `),
  ).toBeNull();
  expect(phraseProblem(`${WORDS[0]} zebar`)).toBe(
    'Check the spelling of “zebar”.',
  );
  expect(phraseProblem(WORDS[0])).toBe('The phrase has 5 words.');
});
