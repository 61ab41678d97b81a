/**
 * Remembers a function's result for as long as its argument lives. Data is
 * immutable, so the same object always has the same answer.
 */
export function remembered<Key extends object, Value>(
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
