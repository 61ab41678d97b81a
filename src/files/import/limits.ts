import { formatCount } from '../../lib/text';
import { FileError } from '../fileError';

export const MB = 1_000_000;

/** Each is checked before the memory that it guards is taken. */
export const IMPORT_LIMITS = {
  fileBytes: 50 * MB,
  unzippedBytes: 100 * MB,
  zipEntries: 2000,
  rows: 100_000,
  /** Excel can save all of its 1,048,576 rows, empty or not. */
  lines: 1_100_000,
  rowChars: 250_000,
  columns: 200,
  cells: 10_000_000,
  jsonValues: 5_000_000,
};

export function checkBytes(bytes: number, limit: number, what = 'This file') {
  if (bytes > limit) {
    throw new FileError(
      `${what} is ${formatCount(Math.ceil(bytes / MB))} MB, and the limit is ${limit / MB} MB. Check that it is the right file, or split it.`,
    );
  }
}

export function checkCount(count: number, limit: number, things: string) {
  if (count > limit) {
    throw new FileError(
      `This file has more than ${formatCount(limit)} ${things}, which is the limit. Check that it is the right file, or split it.`,
    );
  }
}

export const checkRowCount = (rows: number) =>
  checkCount(rows, IMPORT_LIMITS.rows, 'rows');
