import type { Task } from './task';

/** `remembered`, for long work. A task that is cancelled leaves nothing behind. */
export function rememberedTask<Key extends object, Value>(
  compute: (key: Key) => Task<Value>,
): (key: Key) => Task<Value> {
  const results = new WeakMap<Key, Value>();
  return function* (key) {
    const result = results.get(key) ?? (yield* compute(key));
    results.set(key, result);
    return result;
  };
}
