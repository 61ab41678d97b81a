import { format } from 'date-fns/format';

/** Milliseconds since 1970, or a calendar day (`2019-03-01`) that is the same everywhere. */
export type Moment = number | string;

/** A calendar day counts as its first instant in the phone's time zone. */
export const instantOf = (moment: Moment) =>
  typeof moment === 'number' ? moment : Date.parse(`${moment}T00:00`);

/** The phone's calendar day, as `2026-01-13`. */
export const dayOf = (moment: Moment) =>
  typeof moment === 'number' ? format(moment, 'yyyy-MM-dd') : moment;

/** Above zero if `a` is later, and zero if they are equal or one day holds both. */
export function compareMoments(a: Moment, b: Moment) {
  const [first, second] = typeof a === typeof b ? [a, b] : [dayOf(a), dayOf(b)];
  return Number(first > second) - Number(first < second);
}

export const formatDay = (moment: Moment) =>
  format(instantOf(moment), 'd MMM yyyy');

export const formatDayAndTime = (instant: number) =>
  format(instant, 'd MMM yyyy, HH:mm');

/** "January 2026", for `2026-01`. */
export const formatMonth = (month: string) =>
  format(instantOf(`${month}-01`), 'MMMM yyyy');
