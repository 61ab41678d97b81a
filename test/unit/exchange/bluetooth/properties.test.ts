import { toHex } from '@exodus/bytes/hex.js';
import fc from '../../../support/fastCheck';
import {
  addPhone,
  expectCleanStop,
  noise,
  pass,
  room,
  settled,
  until,
  withFakeClock,
} from './room';

withFakeClock();

const upTo = percent => fc.nat(percent).map(chance => chance / 100);

const conditions = (worstLoss = 10) =>
  fc.record({
    seed: fc.nat(),
    mtu: fc.integer({ min: 23, max: 517 }),
    bytesPerSecond: fc.integer({ min: 1000, max: 20_000 }),
    faults: fc.record({
      loss: upTo(worstLoss),
      duplication: upTo(20),
      reordering: upTo(20),
    }),
  });

const messages = fc
  .array(fc.nat(2500), { minLength: 1, maxLength: 3 })
  .map(lengths => lengths.map(noise));

function sendOnConnecting(phone, toSend) {
  phone.link.onConnected(() => toSend.forEach(phone.link.send));
}

/** Each connection brought every message, or the first few and one drop. */
function expectAllOrADrop(phone, sent) {
  const heard = phone.messages.map(toHex);
  const [before, ...connections] = phone.story.join(' ').split('connected');
  expect(before).toBe('');
  for (const story of connections) {
    expect(story).toMatch(/^( message)*( drop)? ?$/);
    const arrived = heard.splice(0, story.split('message').length - 1);
    const due = story.includes('drop') ? sent.slice(0, arrived.length) : sent;
    expect(arrived).toEqual(due.map(toHex));
  }
}

async function expectDelivery(phone, sent) {
  await until(() => phone.messages.length >= sent.length || phone.drops.length);
  expect(phone.drops).toEqual([]);
  expect(phone.connections).toHaveLength(1);
  expectAllOrADrop(phone, sent);
}

/** A property of Ada and Bo, who both send as soon as they are connected. */
const meetings = (radioConditions, twist, check) =>
  fc
    .asyncProperty(
      radioConditions,
      messages,
      messages,
      twist,
      async (options, toAda, toBo, twisted) => {
        const { radio, ada, bo } = await room(options);
        sendOnConnecting(ada, toBo);
        sendOnConnecting(bo, toAda);
        await check({ radio, ada, bo, toAda, toBo }, twisted);
        await expectCleanStop(ada, bo);
      },
    )
    .afterEach(() => jest.clearAllTimers());

const noTwist = fc.constant(null);

test('on a poor radio, messages arrive whole, in order and once', () =>
  fc.assert(
    meetings(conditions(), noTwist, async ({ ada, bo, toAda, toBo }) => {
      ada.connectTo('Bo');
      await expectDelivery(ada, toAda);
      await expectDelivery(bo, toBo);
    }),
    { numRuns: 40 },
  ));

test('on a dreadful radio, they do or the link drops once', () =>
  fc.assert(
    meetings(conditions(90), noTwist, async ({ ada, bo, toAda, toBo }) => {
      const isAtRest = ({ story }, sent) =>
        story.length === 0 ||
        story.at(-1) === 'drop' ||
        story.length - story.lastIndexOf('connected') > sent.length;
      await settled(ada.connectTo('Bo'));
      await until(() => isAtRest(ada, toAda) && isAtRest(bo, toBo), 3_600_000);
      expectAllOrADrop(ada, toAda);
      expectAllOrADrop(bo, toBo);
    }),
    { numRuns: 15 },
  ));

const damage = fc.oneof(
  fc
    .tuple(fc.nat(), fc.integer({ min: 1, max: 255 }))
    .map(([at, bits]) => bytes => {
      bytes[at % bytes.length] ^= bits;
      return bytes;
    }),
  fc.nat().map(at => bytes => bytes.slice(0, at % bytes.length)),
  fc.uint8Array({ maxLength: 600, size: 'max' }).map(junk => () => junk),
);

test('a damaged frame ends its connection cleanly, and is never delivered', () =>
  fc.assert(
    meetings(
      conditions(0),
      fc.tuple(fc.nat(40), damage),
      async ({ radio, ada, bo, toAda, toBo }, [index, mutate]) => {
        let wasConnected;
        radio.mutateAt(index, bytes => {
          wasConnected = ada.connections.length > 0;
          return mutate(bytes);
        });
        ada.connectTo('Bo');
        await until(() => wasConnected !== undefined);
        await pass(25_000);
        expectAllOrADrop(ada, toAda);
        expectAllOrADrop(bo, toBo);
        // Damage to the greeting costs one attempt, and the next one connects.
        expect(ada.connections).toHaveLength(1);
        if (wasConnected) {
          expect([...ada.drops, ...bo.drops].sort()).toEqual([
            'garbled',
            'lost',
          ]);
        }
      },
    ),
    { numRuns: 50 },
  ));

test('a cut at any frame leaves whole messages only', () =>
  fc.assert(
    meetings(
      conditions(0),
      fc.nat(40),
      async ({ radio, ada, bo, toAda, toBo }, index) => {
        radio.cutAt(index);
        ada.connectTo('Bo');
        await pass(30_000);
        expectAllOrADrop(ada, toAda);
        expectAllOrADrop(bo, toBo);
      },
    ),
    { numRuns: 25 },
  ));

test('when both tap Connect, there is one connection with one central', () =>
  fc.assert(
    meetings(
      conditions(),
      fc.nat(400),
      async ({ ada, bo, toAda, toBo }, gapMs) => {
        const first = ada.connectTo('Bo');
        await pass(gapMs);
        const outcomes = await settled(
          Promise.all([first, bo.connectTo('Ada')]),
        );
        await pass(20_000);

        expect(outcomes).toEqual(['connected', 'connected']);
        expect(ada.connections[0].role).not.toBe(bo.connections[0].role);
        await expectDelivery(ada, toAda);
        await expectDelivery(bo, toBo);
      },
    ),
    { numRuns: 50 },
  ));

test('a third phone is told "busy", and disturbs nothing', () =>
  fc.assert(
    meetings(conditions(), noTwist, async ({ radio, ada, bo, toAda, toBo }) => {
      const cy = addPhone(radio, 'Cy');
      cy.start();
      await settled(ada.connectTo('Bo'));

      expect(await settled(cy.connectTo('Bo'))).toBe('busy');
      expect(await settled(cy.connectTo('Ada'))).toBe('busy');
      expect(cy.story).toEqual([]);
      await expectDelivery(ada, toAda);
      await expectDelivery(bo, toBo);
      cy.link.stop();
    }),
    { numRuns: 20 },
  ));

test('a phone that stops at any moment hears nothing more, and keeps no timer', () =>
  fc.assert(
    meetings(conditions(), fc.nat(2000), async ({ ada, bo }, ms) => {
      const outcomes = Promise.all([ada.connectTo('Bo'), bo.connectTo('Ada')]);
      const heard = () => [ada.story, ada.progress, ada.states].flat().length;
      await pass(ms);
      ada.link.stop();
      const heardBefore = heard();
      await settled(outcomes);
      await pass(11_000);
      expect(heard()).toBe(heardBefore);
      expect(bo.drops).toHaveLength(bo.connections.length);
    }),
    { numRuns: 40 },
  ));
