import { partition } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { MAX_BACKUP_BYTES } from './backup/format';
import { isOwnFile, readOwnFile, type OwnFile } from './backup/readExport';
import { eachInSteps, type Task, scaleProgress } from '../lib/task';
import type { PickedFile } from '../ports/Files';
import { decode } from './import/decode';
import type { ImportFile, RawRows } from './import/fileRow';
import { interpret } from './import/interpret';
import { parseJsonPieces } from './import/json';
import { checkBytes, checkRowCount, IMPORT_LIMITS } from './import/limits';
import type { Answers } from './import/question';
import { readTable } from './import/readTable';
import { readTrakt } from './import/readTrakt';
import { FileError } from './fileError';
import { unzipLists, WORKBOOK } from './import/zip';

export interface LoadedFile {
  name: string;
  bytes: Uint8Array;
}

type OpenedFile = OwnFile | { kind: 'ratings'; file: ImportFile };

/** Under a chat's fence or a comment too, so that it is never taken for a table. */
const JSON_OPENING = /^\s*((```|\/\/).*\r?\n\s*)?(\{|\[\s*[{\]])/;

const openingOf = (bytes: Uint8Array) =>
  String.fromCharCode(...bytes.subarray(0, 64));

/** Refuses a file past the limit, unread unless it could be one of Foyer's own. */
export async function loadFile({
  name,
  size,
  read,
}: PickedFile): Promise<LoadedFile> {
  const limit = (own: boolean) =>
    own ? MAX_BACKUP_BYTES : IMPORT_LIMITS.fileBytes;
  checkBytes(size, limit(/^[^.]*$|foyer|\.json$/i.test(name)));
  const bytes = await read();
  checkBytes(size, limit(openingOf(bytes).includes('"foyer-')));
  return { name, bytes };
}

/**
 * Tells what a file is by its content, and reads it. Throws a `FileError`, which
 * is a `Question` if the owner can settle it.
 */
export function* openFile(
  file: LoadedFile,
  answers: Answers = {},
): Task<OpenedFile> {
  const opening = openingOf(file.bytes);
  if (opening === '') {
    throw new FileError('This file is empty.');
  }
  if (opening.startsWith('\xd0\xcf\x11\xe0')) {
    throw new FileError(WORKBOOK);
  }
  const isZip = opening.startsWith('PK\x03\x04');
  const opened = yield* (isZip ? openZip : openText)(file, answers);
  if (opened.kind === 'ratings' && opened.file.rows.length === 0) {
    throw new FileError('This file lists no movies.');
  }
  return opened;
}

function* openText(
  { name, bytes }: LoadedFile,
  answers: Answers,
): Task<OpenedFile> {
  const pieces = yield* scaleProgress(0, 0.1, decode(bytes));
  let raw: RawRows;
  if (JSON_OPENING.test(pieces[0] ?? '')) {
    const json = yield* scaleProgress(0.1, 0.4, parseJsonPieces(pieces));
    if (isOwnFile(json)) {
      return yield* scaleProgress(0.4, 1, readOwnFile(json));
    }
    raw = yield* scaleProgress(0.4, 0.5, readTrakt(json));
  } else {
    raw = yield* scaleProgress(0.1, 0.5, readTable(pieces, name, answers));
  }
  return {
    kind: 'ratings',
    file: yield* scaleProgress(0.5, 1, interpret(raw, answers)),
  };
}

function* openZip({ bytes }: LoadedFile, answers: Answers): Task<OpenedFile> {
  const entries = yield* scaleProgress(0, 0.2, unzipLists(bytes));
  const progressAt = (entry: number) => 0.2 + (0.8 * entry) / entries.length;
  const files: ImportFile[] = [];
  for (const [at, entry] of entries.entries()) {
    const opened = yield* scaleProgress(
      progressAt(at),
      progressAt(at + 1),
      openText(entry, answers),
    );
    if (opened.kind !== 'ratings') {
      return opened;
    }
    files.push(opened.file);
    checkRowCount(sumBy(files, ({ rows }) => rows.length));
  }
  return { kind: 'ratings', file: yield* joinLists(files) };
}

/** An account's watched list repeats every movie of its ratings, which says nothing new. */
function* joinLists(files: ImportFile[]): Task<ImportFile> {
  const [rated, unrated] = partition(files, ({ scale }) => scale !== null);
  const rows = rated.flatMap(file => file.rows);
  const keys = new Set<string>();
  yield* eachInSteps(rows, ({ key }) => keys.add(key));
  yield* eachInSteps(
    unrated.flatMap(file => file.rows),
    row => (row.list !== 'seen' || !keys.has(row.key)) && rows.push(row),
  );
  const { source = '', scale = null } = rated[0] ?? unrated[0] ?? {};
  return { source, scale, rows };
}
