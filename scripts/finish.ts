import type { Task } from '../src/lib/task';

/** Runs a task to its end without a pause. */
export function finish<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}
