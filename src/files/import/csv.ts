import { maxBy } from 'es-toolkit/array';
import Papa from 'papaparse';
import { formatCount } from '../../lib/text';
import { type Task, mapInSteps, scaleProgress } from '../../lib/task';
import { headerScore } from './columns';
import { checkRowCount } from './limits';
import { FileError } from '../fileError';

export interface Table {
  header: string[];
  /** The rows under the header, without empty ones or repeats of the header. */
  rows: string[][];
}

export const DELIMITERS = [',', ';', '\t', '|'];
/** Blank, or the fence round a table that was pasted from a chat. */
const FILLER = /^\s*(```\w*)?$/;
const CHARS_A_CHUNK = 16 * 1024;
const MAX_ROW_CHARS = 1_000_000;
export const ROWS_ABOVE_HEADER = 30;

/** The header is the early row, split the way, that names the most columns. */
function* findHeader(
  text: string,
): Task<{ delimiter: string; at: number; header: string[] }> {
  const opening = text.slice(0, 4 * CHARS_A_CHUNK);
  const candidates = [];
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(opening, {
      delimiter,
      newline: '\n',
      preview: ROWS_ABOVE_HEADER + 1,
    });
    for (const [at, header] of data.entries()) {
      candidates.push({ delimiter, at, header, score: headerScore(header) });
      yield;
    }
  }
  const best = maxBy(candidates, ({ score }) => score);
  if (!best?.score) {
    throw new FileError(
      'No column of titles was found in this file. A spreadsheet needs a row of headings, such as Title, Year and Rating, and to be saved as CSV.',
    );
  }
  return best;
}

/** Papa Parse's chunks, one for each turn of a loop. */
function* chunksOf(text: string, delimiter: string) {
  const ready: [Papa.ParseResult<string[]>, Papa.Parser][] = [];
  // Its types offer chunks for files only, though it streams strings alike.
  const streaming: object = {
    chunkSize: CHARS_A_CHUNK,
    chunk(result: Papa.ParseResult<string[]>, parser: Papa.Parser) {
      parser.pause();
      ready.push([result, parser]);
    },
  };
  Papa.parse(text, { delimiter, newline: '\n', ...streaming });
  for (let next = ready.pop(); next; next = ready.pop()) {
    const [result, parser] = next;
    yield result;
    parser.resume();
  }
}

/** A file can mix line endings, and a CRLF can straddle two pieces. */
const withOneLineEnding = (pieces: string[]) =>
  mapInSteps(
    pieces,
    (piece, at) =>
      piece
        .slice(piece[0] === '\n' && pieces[at - 1]?.endsWith('\r') ? 1 : 0)
        .replace(/\r\n?/g, '\n'),
    1,
  );

export function* parseTable(pieces: string[]): Task<Table> {
  const text = (yield* scaleProgress(0, 0.3, withOneLineEnding(pieces))).join(
    '',
  );
  const { delimiter, at, header } = yield* findHeader(text);
  const holdsData = (row: string[]) =>
    row.some(cell => !FILLER.test(cell)) &&
    row.some((cell, column) => cell !== header[column]);

  const rows: string[][] = [];
  let rowsRead = 0;
  let charsRead = 0;
  for (const { data, errors, meta } of chunksOf(text, delimiter)) {
    charsRead = Math.min(charsRead + CHARS_A_CHUNK, text.length);
    // A row that the chunk cut short comes again, whole, with the next one.
    const error = errors.find(({ row = 0 }) => row < data.length);
    if (error || charsRead - meta.cursor > MAX_ROW_CHARS) {
      throw new FileError(
        `Row ${formatCount(rowsRead + (error?.row ?? 0) + 1)} has a quotation mark that is not closed properly. The file may be cut off. Mend that row, or export the file again.`,
      );
    }
    data.forEach(row => rowsRead++ > at && holdsData(row) && rows.push(row));
    checkRowCount(rows.length);
    yield 0.3 + (0.7 * charsRead) / text.length;
  }

  const firstShort = rows.findIndex(row => row.length < header.length);
  if (
    firstShort >= 0 &&
    firstShort === rows.length - 1 &&
    !text.endsWith('\n')
  ) {
    throw new FileError(
      `This file ends in the middle of row ${formatCount(rowsRead)}, so it looks cut off. Export it again, or finish that row.`,
    );
  }
  return { header, rows };
}
