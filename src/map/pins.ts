import { uniq } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';
import { formatDay } from '../lib/dates';
import { memoizeWeak } from '../lib/memoize';
import { counted } from '../lib/text';
import { newestFirst, type Meeting } from '../people/meetings';
import { countedOccasions, titleOf, type Occasion } from '../people/occasions';
import { describePlace, spotOf } from './places/placeLabel';
import {
  CITY_ZOOM,
  CLOSEST_ZOOM,
  fitted,
  zoomFor,
  type Camera,
  type Size,
} from './camera';
import { CELL, gapBetween, spotsOf, type Cluster } from './clusters';
import { project, type Point } from './mercator';

export type Pin = Occasion & Point;
export type PinCluster = Cluster<Pin>;

/** A pin for each meeting that has a location, and the rest. */
export function pinUp(meetings: readonly Occasion[]) {
  const pins: Pin[] = [];
  const unplaced: Occasion[] = [];
  meetings.forEach(({ session, peer, clubNight }) => {
    const spot = spotOf(session);
    if (spot) {
      const { x, y } = project(spot);
      pins.push({ session, peer, clubNight, x, y });
    } else {
      unplaced.push({ session, peer, clubNight });
    }
  });
  return { pins, unplaced };
}

export const holds = (meetings: readonly Meeting[], sessionId?: string) =>
  meetings.some(({ session }) => session.id === sessionId);

const spots = memoizeWeak(spotsOf<Pin>);
const spotWith = (pins: readonly Pin[], sessionId: string) =>
  spots(pins).find(({ members }) => holds(members, sessionId));

/** Every pin in view. One spot is shown with its city, and several may come closer. */
export const overview = (pins: readonly Pin[], view: Size) =>
  fitted(pins, view, spots(pins).length > 1 ? CITY_ZOOM + 1 : CITY_ZOOM);

/** Every pin on the same spot as that session's, newest first. */
export const pinsBeside = (pins: readonly Pin[], sessionId: string) =>
  (spotWith(pins, sessionId)?.members ?? [])
    .slice()
    .sort((a, b) => newestFirst(a.session, b.session));

/** A view of that session's spot, close enough that it is clustered with no other. */
export function closeUp(
  pins: readonly Pin[],
  sessionId: string,
  leastZoom = CITY_ZOOM,
): Camera | undefined {
  const spot = spotWith(pins, sessionId);
  if (!spot) {
    return undefined;
  }
  const room = Math.min(
    ...spots(pins).map(other => (other === spot ? 1 : gapBetween(spot, other))),
  );
  const apart = clamp(zoomFor(room, 1.5 * CELL), CITY_ZOOM, CLOSEST_ZOOM);
  return { x: spot.x, y: spot.y, zoom: Math.max(apart, leastZoom) };
}

export const placesIn = memoizeWeak(({ members }: PinCluster) =>
  uniq(members.map(({ session }) => describePlace(session))),
);

/** "Kestrel, Berlin, 2 May 2024", "3 meetings, Berlin" or "9 meetings, 4 places". */
export const describeCluster = memoizeWeak((group: PinCluster) => {
  const places = placesIn(group);
  const where = places.length > 1 ? counted(places.length, 'place') : places[0];
  const first = group.members[0]!;
  return group.members.length > 1
    ? `${countedOccasions(group.members)}, ${where}`
    : `${titleOf(first)}, ${where}, ${formatDay(first.session.startedAt)}`;
});
