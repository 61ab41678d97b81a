import { chunk, uniq } from 'es-toolkit/array';
import { memoizeWeak } from '../../lib/memoize';
import type { Spot } from '../../model/values';
import { TILE_UNITS, type Atlas, type TileRecord } from '../atlas';
import { project, shortWay, type Point } from '../mercator';

type Segment = readonly [Point, Point];

/** A tile's borders, each written as `Mx yldx dy…`, in the tile's own units. */
const segmentsOf = memoizeWeak(([, , , borders]: TileRecord) =>
  borders.split('M').flatMap(path => {
    const steps = chunk((path.match(/-?\d+/g) ?? []).map(Number), 2);
    let pen = { x: 0, y: 0 };
    return steps
      .map(([dx, dy]): Segment => [
        pen,
        (pen = { x: pen.x + dx!, y: pen.y + dy! }),
      ])
      .slice(1);
  }),
);

/** Signed, and in proportion to the point's distance from the line. */
const sideOf = ([a, b]: Segment, { x, y }: Point) =>
  (b.x - a.x) * (y - a.y) - (b.y - a.y) * (x - a.x);

/** Tiles overlap, so each counts only the crossings that lie within it. */
function crossWithinTile(way: Segment, border: Segment) {
  const [from, to] = [sideOf(border, way[0]), sideOf(border, way[1])];
  const isWithin = (axis: keyof Point) => {
    const at = (from * way[1][axis] - to * way[0][axis]) / (from - to);
    return at >= 0 && at < TILE_UNITS;
  };
  return (
    from * to < 0 &&
    sideOf(way, border[0]) * sideOf(way, border[1]) < 0 &&
    isWithin('x') &&
    isWithin('y')
  );
}

/** Whether the straight way between two nearby spots crosses an odd number of borders. */
export function isAcrossBorder({ layers }: Atlas, here: Spot, there: Spot) {
  const { across, tileAt } = layers[0]!;
  const [start, { x, y }] = [project(here), project(there)];
  const end = { x: start.x + shortWay(x - start.x), y };
  const spanned = (axis: keyof Point) =>
    uniq([start, end].map(point => Math.floor(point[axis] * across)));

  const crossings = spanned('x').flatMap(column =>
    spanned('y').flatMap(row => {
      const tile = tileAt(column, row);
      const inTile = (point: Point) => ({
        x: (point.x * across - column) * TILE_UNITS,
        y: (point.y * across - row) * TILE_UNITS,
      });
      const way = [inTile(start), inTile(end)] as const;
      return tile
        ? segmentsOf(tile).filter(border => crossWithinTile(way, border))
        : [];
    }),
  );
  return crossings.length % 2 === 1;
}
