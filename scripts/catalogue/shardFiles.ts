import { sortBy } from 'es-toolkit/array';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Movie } from '../../src/model/movie';
import { CatalogueMovie, type Row } from '../../src/movies/catalogue/row';
import { SHARDS } from '../../src/movies/catalogue/shards';
import { rowOf } from './film';

export const CATALOGUE_FOLDER = join(__dirname, '../../assets/catalogue');

const FIRST_YEARS = Object.keys(SHARDS).map(Number);

export const readShards = (folder: string): Movie[] =>
  FIRST_YEARS.flatMap((first): Row[] =>
    JSON.parse(readFileSync(join(folder, `${first}.json`), 'utf8')),
  ).map(row => new CatalogueMovie(row, 0).toJSON());

/** One film a line, by year and title, so that a diff shows only what changed. */
export function writeShards(folder: string, films: Movie[]) {
  const sorted = sortBy(films, ['year', 'title', 'id']);
  const shardOf = ({ year }: Movie) =>
    FIRST_YEARS.findLast(first => first <= year!);
  for (const first of FIRST_YEARS) {
    const lines = sorted
      .filter(film => shardOf(film) === first)
      .map(film => JSON.stringify(rowOf(film)));
    writeFileSync(
      join(folder, `${first}.json`),
      `[\n${lines.join(',\n')}\n]\n`,
    );
  }
}
