import { mapValues } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import Papa from 'papaparse';
import { placesOf } from '../../src/files/import/table/columns';
import { FILLER } from '../../src/files/import/table/csv';
import { findHeadingRow } from '../../src/files/import/table/headingRow';
import { cleanText, fold } from '../../src/lib/text';
import { finish } from '../finish';

/** The columns of a ratings import, and those that only a catalogue has. */
function columnsIn(header: string[]) {
  const { imdbId, link, title, originalTitle, year, genres, director } =
    mapValues(placesOf(header), places => places[0]);
  const headed = (pattern: RegExp) =>
    header.findIndex(cell => pattern.test(fold(cell)));
  return {
    id: imdbId,
    link,
    title,
    originalTitle,
    year,
    genres,
    director,
    language: headed(/^(original)?language$/),
    actors: headed(/^(actors?|cast)$/),
    plot: headed(/^(plot|overview|synopsis)$/),
    otherTitles: headed(/^othertitles?$/),
    countries: headed(/^countr(y|ies)$/),
    runtime: headed(/^runtime(min(ute)?s)?$/),
    acclaim: headed(/^acclaim$/),
    popularity: headed(/^popularity$/),
    axes: headed(/^axes$/),
    audiences: headed(/^audiences?$/),
    tags: headed(/^tags$/),
    posterUrl: headed(/^poster(path|url)?$/),
  };
}

export type Cells = Record<keyof ReturnType<typeof columnsIn>, string>;

export interface SheetRow {
  /** Where it starts in the file. */
  line: number;
  cells: Cells;
  /** Why its cells cannot be trusted. */
  fault?: string;
}

function recordsOf(text: string, delimiter: string) {
  const records: { line: number; cells: string[]; misquoted: boolean }[] = [];
  let [line, start] = [1, 0];
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }) {
      records.push({
        line,
        cells: data.map(cleanText),
        misquoted: errors.length > 0,
      });
      line += text.slice(start, meta.cursor).split('\n').length - 1;
      start = meta.cursor;
    },
  });
  return records;
}

/** The rows under the headings, and the headings that mean nothing here. */
export function readSheet(saved: string) {
  const text = saved.replace(/\r\n?/g, '\n');
  const found = finish(findHeadingRow(text));
  const records = recordsOf(text, found.delimiter);
  const header = records[found.at];
  const columns = columnsIn(header?.cells ?? []);
  if (!header || columns.title === undefined || columns.year === undefined) {
    throw new Error(
      'The file needs a row of headings with at least title and year.',
    );
  }

  const rows = records
    .filter(
      ({ line, cells }) =>
        line > header.line &&
        cells.some(cell => !FILLER.test(cell)) &&
        !isEqual(cells, header.cells),
    )
    .map(({ line, cells, misquoted }): SheetRow => {
      const row = {
        line,
        cells: mapValues(columns, at => cells[at ?? -1] ?? ''),
      };
      if (misquoted) {
        return { ...row, fault: 'a quotation mark is not closed' };
      }
      return cells.slice(header.cells.length).some(Boolean)
        ? { ...row, fault: 'there are more cells than headings' }
        : row;
    });
  const used = Object.values(columns);
  return {
    rows,
    ignored: header.cells.filter((cell, at) => cell && !used.includes(at)),
  };
}
