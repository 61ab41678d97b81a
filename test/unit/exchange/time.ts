import scheduler from 'scheduler';

export const pass = ms => new Promise(resolve => setTimeout(resolve, ms));

const HOUR = 3_600_000;

/** Runs a story on a clock that jumps to each timer. A story that hangs fails. */
export async function inFakeTime(story) {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  // Long work must not lose its race against a clock that jumps.
  const yielding = jest
    .spyOn(scheduler, 'unstable_scheduleCallback')
    .mockImplementation((_, resume) => setTimeout(resume));
  const deadline = Date.now() + HOUR;
  let isOver = false;
  const ending = story().finally(() => (isOver = true));
  ending.catch(() => {});
  try {
    await new Promise(setImmediate);
    while (!isOver) {
      if (jest.getTimerCount() === 0 || Date.now() > deadline) {
        throw new Error('The story hangs.');
      }
      jest.advanceTimersToNextTimer();
      await new Promise(setImmediate);
    }
    await ending;
  } finally {
    yielding.mockRestore();
    jest.useRealTimers();
  }
}
