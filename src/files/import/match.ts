/** Which movie some rows are about, and how sure that is. */
import { uniqBy } from 'es-toolkit/array';
import type { Movie } from '../../model/movie';
import type { FileRow } from './fileRow';

export interface Guess {
  /** While there is a doubt, this is what "add as written" would import. */
  movie: Movie;
  /** What the owner is offered. Empty if the guess is certain. */
  options: Movie[];
  /** Why nothing is imported until the owner picks. */
  doubt?: string;
  /** How a match that is not exact was made. */
  note?: string;
}

export interface Match extends Guess {
  /** All the file's rows of one key. */
  rows: FileRow[];
  /** The one with the latest rating, or else the first. */
  row: FileRow;
}

export const certain = (movie: Movie): Guess => ({ movie, options: [] });

export const doubtful = (
  doubt: string,
  candidates: Movie[],
  written: Movie,
): Guess => ({
  movie: written,
  options: uniqBy(candidates.concat(written), ({ id }) => id),
  doubt,
});
