/** Each kind of list, as items in the order shown. */
import { partition } from 'es-toolkit/array';
import type { Task } from '../../lib/task';
import { LOVED_STARS, PASS_STARS } from '../../model/values';
import {
  topItems,
  type ByItem,
  type ItemTest,
  type Scored,
} from '../features/passes';
import { peerAverage, type Trainset } from '../features/trainset';
import type { Prediction } from '../predictors/predictor';
import { diversify } from './diversify';
import { rankOf } from './ranker';
import { LIST_LENGTH, shortlist } from './shortlist';

const FOR_YOU_LENGTH = 100;
const CONTENDERS = 30;
const LOVED_LENGTH = 12;
/** How many more movies than it keeps `diversify` has to choose among. */
const SPARES = 80;

type Tests = Record<
  'isOpen' | 'isSuitable' | 'isSeen' | 'isOnWatchlist',
  ItemTest
>;

const itemsOf = (list: Scored[]) => list.map(({ item }) => item);

export function listsOver(trainset: Trainset, tests: Tests) {
  const { isOpen, isSuitable, isOnWatchlist } = tests;
  const isSafe: ItemTest = item => isOpen(item) && isSuitable(item);

  function* varied(
    support: ByItem,
    size: { count: number; pageLength?: number },
    admits: ItemTest,
  ): Task<Scored[]> {
    // A long watchlist, or many sequels, can leave too few of the best to pick.
    // The pool then grows, but takes in no more of the watchlist.
    let floor = -Infinity;
    const isUseful: ItemTest = item =>
      admits(item) && !(isOnWatchlist(item) && support(item) < floor);
    for (let wanted = size.count + SPARES; ; wanted *= 2) {
      const pool = yield* topItems(trainset, wanted, support, isUseful);
      const picks = yield* diversify(trainset, pool, { ...tests, ...size });
      if (picks.length === size.count || pool.length < wanted) {
        return picks;
      }
      floor = Math.max(floor, pool[wanted - 1]!.score);
    }
  }

  function* forYou(count = FOR_YOU_LENGTH, also: ItemTest = () => true) {
    const size = { count, pageLength: LIST_LENGTH };
    const admits: ItemTest = item => also(item) && isSafe(item);
    return itemsOf(yield* varied(yield* rankOf(trainset), size, admits));
  }

  return {
    forYou,

    likedByPeers: (count: number, also: ItemTest) =>
      forYou(
        count,
        item => peerAverage(trainset, item) >= PASS_STARS && also(item),
      ),

    *safeBets({ score, lift }: Prediction, liftWeight: number) {
      const rank = yield* rankOf(trainset);
      const support: ByItem = item => rank(item) + liftWeight * lift(item);
      const size = { count: CONTENDERS };
      const admits: ItemTest = item =>
        !(peerAverage(trainset, item) < PASS_STARS) && isSafe(item);
      return shortlist(yield* varied(support, size, admits), score);
    },

    *longShots({ score }: Prediction) {
      return itemsOf(yield* topItems(trainset, LIST_LENGTH, score, isOpen));
    },

    /** Those that are not on the first page of `picks` come first. */
    *lovedByPeers(picks: number[]) {
      const rank = yield* rankOf(trainset);
      const love: ByItem = item => {
        const stars = peerAverage(trainset, item);
        return stars >= LOVED_STARS ? rank(item) + 2 * stars : NaN;
      };
      const loved = yield* topItems(
        trainset,
        LOVED_LENGTH + LIST_LENGTH,
        love,
        isSafe,
      );
      const firstPage = picks.slice(0, LIST_LENGTH);
      return partition(itemsOf(loved), item => !firstPage.includes(item))
        .flat()
        .slice(0, LOVED_LENGTH);
    },
  };
}
