/** SVG paths on a sheet of 60 by 90. All run clockwise, so overlaps leave no holes. */

export const SHEET = { width: 60, height: 90 };

const short = (value: number) => Math.round(value * 10) / 10;
const at = (...numbers: number[]) => numbers.map(short).join(' ');

/** A point at an angle in degrees, clockwise from straight up. */
export function around(x: number, y: number, radius: number, angle: number) {
  const radians = (angle * Math.PI) / 180;
  return [
    x + radius * Math.sin(radians),
    y - radius * Math.cos(radians),
  ] as const;
}

export const repeat = (count: number, shape: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => shape(index)).join('');

export const polyline = (...points: number[]) => `M${at(...points)}`;
export const polygon = (...points: number[]) => `${polyline(...points)}z`;

export const box = (x: number, y: number, width: number, height: number) =>
  polygon(x, y, x + width, y, x + width, y + height, x, y + height);

export const oval = (x: number, y: number, rx: number, ry: number) =>
  `M${at(x - rx, y)}A${at(rx, ry, 0, 0, 1, x + rx, y)}A${at(rx, ry, 0, 0, 1, x - rx, y)}z`;

export const disc = (x: number, y: number, radius: number) =>
  oval(x, y, radius, radius);

export const arc = (
  x: number,
  y: number,
  radius: number,
  from: number,
  sweep: number,
) =>
  polyline(...around(x, y, radius, from)) +
  `A${at(radius, radius, 0, sweep > 180 ? 1 : 0, 1, ...around(x, y, radius, from + sweep))}`;

export const wedge = (
  x: number,
  y: number,
  radius: number,
  from: number,
  sweep: number,
) => `${arc(x, y, radius, from, sweep)}L${at(x, y)}z`;

export const rays = (x: number, y: number, count: number) =>
  repeat(count, ray => wedge(x, y, 120, (ray * 360) / count, 180 / count));

/** `waist` is the inner radius, as a share of the outer. */
export const star = (
  x: number,
  y: number,
  radius: number,
  points = 5,
  waist = 0.42,
) =>
  `M${repeat(2 * points, corner => `${at(...around(x, y, corner % 2 ? radius * waist : radius, (corner * 180) / points))} `)}z`;

/** An eye or a leaf, lying flat. */
export const almond = (x: number, y: number, rx: number, ry: number) =>
  `M${at(x - rx, y)}Q${at(x, y - 2 * ry, x + rx, y, x, y + 2 * ry, x - rx, y)}z`;

/** Everything under a wavy line. */
export const swell = (y: number, length: number, height: number, shift = 0) =>
  `M${at(-shift, y)}q${at(length / 2, -height, length, 0)}` +
  `${repeat(Math.ceil((SHEET.width + shift) / length), () => `t${at(length, 0)}`)}V99H${at(-shift)}z`;

/** Everything under a level line. */
export const floor = (y: number) => box(-40, y, 140, 99);

/** Someone far away, standing on the point. */
export function walker(x: number, y: number, height: number) {
  const unit = height / 16;
  const body = [
    -2.2, -12, 2.2, -12, 2.8, -5, 1.8, -5, 2, 0, 0.7, 0, 0, -4.6, -1, 0, -2.3,
    0, -1.8, -5, -2.8, -5,
  ];
  return (
    disc(x, y - 14.2 * unit, 1.8 * unit) +
    polygon(...body.map((offset, index) => (index % 2 ? y : x) + offset * unit))
  );
}
