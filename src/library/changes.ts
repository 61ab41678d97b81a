/** Changes to the owner's lists, other than the ratings. */
import type { Moment } from '../lib/dates';
import { withoutRow, withRow } from '../lib/rows';
import type { OwnData } from '../model/data';
import { seenMark } from '../model/library';
import type { Movie } from '../model/movie';
import { partialMovie } from '../movies/movie';
import { seenMovies } from './diary';

type Change = Partial<OwnData>;

/** Saves the movie's facts, so the library opens without the movie source. */
export const saveMovie = ({ movies }: OwnData, movie: Movie): Change =>
  movies.has(movie.id)
    ? {}
    : { movies: withRow(movies, movie.id, partialMovie(movie)) };

export const addToWatchlist = (
  data: OwnData,
  movie: Movie,
  addedAt: Moment,
): Change =>
  data.watchlist.has(movie.id)
    ? {}
    : {
        ...saveMovie(data, movie),
        watchlist: withRow(data.watchlist, movie.id, {
          movieId: movie.id,
          addedAt,
        }),
      };

export const removeFromWatchlist = (data: OwnData, movie: Movie): Change => ({
  watchlist: withoutRow(data.watchlist, movie.id),
});

export const hide = (
  data: OwnData,
  movie: Movie,
  hiddenAt: number,
): Change => ({
  ...saveMovie(data, movie),
  hidden: withRow(data.hidden, movie.id, { movieId: movie.id, hiddenAt }),
});

export const unhide = (data: OwnData, movie: Movie): Change => ({
  hidden: withoutRow(data.hidden, movie.id),
});

export function markSeen(data: OwnData, movie: Movie): Change {
  const mark = seenMark(movie.id);
  return seenMovies(data.diary).has(movie.id)
    ? {}
    : { ...saveMovie(data, movie), diary: withRow(data.diary, mark.id, mark) };
}
