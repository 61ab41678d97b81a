import { fill, ground, line, placed, type Motif } from '../layers';
import {
  box,
  disc,
  floor,
  oval,
  polygon,
  polyline,
  repeat,
  swell,
  walker,
} from '../shapes';

export const sundown: Motif = ({ roll }) => {
  const [x, horizon, radius] = [roll(22, 38), roll(44, 54), roll(13, 19)];
  const glint = (row: number) =>
    box(
      x - radius + row * 2.6 + roll(-2, 2),
      horizon + 3 + row * 5,
      2 * radius - row * 5.2,
      2,
    );
  return [
    ground('main'),
    fill('paper', disc(x, horizon - roll(2, 9), radius)),
    fill('dark', floor(horizon)),
    fill('second', repeat(5, glint)),
  ];
};

export const peaks: Motif = ({ roll }) => {
  const [x, y] = [roll(16, 28), roll(32, 42)];
  return [
    ground('main'),
    fill(
      'second',
      disc(roll(36, 46), roll(28, 36), roll(10, 15)),
      polygon(20, 91, 52, 52, 90, 91),
    ),
    fill('dark', polygon(x - 42, y + 60, x, y, x + 42, y + 60)),
    fill(
      'paper',
      polygon(
        x,
        y,
        x + 10.5,
        y + 15,
        x + 4,
        y + 12,
        x,
        y + 18,
        x - 4,
        y + 12,
        x - 10.5,
        y + 15,
      ),
    ),
  ];
};

export const sail: Motif = ({ roll }) => [
  ground('main'),
  fill('second', disc(roll(14, 46), roll(28, 40), roll(12, 20))),
  ...placed(
    { x: roll(24, 36), y: 57, tilt: roll(-12, 12) },
    fill('paper', 'M1 -36Q16 -20 16 -2H1zM-1 -28V-2H-14z'),
    fill('dark', polygon(-17, 0, 19, 0, 12, 10, -11, 10)),
  ),
  fill('dark', swell(66, roll(9, 15), 5, roll(0, 9))),
];

export const dunes: Motif = ({ roll }) => [
  ground('main'),
  fill('paper', disc(roll(14, 46), roll(26, 32), roll(6, 12))),
  fill('second', swell(48, roll(38, 50), 14, roll(0, 30))),
  fill('dark', swell(74, 70, 16, 12), walker(roll(20, 26), 67, 18)),
];

export const buttes: Motif = ({ roll }) => {
  const top = roll(36, 46);
  return [
    ground('main'),
    fill(
      'second',
      repeat(4, row => box(0, 34 + row * 8, 60, 2 + row * 2.4)),
      floor(64),
    ),
    fill('paper', disc(roll(34, 44), roll(30, 44), roll(10, 14))),
    fill(
      'dark',
      polygon(
        -1,
        62,
        5,
        56,
        7,
        top,
        21,
        top,
        22,
        54,
        25,
        55,
        26,
        top + 4,
        29,
        top + 4,
        30,
        58,
        42,
        68,
        61,
        70,
        61,
        91,
        -1,
        91,
      ),
    ),
  ];
};

export const cactus: Motif = ({ roll }) => [
  ground('main'),
  fill('second', disc(roll(24, 38), roll(38, 46), roll(20, 25))),
  fill('paper', swell(70, 50, 7, roll(0, 30))),
  ...placed(
    { x: roll(22, 36), y: 48 },
    fill(
      'dark',
      'M-4 44V12Q-15 12 -15 1V-8a3 3 0 0 1 6 0V0Q-9 6 -4 6V-22a4 4 0 0 1 8 0V-2Q9 -2 9 -8V-15a3 3 0 0 1 6 0V-7Q15 4 4 4V44z',
    ),
  ),
];

export const road: Motif = ({ roll }) => {
  const [x, y] = [roll(18, 42), roll(40, 48)];
  return [
    ground('main'),
    fill('paper', disc(x, y - 3, roll(10, 17))),
    fill('second', floor(y)),
    fill('dark', polygon(x, y, 66, 91, -6, 91)),
    fill('paper', polygon(x, y + 3, 32, 91, 28, 91)),
  ];
};

export const tree: Motif = ({ roll }) => {
  const x = roll(22, 30);
  const bough = (row: number) =>
    polyline(x - 9, 29 + row * 8, x, 37 + row * 8, x + 9, 29 + row * 8);
  return [
    ground('paper'),
    fill('second', disc(roll(42, 50), roll(24, 34), 9)),
    fill('main', oval(x, 38, roll(15, 18), 21)),
    line('dark', 1.6, polyline(x, 26, x, 75), repeat(3, bough)),
    fill('dark', swell(73, 80, 8, 6), walker(48, 71, 13)),
  ];
};

export const pines: Motif = ({ roll }) => {
  const pine = (x: number, y: number) =>
    repeat(5, tier =>
      polygon(
        x,
        y + tier * 7,
        x + 5 + tier * 2,
        y + 13 + tier * 9,
        x - 5 - tier * 2,
        y + 13 + tier * 9,
      ),
    );
  return [
    ground('main'),
    fill('paper', disc(roll(22, 38), roll(32, 38), roll(12, 17))),
    fill('second', pine(20, roll(42, 50)), pine(42, roll(42, 50))),
    fill(
      'dark',
      pine(6, roll(26, 38)),
      pine(31, roll(50, 58)),
      pine(55, roll(30, 42)),
      floor(75),
    ),
  ];
};

export const wire: Motif = ({ roll }) => {
  const strand = (y: number) =>
    `M-50 ${y}h100${repeat(6, barb => `M${barb * 15 - 42 + y / 2} ${y - 3}l4 6m0 -6l-4 6`)}`;
  return [
    ground('main'),
    fill('paper', disc(roll(22, 38), 42, roll(16, 21))),
    fill('second', swell(68, 50, 8, roll(0, 30))),
    ...placed(
      { y: 42, tilt: roll(-20, 20) },
      line('dark', 1.3, ...[-13, 0, 13].map(strand)),
    ),
    fill('dark', swell(78, 70, 8, roll(0, 30))),
  ];
};

export const squadron: Motif = ({ roll }) => {
  const flight = [
    [0, -16],
    [-17, 2],
    [17, 8],
  ] as const;
  return [
    ground('main'),
    fill('second', disc(roll(20, 40), roll(34, 50), 22)),
    ...placed(
      { tilt: roll(10, 45) },
      line('paper', 1.6, ...flight.map(([x, y]) => `M${x} ${y + 10}v80`)),
      fill(
        'dark',
        ...flight.map(
          ([x, y]) =>
            `M${x} ${y - 8}l1.6 2v3l8.4 2v2.5h-8.6l-.6 5 3.2 1v1.5h-8v-1.5l3.2 -1 -.6 -5h-8.6v-2.5l8.4 -2v-3z`,
        ),
      ),
    ),
  ];
};
