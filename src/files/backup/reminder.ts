import { millisecondsInWeek } from 'date-fns/constants';
import { listOf } from '../../lib/rows';
import { whenGiven } from '../../library/ratingRules';
import type { Data } from '../../model/data';
import type { Profile } from '../../model/owner';

const MUCH = { ratings: 50, meetings: 5 };
const QUIET_MS = 2 * millisecondsInWeek;

type Unsaved = typeof MUCH;

/** What would go with the phone. */
export function sinceBackup({
  profile: { backedUpAt = -1 },
  ratings,
  sessions,
}: Pick<Data, 'profile' | 'ratings' | 'sessions'>): Unsaved {
  return {
    ratings: listOf(ratings).filter(rating => whenGiven(rating) > backedUpAt)
      .length,
    meetings: listOf(sessions).filter(
      ({ state, startedAt }) => state === 'done' && startedAt > backedUpAt,
    ).length,
  };
}

export const isMuchToLose = ({ ratings, meetings }: Unsaved) =>
  ratings >= MUCH.ratings || meetings >= MUCH.meetings;

/** For two weeks after an install, a backup or a reminder. A wrong clock cannot prolong it. */
export const isTooSoonToRemind = (
  { createdAt, backedUpAt, remindedAt }: Profile,
  now: number,
) =>
  [createdAt, backedUpAt, remindedAt].some(
    at => at !== undefined && Math.abs(now - at) < QUIET_MS,
  );
