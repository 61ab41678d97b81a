import { createCentral } from '../../src/native/adapters/central';

jest.useFakeTimers();

const never = () => new Promise(() => {});
const subscribing = () => jest.fn(() => ({ remove: jest.fn() }));
const listenerOf = method =>
  method.mock.lastCall.find(argument => typeof argument === 'function');

function setUp() {
  const manager = {
    onStateChange: subscribing(),
    startDeviceScan: jest.fn(async () => {}),
    stopDeviceScan: jest.fn(async () => {}),
    connectToDevice: jest.fn(async () => ({ mtu: 23 })),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn(async () => ({
      mtu: 23,
    })),
    requestMTUForDevice: jest.fn(async () => ({ mtu: 185 })),
    requestConnectionPriorityForDevice: jest.fn(async () => ({ mtu: 185 })),
    cancelDeviceConnection: jest.fn().mockRejectedValue({ errorCode: 205 }),
    onDeviceDisconnected: subscribing(),
    monitorCharacteristicForDevice: subscribing(),
    writeCharacteristicWithoutResponseForDevice: jest.fn(async () => ({})),
  };
  const newManager = jest.fn(() => manager);
  const central = createCentral(newManager);
  const call = new AbortController();
  const dial = () => central.dial('AA', call.signal);
  return { manager, newManager, central, call, dial };
}

test('the manager, which prompts on iOS, is made at first use and once', () => {
  const { central, newManager } = setUp();
  expect(newManager).not.toHaveBeenCalled();
  central.watchPower(jest.fn());
  central.scan(jest.fn(), jest.fn());
  expect(newManager).toHaveBeenCalledTimes(1);
});

test('an unknown state is waited out, and a resetting radio is off', () => {
  const { central, manager } = setUp();
  const powers = [];
  central.watchPower(power => powers.push(power));
  ['Unknown', 'PoweredOn', 'Resetting', 'PoweredOff', 'Unauthorized'].forEach(
    listenerOf(manager.onStateChange),
  );
  expect(powers).toEqual(['on', 'off', 'off', 'unauthorized']);
});

test.each([
  [101, 'unauthorized'],
  [102, 'other'],
  [600, 'other'],
  [601, 'locationOff'],
])('scan error %i is %s', (errorCode, failure) => {
  const { central, manager } = setUp();
  const onFailure = jest.fn();
  central.scan(jest.fn(), onFailure);
  listenerOf(manager.startDeviceScan)({ errorCode }, null);
  expect(onFailure.mock.calls).toEqual([[failure]]);
});

test.each([
  [
    'service data under any key',
    { serviceData: { '31c4': 'IyNCbw==' } },
    '##Bo',
  ],
  ['broken UTF-8', { serviceData: { '31c4': 'IyP/' } }, '##\ufffd'],
  ["an iPhone's local name", { localName: '##Bo' }, '##Bo'],
  ['nothing but the name of the device', {}, null],
])('a sighting with %s', (_, fields, advert) => {
  const { central, manager } = setUp();
  const onSighting = jest.fn();
  central.scan(onSighting, jest.fn());
  const device = {
    id: 'AA',
    name: 'Bo Berg',
    localName: null,
    serviceData: null,
  };
  listenerOf(manager.startDeviceScan)(null, { ...device, ...fields });
  expect(onSighting.mock.calls).toEqual([[{ address: 'AA', advert }]]);
});

test('a refused MTU or priority leaves a working pipe of 20 bytes', async () => {
  const { manager, dial } = setUp();
  expect((await dial()).frameLimit).toBe(182);
  manager.requestMTUForDevice.mockRejectedValue({ errorCode: 206 });
  manager.requestConnectionPriorityForDevice.mockRejectedValue({
    errorCode: 4,
  });
  expect((await dial()).frameLimit).toBe(20);
});

test.each([
  ['fails', () => Promise.reject({ errorCode: 201, androidErrorCode: 133 })],
  ['hangs', never],
])('a dial whose discovery %s rejects and disconnects', async (_, discover) => {
  const { manager, dial } = setUp();
  manager.discoverAllServicesAndCharacteristicsForDevice = discover;
  const onRejected = jest.fn();
  dial().catch(onRejected);
  await jest.advanceTimersByTimeAsync(12_000);
  expect(onRejected).toHaveBeenCalled();
  expect(manager.cancelDeviceConnection.mock.calls).toEqual([['AA']]);
});

test('a connection that comes up after its dial was aborted is let go', async () => {
  const { manager, call, dial } = setUp();
  let comeUp;
  manager.connectToDevice = () => new Promise(resolve => (comeUp = resolve));
  const dialling = dial();
  call.abort();
  await expect(dialling).rejects.toBeDefined();
  manager.cancelDeviceConnection.mockClear();
  comeUp();
  await jest.advanceTimersByTimeAsync(0);
  expect(manager.cancelDeviceConnection.mock.calls).toEqual([['AA']]);
});

test('a pipe carries bytes, and does not take its own cancellation for a drop', async () => {
  const { manager, dial } = setUp();
  const pipe = await dial();
  const heard = [];
  pipe.listen(
    frame => heard.push([...frame]),
    () => heard.push('closed'),
  );
  const notify = listenerOf(manager.monitorCharacteristicForDevice);
  notify({ errorCode: 2 }, null);
  notify(null, { value: 'AQI=' });
  listenerOf(manager.onDeviceDisconnected)(null, {});
  await pipe.write(Uint8Array.of(255));

  expect(heard).toEqual([[1, 2], 'closed']);
  const write = manager.writeCharacteristicWithoutResponseForDevice;
  expect(write.mock.lastCall[3]).toBe('/w==');
});
