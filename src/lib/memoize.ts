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

/**
 * `memoizeWeak`, for long work. A change in any further argument replaces the
 * result. Callers share one task, so each carries on where another has got to.
 */
export function memoizeWeakTask<Args extends [object, ...unknown[]], Value>(
  compute: (...args: Args) => Task<Value>,
): (...args: Args) => Task<Value> {
  interface Call {
    args: Args;
    task?: Task<Value>;
    step?: IteratorResult<number | void, Value>;
  }
  const calls = new WeakMap<object, Call>();

  function advance(call: Call) {
    if (!call.step?.done) {
      // It is kept only while under way: a failed one must start afresh, and on
      // Hermes a finished one holds on to all its scratch work.
      const task = call.task ?? compute(...call.args);
      call.task = undefined;
      call.step = task.next();
      call.task = call.step.done ? undefined : task;
    }
    return call.step;
  }

  return function* (...args) {
    let call = calls.get(args[0]);
    if (!call?.args.every((arg, at) => arg === args[at])) {
      call = { args };
      calls.set(args[0], call);
    }
    let step = advance(call);
    for (; !step.done; step = advance(call)) {
      yield step.value;
    }
    return step.value;
  };
}

/** Long work that is done when its result is first needed. */
export function onceInSteps<Value>(compute: () => Task<Value>) {
  const remembered = memoizeWeakTask((_: object) => compute());
  return () => remembered(compute);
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
