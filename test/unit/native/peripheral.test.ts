import { createNanoEvents } from 'nanoevents';
import { createPeripheral } from '../../../src/native/adapters/peripheral';

async function openPeripheral() {
  const events = createNanoEvents();
  const emitter = name => handler => ({ remove: events.on(name, handler) });
  const native = {
    open: jest.fn().mockResolvedValue(undefined),
    send: jest.fn().mockResolvedValue(undefined),
    close: jest.fn(),
    onSubscribe: emitter('subscribe'),
    onFrame: emitter('frame'),
    onUnsubscribe: emitter('unsubscribe'),
  };
  const callers = [];
  const peripheral = createPeripheral(native, 'android');
  const open = () =>
    peripheral.open('##Ada', pipe => {
      const heard = [];
      callers.push({ pipe, heard });
      pipe.listen(
        frame => heard.push([...frame]),
        () => heard.push('closed'),
      );
    });
  await open();
  const emit = (name, caller, frame?) =>
    events.emit(name, { caller, frame, frameLimit: 182 });
  const heard = () => callers.map(caller => caller.heard);
  return { peripheral, native, callers, open, emit, heard };
}

test('each caller has a pipe of its own', async () => {
  const { native, callers, emit, heard } = await openPeripheral();
  emit('subscribe', 'A');
  emit('subscribe', 'B');
  emit('frame', 'B', 'AQI=');
  emit('unsubscribe', 'A');
  await callers[1].pipe.write(Uint8Array.of(255));

  expect(heard()).toEqual([['closed'], [[1, 2]]]);
  expect(native.send.mock.calls).toEqual([['B', '/w==']]);
});

test('frames that follow a hang-up are ignored', async () => {
  const { callers, emit, heard } = await openPeripheral();
  emit('subscribe', 'A');
  callers[0].pipe.close();
  emit('frame', 'A', 'AQI=');
  expect(heard()).toEqual([[]]);
});

test('a caller that subscribes again gets a new pipe, which outlives the old', async () => {
  const { callers, emit, heard } = await openPeripheral();
  emit('subscribe', 'A');
  emit('subscribe', 'A');
  callers[0].pipe.close();
  emit('frame', 'A', 'AQI=');
  expect(heard()).toEqual([['closed'], [[1, 2]]]);
});

test('opening twice announces a caller once, and closing not at all', async () => {
  const { peripheral, native, open, emit, heard } = await openPeripheral();
  await open();
  emit('subscribe', 'A');
  peripheral.close();
  emit('subscribe', 'B');
  expect(heard()).toEqual([['closed']]);
  expect(native.close).toHaveBeenCalledTimes(1);
});
