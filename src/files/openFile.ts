import { sumBy } from 'es-toolkit/math';
import { pick } from 'es-toolkit/object';
import { scaleProgress, type Task } from '../lib/task';
import { OPENING_BYTES, type PickedFile } from '../ports/Files';
import { MAX_BACKUP_BYTES, MAX_BACKUP_VALUES } from './backup/format';
import {
  isOwnFile,
  readDecrypted,
  readOwnFile,
  type OwnFile,
} from './backup/readExport';
import { decrypt, type Encrypted } from './backup/encryption';
import { FileError, quoted } from './fileError';
import {
  chooseEntries,
  joinFiles,
  SHARED_TOPICS,
  WORKBOOK,
} from './import/account';
import { decode, encodingSetting } from './import/decode';
import type { ImportFile, LoadedFile, RawFile } from './import/fileRow';
import { interpret } from './import/interpret';
import { parseJsonInSteps } from './import/json';
import { checkBytes, checkRowCount, IMPORT_LIMITS } from './import/limits';
import { tellNamesakesApart } from './import/namesakes';
import { Question, type Answers } from './import/question';
import { isFromTrakt, readTrakt } from './import/readTrakt';
import { parseCsv } from './import/table/csv';
import { tableOfJson } from './import/table/jsonTable';
import { readTable } from './import/table/readTable';
import { listZip, unzip, type ZipEntry } from './import/zip';
import { isSealedRatings } from './sealed/sealedRatings';

export type OpenedFile =
  | OwnFile
  | { kind: 'sealed'; json: Record<string, unknown> }
  | { kind: 'ratings'; file: ImportFile };

/** Under a chat's fence or a comment too, so that it is never taken for a table. */
const JSON_OPENING = /^\s*((```|\/\/).*\r?\n\s*)?(\{|\[\s*[{[\]])/;

const openingOf = (bytes: Uint8Array) =>
  String.fromCharCode(...bytes.subarray(0, OPENING_BYTES));

const claimsToBeOwn = (bytes: Uint8Array) =>
  openingOf(bytes).includes('"foyer-');

/** Of a file past the limit, at most the opening is read. */
export async function loadFile({
  name,
  size,
  read,
}: PickedFile): Promise<LoadedFile> {
  const vet = (opening: Uint8Array) =>
    checkBytes(
      size,
      claimsToBeOwn(opening) ? MAX_BACKUP_BYTES : IMPORT_LIMITS.fileBytes,
    );
  const mayBeOwn = /^[^.]*$|foyer|\.json$/i.test(name);
  checkBytes(size, mayBeOwn ? MAX_BACKUP_BYTES : IMPORT_LIMITS.fileBytes);
  return {
    name,
    bytes: await read(size > IMPORT_LIMITS.fileBytes ? vet : undefined),
  };
}

/**
 * Tells what a file is by its content, and reads it. Throws a `FileError`, which
 * is a `Question` if the owner can settle it.
 */
export function* openFile(
  loaded: LoadedFile,
  answers: Answers = {},
): Task<OpenedFile> {
  const opening = openingOf(loaded.bytes);
  if (opening === '') {
    throw new FileError('This file is empty.');
  }
  if (opening.startsWith('\xd0\xcf\x11\xe0')) {
    throw new FileError(WORKBOOK);
  }
  const open = opening.startsWith('PK\x03\x04') ? openZip : openText;
  const opened = yield* scaleProgress(0, 0.9, open(loaded, answers));
  if (opened.kind !== 'ratings') {
    return opened;
  }
  if (opened.file.rows.length === 0) {
    throw new FileError('This file lists no movies.');
  }
  const rows = yield* scaleProgress(
    0.9,
    1,
    tellNamesakesApart(opened.file.rows),
  );
  return { kind: 'ratings', file: { ...opened.file, rows } };
}

export function* openBackup(encrypted: Encrypted, key: Uint8Array) {
  const pieces = yield* scaleProgress(0, 0.6, decrypt(encrypted, key));
  const json = yield* scaleProgress(
    0.6,
    0.8,
    parseJsonInSteps(pieces.join(''), MAX_BACKUP_VALUES),
  );
  return yield* scaleProgress(0.8, 1, readDecrypted(json));
}

function* openText(
  { name, bytes }: LoadedFile,
  answers: Answers,
): Task<OpenedFile> {
  const text = decode(bytes, answers.encoding);
  const opening = text.slice(0, 1024);
  let raw: RawFile;
  if (JSON_OPENING.test(opening)) {
    const limit = claimsToBeOwn(bytes)
      ? MAX_BACKUP_VALUES
      : IMPORT_LIMITS.jsonValues;
    const json = yield* scaleProgress(0, 0.4, parseJsonInSteps(text, limit));
    if (isOwnFile(json)) {
      return yield* scaleProgress(0.4, 1, readOwnFile(json));
    }
    if (isSealedRatings(json)) {
      return { kind: 'sealed', json };
    }
    raw = yield* scaleProgress(0.4, 0.6, readJson(json, name, answers));
  } else if (opening.split('\0').length > 3) {
    throw new FileError(
      'This file is not text that Foyer can read. Choose a zip, a JSON file, or a CSV saved as UTF-8.',
    );
  } else {
    const table = yield* scaleProgress(0, 0.4, parseCsv(text, answers));
    raw = yield* scaleProgress(0.4, 0.6, readTable(table, name, answers));
  }
  raw.settings.push(encodingSetting(bytes, answers.encoding));
  return {
    kind: 'ratings',
    file: yield* scaleProgress(0.6, 1, interpret(raw, answers)),
  };
}

function* readJson(json: unknown, name: string, answers: Answers) {
  return yield* isFromTrakt(json)
    ? readTrakt(json)
    : readTable(yield* tableOfJson(json), name, answers);
}

/** One of several tables. An answer about another's columns reaches it only if it asks too. */
function* openAmongOthers(
  loaded: LoadedFile,
  answers: Answers,
): Task<OpenedFile> {
  for (let given: Answers = pick(answers, SHARED_TOPICS); ;) {
    try {
      return yield* openText(loaded, given);
    } catch (error) {
      if (
        error instanceof Question &&
        answers[error.topic] !== given[error.topic]
      ) {
        given = { ...given, ...pick(answers, [error.topic]) };
        continue;
      }
      if (error instanceof FileError) {
        error.message = `In ${quoted(loaded.name)}: ${error.message}`;
      }
      throw error;
    }
  }
}

function* openZip({ bytes }: LoadedFile, answers: Answers): Task<OpenedFile> {
  const { chosen, leftBehind } = chooseEntries(listZip(bytes));
  const open = chosen.length > 1 ? openAmongOthers : openText;
  function* openEntry(entry: ZipEntry) {
    const name = entry.path.replace(/.*\//, '');
    const loaded = { name, bytes: yield* scaleProgress(0, 0.2, unzip(entry)) };
    return yield* scaleProgress(0.2, 1, open(loaded, answers));
  }

  const files = [];
  for (const [at, entry] of chosen.entries()) {
    const opened = yield* scaleProgress(
      at / chosen.length,
      (at + 1) / chosen.length,
      openEntry(entry),
    );
    if (opened.kind !== 'ratings') {
      return opened;
    }
    files.push({ path: entry.path, file: opened.file });
    checkRowCount(sumBy(files, ({ file }) => file.rows.length));
  }
  const file = yield* joinFiles(files);
  file.leftBehind.push(...leftBehind);
  return { kind: 'ratings', file };
}
