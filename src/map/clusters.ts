import { clamp, meanBy } from 'es-toolkit/math';
import { CLOSEST_ZOOM, worldSize } from './camera';
import { shortWay, type Point } from './mercator';

export interface Cluster<Member> extends Point {
  members: Member[];
}

/** In dp: a pin's 44, and some air. */
export const CELL = 52;
const STEPS = [-1, 0, 1];
const AROUND = STEPS.flatMap(x => STEPS.map(y => ({ x, y })));

/** Along whichever axis it is greater, since a pin's target is a square. */
export const gapBetween = (a: Point, b: Point) =>
  Math.max(Math.abs(shortWay(a.x - b.x)), Math.abs(a.y - b.y));

/** Clusters change at each half zoom level, and not at all in a pan. */
export const clusterLevel = (zoom: number) =>
  clamp(Math.floor(zoom * 2) / 2, 0, CLOSEST_ZOOM);

/**
 * Buckets points in a grid laid over the world. A grid line can part close
 * points, so a bucket then joins a fuller neighbour that it would overlap.
 */
export function cluster<Member extends Point>(
  points: readonly Member[],
  zoom: number,
): Cluster<Member>[] {
  const cells = Math.floor(worldSize(clusterLevel(zoom)) / CELL);
  const cellOf = ({ x, y }: Point, dx = 0, dy = 0) =>
    (Math.floor(y * cells) + dy) * cells +
    ((Math.floor(x * cells) + dx + cells) % cells);

  const buckets = new Map<number, Member[]>();
  points.forEach(point => {
    const cell = cellOf(point);
    const bucket = buckets.get(cell) ?? [];
    bucket.push(point);
    buckets.set(cell, bucket);
  });

  const clusters = new Map<number, Cluster<Member>>();
  Array.from(buckets.values())
    .sort((a, b) => b.length - a.length)
    .forEach(members => {
      const first = members[0]!;
      const own = {
        x: first.x + meanBy(members, ({ x }) => shortWay(x - first.x)),
        y: meanBy(members, ({ y }) => y),
        members,
      };
      const neighbour = AROUND.map(({ x, y }) =>
        clusters.get(cellOf(first, x, y)),
      ).find(other => other && gapBetween(own, other) < 1 / cells);
      if (neighbour) {
        neighbour.members = neighbour.members.concat(members);
      } else {
        clusters.set(cellOf(first), own);
      }
    });
  return Array.from(clusters.values());
}

/** Groups that no zoom can part, such as a club's evenings at one cinema. */
export const spotsOf = <Member extends Point>(points: readonly Member[]) =>
  cluster(points, CLOSEST_ZOOM);
