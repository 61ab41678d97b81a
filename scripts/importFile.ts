/** The app's importer, for a command line. */
import { createReadStream } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { mapValues } from 'es-toolkit/object';
import { restored } from '../src/files/backup/restore';
import { FileError } from '../src/files/fileError';
import { applyPlan } from '../src/files/import/apply';
import type { ImportFile } from '../src/files/import/fileRow';
import { planImport, type Plan } from '../src/files/import/plan';
import { prepare } from '../src/files/import/prepare';
import { Question, TOPICS, type Answers } from '../src/files/import/question';
import { loadFile } from '../src/files/loadFile';
import { openFile, type OpenedFile } from '../src/files/openFile';
import { rowsBy, type Rows } from '../src/lib/rows';
import { dotted } from '../src/lib/text';
import { nothingCollected, type Data } from '../src/model/data';
import type { Movie } from '../src/model/movie';
import { createBundledSource } from '../src/movies/catalogue/bundledSource';
import { newOwner } from '../src/people/newOwner';
import { OPENING_BYTES } from '../src/ports/Files';
import { asGiven } from './asGiven';
import { finish } from './finish';

/** For `parseArgs`: an option for each thing that the app can ask about a file. */
export const ANSWER_OPTIONS = mapValues(TOPICS, () => ({
  type: 'string' as const,
}));

interface ImportedLibrary {
  data: Data;
  catalogue: Rows<Movie>;
  /** These two are absent for Foyer's own export, which is restored as it is. */
  file?: ImportFile;
  plan?: Plan;
}

/** The library of a new phone that has taken in a file, and answered no doubt. */
export function libraryFrom(
  opened: OpenedFile,
  catalogue: Rows<Movie>,
): ImportedLibrary {
  const now = Date.now();
  const empty = { ...newOwner(now), ...nothingCollected };
  if (opened.kind === 'export') {
    return {
      catalogue,
      data: finish(restored(empty, opened.snapshot, catalogue, now)),
    };
  }
  if (opened.kind !== 'ratings') {
    throw new FileError('This file is encrypted. Open it in the app.');
  }
  const { file } = opened;
  const prepared = finish(prepare(file.rows, empty, catalogue, now));
  const plan = finish(planImport(prepared, new Map(), now));
  const own = finish(applyPlan(prepared.base, plan, { share: false, now }));
  return { catalogue, data: { ...empty, ...own }, file, plan };
}

/** The same for the file at `path`, against the whole catalogue. */
export async function importFile(
  path: string,
  answers: Answers = {},
): Promise<ImportedLibrary> {
  const absolute = asGiven(path);
  const loaded = await loadFile({
    name: basename(absolute),
    size: (await stat(absolute)).size,
    async read(vet) {
      vet?.(await buffer(createReadStream(absolute, { end: OPENING_BYTES })));
      return readFile(absolute);
    },
  });
  const opened = finish(openFile(loaded, answers));
  return libraryFrom(opened, rowsBy(await createBundledSource().all(), 'id'));
}

/** Prints why a file was refused and, for a question, the options that answer it. */
export function fail(error: Error) {
  console.error(error.message);
  if (error instanceof Question) {
    error.options.forEach(({ value, label, sample }) =>
      console.error(`  --${error.topic}=${value}\t${dotted(label, sample)}`),
    );
  }
  process.exitCode = 1;
}
