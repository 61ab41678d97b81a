/** Web Mercator, which the street maps use too, scaled to a world 1 wide and 1 high. */
import { clamp } from 'es-toolkit/math';
import type { Spot } from '../model/values';
import { RADIANS } from './places/distance';

export interface Point {
  x: number;
  y: number;
}

/** The poles are infinitely far away, so the square world ends here. */
const LAST_LATITUDE = 85.05;

export function project({ lat, lon }: Spot): Point {
  const angle = clamp(lat, -LAST_LATITUDE, LAST_LATITUDE) * RADIANS;
  return {
    x: lon / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(angle)) / (2 * Math.PI),
  };
}

/** An east-west distance, taken the short way round the world. */
export function shortWay(dx: number): number {
  'worklet';
  return dx - Math.round(dx);
}

export const unproject = ({ x, y }: Point): Spot => ({
  lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS,
  lon: shortWay(x - 0.5) * 360,
});
