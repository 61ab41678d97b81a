import { eachInSteps, type Task } from '../../lib/task';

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
