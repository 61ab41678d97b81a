/** Text from a file, made safe to show, to store and to send to a peer. */
import { cleanText, formatCount } from '../../../lib/text';
import { MAX_NOTE_CHARS } from '../../../model/library';
import { MOVIE_LIMITS } from '../../../movies/movie';

export const sendableText = (text: string, limit = MOVIE_LIMITS.titleChars) =>
  text && cleanText(text.trim().slice(0, limit));

export const sendableGenres = (genres: string[]) =>
  genres
    .map(genre => sendableText(genre, MOVIE_LIMITS.genreChars))
    .filter(Boolean)
    .slice(0, MOVIE_LIMITS.genres);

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
