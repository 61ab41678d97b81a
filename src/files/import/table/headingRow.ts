/** Where a CSV's table starts, and what separates its cells. */
import { countBy, maxBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import Papa from 'papaparse';
import { mapInSteps, type Task } from '../../../lib/task';
import { IMPORT_LIMITS } from '../limits';
import { countHeadings } from './columns';
import { kindOfValue } from './table';

const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_SEARCHED = 31;
const CHARS_SEARCHED = 64 * 1024;

const filled = (row: string[]) => row.filter(cell => cell.trim());

const countValues = (row: string[]) =>
  filled(row).filter(cell => kindOfValue(cell.trim()) !== 'text').length;

/** A word that recurs down its column, as "movie" does, is a value and no heading. */
function scoreOf(row: string[], rows: string[][]) {
  if (countHeadings(row) === 0) {
    return 0;
  }
  const others = rows.filter(other => !isEqual(other, row));
  const isRare = (cell: string, at: number) =>
    others.filter(other => other[at] === cell).length <
    Math.min(2, others.length || 1);
  return Math.max(0, countHeadings(row.filter(isRare)) - countValues(row));
}

function trySplitting(opening: string, delimiter: string) {
  const rows = Papa.parse<string[]>(opening, {
    delimiter,
    newline: '\n',
    preview: ROWS_SEARCHED,
  }).data.map(row => row.slice(0, IMPORT_LIMITS.columns));
  const widths = rows.flatMap(row =>
    filled(row).length > 0 ? row.length : [],
  );
  const counts = countBy(widths, width => width);
  const width = maxBy(widths, one => counts[one]! + one / 1000) ?? 1;

  // A title above a table is one cell, even if it reads "Movies".
  const mayHead = (row: string[]) => filled(row).length >= Math.min(2, width);
  const scores = rows.map(row => (mayHead(row) ? scoreOf(row, rows) : 0));
  const score = Math.max(0, ...scores);
  const first = rows.findIndex(mayHead);
  const looksLikeHeadings = (row = rows[first] ?? []) =>
    width > 1 && countValues(row) * 4 < filled(row).length;
  return {
    delimiter,
    rows,
    width,
    at: score > 0 ? scores.indexOf(score) : looksLikeHeadings() ? first : -1,
    // Known headings count most, then rows of one width.
    merit:
      (score > 1 ? score * 100 : 0) +
      (width > 1 ? counts[width]! + width / 1000 : 0),
  };
}

/** `at` is the heading row's place among the first `rows`, or -1 if there is none. */
export function* findHeadingRow(
  text: string,
): Task<{ delimiter: string; rows: string[][]; width: number; at: number }> {
  const opening = text.slice(0, CHARS_SEARCHED);
  const tries = yield* mapInSteps(
    DELIMITERS.filter((mark, at) => at === 0 || opening.includes(mark)),
    delimiter => trySplitting(opening, delimiter),
    1,
  );
  return maxBy(tries, ({ merit }) => merit)!;
}
