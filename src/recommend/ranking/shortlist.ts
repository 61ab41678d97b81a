/**
 * Picks the Safe bets. A list is shown in order of score, and read from the top,
 * so this takes the 20 contenders for which
 *
 *   Σ e^support ÷ log₂(place + 1)
 *
 * is greatest. A movie that would head the list needs more behind it than one
 * that would close it.
 */
import type { ByItem, Scored } from '../features/passes';

export const LIST_LENGTH = 20;

/** Takes items scored by their support, and gives them in falling order of `shown`. */
export function shortlist(contenders: Scored[], shown: ByItem): number[] {
  const inOrder = [...contenders].sort((a, b) => shown(b.item) - shown(a.item));

  // The best list of each length, among the contenders met so far.
  const lists = [{ items: [] as number[], worth: 0 }];
  for (const { item, score } of inOrder) {
    for (let place = Math.min(lists.length, LIST_LENGTH); place > 0; place--) {
      const above = lists[place - 1]!;
      const worth = above.worth + Math.exp(score) / Math.log2(place + 1);
      if (worth > (lists[place]?.worth ?? -1)) {
        lists[place] = { items: above.items.concat(item), worth };
      }
    }
  }
  return lists[lists.length - 1]!.items;
}
