import { seededRandom } from '../../../../src/lib/random';
import { createSimulatedRadio } from '../../../stand-ins/simulatedRadio';

export const pass = ms => jest.advanceTimersByTimeAsync(ms);

/** Lets time pass until `isMet`, and returns how many milliseconds it took. */
export async function until(isMet, limitMs = 120_000) {
  const start = Date.now();
  while (!isMet()) {
    if (Date.now() - start > limitMs) {
      throw new Error(`Still waiting for ${isMet}`);
    }
    await pass(100);
  }
  return Date.now() - start;
}

export async function settled(promise) {
  let isSettled = false;
  promise.finally(() => (isSettled = true));
  await until(() => isSettled);
  return promise;
}

export function noise(length, seed = 0) {
  const random = seededRandom(`${length} ${seed}`);
  return new Uint8Array(length).map(() => random() * 256);
}

/** A phone that notes down everything its link says. */
export function addPhone(radio, alias, options?) {
  const simulated = radio.addPhone(alias, options);
  const { link } = simulated;
  const phone = {
    ...simulated,
    nearby: [],
    states: [],
    connections: [],
    messages: [],
    progress: [],
    drops: [],
    reports: [],
    story: [],
    start(name = alias) {
      link.startAdvertising(name);
      link.startDiscovery(phones => (phone.nearby = phones));
    },
    labels: () => phone.nearby.map(({ label }) => label),
    connectTo: label =>
      link.connect(phone.nearby.find(other => other.label === label).handle),
  };
  const note = (list, word) => value => {
    list.push(value);
    phone.story.push(word);
  };
  link.onRadio(state => phone.states.push(state));
  link.onProgress(progress => phone.progress.push(progress));
  link.onReport(report => phone.reports.push(report));
  link.onConnected(note(phone.connections, 'connected'));
  link.onPayload(note(phone.messages, 'message'));
  link.onDrop(note(phone.drops, 'drop'));
  return phone;
}

/** Ada and Bo, who have found each other. */
export async function room(options = {}) {
  const radio = createSimulatedRadio(options);
  const ada = addPhone(radio, 'Ada');
  const bo = addPhone(radio, 'Bo', { platform: 'ios' });
  ada.start();
  bo.start();
  await pass(500);
  return { radio, ada, bo };
}

/** Ada has connected to Bo. */
export async function connectedRoom(options = {}) {
  const found = await room(options);
  expect(await settled(found.ada.connectTo('Bo'))).toBe('connected');
  return found;
}

export async function expectCleanStop(...phones) {
  phones.forEach(phone => phone.link.stop());
  await pass(4000);
  expect(jest.getTimerCount()).toBe(0);
  expect(phones.filter(phone => phone.isRadioInUse())).toHaveLength(0);
}

export function withFakeClock() {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.clearAllTimers());
}
