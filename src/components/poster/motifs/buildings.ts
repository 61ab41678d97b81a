import { fill, ground, line, placed, type Motif } from '../layers';
import {
  box,
  disc,
  floor,
  oval,
  polygon,
  rays,
  repeat,
  star,
  swell,
  walker,
  wedge,
} from '../shapes';

export const skyline: Motif = ({ roll }) => {
  const roofs = Array.from({ length: 6 }, () => roll(36, 60));
  const pane = () => {
    const tower = roll(0, 5);
    return box(
      tower * 10 + 2 + roll(0, 1) * 4,
      roofs[tower]! + 4 + roll(0, 4) * 6,
      2,
      3,
    );
  };
  return [
    ground('main'),
    fill('paper', disc(roll(16, 44), roll(30, 36), roll(10, 16))),
    fill(
      'dark',
      ...roofs.map((roof, tower) => box(tower * 10, roof, 10.2, 60)),
    ),
    fill('second', repeat(16, pane)),
  ];
};

export const doorway: Motif = ({ roll }) => {
  const [x, slant] = [roll(14, 28), roll(-22, 16)];
  return [
    ground('dark'),
    fill(
      'main',
      polygon(x, 56, x + 18, 56, x + 40 + slant, 91, x - 12 + slant, 91),
    ),
    fill('second', box(x, 20, 18, 36)),
    fill(
      'dark',
      walker(x + 9, 56, 24),
      polygon(x + 5.5, 56, x + 12, 56, x + 20 + slant, 91, x + 8 + slant, 91),
    ),
  ];
};

export const stairs: Motif = ({ roll }) => {
  const rise = roll(6, 9);
  const flight = (y: number) =>
    `M-5 ${y + 3 * rise}${`h10v${-rise}`.repeat(7)}V130H-5z`;
  return [
    ground('main'),
    fill('paper', disc(roll(24, 30), 38, roll(13, 17))),
    fill('dark', flight(52), walker(30, 52, 20)),
    fill('second', flight(52 + 3 * rise)),
  ];
};

export const casement: Motif = ({ roll }) => [
  ground('main'),
  fill('paper', 'M14 60V34a16 16 0 0 1 32 0V60z'),
  fill(
    'second',
    disc(roll(24, 36), roll(34, 48), 8),
    polygon(14, 66, 46, 66, 70, 91, 24, 91),
  ),
  line('dark', 2.2, 'M14 60V34a16 16 0 0 1 32 0V60M10 60H50M30 18V60M14 40H46'),
];

export const blinds: Motif = ({ roll }) => [
  ground('dark'),
  ...placed(
    { tilt: -roll(8, 28) },
    fill(
      'main',
      repeat(9, slat => box(-50, slat * 8 - 38, 100, 5.4)),
    ),
  ),
  ...placed(
    { x: roll(24, 36), y: 42, tilt: roll(-6, 6) },
    fill(
      'dark',
      'M-9 -6L-7 -17 0 -15 7 -17 9 -6 18 -4 8 -1 7 8 11 6 12 13 24 18 27 60H-27L-24 18 -12 13 -11 6 -7 8 -8 -1 -18 -3z',
    ),
    fill('paper', polygon(-5, 13, 5, 13, 0, 28)),
    fill(
      'second',
      box(-8.6, -9, 17.2, 2.6),
      polygon(0, 13, 1.8, 22, 0, 28, -1.8, 22),
    ),
  ),
];

export const manor: Motif = ({ roll }) => [
  ground('main'),
  fill('paper', disc(roll(22, 38), roll(34, 40), roll(17, 21))),
  ...placed(
    { x: roll(26, 34), y: 64, tilt: roll(-8, 8) },
    fill(
      'dark',
      'M-60 40Q-30 4 -14 0V-14H-17L-11 -22H-8V-27H-5V-22H1V-28H-1L7 -41 15 -28H13V0Q30 4 60 40z',
    ),
    fill('second', box(5, -26, 4, 6), box(roll(-10, 2), -11, 4, 6)),
  ),
];

export const castle: Motif = ({ roll }) => {
  const tower = (x: number, top: number) =>
    `M${x - 4} 91V${top + 14}h-1.5l5.5 -14 5.5 14h-1.5V91z`;
  return [
    ground('main'),
    fill('second', disc(30, 48, roll(22, 26))),
    fill(
      'paper',
      star(roll(7, 14), roll(18, 26), 4, 4),
      star(roll(46, 53), roll(16, 28), 3, 4),
    ),
    fill(
      'dark',
      tower(16, roll(36, 46)),
      tower(30, roll(18, 28)),
      tower(44, roll(32, 44)),
      box(14, 60, 32, 30),
      swell(80, 60, 18),
    ),
    fill('paper', 'M27 72v-7a3 3 0 0 1 6 0v7z'),
  ];
};

export const arcade: Motif = ({ roll }) => {
  const top = roll(40, 48);
  return [
    ground('main'),
    fill('second', disc(roll(16, 44), top - 8, roll(12, 17))),
    fill('paper', floor(top)),
    fill(
      'dark',
      box(0, top + 2, 60, 1.2),
      repeat(
        3,
        bay => `M${5 + bay * 18.5} 76V${top + 13}a6.5 6.5 0 0 1 13 0V76z`,
      ),
      floor(74),
    ),
  ];
};

export const searchlights: Motif = ({ roll }) => [
  ground('dark'),
  fill('main', wedge(roll(4, 14), 92, 120, roll(8, 18), 17)),
  fill('second', wedge(roll(46, 56), 92, 120, -roll(24, 34), 15)),
  fill('paper', star(roll(24, 36), roll(28, 38), 11)),
];

export const stage: Motif = ({ roll }) => {
  const x = roll(26, 34);
  return [
    ground('dark'),
    fill('second', polygon(roll(22, 38), -8, x + 15, 68, x - 15, 68)),
    fill('paper', oval(x, 68, 15, 4)),
    fill('dark', walker(x, 68, 22)),
    fill('main', 'M0 0H29Q26 34 5 50L9 90H0zM60 0V90H51L55 50Q34 34 31 0z'),
  ];
};

export const banner: Motif = ({ roll }) => [
  ground('paper'),
  fill('second', rays(30, 74, roll(9, 14))),
  ...placed(
    { x: roll(14, 20), y: 72, tilt: roll(-6, 12) },
    fill('main', 'M0 -50q8 -5 17 0t17 0l-6 11 6 11q-8 5 -17 0t-17 0z'),
    fill('dark', box(-1.2, -53, 2.4, 56), 'M-50 30Q0 -34 70 24V40H-50z'),
  ),
];
