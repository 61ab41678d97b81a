/** Reading the diary. It says when a movie was watched; a rating's date never does. */
import { compact, groupBy } from 'es-toolkit/array';
import { memoizeWeak } from '../lib/memoize';
import { listOf, rowsWhere, type Rows } from '../lib/rows';
import { groupInSteps } from '../lib/task';
import type { Viewing } from '../model/library';
import { plainWords, wordsOf } from '../movies/words';
import type { Entry, Order } from './sortAndFilter';

export const seenMovies = memoizeWeak(
  (diary: Rows<Viewing>): ReadonlySet<string> => {
    const ids = new Set<string>();
    diary.forEach(({ movieId }) => ids.add(movieId));
    return ids;
  },
);

/** It says only that the movie was seen. */
export const isSeenMark = ({
  watchedOn,
  note,
}: Pick<Viewing, 'watchedOn' | 'note'>) => watchedOn === null && note === '';

export const diaryEntries = (diary: Rows<Viewing>) =>
  rowsWhere(diary, viewing => !isSeenMark(viewing));

/** A viewing with no day comes last. */
const latestFirstRank = ({ watchedOn }: Viewing) =>
  watchedOn ? -Date.parse(watchedOn) : Number.MAX_SAFE_INTEGER;

export const diaryOrders = {
  recent: { label: 'Recently watched', rank: latestFirstRank },
} satisfies Record<string, Order<Viewing>>;

/** Latest first. */
export const viewingsOf = (diary: Rows<Viewing>, movieId: string) =>
  listOf(diary)
    .filter(viewing => viewing.movieId === movieId)
    .sort((a, b) => latestFirstRank(a) - latestFirstRank(b));

export const viewingsByMovie = (diary: Rows<Viewing>) =>
  groupInSteps(listOf(diary), ({ movieId }) => [movieId]);

/** A viewing with no day is taken to be long ago. */
export const wasSeenBefore = (
  viewings: readonly Viewing[],
  day: string | null,
) => day !== null && viewings.some(({ watchedOn }) => (watchedOn ?? '') <= day);

/** The latest viewing of each movie that has no rating, by movie id. */
export function seenButUnrated(
  diary: Rows<Viewing>,
  ratings: Rows<unknown>,
): Rows<Viewing> {
  const latest = new Map<string, Viewing>();
  diary.forEach(viewing => {
    const other = latest.get(viewing.movieId);
    if (
      !ratings.has(viewing.movieId) &&
      (!other || latestFirstRank(viewing) < latestFirstRank(other))
    ) {
      latest.set(viewing.movieId, viewing);
    }
  });
  return latest;
}

export interface DiaryMonth {
  /** As `2026-01`, or empty for the viewings with no day. */
  month: string;
  count: number;
}

/** Puts a heading before each month of entries that are in order of day. */
export const underMonths = (entries: readonly Entry<Viewing>[]) =>
  Object.entries(
    groupBy(entries, ({ row }) => row.watchedOn?.slice(0, 7) ?? ''),
  ).flatMap(([month, ofMonth]): (DiaryMonth | Entry<Viewing>)[] => [
    { month, count: ofMonth.length },
    ...ofMonth,
  ]);

const noteWords = memoizeWeak(({ note }: Viewing) => ` ${plainWords(note)}`);

/**
 * The rows, kept by viewing or by movie, that have a note in which each word of
 * the query starts a word.
 */
export function rowsNoted<Row>(
  rows: Rows<Row>,
  diary: Rows<Viewing>,
  query: string,
): ReadonlySet<Row> {
  const starts = wordsOf(query).map(word => ` ${word}`);
  const isFound = (viewing: Viewing) =>
    viewing.note !== '' &&
    starts.every(start => noteWords(viewing).includes(start));
  const found = starts.length > 0 ? listOf(diary).filter(isFound) : [];
  return new Set(
    compact(found.map(({ id, movieId }) => rows.get(id) ?? rows.get(movieId))),
  );
}
