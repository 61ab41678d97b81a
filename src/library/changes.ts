/** What the owner can do with one movie. */
import { dayOf, type Moment } from '../lib/dates';
import { rowsWhere, withoutRow, withRow } from '../lib/rows';
import type { Task } from '../lib/task';
import type { OwnData } from '../model/data';
import { seenMark, type Viewing } from '../model/library';
import type { Movie } from '../model/movie';
import { partialMovie } from '../movies/movie';
import { isSeenMark, seenMovies, viewingsOf, wasSeenBefore } from './diary';
import { editRatings } from './editRatings';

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

/** `shareIfNew` is the owner's choice for this movie, where they made one. */
export function* rate(
  data: OwnData,
  movie: Movie,
  { stars, shareIfNew }: { stars: number; shareIfNew?: boolean },
  now: number,
): Task<Change> {
  const sharing = !data.ratings.has(movie.id) && {
    shared: shareIfNew ?? data.profile.defaultShare,
    ownersChoice: shareIfNew !== undefined,
  };
  const edit = { movieId: movie.id, stars, ratedAt: now, ...sharing };
  const saved = { ...data, ...saveMovie(data, movie), ...unhide(data, movie) };
  return { ...saved, ...(yield* editRatings(saved, [edit], now)) };
}

export const deleteRating = (data: OwnData, { id }: Movie, now: number) =>
  editRatings(data, [{ movieId: id, remove: 'deleted' }], now);

/** With the owner's rating and viewings of it. Peers' ratings stay. */
export function* deleteMovie(
  data: OwnData,
  movie: Movie,
  now: number,
): Task<Change> {
  return {
    ...(yield* deleteRating(data, movie, now)),
    ...removeFromWatchlist(data, movie),
    ...unhide(data, movie),
    diary: rowsWhere(data.diary, ({ movieId }) => movieId !== movie.id),
    movies: withoutRow(data.movies, movie.id),
  };
}

export function saveViewing(
  data: OwnData,
  movie: Movie,
  typed: Viewing,
): Change {
  const viewing = { ...typed, movieId: movie.id, note: typed.note.trim() };
  const isSecondMark =
    isSeenMark(viewing) &&
    viewingsOf(data.diary, movie.id).some(
      other => other.id !== viewing.id && isSeenMark(other),
    );
  return {
    ...saveMovie(data, movie),
    diary: withRow(data.diary, viewing.id, isSecondMark ? undefined : viewing),
  };
}

export const markSeen = (data: OwnData, movie: Movie): Change =>
  seenMovies(data.diary).has(movie.id)
    ? {}
    : saveViewing(data, movie, seenMark(movie.id));

export function logToday(data: OwnData, movie: Movie, now: number): Change {
  const watchedOn = dayOf(now);
  const earlier = viewingsOf(data.diary, movie.id);
  const rewatch = wasSeenBefore(earlier, watchedOn);
  return earlier.some(viewing => viewing.watchedOn === watchedOn)
    ? {}
    : saveViewing(data, movie, { ...seenMark(movie.id), watchedOn, rewatch });
}
