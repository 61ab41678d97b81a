/** The grid and the scale bar. */
import { range } from 'es-toolkit/math';
import { formatCount } from '../lib/text';
import { KM_PER_DEGREE, RADIANS } from './places/distance';
import { areaOf, offsetOf, worldSize, type Camera, type Size } from './camera';
import { project, unproject } from './mercator';

const GRID_DEGREES = [0.005, 0.01, 0.02, 0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 15];
const WIDEST_GRID = 30;
const NARROWEST_CELL = 48;

const BAR_METRES = [6, 5, 4, 3, 2, 1].flatMap(power =>
  [5, 2, 1].map(digit => digit * 10 ** power),
);
const LONGEST_BAR = 110;

/** True in the middle of the view. Mercator stretches whatever is nearer a pole. */
export const kmPerDp = (camera: Camera) =>
  (360 * KM_PER_DEGREE * Math.cos(unproject(camera).lat * RADIANS)) /
  worldSize(camera.zoom);

/** The longest round distance that fits the bar. */
export function scaleBar(camera: Camera) {
  const widthOf = (metres: number) => metres / 1000 / kmPerDp(camera);
  const metres = BAR_METRES.find(length => widthOf(length) <= LONGEST_BAR)!;
  return {
    width: widthOf(metres),
    text: metres < 1000 ? `${metres} m` : `${formatCount(metres / 1000)} km`,
  };
}

/** Meridians and parallels at round degrees, in dp from the middle. */
export function gridPath(camera: Camera, size: Size): string {
  const { north, south, lon, lonSpan } = areaOf(camera, size);
  const dpPerDegree = size.width / lonSpan;
  const step =
    GRID_DEGREES.find(degrees => degrees * dpPerDegree >= NARROWEST_CELL) ??
    WIDEST_GRID;
  const between = (from: number, to: number) =>
    range(Math.ceil(from / step), Math.floor(to / step) + 1).map(n => n * step);

  const meridians = between(lon - lonSpan / 2, lon + lonSpan / 2)
    .map(degrees => Math.round((degrees - lon) * dpPerDegree))
    .map(x => `M${x} ${-size.height / 2}v${size.height}`);
  const parallels = between(south, north)
    .map(lat => Math.round(offsetOf(project({ lat, lon }), camera).y))
    .map(y => `M${-size.width / 2} ${y}h${size.width}`);
  return meridians.concat(parallels).join('');
}
