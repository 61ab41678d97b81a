import { runInSlices } from '../../../src/lib/task';

function* busyUntil(finished) {
  while (!finished()) {
    yield 0.5;
  }
  return 'finished';
}

test('a task reports its progress and lets timers run', async () => {
  let fired = false;
  const onProgress = jest.fn(() => setTimeout(() => (fired = true)));
  await expect(
    runInSlices(
      busyUntil(() => fired),
      { onProgress },
    ),
  ).resolves.toBe('finished');
  expect(onProgress).toHaveBeenCalledWith(0.5);
});

test('a task that would never end can be cancelled', async () => {
  const cancel = new AbortController();
  setTimeout(() => cancel.abort());
  await expect(
    runInSlices(
      busyUntil(() => false),
      cancel,
    ),
  ).rejects.toThrow('Cancelled');
});

test('a task of many slices ends while timers are paused', async () => {
  jest.useFakeTimers({ doNotFake: ['performance'] });
  const end = performance.now() + 50;
  const running = runInSlices(busyUntil(() => performance.now() > end));
  const timers = jest.getTimerCount();
  jest.useRealTimers();
  expect(timers).toBe(0);
  expect(await running).toBe('finished');
});
