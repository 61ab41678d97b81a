/** What the map and the timeline show as one thing: a meeting, or a whole club night. */
import { groupBy, partition, uniqBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { counted, countedPeople, dotted } from '../lib/text';
import type { Data } from '../model/data';
import { nameOf } from './alias';
import { nameOfEvening } from './clubs';
import { newestFirst, type Meeting } from './meetings';

/** A club night has the time and the place of its first meeting. */
export interface Occasion extends Meeting {
  clubNight?: { name: string; meetings: Meeting[] };
}

/** Takes meetings newest first, and keeps that order. */
export function occasionsOf(
  all: readonly Meeting[],
  clubs: Data['clubs'],
): Occasion[] {
  const [atClubs, others] = partition(all, ({ session }) => !!session.evening);
  const evenings = groupBy(
    atClubs,
    ({ session }) => `at ${session.evening!.id}`,
  );
  return Object.values(evenings)
    .map((meetings): Occasion => {
      const first = meetings[meetings.length - 1]!;
      const name = nameOfEvening(clubs, first.session);
      return { ...first, clubNight: { name, meetings } };
    })
    .concat(others)
    .sort((a, b) => newestFirst(a.session, b.session));
}

export const meetingsAt = (occasion: Occasion) =>
  occasion.clubNight?.meetings ?? [occasion];

export const titleOf = ({ clubNight, peer }: Occasion) =>
  clubNight?.name ?? nameOf(peer);

/** "120 ratings", or "14 people" and "42 ratings". */
export function countsOf(occasion: Occasion) {
  const meetings = meetingsAt(occasion);
  const people = uniqBy(meetings, ({ peer }) => peer.peerId).length;
  const ratings = counted(
    sumBy(meetings, ({ session }) => session.receivedCount),
    'rating',
  );
  return occasion.clubNight ? [countedPeople(people), ratings] : [ratings];
}

/** "3 meetings", or "2 club nights · 1 meeting". */
export function countedOccasions(occasions: readonly Occasion[]) {
  const [nights, others] = partition(occasions, one => !!one.clubNight);
  return dotted(
    nights.length > 0 && counted(nights.length, 'club night'),
    others.length > 0 && counted(others.length, 'meeting'),
  );
}
