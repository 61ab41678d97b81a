import { clamp } from 'es-toolkit/math';
import type { Task } from '../../lib/task';
import { LOVED_STARS, PASS_STARS } from '../../model/values';
import type { StarsByMovie } from '../../people/tasteMatch';
import type { Items } from './items';

/** One person's ratings, in rising order of item. */
export interface Rater<Id = string | null> {
  /** Null for the owner. */
  peerId: Id;
  items: Int32Array;
  stars: Float64Array;
  mean: number;
}

export type PeerRater = Rater<string>;

/** From these stars up, that person liked a movie. */
export const likedFrom = ({ mean }: Rater) =>
  clamp(mean, PASS_STARS, LOVED_STARS);

export function* raterOf<Id>(
  peerId: Id,
  ratings: StarsByMovie,
  itemOf: (movieId: string) => number | undefined,
): Task<Rater<Id>> {
  // Half stars ride in the low four bits, so that a plain sort orders both.
  const packed = new Int32Array(ratings.size);
  let count = 0;
  ratings.forEach((rating, id) => {
    packed[count++] = (itemOf(id)! << 4) | (rating.stars * 2);
  });
  yield;
  const { items, stars, mean } = unpack(packed.sort());
  yield;
  return { peerId, items, stars, mean };
}

function unpack(items: Int32Array) {
  const stars = new Float64Array(items.length);
  let total = 0;
  for (let at = 0, end = items.length; at < end; at++) {
    total += stars[at] = (items[at]! & 15) / 2;
    items[at]! >>= 4;
  }
  return { items, stars, mean: total / stars.length };
}

/** Adds someone's stars, times `weight`, to sums that are kept by item. */
export function addRatings(
  sums: Float64Array,
  { items, stars }: Rater,
  weight: number,
) {
  for (let at = 0, end = items.length; at < end; at++) {
    sums[items[at]!]! += weight * stars[at]!;
  }
  return sums;
}

/** Σ stars·value, over the items that someone rated. */
export function starsDot({ items, stars }: Rater, values: Float64Array) {
  let sum = 0;
  for (let at = 0, end = items.length; at < end; at++) {
    sum += stars[at]! * values[items[at]!]!;
  }
  return sum;
}

/** Someone's stars for every item, with 0 where they gave none. */
export const starsByItem = ({ movies }: Items, person: Rater) =>
  addRatings(new Float64Array(movies.length), person, 1);

/** The stars that someone gave an item, found by bisection. */
export function starsOf({ items, stars }: Rater, item: number) {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (items[middle]! < item) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return items[low] === item ? stars[low] : undefined;
}
