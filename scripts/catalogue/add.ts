import { readFileSync, statSync } from 'node:fs';
import { decode } from '../../src/files/import/decode';
import { checkBytes, MB } from '../../src/files/import/limits';
import { counted } from '../../src/lib/text';
import { mergeRows } from './merge';
import { readSheet } from './sheet';
import { readShards, writeShards } from './shardFiles';

const MAX_FILE_BYTES = 100 * MB;

/** Merges a CSV into the shards in `folder`, whole or not at all, and says what it did. */
export async function addFilms(
  path: string,
  folder: string,
  encoding?: string,
): Promise<string> {
  checkBytes(statSync(path).size, MAX_FILE_BYTES);
  const { rows, ignored } = readSheet(decode(readFileSync(path), encoding));
  const { problems, films, added, updated } = mergeRows(
    readShards(folder),
    rows,
  );
  if (problems.length > 0) {
    throw new Error(
      [
        ...problems,
        `${counted(problems.length, 'problem')}. Nothing was written.`,
      ].join('\n'),
    );
  }
  writeShards(folder, films);
  const done = `Added ${counted(added, 'film')} and updated ${counted(updated, 'film')}.`;
  return ignored.length > 0
    ? `${done} Ignored columns: ${ignored.join(', ')}.`
    : done;
}
