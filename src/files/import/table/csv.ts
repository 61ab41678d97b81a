import { dropRightWhile } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import Papa from 'papaparse';
import { mapInSteps, scaleProgress, type Task } from '../../../lib/task';
import { counted, formatCount } from '../../../lib/text';
import { FileError } from '../../fileError';
import { checkCount, checkRowCount, IMPORT_LIMITS } from '../limits';
import {
  answerTo,
  NONE,
  NONE_OPTION,
  type Answers,
  type Option,
} from '../question';
import { findHeadingRow } from './headingRow';
import { sampleColumns, sampleOf, type Table } from './table';

/** Blank, or the fence round a table that was pasted from a chat. */
export const FILLER = /^\s*(```\w*)?$/;
const CHARS_A_CHUNK = 16 * 1024;

const withoutFiller = (row: string[]) =>
  dropRightWhile(row, cell => cell === '' || FILLER.test(cell));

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

/** A file can mix line endings, and a CRLF can straddle two chunks. */
function* withOneLineEnding(text: string): Task<string> {
  let lines = 0;
  function mend(start: number) {
    const from =
      start > 0 && text.startsWith('\r\n', start - 1) ? start + 1 : start;
    const chunk = text
      .slice(from, start + CHARS_A_CHUNK)
      .replaceAll('\r\n', '\n')
      .replaceAll('\r', '\n');
    lines += chunk.split('\n').length - 1;
    checkCount(lines, IMPORT_LIMITS.lines, 'lines');
    return chunk;
  }
  const starts = range(0, text.length, CHARS_A_CHUNK);
  return (yield* mapInSteps(starts, mend, 1)).join('');
}

/** The header, which is row `at`, and the rows under it that hold anything. */
function* readRows(text: string, delimiter: string, at: number) {
  let header: string[] = [];
  const rows: string[][] = [];
  const read = {
    rows: 0,
    chars: 0,
    cells: 0,
    lastWidth: 0,
    widest: 0,
    narrowest: Infinity,
  };

  function take(whole: string[]) {
    const place = read.rows++;
    read.cells += whole.length;
    const row = withoutFiller(whole);
    if (place === at) {
      header = whole;
    } else if (
      place > at &&
      row.some((cell, column) => cell !== header[column])
    ) {
      rows.push(row);
      read.narrowest = Math.min(read.narrowest, read.lastWidth || Infinity);
      read.lastWidth = whole.length;
      read.widest = Math.max(read.widest, row.length);
    }
  }

  for (const { data, errors, meta } of chunksOf(text, delimiter)) {
    read.chars = Math.min(read.chars + CHARS_A_CHUNK, text.length);
    // A row that the chunk cut short comes again, whole, with the next one.
    const error = errors.find(({ row = 0 }) => row < data.length);
    if (error) {
      throw new FileError(
        `Row ${formatCount(read.rows + (error.row ?? 0) + 1)} has a quotation mark that is not closed properly. The file may be cut off. Mend that row, or export the file again.`,
      );
    }
    data.forEach(take);
    if (read.chars - meta.cursor > IMPORT_LIMITS.rowChars) {
      throw new FileError(
        `Row ${formatCount(read.rows + 1)} is longer than ${formatCount(IMPORT_LIMITS.rowChars)} characters, which is the limit. It may have a quotation mark that is not closed.`,
      );
    }
    checkRowCount(rows.length);
    checkCount(read.cells, IMPORT_LIMITS.cells, 'cells');
    yield read.chars / text.length;
  }
  // A last column may have values and no heading.
  header = header.slice(0, Math.max(withoutFiller(header).length, read.widest));
  const endsShort =
    !text.endsWith('\n') &&
    read.lastWidth < header.length &&
    read.narrowest >= header.length;
  return { header, rows, endsAfter: endsShort ? read.lastWidth : undefined };
}

export function* parseCsv(saved: string, answers: Answers): Task<Table> {
  const text = yield* scaleProgress(0, 0.2, withOneLineEnding(saved));
  const found = yield* scaleProgress(0.2, 0.3, findHeadingRow(text));
  const early = found.rows.map(row => row.filter(cell => !FILLER.test(cell)));
  const options = early
    .flatMap((cells, at): Option | [] =>
      cells.length > 0
        ? {
            value: String(at + 1),
            label: `Row ${at + 1}`,
            sample: sampleOf(cells),
          }
        : [],
    )
    .concat(NONE_OPTION);
  const chosen =
    answerTo('headings', answers, options) ??
    (found.at < 0 ? NONE : String(found.at + 1));
  const at = chosen === NONE ? -1 : Number(chosen) - 1;

  const read = yield* scaleProgress(
    0.3,
    1,
    readRows(text, found.delimiter, at),
  );
  const header = at < 0 ? range(found.width).map(() => '') : read.header;
  // In a bare list of titles, a comma is part of the title.
  const rows =
    found.width === 1 && header.length === 1
      ? read.rows.map(row => [row.join(found.delimiter)])
      : read.rows;
  const above = early.slice(0, Math.max(0, at));
  const skipped = above.filter(cells => cells.length > 1).length;
  return {
    ...read,
    header,
    rows,
    samples: yield* sampleColumns(header, rows),
    preamble: above.flat().join('\n'),
    settings: [{ topic: 'headings', chosen, options }],
    leftBehind:
      skipped > 0 ? [`${counted(skipped, 'line')} above the headings`] : [],
  };
}
