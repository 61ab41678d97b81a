import { finish } from '../../../scripts/finish';
import { memoizeWeakTask } from '../../../src/lib/memoize';

const key = {};

function remembered(step) {
  return memoizeWeakTask(function* (_, word) {
    yield step();
    yield step();
    return word;
  });
}

test('callers share a task, until a further argument changes', () => {
  const step = jest.fn();
  const echo = remembered(step);
  const paused = echo(key, 'one');
  paused.next();
  expect([finish(echo(key, 'one')), finish(paused)]).toEqual(['one', 'one']);
  expect(step).toHaveBeenCalledTimes(2);
  expect(finish(echo(key, 'two'))).toBe('two');
});

test('a task that failed is tried afresh', () => {
  const echo = remembered(
    jest.fn().mockImplementationOnce(() => {
      throw new Error('Out of memory');
    }),
  );
  expect(() => finish(echo(key, 'one'))).toThrow('Out of memory');
  expect(finish(echo(key, 'one'))).toBe('one');
});
