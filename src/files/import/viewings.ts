import { groupBy } from 'es-toolkit/array';
import { seenMark, type Viewing } from '../../model/library';
import type { FileRow } from './fileRow';
import type { Match } from './match';

type IsSame = (held: Viewing, row: FileRow) => boolean;

/** The closest pairs are made first, so that two viewings of one day keep their own notes. */
const PAIRINGS: IsSame[] = [
  (held, row) => held.note === row.note,
  (held, row) => held.note === '' || row.note === '',
  // The owner may have edited the note since.
  () => true,
];

const dayKey = ({ watchedOn }: FileRow | Viewing) => watchedOn ?? '';

/** Pairs the rows of one day with the diary's entries of that day. */
function pairUp(rows: FileRow[], held: Viewing[]) {
  const pairs = new Map<FileRow, Viewing>();
  const free = held.slice();
  PAIRINGS.forEach(isSame =>
    rows.forEach(row => {
      const at = pairs.has(row) ? -1 : free.findIndex(one => isSame(one, row));
      if (at >= 0) {
        pairs.set(row, free.splice(at, 1)[0]!);
      }
    }),
  );
  return pairs;
}

/**
 * What a movie's rows add to its diary. A day that the diary has is the same
 * viewing, so importing twice doubles nothing, and the owner's own note stays.
 */
export function weighViewings(
  { rows, movie }: Match,
  held: Viewing[],
  isRated: boolean,
) {
  const viewings: Viewing[] = [];
  let keepsOwnNote = false;
  // The owner may have given an undated review its day since.
  const notes = held.filter(one => one.watchedOn).map(one => one.note);
  const logged = rows.filter(
    row => row.watchedOn || (row.note && !notes.includes(row.note)),
  );
  const heldByDay = groupBy(held, dayKey);
  Object.values(groupBy(logged, dayKey)).forEach(ofDay => {
    const pairs = pairUp(ofDay, heldByDay[dayKey(ofDay[0]!)] ?? []);
    ofDay.forEach(row => {
      const { watchedOn, note, rewatch } = row;
      const same = pairs.get(row);
      if (!same || (note && !same.note)) {
        viewings.push({
          ...(same ?? { ...seenMark(movie.id), watchedOn, rewatch }),
          note,
        });
      } else {
        keepsOwnNote ||= note !== '' && note !== same.note;
      }
    });
  });
  const isOnlySeen =
    !isRated &&
    logged.length + held.length === 0 &&
    rows.some(({ list }) => list === 'seen');
  return {
    viewings: isOnlySeen ? [seenMark(movie.id)] : viewings,
    keepsOwnNote,
  };
}
