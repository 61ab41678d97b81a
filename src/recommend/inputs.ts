import { hashOf } from '../lib/random';
import { listOf, type Rows } from '../lib/rows';
import { eachInSteps, type Task } from '../lib/task';
import type { Sources } from './corpus';

/**
 * A digest that changes when a list's inputs do. It is made of sums, so the
 * order of the rows does not matter.
 */
export function* digestInputs({
  ratings,
  hidden,
  diary,
  peerRatings,
}: Pick<
  Sources,
  'ratings' | 'hidden' | 'diary' | 'peerRatings'
>): Task<string> {
  let sum = 0;
  const add = (value: number) => (sum = (sum + (value >>> 0)) >>> 0);

  yield* eachInSteps(listOf(ratings), ({ movieId, stars }) =>
    add(hashOf(`${stars} ${movieId}`)),
  );
  yield* eachInSteps(listOf(hidden), ({ movieId }) => add(hashOf(movieId)));
  yield* eachInSteps(listOf(diary), ({ movieId }) => add(hashOf(movieId)));
  for (const [peerId, theirs] of peerRatings) {
    add(hashOf(`${versionOf(theirs)} ${peerId}`));
    yield;
  }
  return sum.toString(36);
}

/** Hashing every id would take longer than the list does. Any change moves a time. */
function versionOf(ratings: Rows<{ stars: number; peerUpdatedAt: number }>) {
  let times = 0;
  let stars = 0;
  ratings.forEach(rating => {
    times += rating.peerUpdatedAt >>> 0;
    stars += rating.stars;
  });
  return `${ratings.size} ${times} ${stars}`;
}
