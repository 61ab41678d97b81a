/** Narrowing and ordering the owner's lists. */
import { instantOf } from '../lib/dates';
import type { MyRating, WatchlistItem } from '../model/library';
import type { Movie } from '../model/movie';
import { STAR_STEPS } from '../model/values';
import { memoizeWeak } from '../lib/memoize';
import type { Rows } from '../lib/rows';
import { titleKey } from '../movies/movieId';
import type { MovieResolver } from '../movies/resolver';
import { movieFilter } from '../movies/search/filterMovies';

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
const ratedInstant = memoizeWeak((rating: MyRating) =>
  instantOf(rating.ratedAt ?? 0),
);

const byMovie: Record<'title' | 'newest' | 'oldest', Order<unknown>> = {
  title: { label: 'Title', rank: (_, movie) => sortTitle(movie) },
  newest: { label: 'Newest movie', rank: (_, movie) => -(movie.year ?? 0) },
  oldest: { label: 'Oldest movie', rank: (_, movie) => movie.year ?? Infinity },
};

export const libraryOrders = {
  recent: { label: 'Recently rated', rank: rating => -ratedInstant(rating) },
  best: { label: 'Most stars', rank: rating => -rating.stars },
  worst: { label: 'Fewest stars', rank: rating => rating.stars },
  ...byMovie,
} satisfies Record<string, Order<MyRating>>;

export const watchlistOrders = {
  recent: { label: 'Recently added', rank: item => -instantOf(item.addedAt) },
  ...byMovie,
} satisfies Record<string, Order<WatchlistItem>>;

/** The rows that a search for `query` finds, each with its movie. */
export function sortAndFilter<Row extends { movieId: string }>(
  rows: Rows<Row>,
  movies: MovieResolver,
  query: string,
  order: Order<Row>,
) {
  const isWanted = movieFilter(rows, movies, query);
  const entries: Entry<Row>[] = [];
  rows.forEach(row => {
    const movie = movies.get(row.movieId);
    if (isWanted(movie)) {
      entries.push({ row, movie, rank: order.rank(row, movie) });
    }
  });
  return entries.sort((a, b) =>
    (a.rank === b.rank ? a.movie.title < b.movie.title : a.rank < b.rank)
      ? -1
      : 1,
  );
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
