import { createNanoEvents } from 'nanoevents';
import { createPeripheral } from '../../../src/native/adapters/peripheral';

async function openPeripheral() {
  const events = createNanoEvents();
  const emitter = name => handler => ({ remove: events.on(name, handler) });
  const native = {
    startAdvertising: jest.fn().mockResolvedValue(undefined),
    send: jest.fn().mockResolvedValue(undefined),
    onSubscribe: emitter('subscribe'),
    onFrame: emitter('frame'),
    onUnsubscribe: emitter('unsubscribe'),
  };
  const centrals = [];
  const peripheral = createPeripheral(native, 'android');
  const open = () =>
    peripheral.startAdvertising('##Ada', pipe => {
      const heard = [];
      centrals.push({ pipe, heard });
      pipe.listen(
        frame => heard.push([...frame]),
        () => heard.push('closed'),
      );
    });
  await open();
  const emit = (name, central, frame?) =>
    events.emit(name, { central, frame, frameLimit: 182 });
  const heard = () => centrals.map(central => central.heard);
  return { peripheral, native, centrals, open, emit, heard };
}

test('each central has a pipe of its own', async () => {
  const { native, centrals, emit, heard } = await openPeripheral();
  emit('subscribe', 'A');
  emit('subscribe', 'B');
  emit('frame', 'B', 'AQI=');
  emit('unsubscribe', 'A');
  await centrals[1].pipe.write(Uint8Array.of(255));

  expect(heard()).toEqual([['closed'], [[1, 2]]]);
  expect(native.send.mock.calls).toEqual([['B', '/w==']]);
});

test('frames that follow a close are ignored', async () => {
  const { centrals, emit, heard } = await openPeripheral();
  emit('subscribe', 'A');
  centrals[0].pipe.close();
  emit('frame', 'A', 'AQI=');
  expect(heard()).toEqual([[]]);
});

test('a central that subscribes again gets a new pipe, which outlives the old', async () => {
  const { centrals, emit, heard } = await openPeripheral();
  emit('subscribe', 'A');
  emit('subscribe', 'A');
  centrals[0].pipe.close();
  emit('frame', 'A', 'AQI=');
  expect(heard()).toEqual([['closed'], [[1, 2]]]);
});

test('opening twice announces a central once, and closing not at all', async () => {
  const { peripheral, open, emit, heard } = await openPeripheral();
  await open();
  emit('subscribe', 'A');
  peripheral.closePipes();
  emit('subscribe', 'B');
  expect(heard()).toEqual([['closed']]);
});

test("a refusal keeps native code's error code, and not its message", async () => {
  const { native, open } = await openPeripheral();
  native.startAdvertising.mockRejectedValue({
    code: 'advertise 2',
    message: 'AA:BB',
  });
  await expect(open()).rejects.toThrow(/^advertise: advertise 2$/);
});
