/** Which movie a row is about, and how sure that is. */
import { uniqBy } from 'es-toolkit/array';
import type { Movie } from '../../model/movie';
import type { FileRow } from './fileRow';

export interface Match {
  row: FileRow;
  /** While there is a doubt, this is what "keep as written" would import. */
  movie: Movie;
  /** What the owner can pick from. Empty if the match is certain. */
  options: Movie[];
  /** Why nothing is imported until the owner picks. */
  doubt?: string;
  /** How a match that is not exact was made. */
  note?: string;
}

export const certain = (row: FileRow, movie: Movie): Match => ({
  row,
  movie,
  options: [],
});

export const likely = (row: FileRow, movie: Movie, note: string): Match => ({
  row,
  movie,
  options: [movie, row.movie],
  note,
});

export const doubtful = (
  row: FileRow,
  doubt: string,
  candidates: Movie[],
  movie = row.movie,
): Match => ({
  row,
  movie,
  options: uniqBy(candidates.concat(movie), ({ id }) => id),
  doubt,
});

export const sentences = (...some: (string | undefined)[]) =>
  some.filter(Boolean).join(' ');
