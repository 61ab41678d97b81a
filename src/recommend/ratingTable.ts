/**
 * Ratings as typed arrays, with each movie numbered by its column. People and
 * columns are put in an order of their own, because sums and training depend
 * on order, and that of a Map changes with every restart.
 */
import type { Data } from '../model/data';
import { hashOf } from '../lib/random';
import { memoizeWeak, memoizeWeakTask } from '../lib/memoize';
import { copyOf, type Rows } from '../lib/rows';
import { eachInSteps, type Task } from '../lib/task';

/** One person's ratings, in rising order of column. */
export interface Rater<Id = string | null> {
  /** Null for the owner. */
  peerId: Id;
  columns: Int32Array;
  stars: Float64Array;
  mean: number;
}

export type PeerRater = Rater<string>;

export interface RatingTable {
  /** Every movie that anyone has rated, by column. */
  movieIds: readonly string[];
  columnOf: Rows<number>;
  owner: Rater;
  peers: readonly PeerRater[];
  /** By column, for the movies that peers have rated, which come first. */
  raterCounts: Int32Array;
  starTotals: Float64Array;
}

type Ratings = Rows<{ stars: number }>;
type Numbering = Pick<RatingTable, 'movieIds' | 'columnOf'>;

export const tabulate = (data: Pick<Data, 'ratings' | 'peerRatings'>) =>
  tableOf(data.peerRatings)(data.ratings);

const tableOf = memoizeWeak((peerRatings: Rows<Ratings>) =>
  memoizeWeakTask(function* (own: Ratings): Task<RatingTable> {
    const crowd = yield* crowdOf(peerRatings);
    const numbering = yield* numberMovies([own], crowd);
    const owner = yield* raterOf(null, own, numbering);
    return { ...crowd, ...numbering, owner };
  }),
);

/** The peers' part is the large one, and outlasts many of the owner's ratings. */
const crowdOf = memoizeWeakTask(function* (peerRatings: Rows<Ratings>) {
  const held = Array.from(peerRatings)
    .filter(([, ratings]) => ratings.size > 0)
    .sort(([a], [b]) => (a < b ? -1 : 1));
  const numbering = yield* numberMovies(held.map(([, ratings]) => ratings));
  const raterCounts = new Int32Array(numbering.movieIds.length);
  const starTotals = new Float64Array(numbering.movieIds.length);
  const peers: PeerRater[] = [];
  for (const [peerId, ratings] of held) {
    const rater = yield* raterOf(peerId, ratings, numbering);
    peers.push(rater);
    addRatings(starTotals, rater, 1);
    rater.columns.forEach(column => raterCounts[column]!++);
  }
  return { ...numbering, peers, raterCounts, starTotals };
});

const BUCKETS = 1024;

/** Gives a column to each movie that has none yet. */
function* numberMovies(
  people: readonly Ratings[],
  before: Numbering = { movieIds: [], columnOf: new Map() },
): Task<Numbering> {
  const movieIds = before.movieIds.slice();
  const columnOf = copyOf(before.columnOf);
  // One sort of every id could not be paused. Many small ones can.
  const buckets = Array.from({ length: BUCKETS }, (): string[] => []);
  for (const ratings of people) {
    const unmet: string[] = [];
    ratings.forEach((_, id) => columnOf.has(id) || unmet.push(id));
    yield;
    yield* eachInSteps(unmet, id => {
      columnOf.set(id, -1);
      buckets[hashOf(id) % BUCKETS]!.push(id);
    });
  }
  yield* eachInSteps(
    buckets,
    ids => ids.sort().forEach(id => columnOf.set(id, movieIds.push(id) - 1)),
    32,
  );
  return { movieIds, columnOf };
}

function* raterOf<Id>(
  peerId: Id,
  ratings: Ratings,
  { columnOf }: Numbering,
): Task<Rater<Id>> {
  // Half stars ride in the low four bits, so that a plain sort orders both.
  const packed = new Int32Array(ratings.size);
  let count = 0;
  ratings.forEach((rating, id) => {
    packed[count++] = (columnOf.get(id)! << 4) | (rating.stars * 2);
  });
  yield;
  const { columns, stars, mean } = unpack(packed.sort());
  yield;
  return { peerId, columns, stars, mean };
}

function unpack(columns: Int32Array) {
  const stars = new Float64Array(columns.length);
  let total = 0;
  for (let at = 0, end = columns.length; at < end; at++) {
    total += stars[at] = (columns[at]! & 15) / 2;
    columns[at]! >>= 4;
  }
  return { columns, stars, mean: total / stars.length };
}

/** Adds someone's stars, times `weight`, to sums that are kept by column. */
export function addRatings(
  sums: Float64Array,
  { columns, stars }: Rater,
  weight: number,
) {
  for (let at = 0, end = columns.length; at < end; at++) {
    sums[columns[at]!]! += weight * stars[at]!;
  }
}

/** The stars that someone gave a movie, found by bisection. */
export function starsOf({ columns, stars }: Rater, column: number) {
  let low = 0;
  let high = columns.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (columns[middle]! < column) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return columns[low] === column ? stars[low] : undefined;
}
