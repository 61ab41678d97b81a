import { formatCount } from '../../lib/text';
import { FileError } from '../fileError';

export const MB = 1_000_000;

export const IMPORT_LIMITS = {
  fileBytes: 50 * MB,
  unzippedBytes: 100 * MB,
  rows: 100_000,
};

export function checkBytes(bytes: number, limit: number, what = 'This file') {
  if (bytes > limit) {
    throw new FileError(
      `${what} is ${formatCount(Math.ceil(bytes / MB))} MB, and the limit is ${limit / MB} MB. Check that it is the right file, or split it.`,
    );
  }
}

export function checkRowCount(rows: number) {
  if (rows > IMPORT_LIMITS.rows) {
    throw new FileError(
      `This file has more than ${formatCount(IMPORT_LIMITS.rows)} rows, which is the limit. Split it and import each part.`,
    );
  }
}
