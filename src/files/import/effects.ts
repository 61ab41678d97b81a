/** What an import does, in numbers for the owner. */
import { partition } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { memoizeWeak } from '../../lib/memoize';
import { changedKeys } from '../../lib/rows';
import { counted, sentences } from '../../lib/text';
import { isSeenMark } from '../../library/diary';
import type { Receipt } from '../../library/undo';
import { entriesToWrite, type Entry, type Plan } from './plan';

export const effectsOf = memoizeWeak((plan: Plan) => {
  const entries = entriesToWrite(plan);
  const count = (does: (entry: Entry) => unknown) =>
    entries.filter(does).length;
  const viewings = entries.flatMap(entry => entry.viewings);
  const [seen, diary] = partition(viewings, isSeenMark);
  const garbled = plan.doubtful.filter(({ match }) => match.row.garbled).length;
  return {
    movies: entries.length,
    ratings: count(({ rates }) => rates),
    /** The ratings that follow the owner's choice of sharing. */
    fresh: count(
      ({ rates, staysShared }) => rates && staysShared === undefined,
    ),
    stayShared: count(({ staysShared }) => staysShared),
    stayPrivate: count(({ staysShared }) => staysShared === false),
    diary: diary.length,
    notes: diary.filter(({ note }) => note).length,
    seen: seen.length,
    listed: count(({ lists }) => lists),
    unlisted: count(({ unlists }) => unlists),
    waiting: plan.doubtful.length - garbled,
    /** Unanswered, and never stored. */
    garbled,
    leftOut: plan.skipped.length + garbled,
  };
});

export const isUncatalogued = ({ match, outcome }: Entry) =>
  outcome !== 'doubtful' && match.movie.fetchedAt === null;

/** The outcomes, and the entries among them in which a wrong movie would go unseen. */
export function groupsOf(plan: Plan) {
  const written = entriesToWrite(plan);
  return {
    ...plan,
    guessed: written.filter(({ match }) => match.note),
    uncatalogued: written.filter(isUncatalogued),
  };
}

export const hasGarbledText = (plan: Plan) =>
  effectsOf(plan).garbled > 0 ||
  entriesToWrite(plan).some(({ viewings }) =>
    viewings.some(({ note }) => note.includes('\ufffd')),
  );

/** The ratings whose sharing an import has no say in. */
export function sharingExceptions(plan: Plan) {
  const { stayShared, stayPrivate } = effectsOf(plan);
  const stay = (count: number, as: string) =>
    count > 0 &&
    `${counted(count, 'rating')} that you had ${as} ${count === 1 ? 'stays' : 'stay'} so.`;
  return sentences(
    stay(stayShared, 'shared'),
    stay(stayPrivate, 'kept private'),
  );
}

const countChanges = ({ before, after }: Receipt) =>
  sumBy(
    ['ratings', 'watchlist', 'diary'] as const,
    list => changedKeys<object>(before[list], after[list]).length,
  );

/** An undo leaves alone whatever the owner has changed since, and must say so. */
export function describeUndo(imported: Receipt, undone: Receipt) {
  const takenBack = countChanges(undone);
  const kept = countChanges(imported) - takenBack;
  if (takenBack === 0) {
    return 'Nothing was undone: you have changed all of it since.';
  }
  return kept > 0
    ? `Import undone, except for ${counted(kept, 'thing')} that you have changed since.`
    : 'Import undone.';
}
