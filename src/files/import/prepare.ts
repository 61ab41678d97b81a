import type { OwnData } from '../../model/data';
import type { Movie } from '../../model/movie';
import { copyOf, type Rows } from '../../lib/rows';
import { eachInSteps, type Task } from '../../lib/task';
import { isImdbId } from '../../movies/movieId';
import { joinOwnMovies } from '../../library/normalize';
import type { FileRow } from './fileRow';
import type { Match } from './match';
import { matchRows } from './matchRows';

export interface Prepared {
  /** The phone's data, once it knows the movies that the file has IMDb ids for. */
  base: OwnData;
  matches: Match[];
}

/**
 * Matches a file against the phone. The file's IMDb ids are taken in first,
 * because one may name a movie that the owner rated under a derived id, and the
 * row must then be weighed against that rating.
 */
export function* prepare(
  rows: FileRow[],
  data: OwnData,
  catalogue: Rows<Movie>,
  now: number,
): Task<Prepared> {
  const movies = copyOf(data.movies);
  yield* eachInSteps(rows, ({ movie, flaw, caution, garbled }) => {
    const sound = !flaw && !caution && !garbled && movie.title !== '';
    if (
      sound &&
      !movies.has(movie.id) &&
      !catalogue.has(movie.id) &&
      isImdbId(movie.id)
    ) {
      movies.set(movie.id, movie);
    }
  });
  const base =
    movies.size > data.movies.size
      ? yield* joinOwnMovies({ ...data, movies }, catalogue, now)
      : data;
  return { base, matches: yield* matchRows(rows, base, catalogue) };
}
