/** A doubt that the owner leaves open is kept, to be settled later. */
import { pickBy } from 'es-toolkit/object';
import { memoizeWeak } from '../../lib/memoize';
import { hashOf } from '../../lib/random';
import { draftOf, listOf, type Rows } from '../../lib/rows';
import { eachInSteps, type Task } from '../../lib/task';
import { unansweredRowSchema, type UnansweredRow } from '../../model/imports';
import type { FileRow, ImportFile } from './fileRow';
import type { Match } from './match';

const stored = (row: FileRow, id: string) =>
  pickBy(
    { ...row, id },
    (value, field) => value !== undefined && field in unansweredRowSchema.shape,
  ) as UnansweredRow;

/** Ids come from content, so that the same file again waits only once. */
function idsOf(rows: FileRow[]) {
  const times = new Map<string, number>();
  return rows.map(({ key, stars, ratedAt, list, watchedOn, note }) => {
    const content = `${key} ${hashOf([stars, ratedAt, list, watchedOn, note].join())}`;
    times.set(content, (times.get(content) ?? 0) + 1);
    return `${content} ${times.get(content)}`;
  });
}

/** The rows that wait once all of `matches` are settled but those whose keys are `open`. */
export function* stillUnanswered(
  before: Rows<UnansweredRow>,
  matches: Match[],
  open: ReadonlySet<string>,
): Task<Rows<UnansweredRow>> {
  const waiting = draftOf(before);
  function update({ row, rows }: Match) {
    if (open.has(row.key) && !row.garbled) {
      idsOf(rows).forEach((id, at) =>
        waiting.set(id, before.get(id) ?? stored(rows[at]!, id)),
      );
    } else if (before.size > 0) {
      idsOf(rows).forEach(waiting.delete);
    }
  }
  yield* eachInSteps(matches, update, 50);
  return waiting.rows();
}

export const countUnanswered = memoizeWeak(
  (rows: Rows<UnansweredRow>) =>
    new Set(listOf(rows).map(({ key }) => key)).size,
);

/** The waiting rows are settled as any file's are. */
export const fileOfUnanswered = (rows: Rows<UnansweredRow>): ImportFile => ({
  source: 'Earlier imports',
  rows: listOf(rows).sort((a, b) => (a.id < b.id ? -1 : 1)),
  settings: [],
  leftBehind: [],
});
