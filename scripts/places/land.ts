import {
  geoArea,
  geoClipRectangle,
  geoMercator,
  geoPath,
  geoStream,
  type GeoPermissibleObjects,
  type GeoStream,
} from 'd3-geo';
import { maxBy } from 'es-toolkit/array';
import { round } from 'es-toolkit/math';
import type { FeatureCollection, MultiPolygon, Polygon } from 'geojson';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import {
  TILE_UNITS,
  type CountryRecord,
  type TileRecord,
} from '../../src/map/atlas';

type Scale = '110m' | '50m' | '10m';
type Line = [x: number, y: number][];
/** Projected onto a world 1 wide. */
interface Shapes {
  polygons: Line[][];
  lines: Line[];
}

/** Tiles overlap by this many units, or hairlines would show between them. */
const OVERLAP = 12;

const mercator = geoMercator()
  .scale(1 / (2 * Math.PI))
  .translate([0.5, 0.5])
  .precision(0);

function read(scale: Scale) {
  const world: Topology<
    Record<'land' | 'countries', GeometryCollection>
  > = require(`world-atlas/countries-${scale}.json`);
  const features = (name: 'land' | 'countries') =>
    (
      feature(world, world.objects[name]) as FeatureCollection<
        Polygon | MultiPolygon
      >
    ).features;
  return {
    land: features('land').flatMap(({ geometry }) => polygonsOf(geometry)),
    countries: features('countries'),
    borders: mesh(world, world.objects.countries, (a, b) => a !== b),
  };
}

/** A few islets are wound backwards, which on a sphere means "everything else". */
const polygonsOf = (shape: Polygon | MultiPolygon) =>
  (shape.type === 'Polygon' ? [shape.coordinates] : shape.coordinates)
    .map((coordinates): Polygon => ({ type: 'Polygon', coordinates }))
    .filter(polygon => geoArea(polygon) < 2 * Math.PI);

function collect(draw: (into: GeoStream) => void): Shapes {
  const shapes: Shapes = { polygons: [], lines: [] };
  let lines = shapes.lines;
  draw({
    polygonStart: () => shapes.polygons.push((lines = [])),
    polygonEnd: () => (lines = shapes.lines),
    lineStart: () => lines.push([]),
    lineEnd: () => {},
    point: (x, y) => lines.at(-1)!.push([x, y]),
  });
  return shapes;
}

function clip(
  { polygons, lines }: Shapes,
  column: number,
  row: number,
  across: number,
) {
  const from = (edge: number) => (edge - OVERLAP / TILE_UNITS) / across;
  const to = (edge: number) => (edge + 1 + OVERLAP / TILE_UNITS) / across;
  return collect(into => {
    const stream = geoClipRectangle(
      from(column),
      from(row),
      to(column),
      to(row),
    )(into);
    const trace = (line: Line) => {
      stream.lineStart();
      line.forEach(([x, y]) => stream.point(x, y));
      stream.lineEnd();
    };
    polygons.forEach(rings => {
      stream.polygonStart();
      rings.forEach(trace);
      stream.polygonEnd();
    });
    lines.forEach(trace);
  });
}

/** Whole-number relative steps, the shortest way to write an SVG path. */
function pathOf(line: Line, closed: boolean): string {
  const steps = line
    .slice(1)
    .map(([x, y], at) => [x - line[at]![0], y - line[at]![1]])
    .filter(([dx, dy]) => dx || dy);
  return steps.length < (closed ? 2 : 1)
    ? ''
    : `M${line[0]!.join(' ')}l${steps.flat().join(' ')}${closed ? 'z' : ''}`.replaceAll(
        ' -',
        '-',
      );
}

/** Cuts the world into `across` by `across` tiles, by quartering it again and again. */
export function tileRecords(scale: Scale, across: number): TileRecord[] {
  function cut(
    whole: Shapes,
    column: number,
    row: number,
    of: number,
  ): TileRecord[] {
    const shapes = clip(whole, column, row, of);
    if (of < across) {
      return [0, 1].flatMap(down =>
        [0, 1].flatMap(right =>
          cut(shapes, column * 2 + right, row * 2 + down, of * 2),
        ),
      );
    }
    const inUnits = (line: Line): Line =>
      line.map(([x, y]) => [
        Math.round((x * across - column) * TILE_UNITS),
        Math.round((y * across - row) * TILE_UNITS),
      ]);
    const land = shapes.polygons
      .flat()
      .map(ring => pathOf(inUnits(ring), true))
      .join('');
    const borders = shapes.lines
      .map(line => pathOf(inUnits(line), false))
      .join('');
    return land ? [[column, row, land, borders]] : [];
  }

  const { land, borders } = read(scale);
  const everything: GeoPermissibleObjects[] = [...land, borders];
  return cut(
    collect(into =>
      everything.forEach(shape => geoStream(shape, mercator.stream(into))),
    ),
    0,
    0,
    1,
  );
}

/** Each name sits on the country's largest piece. Largest first. */
export function countryRecords(): CountryRecord[] {
  const path = geoPath(mercator);
  return read('50m')
    .countries.map(({ geometry, properties }): CountryRecord => {
      const mainland = maxBy(polygonsOf(geometry), geoArea)!;
      const [x, y] = path.centroid(mainland);
      const width = Math.sqrt(path.area(mainland));
      return [properties!.name, round(x, 4), round(y, 4), round(width, 4)];
    })
    .sort((a, b) => b[3] - a[3]);
}
