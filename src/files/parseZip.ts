import { sumBy } from 'es-toolkit/math';
import { pick } from 'es-toolkit/object';
import { scaleProgress, type Task } from '../lib/task';
import { FileError, quoted } from './fileError';
import { chooseEntries, joinFiles, SHARED_TOPICS } from './import/account';
import type { ImportFile } from './import/fileRow';
import { checkRowCount } from './import/limits';
import { Question, type Answers } from './import/question';
import { listZip, unzip } from './import/zip';
import type { LoadedFile } from './loadFile';
import { parseText, type FoyerFile, type Records } from './parseText';

interface Part {
  path: string;
  records: Records;
}

const nameOf = (path: string) => path.replace(/.*\//, '');

/** A zip's tables as one. All are counted first, so that too many rows are refused quickly. */
export function* parseZip(
  { bytes }: LoadedFile,
  answers: Answers,
): Task<FoyerFile | Records> {
  const { chosen, leftBehind } = chooseEntries(listZip(bytes));
  const isAlone = chosen.length === 1;

  /** The work on one table, whose errors must say which. */
  function* onTable<Result>(at: number, task: Task<Result>): Task<Result> {
    try {
      return yield* scaleProgress(
        at / chosen.length,
        (at + 1) / chosen.length,
        task,
      );
    } catch (error) {
      if (error instanceof FileError && !isAlone) {
        error.message = `In ${quoted(nameOf(chosen[at]!.path))}: ${error.message}`;
      }
      throw error;
    }
  }

  const parts: Part[] = [];
  const count = () => sumBy(parts, ({ records }) => records.count);
  for (const [at, entry] of chosen.entries()) {
    const progress = at / chosen.length;
    const loaded = {
      name: nameOf(entry.path),
      bytes: yield* scaleProgress(progress, progress, unzip(entry)),
    };
    const parsed = yield* onTable(
      at,
      parseText(loaded, isAlone ? answers : pick(answers, SHARED_TOPICS)),
    );
    if (parsed.kind !== 'records') {
      return parsed;
    }
    parts.push({ path: entry.path, records: parsed });
    checkRowCount(count());
  }

  function* read(given: Answers): Task<ImportFile> {
    const files = [];
    for (const [at, { path, records }] of parts.entries()) {
      const reading = isAlone
        ? records.read(given)
        : readAmongOthers(records, given);
      files.push({ path, file: yield* onTable(at, reading) });
    }
    const file = yield* joinFiles(files);
    return { ...file, leftBehind: file.leftBehind.concat(leftBehind) };
  }
  return { kind: 'records', count: count(), read };
}

/** An answer about another table's columns reaches this one only if it asks too. */
function* readAmongOthers(
  records: Records,
  answers: Answers,
  given: Answers = pick(answers, SHARED_TOPICS),
): Task<ImportFile> {
  try {
    return yield* records.read(given);
  } catch (error) {
    if (
      error instanceof Question &&
      answers[error.topic] !== given[error.topic]
    ) {
      return yield* readAmongOthers(records, answers, {
        ...given,
        ...pick(answers, [error.topic]),
      });
    }
    throw error;
  }
}
