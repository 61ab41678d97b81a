import { range } from 'es-toolkit/math';
import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { spokenStars } from '../lib/text';
import { palette } from '../theme';
import { AppText } from './AppText';
import { Inline } from './Stack';

const CELL = 24;
/** One half of a star, from its top point round to its bottom notch. */
const HALF = [
  [0, 2.5],
  [2.9, 8.7],
  [9.7, 9.55],
  [4.7, 14.2],
  [6, 21],
  [0, 17.6],
] as const;

const side = (star: number, sign: number) =>
  HALF.map(([x, y]) => `${(star + 0.5) * CELL + sign * x} ${y}`);
const leftHalf = (star: number) => `M${side(star, -1).join('L')}z`;
const whole = (star: number) =>
  `M${[...side(star, -1), ...side(star, 1).reverse()].join('L')}z`;

/** Five stars, filled to the nearest half. `size` is one star's. */
export const StarShapes = memo(function StarShapesOf({
  stars,
  size,
}: {
  stars: number;
  size: number;
}) {
  const halves = Math.round(stars * 2);
  const full = Math.floor(halves / 2);
  const line = {
    strokeWidth: size > CELL ? 0.9 : 1.6,
    strokeLinejoin: 'round',
  } as const;
  return (
    <Svg
      aria-hidden
      width={size * 5}
      height={size}
      viewBox={`0 0 ${CELL * 5} ${CELL}`}
    >
      <Path
        d={range(full, 5).map(whole).join('')}
        fill="none"
        stroke={palette.quiet}
        {...line}
      />
      <Path
        d={range(full).map(whole).join('') + (halves % 2 ? leftHalf(full) : '')}
        fill={palette.gold}
        stroke={palette.gold}
        {...line}
      />
    </Svg>
  );
});

/** Stars with their number beside them. */
export function Stars({ stars, size = 15 }: { stars: number; size?: number }) {
  return (
    <Inline accessible role="img" aria-label={spokenStars(stars)}>
      <StarShapes stars={stars} size={size} />
      <AppText variant="small" tone="gold">
        {stars.toFixed(1)}
      </AppText>
    </Inline>
  );
}
