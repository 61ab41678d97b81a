import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { movieOf, type Row } from '../../src/movies/catalogue/row';
import { SHARDS, type Shard } from '../../src/movies/catalogue/shards';
import type { Movie } from '../../src/model/schemas';
import { rowOf } from './film';

export const CATALOGUE_FOLDER = join(__dirname, '../../assets/catalogue');

const fileOf = (folder: string, shard: Shard) =>
  join(folder, `${shard.name}.json`);

export const readShards = (folder: string): Movie[] =>
  SHARDS.flatMap((shard): Row[] =>
    JSON.parse(readFileSync(fileOf(folder, shard), 'utf8')),
  ).map(line => movieOf(line, 0));

/** One film a line and in the order given, so that a diff shows only what changed. */
export function writeShards(folder: string, films: Movie[]) {
  const shardOf = (film: Movie) =>
    SHARDS.findLast(shard => shard.firstYear <= film.year!);
  for (const shard of SHARDS) {
    const lines = films
      .filter(film => shardOf(film) === shard)
      .map(film => JSON.stringify(rowOf(film)));
    writeFileSync(fileOf(folder, shard), `[\n${lines.join(',\n')}\n]\n`);
  }
}
