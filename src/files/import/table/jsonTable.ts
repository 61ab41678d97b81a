/** Any app's JSON list of records, as a table. */
import { maxBy, partition } from 'es-toolkit/array';
import { isPlainObject } from 'es-toolkit/predicate';
import { mapInSteps, type Task } from '../../../lib/task';
import { FileError, quoted } from '../../fileError';
import { checkCount, checkRowCount, IMPORT_LIMITS } from '../limits';
import { sampleColumns, type Table } from './table';

/** Where a record keeps the movie's own facts. Their names need no prefix. */
const ABOUT_THE_MOVIE = /^(movie|film|content|media|item|ids)$/i;

type Put = (path: string[], cell: string) => void;

function flatten(record: object, put: Put, path: string[] = []) {
  checkCount(Object.keys(record).length, IMPORT_LIMITS.columns, 'fields');
  // A record and its movie can each have a "status". The record's must come first.
  const [inner, own] = partition(Object.entries(record), ([, value]) =>
    isPlainObject(value),
  );
  own.forEach(([name, value]) => {
    const parts = [value].flat().filter(part => typeof part !== 'object');
    put(path.concat(name), parts.join(', '));
  });
  inner.forEach(([name, value]) => flatten(value, put, path.concat(name)));
}

const headingOfPath = (path: string[]) =>
  path
    .filter((name, at) => at === path.length - 1 || !ABOUT_THE_MOVIE.test(name))
    .join(' ');

/** The file's list of movies, or else its longest. */
function listsIn(json: unknown) {
  const lists = Object.entries(
    isPlainObject(json) ? json : { '': json },
  ).filter(
    (entry): entry is [string, unknown[]] =>
      Array.isArray(entry[1]) && entry[1].some(isPlainObject),
  );
  const chosen =
    lists.find(([name]) => /movie|film/i.test(name)) ??
    maxBy(lists, ([, records]) => records.length);
  if (!chosen) {
    throw new FileError(
      'This JSON file holds no list of movies. Try a CSV with Title, Year and Rating columns.',
    );
  }
  return { chosen, others: lists.filter(list => list !== chosen) };
}

export function* tableOfJson(json: unknown): Task<Table> {
  const {
    chosen: [, records],
    others,
  } = listsIn(json);
  checkRowCount(records.length);
  const header: string[] = [];
  const places = new Map<string, number>();

  function rowOf(record: object) {
    const row: string[] = [];
    flatten(record, (path, cell) => {
      const name = path.join('.');
      if (!places.has(name)) {
        places.set(name, header.push(headingOfPath(path)) - 1);
        checkCount(header.length, IMPORT_LIMITS.columns, 'fields');
      }
      row[places.get(name)!] = cell;
    });
    return Array.from(row, (cell = '') => cell);
  }

  const rows = yield* mapInSteps(records.filter(isPlainObject), rowOf);
  return {
    header,
    rows,
    samples: yield* sampleColumns(header, rows),
    preamble: '',
    settings: [],
    leftBehind: others.map(([name]) => `The list ${quoted(name)}`),
  };
}
