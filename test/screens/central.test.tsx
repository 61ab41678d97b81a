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
    characteristicsForDevice: jest.fn(async () => []),
    cancelTransaction: jest.fn(async () => {}),
    writeCharacteristicWithResponseForDevice: jest.fn(async () => ({})),
    requestMTUForDevice: jest.fn(async () => ({ mtu: 185 })),
    requestConnectionPriorityForDevice: jest.fn(async () => ({ mtu: 185 })),
    cancelDeviceConnection: jest.fn().mockRejectedValue({ errorCode: 205 }),
    onDeviceDisconnected: subscribing(),
    monitorCharacteristicForDevice: subscribing(),
    writeCharacteristicWithoutResponseForDevice: jest.fn(async () => ({})),
  };
  const newManager = jest.fn(() => manager);
  const central = createCentral(newManager);
  const attempt = new AbortController();
  const connect = () => central.connect('AA', attempt.signal);
  return { manager, newManager, central, attempt, connect };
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
  [102, undefined],
  [600, undefined],
  [601, 'locationOff'],
])('scan error %i has the blocker %s', (errorCode, blocker) => {
  const { central, manager } = setUp();
  const onFailure = jest.fn();
  central.scan(jest.fn(), onFailure);
  listenerOf(manager.startDeviceScan)({ errorCode }, null);
  expect(onFailure.mock.calls).toMatchObject([
    [{ step: 'scan', code: `ble-plx ${errorCode}` }, blocker],
  ]);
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
])('a scan result with %s', (_, fields, advert) => {
  const { central, manager } = setUp();
  const onResult = jest.fn();
  central.scan(onResult, jest.fn());
  const device = {
    id: 'AA',
    name: 'Bo Berg',
    localName: null,
    serviceData: null,
  };
  listenerOf(manager.startDeviceScan)(null, { ...device, ...fields });
  expect(onResult.mock.calls).toEqual([[{ address: 'AA', advert }]]);
});

test('a refused MTU or priority leaves a working pipe of 20 bytes', async () => {
  const { manager, connect } = setUp();
  expect((await connect()).frameLimit).toBe(182);
  manager.requestMTUForDevice.mockRejectedValue({ errorCode: 206 });
  manager.requestConnectionPriorityForDevice.mockRejectedValue({
    errorCode: 4,
  });
  expect((await connect()).frameLimit).toBe(20);
});

const failing = codes => () =>
  Promise.reject({ message: 'Device AA failed', attErrorCode: null, ...codes });

test.each([
  [
    'connect: ble-plx 201, Android 133',
    'connectToDevice',
    failing({ errorCode: 201, androidErrorCode: 133 }),
  ],
  ['connect: timeout', 'connectToDevice', never],
  [
    'discovery: timeout',
    'discoverAllServicesAndCharacteristicsForDevice',
    never,
  ],
  [
    'discovery: ble-plx 302',
    'characteristicsForDevice',
    failing({ errorCode: 302 }),
  ],
  ['mtu: timeout', 'requestMTUForDevice', never],
])(
  'an attempt rejects with "%s", and disconnects',
  async (message, method, fault) => {
    const { manager, connect } = setUp();
    manager[method] = fault;
    const failure = connect().catch(error => error.message);
    await jest.advanceTimersByTimeAsync(12_000);
    expect(await failure).toBe(message);
    expect(manager.cancelDeviceConnection.mock.calls).toEqual([['AA']]);
  },
);

test('after a write is abandoned it is cancelled, and the rest go with response', async () => {
  const { manager, connect } = setUp();
  const withoutResponse = manager.writeCharacteristicWithoutResponseForDevice;
  withoutResponse.mockImplementation(never);
  const pipe = await connect();
  pipe.write(Uint8Array.of(1));
  pipe.abandonWrite();
  await pipe.write(Uint8Array.of(255));

  expect(manager.cancelTransaction.mock.calls).toEqual([
    [withoutResponse.mock.lastCall[4]],
  ]);
  expect(
    manager.writeCharacteristicWithResponseForDevice.mock.lastCall[3],
  ).toBe('/w==');
});

test('a connection that comes up after its attempt was aborted is let go', async () => {
  const { manager, attempt, connect } = setUp();
  let comeUp;
  manager.connectToDevice = () => new Promise(resolve => (comeUp = resolve));
  const connecting = connect();
  attempt.abort();
  await expect(connecting).rejects.toBeDefined();
  manager.cancelDeviceConnection.mockClear();
  comeUp();
  await jest.advanceTimersByTimeAsync(0);
  expect(manager.cancelDeviceConnection.mock.calls).toEqual([['AA']]);
});

test('a pipe carries bytes, and does not take its own cancellation for a drop', async () => {
  const { manager, connect } = setUp();
  const pipe = await connect();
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
