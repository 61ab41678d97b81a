import { parseArgs } from 'node:util';
import { createBundledSource } from '../src/movies/catalogue/bundledSource';
import type { Movie } from '../src/model/movie';
import { asGiven } from './asGiven';
import { addFilms } from './catalogue/add';
import { CATALOGUE_FOLDER } from './catalogue/shardFiles';

const USAGE = `Usage: npm run -s catalogue -- COMMAND

  print          every film, as JSON
  search QUERY   the app's results, as JSON
  add FILE       merge a CSV into assets/catalogue (see docs/catalogue.md);
                 --encoding=NAME reads one that is not UTF-8`;

const asJson = (movies: readonly Movie[]) => JSON.stringify(movies, null, 2);

async function run([command, ...rest]: string[]): Promise<string> {
  if (command === 'print' && rest.length === 0) {
    return asJson(await createBundledSource().all());
  }
  if (command === 'search' && rest.length > 0) {
    return asJson(await createBundledSource().search(rest.join(' ')));
  }
  const { values, positionals } = parseArgs({
    args: rest,
    allowPositionals: true,
    options: { encoding: { type: 'string' } },
  });
  if (command === 'add' && positionals.length === 1) {
    // npm runs scripts from the project's root, wherever it was called.
    return addFilms(
      asGiven(positionals[0]!),
      CATALOGUE_FOLDER,
      values.encoding,
    );
  }
  throw new Error(USAGE);
}

run(process.argv.slice(2)).then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
