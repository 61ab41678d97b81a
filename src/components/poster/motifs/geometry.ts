/** Swiss-school abstractions. */
import { fill, ground, line, placed, type Motif } from '../layers';
import {
  arc,
  around,
  box,
  disc,
  floor,
  polyline,
  repeat,
  star,
  walker,
  wedge,
} from '../shapes';

export const arcs: Motif = ({ roll, pick }) => {
  const [x, y] = [roll(22, 38), roll(38, 52)];
  const ring = (radius: number) =>
    arc(x, y, radius, roll(0, 11) * 30, roll(5, 9) * 30);
  const [back, front] = pick([
    ['dark', 'paper'],
    ['paper', 'dark'],
  ] as const);
  return [
    ground(back),
    line('main', 6, ring(11), ring(25), ring(39)),
    line('second', 6, ring(18), ring(32), ring(46)),
    fill(front, disc(x, y, 5)),
  ];
};

export const tiles: Motif = ({ roll }) => {
  const corners = Array.from({ length: 6 }, () => roll(0, 3));
  const quarter = (cell: number, radius: number) => {
    const corner = corners[cell]!;
    const x = (cell % 2) + (corner > 1 ? 1 : 0);
    const y = Math.floor(cell / 2) + (corner % 3 ? 0 : 1);
    return wedge(x * 30, y * 30, radius, corner * 90, 90);
  };
  return [
    ground('main'),
    fill('second', quarter(0, 30), quarter(3, 30), quarter(4, 30)),
    fill('dark', quarter(1, 30), quarter(2, 30), quarter(4, 15)),
    fill('paper', quarter(5, 30), quarter(2, 15)),
  ];
};

export const overlap: Motif = ({ roll, pick }) => [
  ground(pick(['dark', 'paper'])),
  ...placed(
    { tilt: roll(-40, 40), scale: roll(9, 12) / 10 },
    fill('main', disc(0, -12, 20)),
    fill('second', disc(0, 12, 20)),
    fill(pick(['dark', 'paper']), 'M-16 0A20 20 0 0 1 16 0A20 20 0 0 1 -16 0z'),
  ),
];

export const rift: Motif = ({ roll }) => {
  const slip = roll(3, 7);
  return [
    ground('main'),
    ...placed(
      { tilt: roll(-70, 70) },
      fill('dark', box(-70, 0, 140, 70)),
      fill('paper', wedge(-slip, 0, 19, 270, 180)),
      fill('second', wedge(slip, 0, 19, 90, 180)),
    ),
  ];
};

export const streaks: Motif = ({ roll }) => {
  const streak = (row: number) => box(-70, row * 8 - 3, roll(62, 98), 6);
  return [
    ground('main'),
    ...placed(
      { tilt: -roll(25, 60) },
      fill('dark', ...[-3, -1, 2].map(streak)),
      fill('second', ...[-2, 1, 3].map(streak)),
      fill('paper', streak(0)),
    ),
  ];
};

export const chevrons: Motif = ({ roll, pick }) => {
  const rise = roll(35, 60);
  const chevron = (y: number) => polyline(-50, y + rise, 0, y, 50, y + rise);
  return [
    ground('dark'),
    ...placed(
      { tilt: pick([0, 35, 90, 180]) },
      line('paper', 4, chevron(-22)),
      line('second', 7, chevron(-10)),
      line('main', 10, chevron(7), chevron(26)),
    ),
  ];
};

export const blast: Motif = ({ roll }) => {
  const points = roll(7, 12);
  return [
    ground('main'),
    ...placed(
      { x: roll(22, 38), y: roll(38, 52), tilt: roll(0, 40) },
      fill('dark', star(0, 0, 52, points, 0.44)),
      fill('second', star(0, 0, 29, points, 0.48)),
      fill('paper', star(0, 0, 13, points, 0.5)),
    ),
  ];
};

export const spiral: Motif = ({ roll }) => {
  const coil = repeat(11, turn =>
    arc(0, turn % 2 ? -2.5 : 2.5, 5 + turn * 5, turn * 180, 181),
  );
  return [
    ground('main'),
    ...placed(
      { x: roll(24, 36), y: roll(38, 52), tilt: roll(100, 260) },
      line('dark', roll(3, 6), coil),
      fill('paper', disc(0, 0, 13)),
      fill('dark', walker(0, 9, 18)),
    ),
  ];
};

export const oddOneOut: Motif = ({ roll }) => {
  const dot = (cell: number, radius: number) =>
    disc(10.5 + (cell % 4) * 13, 12.5 + Math.floor(cell / 4) * 13, radius);
  const odd = roll(8, 15);
  return [
    ground('main'),
    fill(
      'dark',
      repeat(24, cell => dot(cell, 1.6 + Math.floor(cell / 4) * 0.7)),
    ),
    fill('paper', dot(odd, 8)),
    fill('second', dot(odd, 4)),
  ];
};

export const maze: Motif = ({ roll }) => [
  ground('dark'),
  line(
    'main',
    3,
    repeat(7, wall =>
      arc(30, 45, 9 + wall * 6.5, roll(0, 359), 290 + wall * 8),
    ),
  ),
  fill('paper', disc(30, 45, 4)),
];

export const ribbon: Motif = ({ roll, pick }) => {
  const y = roll(38, 52);
  const band = (x: number) =>
    `M${x} 91V${y + 18}A${36 - x} ${36 - x} 0 0 1 36 ${y + x - 18}A${x} ${x} 0 0 0 ${36 + x} ${y - 18}V-1`;
  const [back, front] = pick([
    ['dark', 'paper'],
    ['paper', 'dark'],
  ] as const);
  return [
    ground(back),
    line('main', 6.2, band(7), band(19)),
    line('second', 6, band(13)),
    fill(front, disc(roll(14, 22), y - 20, 7)),
  ];
};

export const aperture: Motif = ({ roll }) => {
  const blades = roll(6, 8);
  const edge = (blade: number) => {
    const angle = (blade * 360) / blades;
    return polyline(...around(0, 0, 9, angle), ...around(0, 0, 25, angle + 69));
  };
  return [
    ground('main'),
    fill('second', floor(roll(40, 62))),
    ...placed(
      { tilt: roll(0, 59) },
      fill('dark', disc(0, 0, 25)),
      line('paper', 1.2, repeat(blades, edge)),
      fill('paper', disc(0, 0, 9.5)),
    ),
  ];
};

export const lanes: Motif = ({ roll }) => {
  const y = roll(56, 68);
  const lane = (radius: number) =>
    `M${62 - radius} 91V${y}A${radius} ${radius} 0 0 1 62 ${y - radius}`;
  return [
    ground('main'),
    line('dark', 32, lane(36)),
    line(
      'paper',
      1,
      repeat(5, index => lane(20 + index * 8)),
    ),
    fill(
      'second',
      repeat(4, index =>
        disc(...around(62, y, 24 + index * 8, roll(275, 340)), 3.2),
      ),
    ),
  ];
};

export const levels: Motif = ({ roll, pick }) => {
  const bar = (column: number) => {
    const reach = roll(10, 32) - Math.abs(column - 3) * 2;
    return box(4.5 + column * 7.6, 45 - reach, 5.4, 2 * reach);
  };
  return [
    ground(pick(['dark', 'paper'])),
    fill('main', ...[0, 2, 4, 6].map(bar)),
    fill('second', ...[1, 3, 5].map(bar)),
  ];
};
