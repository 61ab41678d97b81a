/** A promise that is resolved from outside. The first value wins. */
export function deferred<Value>() {
  let resolve!: (value: Value) => void;
  const promise = new Promise<Value>(settle => (resolve = settle));
  return { promise, resolve };
}
