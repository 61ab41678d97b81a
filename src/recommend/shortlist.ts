/**
 * Picks the Safe bets. A list is shown in order of score, and read from the top,
 * so this takes the 20 contenders for which
 *
 *   Σ e^support ÷ log₂(place + 1)
 *
 * is greatest. A movie that would head the list needs more behind it than one
 * that would close it.
 */
import type { Task } from '../lib/task';
import { bestColumns, type ByColumn } from './columns';
import type { Corpus } from './corpus';

export const LIST_LENGTH = 20;
const CONTENDERS = 40;

/** Columns in falling order of `score`. A `support` of NaN rules a movie out. */
export function* shortlist(
  corpus: Corpus,
  support: ByColumn,
  score: ByColumn,
): Task<number[]> {
  const contenders = yield* bestColumns(corpus, CONTENDERS, support);
  contenders.sort((a, b) => score(b.column) - score(a.column));

  // The best list of each length, among the contenders met so far.
  const lists = [{ columns: [] as number[], worth: 0 }];
  for (const { column, value } of contenders) {
    for (let place = Math.min(lists.length, LIST_LENGTH); place > 0; place--) {
      const above = lists[place - 1]!;
      const worth = above.worth + Math.exp(value) / Math.log2(place + 1);
      if (worth > (lists[place]?.worth ?? -1)) {
        lists[place] = { columns: above.columns.concat(column), worth };
      }
    }
  }
  return lists[lists.length - 1]!.columns;
}
