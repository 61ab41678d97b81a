/**
 * User-based collaborative filtering:
 *
 *   score(u, i) = mean(u) + Σ sim(u, v)·(stars(v, i) − mean(v)) ÷ Σ sim(u, v)
 *
 * over those of u's 20 most similar peers v who rated i. sim is Pearson's
 * correlation over the movies that both rated.
 */
import { pearson } from '../lib/pearson';
import { eachInSteps, type Task } from '../lib/task';
import { starsByColumn } from './columns';
import type { Corpus } from './corpus';
import { gaveIt, opinionsOf } from './opinions';
import type { Predictor } from './predictor';
import type { PeerRater, Rater } from './ratingTable';

export const NEIGHBOURS = 20;
export const MIN_IN_COMMON = 3;
/** A lift counts for half when the similarities behind it add up to this. */
const DOUBT = 2;

interface Neighbour extends PeerRater {
  similarity: number;
  inCommon: number;
}

export const userBased: Predictor = function* (corpus, person) {
  const neighbours = yield* nearestPeers(corpus, person);
  const pulls = new Float64Array(corpus.movies.length);
  const weights = new Float64Array(corpus.movies.length);
  for (const { columns, stars, mean, similarity } of neighbours) {
    columns.forEach((column, at) => {
      pulls[column]! += similarity * (stars[at]! - mean);
      weights[column]! += similarity;
    });
    yield;
  }
  return {
    score: column => person.mean + pulls[column]! / weights[column]!,
    lift: column => pulls[column]! / ((weights[column] || NaN) + DOUBT),
    because: column => explain(corpus, neighbours, column),
  };
};

function* nearestPeers(corpus: Corpus, person: Rater): Task<Neighbour[]> {
  const compare = comparerFor(corpus, person);
  const alike: Neighbour[] = [];
  yield* eachInSteps(
    corpus.table.peers.filter(peer => peer !== person),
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
function comparerFor(corpus: Corpus, person: Rater) {
  const own = starsByColumn(corpus, person);
  const mine = new Float64Array(person.stars.length);
  const theirs = new Float64Array(person.stars.length);
  return ({ columns, stars }: Rater) => {
    let n = 0;
    for (let at = 0, end = columns.length; at < end; at++) {
      const given = own[columns[at]!]!;
      if (given > 0) {
        mine[n] = given;
        theirs[n++] = stars[at]!;
      }
    }
    const similarity = pearson(mine.subarray(0, n), theirs.subarray(0, n));
    return { inCommon: n, similarity };
  };
}

/** Names the two who raised the score most, and whoever lowered it more than they did. */
function explain(corpus: Corpus, neighbours: Neighbour[], column: number) {
  const voices = opinionsOf(corpus, neighbours, column)
    .map(opinion => ({
      ...opinion,
      pull: opinion.peer.similarity * (opinion.stars - opinion.peer.mean),
    }))
    .sort((a, b) => b.pull - a.pull);
  const fans = voices.filter(voice => voice.pull > 0).slice(0, 2);
  if (fans.length === 0) {
    return `Of those who rate like you, ${gaveIt(voices.slice(-2))}, no more than they usually give.`;
  }
  const critic = voices[voices.length - 1]!;
  const dissent =
    -critic.pull > fans[fans.length - 1]!.pull
      ? ` But ${gaveIt([critic])}.`
      : '';
  return `Because ${gaveIt(fans)}, and you rate alike.${dissent}`;
}
