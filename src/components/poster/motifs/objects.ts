import { fill, ground, line, placed, type Motif } from '../layers';
import {
  almond,
  arc,
  around,
  box,
  disc,
  floor,
  polygon,
  rays,
  repeat,
  star,
  walker,
} from '../shapes';

export const heart: Motif = ({ roll, pick }) => [
  ground('main'),
  ...placed(
    { tilt: roll(-20, 20), scale: roll(9, 12) / 10 },
    fill('second', box(0, -70, 70, 140)),
    fill('paper', 'M0 -10C-6 -24 -23 -19 -23 -6C-23 6 -8 14 0 23z'),
    fill(
      'dark',
      `M0 ${pick([-10, -10, -5])}c6 -14 23 -9 23 4c0 12 -15 20 -23 29z`,
    ),
  ),
];

export const flower: Motif = ({ roll }) => {
  const [x, petals] = [roll(25, 35), roll(5, 8)];
  return [
    ground('main'),
    fill(
      'dark',
      box(x - 1, 40, 2, 51),
      `M${x} 76q2 -16 19 -16q-2 16 -19 16M${x} 84q-16 0 -17 -15q16 0 17 15`,
    ),
    fill(
      'paper',
      repeat(petals, petal =>
        disc(...around(x, 37, 12, (petal * 360) / petals), 40 / petals),
      ),
    ),
    fill('second', disc(x, 37, 8)),
    fill('dark', disc(x, 37, 3)),
  ];
};

export const cocktail: Motif = ({ roll }) => [
  ground('main'),
  fill(
    'paper',
    repeat(5, bubble => disc(12 + bubble * 9, roll(12, 24), roll(1, 3))),
  ),
  ...placed(
    { y: 50, tilt: roll(-20, 20) },
    fill(
      'dark',
      polygon(
        -22,
        -20,
        22,
        -20,
        1.2,
        3,
        1.2,
        21,
        11,
        24,
        -11,
        24,
        -1.2,
        21,
        -1.2,
        3,
      ),
    ),
    fill('second', polygon(-14, -15, 14, -15, 0, 0)),
    fill('paper', disc(roll(-3, 3), -10, 3)),
  ),
];

export const keyhole: Motif = ({ roll }) => [
  ground('main'),
  ...placed(
    { tilt: roll(-10, 10) },
    fill('dark', 'M-21 -12a21 21 0 0 1 42 0V32H-21z'),
    fill('second', disc(0, -11, 12), polygon(-4, -6, 4, -6, 12, 25, -12, 25)),
    fill('paper', almond(0, -11, 10, 5)),
    fill('dark', disc(roll(-3, 3), -11, 3.6)),
  ),
];

export const sights: Motif = ({ roll }) => {
  const [x, y] = [roll(22, 38), roll(38, 50)];
  return [
    ground('main'),
    fill('second', disc(x, y, 26)),
    fill('paper', disc(x, y, 16)),
    line(
      'dark',
      1.6,
      disc(x, y, 21),
      `M${x} 0V${y - 13}m0 26V90M0 ${y}H${x - 11}m22 0H60`,
    ),
    fill('dark', walker(x, y + 10, 20)),
  ];
};

export const drips: Motif = ({ roll, pick }) => {
  const drip = () =>
    `V${roll(30, 62)}a2.5 2.5 0 0 1 -5 0V${roll(18, 27)}a2.5 2.5 0 0 0 -5 0`;
  const [back, front] = pick([
    ['dark', 'paper'],
    ['paper', 'dark'],
  ] as const);
  return [
    ground(back),
    fill('second', disc(roll(22, 38), 56, 16)),
    fill('main', `M62 0${repeat(7, drip)}V0z`),
    fill(front, floor(80), walker(roll(14, 46), 80, 16)),
  ];
};

export const claws: Motif = ({ roll }) => {
  const gashes = (width: number) =>
    repeat(4, gash =>
      almond(gash % 3 ? 0 : 4, gash * 11 - 16.5, gash % 3 ? 38 : 29, width),
    );
  return [
    ground('main'),
    ...placed(
      { tilt: roll(50, 80) },
      fill('dark', gashes(4)),
      fill('paper', gashes(0.7)),
    ),
  ];
};

export const blade: Motif = ({ pick }) => [
  ground('dark'),
  fill('main', pick([disc(30, 45, 23), star(30, 45, 34, 8, 0.55)])),
  ...placed(
    { tilt: pick([0, 25, 180, 205]) },
    fill('paper', polygon(-3.5, -14, 3.5, -14, 3.5, 24, 0, 33, -3.5, 24)),
    fill(
      'second',
      box(-11, -17, 22, 3.5),
      box(-1.8, -28, 3.6, 12),
      disc(0, -29, 3.2),
    ),
    line('dark', 0.7, 'M0 -12V22'),
  ),
];

export const crown: Motif = ({ roll }) => [
  ground('main'),
  fill('dark', 'M6 91V42a24 24 0 0 1 48 0V91z'),
  ...placed(
    { y: 50, tilt: roll(-14, 14) },
    fill(
      'second',
      polygon(-17, -9, -8, 0, 0, -14, 8, 0, 17, -9, 13, 11, -13, 11),
    ),
    fill(
      'paper',
      disc(-17, -11, 2.4),
      disc(0, -16, 2.4),
      disc(17, -11, 2.4),
      box(-13, 13, 26, 3),
    ),
  ),
];

export const record: Motif = ({ roll }) => {
  const [x, y] = [roll(24, 38), roll(40, 50)];
  return [
    ground('main'),
    fill('dark', disc(x, y, 29)),
    line(
      'paper',
      0.7,
      repeat(6, groove =>
        arc(x, y, 15 + (groove % 3) * 4.5, groove < 3 ? 20 : 200, 55),
      ),
    ),
    fill('second', disc(x, y, 10)),
    fill('paper', disc(x, y, 1.8)),
  ];
};

export const piano: Motif = ({ roll }) => [
  ground('main'),
  fill('second', disc(roll(16, 44), 30, 16)),
  ...placed(
    { y: 52, tilt: -roll(12, 40) },
    fill('paper', box(-60, -14, 120, 30)),
    fill(
      'dark',
      box(-60, -16, 120, 3),
      repeat(
        12,
        key =>
          box(key * 8 - 48.4, -14, 0.8, 30) +
          ([2, 6].includes(key % 7) ? '' : box(key * 8 - 50.4, -14, 4.8, 18)),
      ),
    ),
  ),
];

export const trophy: Motif = ({ roll }) => [
  ground('main'),
  fill('second', rays(30, 40, roll(8, 14))),
  line('dark', 2.4, 'M18 29H10Q10 44 22 45M42 29H50Q50 44 38 45'),
  fill('dark', 'M16 24H44Q44 48 32 53V62L40 65V71H20V65L28 62V53Q16 48 16 24z'),
  fill('paper', star(30, 37, 7.5)),
];
