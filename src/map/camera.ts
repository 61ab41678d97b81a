/** What part of the world is in view. The worklets also run on the UI thread, under a finger. */
import { maxBy } from 'es-toolkit/array';
import type { Area } from '../ports/StreetMap';
import { project, shortWay, unproject, type Point } from './mercator';

/** The middle of the view. `x` leaves 0 to 1 as one pans round the world. */
export type Camera = { x: number; y: number; zoom: number };

export interface Size {
  width: number;
  height: number;
}

export const CITY_ZOOM = 10.5;
export const CLOSEST_ZOOM = 14;
const WORLD_AT_ZOOM_0 = 256;
/** Keeps a fitted pin and its name clear of the view's edge and of the buttons there. */
const FIT_MARGIN = { x: 48, y: 112 };

/** The world's width in dp. */
export function worldSize(zoom: number): number {
  'worklet';
  return WORLD_AT_ZOOM_0 * 2 ** zoom;
}

/** The zoom at which `span` of the world takes `dp`. */
export function zoomFor(span: number, dp: number): number {
  'worklet';
  return Math.log2(Math.max(dp, 1) / span / WORLD_AT_ZOOM_0);
}

export function allowedZoom(zoom: number, view: Size): number {
  'worklet';
  return Math.min(Math.max(zoom, zoomFor(1, view.width)), CLOSEST_ZOOM);
}

/** Drags the map by a distance in dp. */
export function panned({ x, y, zoom }: Camera, dx: number, dy: number): Camera {
  'worklet';
  const world = worldSize(zoom);
  return {
    x: x - dx / world,
    y: Math.min(Math.max(y - dy / world, 0), 1),
    zoom,
  };
}

/** Zooms by `levels`. Whatever is under `focus`, a point of the view, stays there. */
export function zoomed(
  camera: Camera,
  levels: number,
  view: Size,
  focus?: Point,
): Camera {
  'worklet';
  const zoom = allowedZoom(camera.zoom + levels, view);
  const shift = 1 - 2 ** (zoom - camera.zoom);
  return panned(
    { x: camera.x, y: camera.y, zoom },
    focus ? (focus.x - view.width / 2) * shift : 0,
    focus ? (focus.y - view.height / 2) * shift : 0,
  );
}

/** How many dp a point lies from the middle of the view. */
export function offsetOf(point: Point, camera: Camera): Point {
  'worklet';
  const world = worldSize(camera.zoom);
  return {
    x: shortWay(point.x - camera.x) * world,
    y: (point.y - camera.y) * world,
  };
}

export function isInView(point: Point, camera: Camera, view: Size): boolean {
  const { x, y } = offsetOf(point, camera);
  return Math.abs(x) <= view.width / 2 && Math.abs(y) <= view.height / 2;
}

/** The closest view, up to `closest`, that holds every point. With none, the world. */
export function fitted(
  points: readonly Point[],
  view: Size,
  closest = CITY_ZOOM,
): Camera {
  const xs = points.map(({ x }) => x).sort((a, b) => a - b);
  // The widest empty stretch is left out, whether or not it holds the date line.
  const gap = maxBy(
    xs.map((end, at) => ({
      end,
      width: end - (xs[at - 1] ?? xs[xs.length - 1]! - 1),
    })),
    ({ width }) => width,
  );
  if (!gap) {
    return { x: 0.53, y: 0.42, zoom: allowedZoom(0, view) };
  }
  const across = Math.max(1 - gap.width, 0);
  const ys = points.map(({ y }) => y);
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  const zoom = Math.min(
    zoomFor(across, view.width - 2 * FIT_MARGIN.x),
    zoomFor(
      bottom - top,
      Math.max(view.height - 2 * FIT_MARGIN.y, view.height / 2),
    ),
    closest,
  );
  return {
    x: gap.end + across / 2,
    y: (top + bottom) / 2,
    zoom: allowedZoom(zoom, view),
  };
}

export function areaOf(camera: Camera, view: Size): Area {
  const north = unproject(panned(camera, 0, view.height / 2));
  const south = unproject(panned(camera, 0, -view.height / 2));
  return {
    north: north.lat,
    south: south.lat,
    lon: north.lon,
    lonSpan: (360 * view.width) / worldSize(camera.zoom),
  };
}

export function cameraOn(
  { north, south, lon, lonSpan }: Area,
  view: Size,
): Camera {
  const top = project({ lat: north, lon });
  const bottom = project({ lat: south, lon });
  return {
    x: top.x,
    y: (top.y + bottom.y) / 2,
    zoom: zoomFor(lonSpan / 360, view.width),
  };
}
