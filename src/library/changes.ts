/** What the owner can do to their library, each as a pure change of the data. */
import type { OwnData } from '../model/data';
import type {
  HiddenMovie,
  Movie,
  MyRating,
  WatchlistItem,
} from '../model/schemas';
import { copyOf, withoutRow, withRow } from '../lib/rows';
import { partialMovie } from '../movies/movie';

type Change = Partial<OwnData>;

/** Later than any version a peer can hold, even if the clock has gone back. */
export const nextUpdatedAt = (
  { profile }: Pick<OwnData, 'profile'>,
  now: number,
  previous?: MyRating,
) => Math.max(now, profile.lastUpdatedAt + 1, (previous?.updatedAt ?? 0) + 1);

/** Saves the movie's facts, so the library opens without the movie source. */
const keepMovie = ({ movies }: OwnData, movie: Movie): Change =>
  movies.has(movie.id)
    ? {}
    : { movies: withRow(movies, movie.id, partialMovie(movie)) };

export function rate(
  data: OwnData,
  movie: Movie,
  stars: number,
  now: number,
  shareIfNew = data.profile.defaultShare,
): Change {
  const previous = data.ratings.get(movie.id);
  if (previous?.stars === stars) {
    return {};
  }
  const updatedAt = nextUpdatedAt(data, now, previous);
  return {
    ...keepMovie(data, movie),
    profile: { ...data.profile, lastUpdatedAt: updatedAt },
    hidden: withoutRow(data.hidden, movie.id),
    ratings: withRow(data.ratings, movie.id, {
      movieId: movie.id,
      stars,
      ratedAt: now,
      updatedAt,
      shared: previous?.shared ?? shareIfNew,
    }),
  };
}

export function setShared(
  data: OwnData,
  movieIds: readonly string[],
  shared: boolean,
): Change {
  const ratings = copyOf(data.ratings);
  movieIds.forEach(id => {
    const rating = ratings.get(id);
    if (rating && rating.shared !== shared) {
      ratings.set(id, { ...rating, shared });
    }
  });
  return { ratings };
}

export const deleteRating = (
  { ratings }: OwnData,
  movieId: string,
): Change => ({
  ratings: withoutRow(ratings, movieId),
});

/** Undoes a deletion, unless the movie has been rated again since. */
export const restoreRating = (
  { ratings }: OwnData,
  rating: MyRating,
): Change =>
  ratings.has(rating.movieId)
    ? {}
    : { ratings: withRow(ratings, rating.movieId, rating) };

export const addToWatchlist = (
  data: OwnData,
  movie: Movie,
  addedAt: WatchlistItem['addedAt'],
): Change =>
  data.watchlist.has(movie.id)
    ? {}
    : {
        ...keepMovie(data, movie),
        watchlist: withRow(data.watchlist, movie.id, {
          movieId: movie.id,
          addedAt,
        }),
      };

export const removeFromWatchlist = (
  { watchlist }: OwnData,
  movieId: string,
): Change => ({ watchlist: withoutRow(watchlist, movieId) });

export const hide = (
  data: OwnData,
  movie: Movie,
  reason: HiddenMovie['reason'],
  hiddenAt: number,
): Change => ({
  ...keepMovie(data, movie),
  hidden: withRow(data.hidden, movie.id, {
    movieId: movie.id,
    hiddenAt,
    reason,
  }),
});

export const unhide = ({ hidden }: OwnData, movieId: string): Change => ({
  hidden: withoutRow(hidden, movieId),
});
