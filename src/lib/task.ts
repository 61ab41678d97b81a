import { unstable_LowPriority, unstable_scheduleCallback } from 'scheduler';

/**
 * Long work, written as a generator that yields wherever it may be paused. It
 * can yield how far along it is, from 0 to 1.
 */
export type Task<Result> = Generator<number | void, Result, void>;

export interface RunOptions {
  signal?: AbortSignal;
  onProgress?: (done: number) => void;
}

const SLICE_MS = 10;
/** A report redraws the screen, which can cost more than a slice of work. */
const REPORT_EVERY_MS = 150;

/**
 * Resumes behind any waiting events and renders. On a phone a timer would idle
 * until the next frame, and on Android until the owner came back to the app.
 */
export const yieldThread = () =>
  new Promise<void>(resume =>
    unstable_scheduleCallback(unstable_LowPriority, () => resume()),
  );

/**
 * Runs a task on the JavaScript thread, handing the thread back about every
 * 10 ms so that taps and scrolling are answered. Rejects once `signal` aborts.
 */
export async function runInSlices<Result>(
  task: Task<Result>,
  options: RunOptions = {},
): Promise<Result> {
  let nextReport = 0;
  if (options.onProgress) {
    // So that the tap is answered before the first slice.
    await yieldThread();
  }
  let step: IteratorResult<number | void, Result> | undefined;
  while (!options.signal?.aborted) {
    if (step?.done) {
      return step.value;
    }
    const sliceStart = performance.now();
    let progress: number | undefined;
    do {
      step = task.next();
      progress = step.done ? undefined : (step.value ?? progress);
    } while (!step.done && performance.now() - sliceStart < SLICE_MS);

    if (progress !== undefined && sliceStart >= nextReport) {
      nextReport = sliceStart + REPORT_EVERY_MS;
      options.onProgress?.(progress);
    }
    // After a long last slice too, or the caller's next task would lengthen it.
    if (performance.now() - sliceStart > SLICE_MS / 2) {
      await yieldThread();
    }
  }
  throw new Error('Cancelled');
}

/** Visits every item, offering a pause after each `stride` of them. */
export function* eachInSteps<Item>(
  items: readonly Item[],
  visit: (item: Item, index: number) => void,
  stride = 200,
): Task<void> {
  for (let start = 0; start < items.length; start += stride) {
    items
      .slice(start, start + stride)
      .forEach((item, offset) => visit(item, start + offset));
    yield;
  }
}

/** Maps a list, reporting how far it is after each `stride` items. */
export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  map: (item: Item, index: number) => Result,
  stride = 100,
): Task<Result[]> {
  const results: Result[] = [];
  const steps = eachInSteps(
    items,
    (item, index) => results.push(map(item, index)),
    stride,
  );
  while (!steps.next().done) {
    yield results.length / items.length;
  }
  return results;
}

/** Lists each item under every one of its keys. */
export function* groupInSteps<Item, Key>(
  items: readonly Item[],
  keysOf: (item: Item) => Key[],
): Task<Map<Key, Item[]>> {
  const groups = new Map<Key, Item[]>();
  yield* eachInSteps(
    items,
    item =>
      keysOf(item).forEach(key => {
        const group = groups.get(key);
        if (!group) {
          groups.set(key, [item]);
        } else if (group[group.length - 1] !== item) {
          group.push(item);
        }
      }),
    100,
  );
  return groups;
}

/** Runs a task as the part of a longer one between two points of progress. */
export function* scaleProgress<Result>(
  from: number,
  to: number,
  task: Task<Result>,
): Task<Result> {
  let step = task.next();
  while (!step.done) {
    yield step.value === undefined
      ? undefined
      : from + (to - from) * step.value;
    step = task.next();
  }
  return step.value;
}
