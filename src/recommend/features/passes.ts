/** Passes over every item, each in steps that can be paused. */
import type { Task } from '../../lib/task';
import type { Items } from './items';

export type ByItem = (item: number) => number;
export type ItemTest = (item: number) => boolean;

export interface Scored {
  item: number;
  score: number;
}

const STRIDE = 250;

export function* eachItem(
  { movies }: Items,
  visit: (item: number) => void,
): Task<void> {
  for (let from = 0; from < movies.length; from += STRIDE) {
    visitRange(from, Math.min(from + STRIDE, movies.length), visit);
    yield;
  }
}

// Hermes runs a loop faster outside a generator.
function visitRange(from: number, to: number, visit: (item: number) => void) {
  for (let item = from; item < to; item++) {
    visit(item);
  }
}

export function* mapItems(items: Items, valueOf: ByItem): Task<Float64Array> {
  const values = new Float64Array(items.movies.length);
  yield* eachItem(items, item => (values[item] = valueOf(item)));
  return values;
}

/**
 * The `count` best scores, best first, leaving out NaN. A tie goes to the better
 * known movie. `admits` may be slow: it is asked only of an item that would get in.
 */
export function* topItems(
  items: Items,
  count: number,
  scoreOf: ByItem,
  admits: ItemTest = () => true,
): Task<Scored[]> {
  const { popularity } = items;
  const best: Scored[] = [];
  let floor = -Infinity;

  function placeOf(item: number, score: number) {
    let low = 0;
    let high = best.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      const other = best[middle]!;
      const lead =
        score - other.score || popularity[item]! - popularity[other.item]!;
      if (lead > 0) {
        high = middle;
      } else {
        low = middle + 1;
      }
    }
    return low;
  }

  yield* eachItem(items, item => {
    const score = scoreOf(item);
    if (score >= floor && admits(item)) {
      best.splice(placeOf(item, score), 0, { item, score });
      if (best.length > count) {
        floor = best.pop()!.score;
      }
    }
  });
  return best;
}
