import { dayOf } from '../src/lib/dates';
import { markSeen, saveViewing } from '../src/library/changes';
import type { Data } from '../src/model/data';
import { seenMark } from '../src/model/library';
import type { Opinion } from '../test/support/history';

/** Model-written, and vague enough to suit any movie. */
const NOTES = [
  'Club night. We argued about the ending all the way to the tram.',
  '35 mm print, scratched to bits, and better for it.',
  'With Noor, who saw the twist coming.',
  'The first half hour tried my patience, and I nearly left.\n\nThen something shifts, and every slow scene turns out to have been laying track. By the end nobody in the room was moving.\n\nSee it again with the sound up.',
  'Rainy Sunday, back row.',
];

/** Logs two in three of the rated movies, some with a note, and marks the unrated as seen. */
export function withSampleDiary(
  data: Data,
  rated: Opinion[],
  unrated: Opinion[],
) {
  const next = { ...data };
  rated
    .filter((_, number) => number % 3 > 0)
    .forEach(({ movie, at }, number) =>
      Object.assign(
        next,
        saveViewing(next, movie, {
          ...seenMark(movie.id),
          watchedOn: dayOf(at!),
          note: NOTES[number % 12] ?? '',
          rewatch: number % 7 === 0,
        }),
      ),
    );
  unrated.forEach(({ movie }) => Object.assign(next, markSeen(next, movie)));
  return next;
}
