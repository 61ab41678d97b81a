import { sumBy } from 'es-toolkit/math';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Text } from 'react-native-svg';
import { Figures } from '../../components/Figures';
import { Stack } from '../../components/Stack';
import type { Tally } from '../../people/comparison';
import { fonts, palette, space } from '../../theme';

const STAR = 32;
const PLOT = 5 * STAR;
const AXIS = 32;
const WHOLE_STARS = [1, 2, 3, 4, 5];

const xOf = (stars: number) => AXIS + (stars - 0.25) * STAR;
const yOf = (stars: number) => PLOT - (stars - 0.25) * STAR;
const GRID = WHOLE_STARS.map(
  stars => `M${xOf(stars)} 0v${PLOT}M${AXIS} ${yOf(stars)}h${PLOT}`,
).join('');

const lettering = {
  fill: palette.quiet,
  fontFamily: fonts.regular,
  fontSize: 11,
  textAnchor: 'middle',
} as const;

/** Each with the test that their stars minus the owner's must pass. */
const SHARES: [string, (lead: number) => boolean][] = [
  ['they liked more', lead => lead > 0.5],
  ['about the same', lead => Math.abs(lead) <= 0.5],
  ['you liked more', lead => lead < -0.5],
];

/** Their stars against the owner's. A dot's area is its number of movies. */
export function StarPlot({ tallies }: { tallies: readonly Tally[] }) {
  const most = Math.max(3, ...tallies.map(({ movies }) => movies));
  return (
    <Stack gap="m" style={styles.figure}>
      <View
        accessible
        role="img"
        aria-label="Their stars plotted against yours"
        style={styles.plot}
      >
        <Svg width={AXIS + PLOT} height={PLOT + AXIS}>
          <Path d={GRID} stroke={palette.line} />
          <Path
            d={`M${AXIS} ${PLOT}l${PLOT} ${-PLOT}`}
            stroke={palette.quiet}
            strokeDasharray={[2, 4]}
          />
          {tallies.map(({ mine, theirs, movies }) => (
            <Circle
              key={`${mine} ${theirs}`}
              cx={xOf(mine)}
              cy={yOf(theirs)}
              r={Math.max(1.5, (STAR / 4) * Math.sqrt(movies / most))}
              fill={palette.gold}
            />
          ))}
          {WHOLE_STARS.map(stars => (
            <Fragment key={stars}>
              <Text {...lettering} x={xOf(stars)} y={PLOT + 13}>
                {stars}
              </Text>
              <Text {...lettering} x={AXIS - 8} y={yOf(stars) + 4}>
                {stars}
              </Text>
            </Fragment>
          ))}
          <Text {...lettering} x={AXIS + PLOT / 2} y={PLOT + AXIS - 3}>
            Your stars
          </Text>
          <Text
            {...lettering}
            transform={`translate(10 ${PLOT / 2}) rotate(-90)`}
          >
            Their stars
          </Text>
        </Svg>
      </View>
      <Figures
        figures={SHARES.map(([of, applies]) => ({
          of,
          count: sumBy(tallies, ({ mine, theirs, movies }) =>
            applies(theirs - mine) ? movies : 0,
          ),
        }))}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  figure: {
    paddingTop: space.l,
    borderTopWidth: 1,
    borderColor: palette.line,
  },
  plot: { alignSelf: 'center', paddingRight: AXIS },
});
