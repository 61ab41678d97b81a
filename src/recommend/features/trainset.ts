import { memoizeWeakTask } from '../../lib/memoize';
import { hashOf } from '../../lib/random';
import { listOf, type Rows } from '../../lib/rows';
import { eachInSteps, type Task } from '../../lib/task';
import type { Movie } from '../../model/movie';
import { createResolver } from '../../movies/resolver';
import type { Sources } from '../inputs';
import {
  catalogueItems,
  encodeItems,
  type CatalogueItems,
  type Items,
} from './items';
import { addRatings, raterOf, type PeerRater, type Rater } from './raters';

/** What the peers' ratings give. It is large, and outlasts many of the owner's ratings. */
export interface Crowd {
  peers: readonly PeerRater[];
  /** By item. These two may end before the owner's own items. */
  raterCounts: Int32Array;
  starTotals: Float64Array;
}

/** The catalogue's items, then those only peers know, then those only the owner does. */
export interface Trainset extends Items, Crowd {
  catalogue: CatalogueItems;
  owner: Rater;
  itemOf(movieId: string): number | undefined;
}

/** The peers' mean stars. NaN if none has rated it. */
export const peerAverage = ({ starTotals, raterCounts }: Crowd, item: number) =>
  starTotals[item]! / raterCounts[item]!;

/** The same object for as long as its sources stay the same, so it can key a cache. */
export const trainsetOf = (sources: Sources) =>
  build(
    sources.ratings,
    sources.catalogue,
    sources.peerRatings,
    sources.movies,
    sources.peerMovies,
  );

const build = memoizeWeakTask(function* (
  ratings: Sources['ratings'],
  listed: Sources['catalogue'],
  peerRatings: Sources['peerRatings'],
  movies: Sources['movies'],
  peerMovies: Sources['peerMovies'],
): Task<Trainset> {
  const catalogue = yield* catalogueItems(listed);
  const { crowd, numbering } = yield* crowdOf(peerRatings, catalogue);
  const { itemOf, addedIds } = yield* numberItems([ratings, movies], numbering);

  // Stored ratings are already under their movies' own ids, so no alias applies.
  const { get } = createResolver(listed, {
    movies,
    peerMovies,
    movieAliases: new Map(),
  });
  const added: Movie[] = [];
  yield* eachInSteps(addedIds, id => added.push(get(id)));
  return {
    ...(yield* extended(catalogue, added)),
    ...crowd,
    catalogue,
    itemOf,
    owner: yield* raterOf(null, ratings, itemOf),
  };
});

const lastExtension = new WeakMap<Items, { added: Movie[]; items: Items }>();

/** A new rating seldom adds a movie, so the last features are usually still right. */
function* extended(catalogue: Items, added: Movie[]): Task<Items> {
  const last = lastExtension.get(catalogue);
  const items =
    last?.added.length === added.length &&
    last.added.every((movie, at) => movie === added[at])
      ? last.items
      : yield* encodeItems(added, catalogue);
  lastExtension.set(catalogue, { added, items });
  return items;
}

const crowdOf = memoizeWeakTask(function* (
  peerRatings: Sources['peerRatings'],
  { itemIds }: CatalogueItems,
) {
  const numbering = yield* numberItems(listOf(peerRatings), {
    itemOf: id => itemIds.get(id),
    addedIds: [],
    count: itemIds.size,
  });
  const raterCounts = new Int32Array(numbering.count);
  const starTotals = new Float64Array(numbering.count);
  const peers: PeerRater[] = [];
  for (const peerId of Array.from(peerRatings.keys()).sort()) {
    const theirs = peerRatings.get(peerId)!;
    if (theirs.size > 0) {
      const peer = yield* raterOf(peerId, theirs, numbering.itemOf);
      peers.push(peer);
      addRatings(starTotals, peer, 1);
      peer.items.forEach(item => raterCounts[item]!++);
    }
  }
  return { numbering, crowd: { peers, raterCounts, starTotals } };
});

interface Numbering extends Pick<Trainset, 'itemOf'> {
  /** The ids that follow the catalogue's. */
  addedIds: string[];
  count: number;
}

const BUCKETS = 256;

/**
 * Gives an item to each movie that has none yet. Their order depends only on
 * their ids, because training depends on order, and a Map's changes at a restart.
 */
function* numberItems(
  collections: readonly Rows<unknown>[],
  before: Numbering,
): Task<Numbering> {
  const added = new Map<string, number>();
  const itemOf = (id: string) => before.itemOf(id) ?? added.get(id);
  // One sort of every id could not be paused. Many small ones can.
  const buckets = Array.from({ length: BUCKETS }, (): string[] => []);
  for (const rows of collections) {
    const unmet: string[] = [];
    rows.forEach((_, id) => itemOf(id) === undefined && unmet.push(id));
    yield;
    yield* eachInSteps(unmet, id => {
      added.set(id, -1);
      buckets[hashOf(id) % BUCKETS]!.push(id);
    });
  }
  const addedIds = before.addedIds.slice();
  let { count } = before;
  const number = (id: string) => added.set(id, count++) && addedIds.push(id);
  yield* eachInSteps(buckets, ids => ids.sort().forEach(number), 8);
  return { itemOf, addedIds, count };
}
