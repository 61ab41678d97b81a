import { fill, ground, line, placed, type Motif } from '../layers';
import {
  almond,
  arc,
  around,
  box,
  disc,
  oval,
  polygon,
  rays,
  repeat,
  walker,
  wedge,
} from '../shapes';

/** A head and neck that look to the right. */
const HEAD =
  'M-26 60Q-24 28 -11 22L-10 10C-24 -2 -18 -24 0 -24C10 -24 15 -17 15 -9L14.5 -6 20 3 15.5 5 16.5 8 14.5 9.5 15.5 11Q16 19 6 17L5 23Q18 30 20 60z';

export const profile: Motif = ({ roll, pick }) => [
  ground('main'),
  fill(
    'second',
    pick([
      disc(34, 42, 27),
      box(30, 0, 30, 90),
      repeat(8, bar => box(0, bar * 12, 60, 6)),
    ]),
  ),
  ...placed(
    { x: roll(24, 30), tilt: roll(-8, 8) },
    fill('dark', HEAD),
    fill('paper', almond(8, -5, 3.5, 1.6)),
  ),
];

export const echo: Motif = ({ roll }) => {
  const drop = roll(-4, 4);
  return [
    ground('paper'),
    ...placed({ x: 36, y: 46 - drop }, fill('second', HEAD)),
    ...placed({ x: 25, y: 46 }, fill('main', HEAD)),
    ...placed({ x: 14, y: 46 + drop }, fill('dark', HEAD)),
  ];
};

export const eye: Motif = ({ roll, pick }) => {
  const x = roll(24, 36);
  return [
    ground('main'),
    fill(
      'dark',
      pick([
        rays(30, 44, roll(12, 18)) + almond(30, 44, 30, 17),
        polygon(0, 28, 60, 22, 60, 60, 0, 66),
      ]),
    ),
    fill('paper', almond(30, 44, 25, 12)),
    fill('second', disc(x, 44, 10)),
    fill('dark', oval(x, 44, pick([2, 5.5]), 5.5)),
  ];
};

export const grin: Motif = ({ roll, pick }) => [
  ground('main'),
  ...placed(
    { x: roll(26, 34), tilt: roll(-22, 22) },
    fill('second', disc(0, 0, roll(25, 32))),
    fill(
      'dark',
      wedge(0, 2, 17, 90, 180),
      oval(-8, -10, 2.6, 4.5),
      pick([oval(8, -10, 2.6, 4.5), box(4, -11, 9, 2.4)]),
    ),
    fill('paper', polygon(-14, 4, 14, 4, 12.5, 9, -12.5, 9)),
  ),
];

export const bowler: Motif = ({ roll }) => [
  ground('main'),
  fill('paper', oval(30, 46, 15, 17)),
  ...placed(
    { y: roll(28, 34), tilt: roll(-20, 20) },
    fill('dark', 'M-14 0C-14 -21 14 -21 14 0H21Q20 4 14 4H-14Q-20 4 -21 0z'),
  ),
  fill(
    'dark',
    'M30 51q5 -3 8 1q2 2 5 0q-4 8 -13 3q-9 5 -13 -3q3 2 5 0q3 -4 8 -1z',
  ),
  fill('second', disc(30, 47, 4), polygon(19, 64, 41, 75, 41, 64, 19, 75)),
];

export const spectacles: Motif = ({ roll }) => {
  const glance = roll(0, 359);
  const lenses = disc(-13, 0, 10) + disc(13, 0, 10);
  return [
    ground('main'),
    ...placed(
      { y: 38, tilt: roll(-14, 14) },
      fill('second', 'M0 0L9 19Q0 24 -7 19z'),
      fill('paper', lenses),
      line(
        'dark',
        2.4,
        lenses,
        'M-3 -1h6M-23 -1h-12M23 -1h12',
        arc(0, 17, 14, roll(130, 160), 75),
      ),
      fill(
        'dark',
        disc(...around(-13, 0, 4, glance), 3.5),
        disc(...around(13, 0, 4, glance), 3.5),
      ),
    ),
  ];
};

export const creature: Motif = ({ roll, pick }) => {
  const both = (shape: (side: number) => string) => shape(-1) + shape(1);
  const ears = pick([
    both(side => disc(side * 16, -17, 8)),
    both(side => oval(side * 9, -22, 5, 14)),
    both(side => polygon(side * 12 - 9, -8, side * 17, -30, side * 12 + 9, -8)),
  ]);
  const glance = roll(-2, 2);
  return [
    ground('main'),
    ...placed(
      { y: 52, tilt: roll(-14, 14) },
      fill('dark', 'M-22 60V0a22 20 0 0 1 44 0V60z', ears),
      fill(
        'paper',
        both(side => disc(side * 9, -2, 6.5)),
      ),
      fill(
        'dark',
        both(side => disc(side * 9 + glance, -2, 3)),
      ),
      fill('second', polygon(-4, 6, 4, 6, 0, 11), oval(0, 38, 15, 22)),
    ),
  ];
};

export const skull: Motif = ({ roll }) => [
  ground('dark'),
  fill('main', disc(30, 44, roll(26, 34))),
  ...placed(
    { y: 42, tilt: roll(-16, 16) },
    fill('paper', disc(0, -2, 18), box(-10, 8, 20, 16)),
    fill(
      'dark',
      oval(-7.5, 1, 5, 5.5),
      oval(7.5, 1, 5, 5.5),
      polygon(0, 7, 3, 13, -3, 13),
      repeat(3, gap => box(gap * 5 - 5.6, 18, 1.2, 6)),
    ),
    fill('second', disc(7.5, 1, 1.8)),
  ),
];

export const jaws: Motif = ({ roll }) => {
  const teeth = (y: number, way: number, shift: number) =>
    repeat(9, tooth => {
      const x = tooth * 10 - shift;
      return polygon(x, y, x + 10, y, x + 5, y + way * roll(10, 19));
    });
  return [
    ground('main'),
    ...placed(
      { tilt: roll(-18, 18) },
      fill('dark', box(-50, -24, 100, 48)),
      fill('paper', teeth(-24, 1, 45), teeth(24, -1, 40)),
      fill('second', walker(0, 11, 14)),
    ),
  ];
};
