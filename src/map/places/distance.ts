import type { Spot } from '../../model/values';

export const KM_PER_DEGREE = 111.195;
export const RADIANS = Math.PI / 180;

const haversine = (degrees: number) => Math.sin((degrees * RADIANS) / 2) ** 2;

/** Along the Earth's surface. */
export function distanceKm(a: Spot, b: Spot): number {
  const apart =
    haversine(b.lat - a.lat) +
    Math.cos(a.lat * RADIANS) *
      Math.cos(b.lat * RADIANS) *
      haversine(b.lon - a.lon);
  return (2 * Math.asin(Math.sqrt(apart)) * KM_PER_DEGREE) / RADIANS;
}
