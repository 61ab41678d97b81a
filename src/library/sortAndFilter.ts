/** Ordering and summing up the owner's lists. */
import { difference } from 'es-toolkit/array';
import { instantOf } from '../lib/dates';
import type { MyRating, WatchlistItem } from '../model/library';
import type { Movie } from '../model/movie';
import { STAR_STEPS } from '../model/values';
import { memoizeWeak } from '../lib/memoize';
import { changedKeys, listOf, type Rows } from '../lib/rows';
import { titleKey } from '../movies/movieId';
import { changedMovies, type MovieResolver } from '../movies/resolver';

export interface Order<Row> {
  label: string;
  /** Lower comes first. */
  rank(row: Row, movie: Movie): number | string;
}

export interface Entry<Row> {
  row: Row;
  movie: Movie;
  rank: number | string;
}

export const keyOfEntry = ({ movie }: Entry<unknown>) => movie.id;

const sortTitle = memoizeWeak((movie: Movie) =>
  titleKey(movie.title.replace(/^(the|an?) /i, '')),
);

export const byMovie: Record<'title' | 'newest' | 'oldest', Order<unknown>> = {
  title: { label: 'Title', rank: (_, movie) => sortTitle(movie) },
  newest: { label: 'Newest movie', rank: (_, movie) => -(movie.year ?? 0) },
  oldest: { label: 'Oldest movie', rank: (_, movie) => movie.year ?? Infinity },
};

export const byStars: Record<'best' | 'worst', Order<{ stars: number }>> = {
  best: { label: 'Most stars', rank: rating => -rating.stars },
  worst: { label: 'Fewest stars', rank: rating => rating.stars },
};

export const libraryOrders = {
  recent: {
    label: 'Recently rated',
    rank: rating => -instantOf(rating.ratedAt ?? 0),
  },
  ...byStars,
  ...byMovie,
} satisfies Record<string, Order<MyRating>>;

export const watchlistOrders = {
  recent: { label: 'Recently added', rank: item => -instantOf(item.addedAt) },
  ...byMovie,
} satisfies Record<string, Order<WatchlistItem>>;

interface Listed {
  movieId: string;
}

function compare(a: Entry<Listed>, b: Entry<Listed>) {
  if (a.rank !== b.rank) {
    return a.rank < b.rank ? -1 : 1;
  }
  const by = a.movie.title === b.movie.title ? 'id' : 'title';
  return a.movie[by] < b.movie[by] ? -1 : 1;
}

/** Up to this many changes are worked into the last sorted list. More, and it is sorted afresh. */
const FEW = 8;

interface Sorted<Row> {
  rows: Rows<Row>;
  movies: MovieResolver;
  entries: readonly Entry<Row>[];
}
const lastSorted = new WeakMap<object, Sorted<Listed>>();

/** The rows in order, each with its movie. */
export function sortedEntries<Row extends Listed>(
  rows: Rows<Row>,
  movies: MovieResolver,
  order: Order<Row>,
) {
  function entryOf(row: Row): Entry<Row> {
    const movie = movies.get(row.movieId);
    return { row, movie, rank: order.rank(row, movie) };
  }

  function updatedFrom(last: Sorted<Row>) {
    const keys = changedKeys(last.rows, rows);
    const movieIds = changedMovies(last.movies, movies);
    if (keys.length + movieIds.length > FEW) {
      return undefined;
    }
    const gone = keys.flatMap(key => last.rows.get(key) ?? []);
    const unplaced = keys.flatMap(key => rows.get(key) ?? []);
    const outdated = difference(movieIds, keys).concat(
      gone.map(row => row.movieId),
    );
    function stays({ row }: Entry<Row>) {
      const isOutdated = outdated.includes(row.movieId);
      if (isOutdated && !gone.includes(row)) {
        unplaced.push(row);
      }
      return !isOutdated;
    }
    const entries =
      outdated.length > 0 ? last.entries.filter(stays) : last.entries.slice();
    unplaced.map(entryOf).forEach(entry => {
      const at = entries.findIndex(other => compare(entry, other) < 0);
      entries.splice(at < 0 ? entries.length : at, 0, entry);
    });
    return entries;
  }

  const last = lastSorted.get(order) as Sorted<Row> | undefined;
  const entries =
    (last && updatedFrom(last)) || listOf(rows).map(entryOf).sort(compare);
  lastSorted.set(order, { rows, movies, entries });
  return entries;
}

/** How many ratings have each number of stars, and their mean. */
export function summarize(ratings: readonly { stars: number }[]) {
  const counts = STAR_STEPS.map(() => 0);
  let sum = 0;
  ratings.forEach(({ stars }) => {
    counts[stars * 2 - 1]!++;
    sum += stars;
  });
  return { counts, mean: sum / ratings.length };
}
