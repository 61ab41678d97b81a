import { formatCount } from '../../../lib/text';
import { MAX_NOTE_CHARS } from '../../../model/library';

/** Control characters other than tabs and line breaks, and direction overrides. */
// eslint-disable-next-line no-control-regex
const UNSAFE = /[\0-\x08\x0b-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]/g;

/** A review as its author spaced it, with a remark if it had to be cut. */
export const readNote = (cell = '') => ({
  note: cell && cell.slice(0, MAX_NOTE_CHARS).replace(UNSAFE, '').trim(),
  remark:
    cell.length > MAX_NOTE_CHARS
      ? `Its note is cut to ${formatCount(MAX_NOTE_CHARS)} characters.`
      : undefined,
});
