import { startOfDay } from 'date-fns/startOfDay';
import type { Meeting } from './meetings';

export interface Day {
  /** Its first instant, in the phone's time zone. */
  start: number;
  meetings: Meeting[];
  /** How many were new. */
  ratings: number;
}

/** Takes meetings newest first, and keeps that order. */
export function byDay(meetings: readonly Meeting[]): Day[] {
  const days: Day[] = [];
  let day: Day | undefined;
  meetings.forEach(meeting => {
    const { startedAt, newCount } = meeting.session;
    if (!day || startedAt < day.start) {
      day = {
        start: startOfDay(startedAt).getTime(),
        meetings: [],
        ratings: 0,
      };
      days.push(day);
    }
    day.meetings.push(meeting);
    day.ratings += newCount;
  });
  return days;
}
