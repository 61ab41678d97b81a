import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { movieOf, type Line } from '../../src/movies/catalogue/row';
import { SHELVES, type Shelf } from '../../src/movies/catalogue/shards';
import type { Movie } from '../../src/model/schemas';
import { lineOf } from './film';

export const CATALOGUE_FOLDER = join(__dirname, '../../assets/catalogue');

const fileOf = (folder: string, shelf: Shelf) =>
  join(folder, `${shelf.name}.json`);

export const readShelves = (folder: string): Movie[] =>
  SHELVES.flatMap((shelf): Line[] =>
    JSON.parse(readFileSync(fileOf(folder, shelf), 'utf8')),
  ).map(line => movieOf(line, 0));

/** One film a line and in the order given, so that a diff shows only what changed. */
export function writeShelves(folder: string, films: Movie[]) {
  const shelfOf = (film: Movie) =>
    SHELVES.findLast(shelf => shelf.firstYear <= film.year!);
  for (const shelf of SHELVES) {
    const lines = films
      .filter(film => shelfOf(film) === shelf)
      .map(film => JSON.stringify(lineOf(film)));
    writeFileSync(fileOf(folder, shelf), `[\n${lines.join(',\n')}\n]\n`);
  }
}
