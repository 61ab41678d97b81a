/**
 * Greedy re-ranking for variety. Each place goes to the best score, less a
 * penalty for every earlier pick of the same series, director or peer.
 */
import { compact } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { eachInSteps, type Task } from '../../lib/task';
import type { ItemTest, Scored } from '../features/passes';
import { starsOf } from '../features/raters';
import { franchiseOf } from '../features/series';
import type { Trainset } from '../features/trainset';

const PENALTIES = { series: 0.35, director: 0.15, peer: 0.02 };
/** How many of one group may stand in a row. */
const LONGEST_RUN = { series: 1, director: 2, peer: 3 };
const WATCHLIST_PER_PAGE = 4;

interface Group {
  kind: keyof typeof PENALTIES;
  picks: number;
  /** How many of the latest picks in a row are its own. */
  run: number;
}

interface Entry extends Scored {
  groups: Group[];
  /** The item that must be listed before it. */
  follows: number | null;
  saved: boolean;
}

interface Rules {
  count: number;
  pageLength?: number;
  /** Given this, a sequel waits until its first part is seen or listed. */
  isSeen?: ItemTest;
  isOnWatchlist?: ItemTest;
}

/** Takes `pool` best first. */
export function* diversify(
  trainset: Trainset,
  pool: readonly Scored[],
  { count, pageLength = count, isSeen, isOnWatchlist }: Rules,
): Task<Scored[]> {
  const groupsOf = grouper(trainset);
  const waiting: Entry[] = [];
  function enter({ item, score }: Scored) {
    const first = trainset.catalogue.firstParts[item] ?? item;
    waiting.push({
      item,
      score,
      groups: groupsOf(item),
      follows: first === item || !isSeen || isSeen(first) ? null : first,
      saved: !!isOnWatchlist?.(item),
    });
  }
  yield* eachInSteps(pool, enter, 50);

  const picks: Entry[] = [];
  const listed = new Set<number | null>([null]);
  let savedOnPage = 0;

  function next() {
    let best = -1;
    let most = -Infinity;
    for (let at = 0; at < waiting.length && waiting[at]!.score > most; at++) {
      const { score, groups, follows, saved } = waiting[at]!;
      if (
        listed.has(follows) &&
        !(saved && savedOnPage >= WATCHLIST_PER_PAGE)
      ) {
        const value = groups.reduce(lessPenalty, score);
        if (value > most) {
          best = at;
          most = value;
        }
      }
    }
    return best < 0 ? undefined : waiting.splice(best, 1)[0];
  }

  for (let pick; picks.length < count && (pick = next());) {
    const { groups } = pick;
    picks[picks.length - 1]?.groups
      .filter(group => !groups.includes(group))
      .forEach(group => (group.run = 0));
    groups.forEach(group => {
      group.picks++;
      group.run++;
    });
    picks.push(pick);
    listed.add(pick.item);
    const isPageFull = picks.length % pageLength === 0;
    savedOnPage = isPageFull ? 0 : savedOnPage + Number(pick.saved);
    yield;
  }
  return picks;
}

/** So large that a run goes on only when nothing else is left. */
const RUN_PENALTY = 100;

const lessPenalty = (score: number, { kind, picks, run }: Group) =>
  score - picks * PENALTIES[kind] - (run < LONGEST_RUN[kind] ? 0 : RUN_PENALTY);

function grouper({ movies, catalogue, peers, raterCounts }: Trainset) {
  const groupOf = memoize((kind: Group['kind']) =>
    memoize((_: string): Group => ({ kind, picks: 0, run: 0 })),
  );
  return (item: number) => {
    const { director } = movies[item]!;
    const series = franchiseOf(movies[catalogue.firstParts[item] ?? item]!);
    const onlyRater =
      raterCounts[item] === 1 && peers.find(peer => starsOf(peer, item));
    return compact([
      groupOf('series')(series),
      director && groupOf('director')(director),
      onlyRater && groupOf('peer')(onlyRater.peerId),
    ]);
  };
}
