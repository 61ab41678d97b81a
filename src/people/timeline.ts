import { startOfDay } from 'date-fns/startOfDay';
import { sumBy } from 'es-toolkit/math';
import { meetingsAt, type Occasion } from './occasions';

export interface Day {
  /** Its first instant, in the phone's time zone. */
  start: number;
  meetings: Occasion[];
  /** How many were new. */
  ratings: number;
}

/** Takes meetings newest first, and keeps that order. */
export function byDay(meetings: readonly Occasion[]): Day[] {
  const days: Day[] = [];
  let day: Day | undefined;
  meetings.forEach(meeting => {
    const { startedAt } = meeting.session;
    if (!day || startedAt < day.start) {
      day = {
        start: startOfDay(startedAt).getTime(),
        meetings: [],
        ratings: 0,
      };
      days.push(day);
    }
    day.meetings.push(meeting);
    day.ratings += sumBy(meetingsAt(meeting), one => one.session.newCount);
  });
  return days;
}
