import type { Task } from './task';

/**
 * Remembers a function's result for as long as its argument lives. Data is
 * immutable, so the same object always has the same answer.
 */
export function memoizeWeak<Key extends object, Value>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const results = new WeakMap<Key, Value>();
  return key => {
    if (!results.has(key)) {
      results.set(key, compute(key));
    }
    return results.get(key) as Value;
  };
}

/** `memoizeWeak`, for long work. A task that is cancelled leaves nothing behind. */
export function memoizeWeakTask<Key extends object, Value>(
  compute: (key: Key) => Task<Value>,
): (key: Key) => Task<Value> {
  const results = new WeakMap<Key, Value>();
  return function* (key) {
    const result = results.get(key) ?? (yield* compute(key));
    results.set(key, result);
    return result;
  };
}

/** Shares one load between all callers, and loads again only after a rejection. */
export function onceResolved<Value>(load: () => Promise<Value>) {
  let loading: Promise<Value> | undefined;
  return () =>
    (loading ??= load().catch(error => {
      loading = undefined;
      throw error;
    }));
}
