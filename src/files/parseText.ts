import { scaleProgress, type Task } from '../lib/task';
import { MAX_BACKUP_VALUES } from './backup/format';
import { isOwnFile, readOwnFile, type OwnFile } from './backup/readExport';
import { FileError } from './fileError';
import { decode, encodingSetting } from './import/decode';
import type { ImportFile, RawFile } from './import/fileRow';
import { interpret } from './import/interpret';
import { parseJsonInSteps } from './import/json';
import { IMPORT_LIMITS } from './import/limits';
import type { Answers } from './import/question';
import { isFromTrakt, readTrakt } from './import/readTrakt';
import { parseCsv } from './import/table/csv';
import { tableOfJson } from './import/table/jsonTable';
import { readTable } from './import/table/readTable';
import type { Table } from './import/table/table';
import { claimsToBeOwn, type LoadedFile } from './loadFile';
import { isSealedRatings } from './sealed/sealedRatings';

/** A file that Foyer wrote. */
export type FoyerFile =
  OwnFile | { kind: 'sealed'; json: Record<string, unknown> };

/** Another app's rows, which are counted but not yet understood. */
export interface Records {
  kind: 'records';
  count: number;
  read(answers: Answers): Task<ImportFile>;
}

/** Under a chat's fence or a comment too, so that it is never taken for a table. */
const JSON_OPENING = /^\s*((```|\/\/).*\r?\n\s*)?(\{|\[\s*[{[\]])/;

export function* parseText(
  { name, bytes }: LoadedFile,
  answers: Answers,
): Task<FoyerFile | Records> {
  const records = (
    count: number,
    readCells: (given: Answers) => Task<RawFile>,
  ): Records => ({
    kind: 'records',
    count,
    *read(given) {
      const raw = yield* scaleProgress(0, 0.4, readCells(given));
      raw.settings.push(encodingSetting(bytes, answers.encoding));
      return yield* scaleProgress(0.4, 1, interpret(raw, given));
    },
  });
  const recordsOf = (table: Table) =>
    records(table.rows.length, given => readTable(table, name, given));

  const text = decode(bytes, answers.encoding);
  const opening = text.slice(0, 1024);
  if (!JSON_OPENING.test(opening)) {
    if (opening.split('\0').length > 3) {
      throw new FileError(
        'This file is not text that Foyer can read. Choose a zip, a JSON file, or a CSV saved as UTF-8.',
      );
    }
    return recordsOf(yield* parseCsv(text, answers));
  }

  const limit = claimsToBeOwn(bytes)
    ? MAX_BACKUP_VALUES
    : IMPORT_LIMITS.jsonValues;
  const json = yield* scaleProgress(0, 0.5, parseJsonInSteps(text, limit));
  if (isOwnFile(json)) {
    return yield* scaleProgress(0.5, 1, readOwnFile(json));
  }
  if (isSealedRatings(json)) {
    return { kind: 'sealed', json };
  }
  return isFromTrakt(json)
    ? records(json.length, () => readTrakt(json))
    : recordsOf(yield* scaleProgress(0.5, 1, tableOfJson(json)));
}
