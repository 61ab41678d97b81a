/**
 * A page is one stored value: a JSON array of the field names, then a tuple for
 * each row. A tuple may stop early, and its missing fields repeat the row above.
 */
import { parseJson } from '../lib/json';
import type { Row, RowKind } from './collections';

/** Small, because changing one row rewrites its whole page. */
export const FULL_PAGE_CHARS = 12_000;

/** Takes rows off the end of `unplaced` until the page is full. */
export function fillPage({ fields }: RowKind, unplaced: Row[]) {
  const rows: Row[] = [];
  let text = `[${JSON.stringify(fields)}`;
  let above: Row = {};
  while (text.length < FULL_PAGE_CHARS) {
    const row = unplaced.pop();
    if (!row) {
      break;
    }
    const tuple = fields.map(field => row[field]);
    while (
      tuple.length > 1 &&
      tuple[tuple.length - 1] === above[fields[tuple.length - 1]!]
    ) {
      tuple.pop();
    }
    text += `,${JSON.stringify(tuple)}`;
    rows.push(row);
    above = row;
  }
  return { rows, text: `${text}]` };
}

/** The rows that can be read, and whether that is all of them. */
export function readPage(kind: RowKind, text: string | null) {
  const lines = parseJson(text);
  const rows: Row[] = [];
  if (!Array.isArray(lines) || !Array.isArray(lines[0])) {
    return { rows, whole: false };
  }
  const fields: string[] = lines[0];
  // Parsing copies it, so one object serves every row and supplies the repeats.
  let values: Row = {};
  for (let line = 1; line < lines.length; line++) {
    const tuple: unknown = lines[line];
    if (Array.isArray(tuple) && tuple.length > 0) {
      for (let at = 0; at < tuple.length; at++) {
        values[fields[at]!] = tuple[at];
      }
      const row = kind.parse(values);
      if (row) {
        rows.push(row);
      }
    } else {
      // Repeats must not reach past a lost row: a private rating could turn shared.
      values = {};
    }
  }
  return { rows, whole: rows.length === lines.length - 1 };
}
