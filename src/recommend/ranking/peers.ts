/** What the people met say for a movie. Both measures are 0 where nobody has rated it. */
import { eachInSteps, type Task } from '../../lib/task';
import type { ByItem } from '../features/passes';
import { starsDot, type Rater } from '../features/raters';
import type { Trainset } from '../features/trainset';
import { ease } from './ease';

/** From people who have seen the same movies as the owner. */
export function* coViewing(trainset: Trainset): Task<ByItem> {
  const ratings = Math.max(1, trainset.owner.items.length);
  const penalty = (72_000 * trainset.peers.length ** 0.2) / ratings;
  const unit = 0.01 * ratings ** 0.9;
  const scores = yield* ease(trainset, penalty);
  return item => (scores[item]! > 0 ? Math.log1p(scores[item]! / unit) : 0);
}

/** A peer of the owner's own taste has e³ times the weight of an average one. */
const SELECTIVITY = 3;

/**
 * From people who watch the owner's kind of movie, even with none in common.
 * A peer's likeness is their movies' mean `taste`, as a share of the owner's own.
 */
export function* likeMinded(
  { owner, peers }: Trainset,
  taste: Float64Array,
): Task<ByItem> {
  const meanTaste = (person: Rater) =>
    starsDot(person, taste) / (person.mean * person.items.length);
  const own = meanTaste(owner);
  const votes = new Float64Array(taste.length);
  yield* eachInSteps(
    peers,
    peer => {
      const likeness = own > 0 ? Math.min(1, meanTaste(peer) / own) : 0;
      addVotes(votes, peer, Math.exp(SELECTIVITY * (likeness - 1)));
    },
    4,
  );
  return item => (votes[item] ? Math.log1p(votes[item]) : 0);
}

/** Five stars are a vote and a half, and two or fewer are none. */
function addVotes(
  votes: Float64Array,
  { items, stars }: Rater,
  weight: number,
) {
  for (let at = 0; at < items.length; at++) {
    if (stars[at]! > 2) {
      votes[items[at]!]! += (weight * (stars[at]! - 2)) / 2;
    }
  }
}
