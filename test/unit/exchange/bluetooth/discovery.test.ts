import {
  createDiscoveredDevices,
  MAX_DEVICES,
} from '../../../../src/exchange/bluetooth/discoveredDevices';
import { createSimulatedRadio } from '../../../stand-ins/simulatedRadio';
import {
  addPhone,
  expectCleanStop,
  pass,
  room,
  settled,
  until,
  withFakeClock,
} from './room';

withFakeClock();

test('the radio is left alone until a start', async () => {
  const ada = addPhone(createSimulatedRadio(), 'Ada');
  expect(await ada.link.connect('anyone')).toBe('stopped');
  expect(await ada.link.send(new Uint8Array(1))).toBe(false);
  ada.link.disconnect();
  expect(ada.isRadioInUse()).toBe(false);
  expect(ada.states).toEqual([]);
});

test.each([
  ['android', 'Kestrel the Third', 'Kestrel the'],
  ['ios', 'Kestrel the Third', 'Kestre'],
  ['ios', 'Zoë 🎬', 'Zoë'],
  ['android', '🎬🎬🎬', '🎬🎬'],
])('on %s, "%s" is advertised as "%s"', async (platform, alias, label) => {
  const { radio, ada } = await room();
  addPhone(radio, alias, { platform }).start();
  await pass(500);
  expect(ada.labels()).toEqual(['Bo', label]);
});

test("a stranger's advert is stripped of control characters", async () => {
  const { ada, bo } = await room();
  bo.handset.advert = '##\u202eEve\u0000';
  await pass(500);
  expect(ada.labels()).toEqual(['Eve']);
});

test('a phone keeps its row and its handle as its label arrives and its address rotates', async () => {
  const { radio, ada } = await room();
  const cy = addPhone(radio, 'Cy');
  cy.handset.isLabelAudible = false;
  cy.start();
  await pass(500);
  expect(ada.labels()).toEqual(['Bo', null]);
  const { handle } = ada.nearby[1];

  for (const isLabelAudibleAtFirst of [true, false, true]) {
    cy.handset.isLabelAudible = true;
    await pass(500);
    expect(ada.nearby.slice(1)).toEqual([{ handle, label: 'Cy' }]);
    cy.rotateAddress();
    cy.handset.isLabelAudible = isLabelAudibleAtFirst;
    await pass(500);
  }
  expect(await settled(ada.link.connect(handle))).toBe('connected');
});

test('the list is reported only when it changes', async () => {
  const { ada } = await room();
  const before = ada.nearby;
  await pass(100_000);
  expect(ada.nearby).toBe(before);
});

test('a departed phone expires, and returns once', async () => {
  const { ada, bo } = await room();
  const before = ada.nearby;
  bo.handset.isInRange = false;
  await pass(11_000);
  expect(ada.nearby).toEqual([]);
  bo.handset.isInRange = true;
  bo.rotateAddress();
  await pass(2000);
  expect(ada.nearby).toEqual(before);
});

test('a phone that starts again has a new tag and a new handle', async () => {
  const { ada, bo } = await room();
  const [{ handle }] = ada.nearby;
  const { advert } = bo.handset;
  bo.link.stop();
  bo.start();
  await pass(500);
  expect(bo.handset.advert).not.toBe(advert);
  expect(bo.states).toEqual(['on', 'on']);
  expect(ada.labels()).toEqual(['Bo']);
  expect(await settled(ada.link.connect(handle))).toBe('notFound');
});

test('Bluetooth switched on after the start needs no restart', async () => {
  const { radio, ada } = await room();
  const cy = addPhone(radio, 'Cy');
  cy.setPower('off');
  cy.start();
  for (const power of ['off', 'on', 'off', 'on']) {
    cy.setPower(power);
    await pass(12_000);
    expect(cy.labels()).toEqual(power === 'on' ? ['Ada', 'Bo'] : []);
    expect(ada.labels().includes('Cy')).toBe(power === 'on');
  }
  expect(cy.states).toEqual(['off', 'on', 'off', 'on']);
});

test('location services off is reported, and scanning resumes with them', async () => {
  const { radio } = await room();
  const cy = addPhone(radio, 'Cy');
  cy.handset.hasLocationServices = false;
  cy.start();
  await pass(20_000);
  expect(cy.states).toEqual(['on', 'locationOff']);

  cy.handset.hasLocationServices = true;
  await pass(2500);
  expect(cy.states).toEqual(['on', 'locationOff', 'on']);
  expect(cy.labels()).toEqual(['Ada', 'Bo']);

  cy.handset.hasLocationServices = false;
  await pass(32_000);
  expect(cy.states.at(-1)).toBe('locationOff');
});

test('a phone that cannot advertise says so, can still connect, and keeps trying', async () => {
  const { radio, ada, bo } = await room();
  const cy = addPhone(radio, 'Cy', { canAdvertise: false });
  cy.start();
  await pass(500);
  expect(cy.states.at(-1)).toBe('unseen');
  expect(await settled(cy.connectTo('Ada'))).toBe('connected');
  expect(ada.labels()).toEqual(['Bo']);

  cy.link.disconnect();
  cy.handset.canAdvertise = true;
  await pass(6000);
  expect(cy.states.at(-1)).toBe('on');
  expect(ada.nearby[1].handle).toBe(ada.connections[0].handle);
  await expectCleanStop(ada, bo, cy);
});

test("restless tapping stays within Android's quota of scans", async () => {
  const { ada } = await room();
  for (let taps = 0; taps < 12; taps++) {
    ada.link.stop();
    ada.nearby = [];
    ada.start();
    await pass(200);
  }
  await pass(31_000);
  expect(ada.handset.scansRefused).toBe(0);
  expect(ada.labels()).toEqual(['Bo']);
});

test('neither end scans while connected, and both keep their lists', async () => {
  const { radio, ada, bo } = await room();
  const cy = addPhone(radio, 'Cy');
  cy.start();
  await pass(500);
  await settled(ada.connectTo('Bo'));
  cy.link.stop();
  addPhone(radio, 'Di').start();
  await pass(60_000);
  expect([ada.handset.scans, bo.handset.scans]).toEqual([0, 0]);
  expect(ada.labels()).toEqual(['Bo', 'Cy']);
  expect(bo.labels()).toEqual(['Ada', 'Cy']);

  bo.link.disconnect();
  await pass(11_000);
  expect(ada.labels()).toEqual(['Bo', 'Di']);
  expect(bo.labels()).toEqual(['Ada', 'Di']);
});

test('connections straight after one another work, within the quota of scans', async () => {
  const { radio, ada, bo } = await room();
  for (let round = 1; round <= 8; round++) {
    const outcome = round % 3 ? ada.connectTo('Bo') : bo.connectTo('Ada');
    expect(await settled(outcome)).toBe('connected');
    ada.link.disconnect();
    await until(() => bo.drops.length === round);
  }
  addPhone(radio, 'Cy').start();
  await pass(32_000);
  expect([ada.handset.scansRefused, bo.handset.scansRefused]).toEqual([0, 0]);
  expect(ada.labels()).toEqual(['Bo', 'Cy']);
});

test('a flood of addresses cannot grow the list without end', () => {
  let handles = 0;
  const devices = createDiscoveredDevices(() => `${handles++}`, jest.fn());
  for (let address = 0; address < 3 * MAX_DEVICES; address++) {
    devices.see({ address: `${address}`, advert: null });
  }
  expect(devices.list()).toHaveLength(MAX_DEVICES);
});
