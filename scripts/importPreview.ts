/** Prints what the app would make of a file, for an empty library. */
import { readFile, stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import type { Snapshot } from '../src/files/backup/format';
import { createBundledSource } from '../src/movies/catalogue/bundledSource';
import { newOwner } from '../src/people/newOwner';
import { loadFile, openFile } from '../src/files/openFile';
import { planImport } from '../src/files/import/plan';
import { prepare } from '../src/files/import/prepare';
import { Question, type Answers } from '../src/files/import/question';
import { reportOf } from '../src/files/import/report';
import { nothingCollected } from '../src/model/data';
import { dayOf } from '../src/lib/dates';
import { listOf, rowsBy } from '../src/lib/rows';
import { runInSlices } from '../src/lib/task';
import { lostMovie } from '../src/movies/movie';

function reportOfExport({ ratings, watchlist, movies }: Snapshot) {
  const nameOf = ({ movieId }: { movieId: string }) => {
    const { title, year } = movies.get(movieId) ?? lostMovie(movieId);
    return { movieId, title, year };
  };
  return {
    ratings: listOf(ratings).map(rating => ({
      ...nameOf(rating),
      stars: rating.stars,
      ratedOn: rating.ratedAt === null ? null : dayOf(rating.ratedAt),
    })),
    watchlist: listOf(watchlist).map(nameOf),
    review: [],
    skipped: [],
  };
}

async function preview(path: string, answers: Answers) {
  const { size } = await stat(path);
  const loaded = await loadFile({
    name: basename(path),
    size,
    read: () => readFile(path),
  });
  const opened = await runInSlices(openFile(loaded, answers));
  if (opened.kind === 'backup') {
    throw new Error('This is an encrypted backup. Restore it in the app.');
  }
  if (opened.kind === 'export') {
    return reportOfExport(opened.snapshot);
  }
  const now = Date.now();
  const empty = { ...newOwner(now), ...nothingCollected };
  const catalogue = rowsBy(await createBundledSource().all(), 'id');
  const prepared = await runInSlices(
    prepare(opened.file.rows, empty, catalogue, now),
  );
  return reportOf(await runInSlices(planImport(prepared, new Map(), now)));
}

async function main() {
  const answer = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      scale: answer,
      dates: answer,
      list: answer,
      column: answer,
      rater: answer,
    },
  });
  if (positionals.length !== 1) {
    throw new Error('Usage: npm run -s import:preview -- FILE');
  }
  // npm runs scripts from the project's root, wherever it was called.
  const path = resolve(process.env.INIT_CWD ?? '', positionals[0]!);
  console.log(JSON.stringify(await preview(path, values), null, 2));
}

main().catch((error: Error) => {
  console.error(error.message);
  if (error instanceof Question) {
    Object.entries(error.options).forEach(([value, label]) =>
      console.error(`  --${error.topic}=${value}\t${label}`),
    );
  }
  process.exitCode = 1;
});
