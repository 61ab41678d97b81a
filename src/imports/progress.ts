import type { Task } from '../lib/task';

/** Maps a list, reporting how far it is after each `stride` items. */
export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  map: (item: Item, index: number) => Result,
  stride = 100,
): Task<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += stride) {
    items
      .slice(start, start + stride)
      .forEach(item => results.push(map(item, results.length)));
    yield results.length / items.length;
  }
  return results;
}

/** Runs a task as the stretch of a longer one between two points of progress. */
export function* stretch<Result>(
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
