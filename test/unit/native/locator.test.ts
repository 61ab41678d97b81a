import { createLocator } from '../../../src/native/adapters/locator';

jest.useFakeTimers();

const LISBON = { lat: 38.72, lon: -9.14 };
const fix = (ageMs, { lat, lon } = LISBON) => ({
  coords: { latitude: lat, longitude: lon },
  timestamp: Date.now() - ageMs,
});

function locateOn(os) {
  const requests = [];
  const setRNConfiguration = jest.fn();
  const getCurrentPosition = (succeed, fail, options) =>
    requests.push({ succeed, fail, ...options });
  const onResult = jest.fn();
  createLocator({ getCurrentPosition, setRNConfiguration }, os)
    .locate()
    .then(onResult);
  return { requests, setRNConfiguration, onResult };
}

async function expectResult(onResult, spot) {
  await jest.advanceTimersByTimeAsync(0);
  expect(onResult.mock.calls).toEqual([[spot]]);
  expect(jest.getTimerCount()).toBe(0);
}

test('Android asks the network and GPS at once, and one is enough', async () => {
  const { requests, setRNConfiguration, onResult } = locateOn('android');
  expect(requests.map(one => one.enableHighAccuracy)).toEqual([false, true]);
  expect(setRNConfiguration.mock.calls[0][0].skipPermissionRequests).toBe(true);
  requests[0].fail({ code: 2 });
  await jest.advanceTimersByTimeAsync(5000);
  requests[1].succeed(fix(0));
  await expectResult(onResult, LISBON);
});

test('a refusal is no location, without the wait', async () => {
  const { requests, onResult } = locateOn('android');
  requests.forEach(({ fail }) => fail({ code: 1 }));
  await expectResult(onResult, null);
});

test('a library that stays silent is given 10 s', async () => {
  const { onResult } = locateOn('android');
  await jest.advanceTimersByTimeAsync(9999);
  expect(onResult).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  await expectResult(onResult, null);
});

test("yesterday's fix is passed over for a fresh one", async () => {
  const { requests, onResult } = locateOn('ios');
  requests[0].succeed(fix(86_400_000, { lat: 41.15, lon: -8.61 }));
  await jest.advanceTimersByTimeAsync(1000);
  requests[1].succeed(fix(500));
  await expectResult(onResult, LISBON);
});

test('a stale fix that comes after the deadline starts no new request', async () => {
  const { requests, onResult } = locateOn('ios');
  await jest.advanceTimersByTimeAsync(10_000);
  requests[0].succeed(fix(121_000));
  await expectResult(onResult, null);
  expect(requests).toHaveLength(1);
});
