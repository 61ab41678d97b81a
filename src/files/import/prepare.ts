import { dayOf, formatDay } from '../../lib/dates';
import { copyOf, listOf, rowsWhere, type Rows } from '../../lib/rows';
import { eachInSteps, type Task } from '../../lib/task';
import { joinOwnMovies } from '../../library/normalize';
import type { OwnData } from '../../model/data';
import type { Movie } from '../../model/movie';
import { partialMovie } from '../../movies/movie';
import { isImdbId } from '../../movies/movieId';
import type { FileRow } from './fileRow';
import type { Match } from './match';
import { matchRows } from './matchRows';

export interface Prepared {
  /** The phone's data, once the file's ids have been joined to its movies. */
  base: OwnData;
  catalogue: Rows<Movie>;
  matches: Match[];
  flawed: FileRow[];
}

/** An id in the file may name a movie that the owner rated under a derived one. */
function* withIdsJoined(
  rows: FileRow[],
  data: OwnData,
  catalogue: Rows<Movie>,
  now: number,
): Task<OwnData> {
  const movies = copyOf(data.movies);
  yield* eachInSteps(rows, ({ movie, caution, garbled, hasFoyerId }) => {
    const isNew = !movies.has(movie.id) && !catalogue.has(movie.id);
    if (isNew && !caution && !garbled && (hasFoyerId || isImdbId(movie.id))) {
      movies.set(movie.id, movie);
    }
  });
  if (movies.size === data.movies.size) {
    return data;
  }
  const joined = yield* joinOwnMovies({ ...data, movies }, catalogue, now);
  // The file's other movies are saved only once they are imported.
  const joinedTo = new Set(
    listOf(joined.movieAliases).map(alias => alias.movieId),
  );
  const isOwn = ({ id }: Movie) =>
    data.movies.has(id) || (joinedTo.has(id) && !catalogue.has(id));
  return { ...joined, movies: rowsWhere(joined.movies, isOwn) };
}

/** A club's sheet dates its coming screenings too. */
const withoutFutureViewing = (row: FileRow): FileRow => ({
  ...row,
  ...(row.stars === null && { list: 'watchlist', note: '' }),
  watchedOn: null,
  remark: `Its date, ${formatDay(row.watchedOn!)}, is still to come, so it is not in your diary.`,
});

/** Matches a file against the phone. */
export function* prepare(
  rows: FileRow[],
  data: OwnData,
  catalogue: Rows<Movie>,
  now: number,
): Task<Prepared> {
  function withTitle(row: FileRow): FileRow {
    const known = catalogue.get(row.movie.id) ?? data.movies.get(row.movie.id);
    return known
      ? { ...row, movie: partialMovie(known) }
      : { ...row, flaw: row.flaw ?? 'It has no title.' };
  }
  const today = dayOf(now);
  const flawed: FileRow[] = [];
  const sound: FileRow[] = [];
  yield* eachInSteps(rows, read => {
    const row = read.movie.title ? read : withTitle(read);
    const isToCome = (row.watchedOn ?? '') > today;
    (row.flaw ? flawed : sound).push(
      isToCome ? withoutFutureViewing(row) : row,
    );
  });
  const base = yield* withIdsJoined(sound, data, catalogue, now);
  return {
    base,
    catalogue,
    flawed,
    matches: yield* matchRows(sound, base, catalogue),
  };
}
