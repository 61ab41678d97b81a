/**
 * User-based collaborative filtering:
 *
 *   score(u, i) = mean(u) + Σ sim(u, v)·(stars(v, i) − mean(v)) ÷ Σ sim(u, v)
 *
 * over those of u's 20 most similar peers v who rated i. sim is Pearson's
 * correlation over the movies that both rated.
 */
import { pearson } from '../../lib/pearson';
import { eachInSteps, type Task } from '../../lib/task';
import { starsByItem, type PeerRater, type Rater } from '../features/raters';
import type { Trainset } from '../features/trainset';
import type { Predictor } from './predictor';

export const NEIGHBOURS = 20;
export const MIN_IN_COMMON = 3;
/** A lift counts for half when the similarities behind it add up to this. */
const SHRINKAGE = 2;

interface Neighbour extends PeerRater {
  similarity: number;
  inCommon: number;
}

export const userBased: Predictor = function* (trainset, person) {
  const neighbours = yield* nearestPeers(trainset, person);
  const pulls = new Float64Array(trainset.movies.length);
  const weights = new Float64Array(trainset.movies.length);
  for (const { items, stars, mean, similarity } of neighbours) {
    items.forEach((item, at) => {
      pulls[item]! += similarity * (stars[at]! - mean);
      weights[item]! += similarity;
    });
    yield;
  }
  return {
    score: item => person.mean + pulls[item]! / weights[item]!,
    lift: item => pulls[item]! / ((weights[item] || NaN) + SHRINKAGE),
    neighbourIds: neighbours.map(({ peerId }) => peerId),
  };
};

function* nearestPeers(trainset: Trainset, person: Rater): Task<Neighbour[]> {
  const compare = comparerFor(trainset, person);
  const alike: Neighbour[] = [];
  yield* eachInSteps(
    trainset.peers.filter(peer => peer !== person),
    peer => {
      const match = compare(peer);
      if (match.inCommon >= MIN_IN_COMMON && match.similarity > 0) {
        alike.push({ ...peer, ...match });
      }
    },
    4,
  );
  return alike
    .sort((a, b) => b.similarity - a.similarity || b.inCommon - a.inCommon)
    .slice(0, NEIGHBOURS);
}

/** The similarity is NaN if either gave all the common movies the same stars. */
function comparerFor(trainset: Trainset, person: Rater) {
  const own = starsByItem(trainset, person);
  const mine = new Float64Array(person.stars.length);
  const theirs = new Float64Array(person.stars.length);
  return ({ items, stars }: Rater) => {
    let n = 0;
    for (let at = 0, end = items.length; at < end; at++) {
      const given = own[items[at]!]!;
      if (given > 0) {
        mine[n] = given;
        theirs[n++] = stars[at]!;
      }
    }
    const similarity = pearson(mine.subarray(0, n), theirs.subarray(0, n));
    return { inCommon: n, similarity };
  };
}
