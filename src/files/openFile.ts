import { scaleProgress, type Task } from '../lib/task';
import { decrypt, type Encrypted } from './backup/encryption';
import { MAX_BACKUP_VALUES } from './backup/format';
import { readDecrypted } from './backup/readExport';
import { FileError } from './fileError';
import { WORKBOOK } from './import/account';
import type { ImportFile } from './import/fileRow';
import { parseJsonInSteps } from './import/json';
import { tellNamesakesApart } from './import/namesakes';
import type { Answers } from './import/question';
import { openingOf, type LoadedFile } from './loadFile';
import { parseText, type FoyerFile } from './parseText';
import { parseZip } from './parseZip';

export type OpenedFile = FoyerFile | { kind: 'ratings'; file: ImportFile };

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
  const parse = opening.startsWith('PK\x03\x04') ? parseZip : parseText;
  const parsed = yield* scaleProgress(0, 0.5, parse(loaded, answers));
  if (parsed.kind !== 'records') {
    return parsed;
  }
  const file = yield* scaleProgress(0.5, 0.9, parsed.read(answers));
  if (file.rows.length === 0) {
    throw new FileError('This file lists no movies.');
  }
  const rows = yield* scaleProgress(0.9, 1, tellNamesakesApart(file.rows));
  return { kind: 'ratings', file: { ...file, rows } };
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
