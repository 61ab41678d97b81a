import type { Movie } from '../../../model/movie';
import { isMovieYear, MOVIE_LIMITS, partialMovie } from '../../../movies/movie';
import { deriveId, idAgreeingWithName } from '../../../movies/movieId';
import type { RawRow } from '../fileRow';
import { sendableText } from './text';

/** Spreadsheets group digits and add decimals: "1,999", "1999.0". */
export const plainNumber = (cell: string) =>
  /\D/.test(cell)
    ? cell.replace(/[.,]00?$/, '').replace(/(\d)[\s,.'’](?=\d{3}\b)/g, '$1')
    : cell;

function readYear(cell: string) {
  const year = Number(
    cell.length === 4 ? cell : /\b\d{4}\b/.exec(plainNumber(cell)),
  );
  return isMovieYear(year) ? year : null;
}

/** From an id, a link, or a number that has lost its `tt` and leading zeros. */
function readImdbId(cell: string): string | null {
  const [, digits] =
    /\btt(\d{1,10})\b/i.exec(cell) ??
    /^(\d{1,10})$/.exec(plainNumber(cell)) ??
    [];
  const number = Number(digits);
  return number > 0 ? `tt${String(number).padStart(7, '0')}` : null;
}

/** Undecodable bytes, UTF-8 saved again as Windows-1252, or letters replaced by "?". */
const GARBLED = /\ufffd|Ã[\u0080-\u00bf]|â€|^\?\?|[A-Za-z]\?[a-z]/;

export const isGarbled = (text: string) => text !== '' && GARBLED.test(text);

const ifIntact = (text = '') => (isGarbled(text) ? '' : sendableText(text));

/** An id of Foyer's own counts only while it agrees with the title and year beside it. */
function idOf({ imdbId, foyerId }: RawRow, title: string, year: number | null) {
  const id = foyerId?.slice(0, MOVIE_LIMITS.idChars);
  return (
    (imdbId && readImdbId(imdbId)) ||
    (id && id === idAgreeingWithName({ id, title, year })
      ? id
      : deriveId(title, year))
  );
}

export function readMovie(raw: RawRow, genres: string[]): Movie {
  const written = raw.title || raw.originalTitle || '';
  const dated = written.endsWith(')')
    ? /^(.+)\((\d{4})\)$/.exec(written)
    : null;
  const year = readYear(raw.year) ?? readYear(dated?.[2] ?? '');
  const title = sendableText(
    dated && Number(dated[2]) === year ? dated[1]! : written,
  );
  const originalTitle = ifIntact(raw.originalTitle);
  return partialMovie({
    id: idOf(raw, title, year),
    title,
    year,
    genres,
    director: ifIntact(raw.director),
    originalTitle:
      originalTitle && originalTitle !== title ? originalTitle : null,
  });
}
