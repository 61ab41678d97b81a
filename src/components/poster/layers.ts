import { seededRandom } from '../../lib/random';
import { around, floor } from './shapes';

/** A poster is printed in two colours, a near-black and the paper's own white. */
export type Ink = 'main' | 'second' | 'dark' | 'paper';

/** One pass of the press, and one SVG node. */
export interface Layer {
  ink: Ink;
  path: string;
  /** Drawn as a line of this width instead of filled. */
  lineWidth?: number;
  /** A matrix, which the SVG library need not parse as it would text. */
  transform?: [number, number, number, number, number, number];
}

/** Chance that falls the same way on every phone. */
export function diceFor(seed: string) {
  const random = seededRandom(seed);
  const roll = (min: number, max: number) =>
    min + Math.floor(random() * (max - min + 1));
  const pick = <Item>(items: readonly Item[]) =>
    items[roll(0, items.length - 1)]!;
  return { roll, pick };
}

export type Dice = ReturnType<typeof diceFor>;

/** Its subject lies between y = 18 and 72, which a title never covers. */
export type Motif = (dice: Dice) => Layer[];

export const fill = (ink: Ink, ...paths: string[]): Layer => ({
  ink,
  path: paths.join(''),
});

export const line = (
  ink: Ink,
  lineWidth: number,
  ...paths: string[]
): Layer => ({
  ...fill(ink, ...paths),
  lineWidth,
});

export const ground = (ink: Ink) => fill(ink, floor(-1));

/** Sets down layers that were drawn around 0, 0. */
export function placed(
  { x = 30, y = 45, tilt = 0, scale = 1 },
  ...layers: Layer[]
): Layer[] {
  const [cos, sin] = around(0, 0, scale, tilt + 90);
  return layers.map(layer => ({
    ...layer,
    transform: [cos, sin, -sin, cos, x, y],
  }));
}
