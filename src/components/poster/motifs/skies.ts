import { fill, ground, line, placed, type Dice, type Motif } from '../layers';
import {
  almond,
  around,
  box,
  disc,
  floor,
  oval,
  polygon,
  polyline,
  rays,
  repeat,
  star,
  swell,
  walker,
  wedge,
} from '../shapes';

const starfield = ({ roll }: Pick<Dice, 'roll'>) =>
  repeat(12, row => disc(roll(3, 57), 4 + row * 7.4, roll(4, 8) / 10));

export const planet: Motif = dice => [
  ground('dark'),
  fill('paper', starfield(dice)),
  ...placed(
    {
      x: dice.roll(24, 36),
      tilt: dice.roll(-40, 40),
      scale: dice.roll(9, 13) / 10,
    },
    line('second', 3, oval(0, 0, 28, 7)),
    fill('main', disc(0, 0, 16)),
    line('second', 3, 'M-28 0A28 7 0 0 0 28 0'),
  ),
];

export const eclipse: Motif = ({ roll }) => {
  const y = roll(36, 42);
  return [
    ground('main'),
    line(
      'second',
      1.2,
      repeat(6, ring => disc(30, y, 22 + ring * (4 + ring))),
    ),
    fill('paper', disc(30, y, 18)),
    fill(
      'dark',
      disc(...around(30, y, 3, roll(0, 359)), 16),
      floor(74),
      walker(roll(10, 50), 74, 12),
    ),
  ];
};

export const saucer: Motif = dice => [
  ground('dark'),
  fill('paper', starfield(dice)),
  ...placed(
    { y: dice.roll(28, 33), tilt: dice.roll(-16, 16) },
    fill(
      'main',
      polygon(-6, 3, 6, 3, 26, 80, -26, 80),
      wedge(0, -2, 9, 270, 180),
    ),
    fill('second', almond(0, 0, 23, 5)),
    fill('dark', walker(0, dice.roll(32, 40), 16)),
  ),
];

export const grid: Motif = ({ roll, pick }) => [
  ground('dark'),
  fill('main', pick([disc(30, 38, 19), polygon(30, 16, 54, 54, 6, 54)])),
  fill(
    'dark',
    repeat(3, row => box(0, 38 + row * 5, 60, 1 + row * 0.6)),
    floor(54),
  ),
  line(
    'second',
    0.9,
    repeat(9, rail => polyline(rail * 7.5, 54, rail * 26 - 74, 91)),
    repeat(5, row => `M0 ${54 + row * (row + 2) * 1.4}h60`),
  ),
  fill('paper', star(roll(8, 14), roll(18, 26), 4, 4, 0.25)),
];

export const rocket: Motif = ({ roll }) => [
  ground('main'),
  fill('dark', disc(roll(24, 36), roll(36, 44), roll(23, 27))),
  ...placed(
    { y: 42, tilt: roll(0, 40) },
    fill(
      'second',
      polygon(-3, 13, 3, 13, 12, 80, -12, 80),
      polygon(0, -4, 11, 9, 11, 16, 0, 8, -11, 16, -11, 9),
    ),
    fill('paper', 'M0 -22Q11 -8 4 11H-4Q-11 -8 0 -22z'),
    fill('dark', disc(0, -7, 2.8)),
  ),
];

export const crescent: Motif = ({ roll }) => [
  ground('dark'),
  fill('paper', starfield({ roll })),
  ...placed(
    { y: 38, tilt: roll(-45, 5) },
    fill('paper', 'M8 -16A18 18 0 1 0 8 16A16.5 16.5 0 0 1 8 -16z'),
  ),
  fill('second', swell(62, roll(18, 26), 9, roll(0, 20))),
  fill('main', swell(71, roll(22, 32), 10, roll(0, 30))),
];

export const bolt: Motif = ({ roll }) => [
  ground('main'),
  fill('second', rays(30, 45, roll(8, 14))),
  fill('dark', disc(30, 45, 22)),
  ...placed(
    { tilt: roll(-5, 25) },
    fill('paper', polygon(6, -30, 3, -6, 14, -6, -6, 30, -3, 5, -14, 5)),
  ),
];

export const balloons: Motif = ({ roll }) => {
  const bunch = [
    [18, roll(32, 42)],
    [42, roll(30, 44)],
    [roll(27, 33), roll(26, 36)],
  ] as const;
  const balloon = ([x, y]: readonly [number, number]) =>
    oval(x, y, 10, 12) + polygon(x, y + 11, x + 2, y + 14, x - 2, y + 14);
  return [
    ground('main'),
    line(
      'dark',
      0.8,
      ...bunch.map(([x, y]) => `M${x} ${y + 12}Q${x} 62 30 72T28 91`),
    ),
    fill('dark', balloon(bunch[0])),
    fill('second', balloon(bunch[1])),
    fill('paper', balloon(bunch[2])),
  ];
};

export const kite: Motif = ({ roll }) => [
  ground('main'),
  fill(
    'paper',
    repeat(5, puff => disc(puff * 15, roll(72, 84), 13)),
    floor(82),
  ),
  ...placed(
    { x: roll(28, 38), y: 33, tilt: roll(10, 35) },
    line('dark', 1, 'M0 22q-7 7 0 14t0 14t0 14'),
    fill('second', polygon(0, -15, 14, 0, 0, 24, -14, 0)),
    fill('dark', polygon(0, -15, 14, 0, -14, 0, 0, 24)),
  ),
];

export const umbrella: Motif = ({ roll }) => [
  ground('main'),
  line(
    'paper',
    0.8,
    repeat(18, drop => `M${3 + drop * 3.4} ${roll(0, 82)}l-1.5 7`),
  ),
  ...placed(
    { y: 44, tilt: roll(-22, 22) },
    line('dark', 2, 'M0 -25V22a4 4 0 0 1 -8 0'),
    fill(
      'dark',
      'M-24 0A24 22 0 0 1 24 0q-8 -6 -16 0q-8 -6 -16 0q-8 -6 -16 0z',
    ),
    fill('second', 'M0 -22Q9 -14 8 0q-8 -6 -16 0Q-9 -14 0 -22z'),
  ),
];
