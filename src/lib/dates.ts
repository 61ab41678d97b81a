import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { Moment } from '../model/schemas';

/** A calendar day counts as its first instant in the phone's time zone. */
export const instantOf = (moment: Moment) =>
  typeof moment === 'number' ? moment : parseISO(moment).getTime();

/** The phone's calendar day, as `2026-01-13`. */
export const dayOf = (moment: Moment) =>
  typeof moment === 'number' ? format(moment, 'yyyy-MM-dd') : moment;

export const formatDay = (moment: Moment) =>
  format(instantOf(moment), 'd MMM yyyy');

export const formatDayAndTime = (instant: number) =>
  format(instant, 'd MMM yyyy, HH:mm');
