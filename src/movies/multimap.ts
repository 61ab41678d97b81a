/** Values by key, as linked lists. An array for each key would take twice the memory. */
export function createMultimap<Value>() {
  const values: Value[] = [];
  /** For each value, the place of the one before it under its key, or -1. */
  const previous: number[] = [];
  const lastOfKey = new Map<string, number>();

  return {
    /** A value that is added twice in a row is kept once. */
    add(key: string, value: Value) {
      const last = lastOfKey.get(key) ?? -1;
      if (last < 0 || values[last] !== value) {
        const at = values.length;
        values[at] = value;
        previous[at] = last;
        lastOfKey.set(key, at);
      }
    },

    get(key: string) {
      const found: Value[] = [];
      for (let at = lastOfKey.get(key) ?? -1; at >= 0; at = previous[at]!) {
        found.push(values[at]!);
      }
      return found.reverse();
    },

    keys() {
      const keys: string[] = [];
      lastOfKey.forEach((_, key) => keys.push(key));
      return keys;
    },
  };
}
