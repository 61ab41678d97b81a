import Svg, {
  Circle,
  Defs,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import type { Size } from '../../../map/camera';
import type { Label } from '../../../map/labels';
import type { Point } from '../../../map/mercator';
import type { Sheet } from '../../../map/sheet';
import { palette } from '../../../theme';

const MOST_GLOWS = 48;
/** A town's light reaches well past its densely built middle. */
const GLOW_REACH = 3;
/** Past this many dp a town's light fades, and its districts' lights take over. */
const BRIGHTEST_RADIUS = 14;

/** A round-capped line of almost no length is a dot, so hundreds make one path. */
const dots = (points: readonly Point[]) =>
  points.map(({ x, y }) => `M${x} ${y}h.1`).join('');

/** The world at night: coasts, borders, the grid, and the lights of its towns. */
export function Terrain({
  sheet: { tiles, towns, grid, southEdge },
  size: { width, height },
  labels,
}: {
  sheet: Sheet;
  size: Size;
  labels: readonly Label[];
}) {
  const eachTile = (
    part: 'land' | 'borders',
    look: { fill?: string; stroke?: string; strokeOpacity?: number },
    lineWidth = 0,
  ) =>
    tiles
      .filter(tile => tile[part])
      .map(tile => (
        <Path
          key={tile.key}
          d={tile[part]}
          transform={[tile.scale, 0, 0, tile.scale, tile.x, tile.y]}
          strokeWidth={lineWidth / tile.scale}
          {...look}
        />
      ));

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
      fill="none"
      strokeLinejoin="bevel"
    >
      {/* Land is filled over its outline, which hides the line along tile edges. */}
      {eachTile('land', { stroke: palette.info, strokeOpacity: 0.28 }, 2)}
      {eachTile('land', { fill: palette.row })}
      <Rect
        x={-width / 2}
        y={southEdge - 2}
        width={width}
        height={height}
        fill={palette.row}
      />
      <Path d={grid} stroke={palette.quiet} strokeOpacity={0.12} />
      {eachTile('borders', { stroke: palette.quiet, strokeOpacity: 0.45 }, 0.8)}

      <Defs>
        <RadialGradient id="town-glow">
          <Stop offset={0} stopColor={palette.gold} stopOpacity={0.13} />
          <Stop offset={0.45} stopColor={palette.gold} stopOpacity={0.04} />
          <Stop offset={1} stopColor={palette.gold} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {towns
        .slice(0, MOST_GLOWS)
        .filter(({ radius }) => radius >= 1)
        .map(({ x, y, radius }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={radius * GLOW_REACH}
            fill="url(#town-glow)"
            fillOpacity={Math.min(1, BRIGHTEST_RADIUS / radius)}
          />
        ))}
      <Path
        d={dots(towns.filter(town => !town.isDistrict))}
        stroke={palette.gold}
        strokeOpacity={0.4}
        strokeWidth={1.6}
        strokeLinecap="round"
      />
      <Path
        d={dots(labels.flatMap(({ dot }) => dot ?? []))}
        stroke={palette.soft}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
