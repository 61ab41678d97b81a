import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { formatCount } from '../lib/text';
import { palette, space } from '../theme';
import { AppText } from './AppText';
import { Inline } from './Stack';
import { Tappable } from './Tappable';
import { useLargeText } from './useLargeText';

export interface Bar {
  name: string;
  count: number;
  /** Shown beside the count of a lying bar. */
  detail?: string;
  spoken: string;
  onPress: () => void;
}

const THICKNESS = 6;
const COLUMN = { width: 28, height: 56 };
/** As many as leave each a thumb's width on the narrowest phone. */
const COLUMNS_A_ROW = 6;

const largestOf = (bars: Bar[]) => Math.max(1, ...bars.map(bar => bar.count));

/** Lying bars, for things with names. */
export function Bars({ bars }: { bars: Bar[] }) {
  const largest = largestOf(bars);
  return (
    <View style={styles.chart}>
      {bars.map(({ name, count, detail, spoken, onPress }) => (
        <Tappable
          key={name}
          label={spoken}
          disabled={count === 0}
          onPress={onPress}
          style={styles.bar}
        >
          <Inline wrap style={styles.words}>
            <AppText style={styles.name}>{name}</AppText>
            <AppText variant="small" tone="quiet">
              {detail}
            </AppText>
            <AppText variant="strong">
              {formatCount(count).padStart(formatCount(largest).length)}
            </AppText>
          </Inline>
          <Svg width="100%" height={THICKNESS}>
            <Rect width="100%" height={THICKNESS} rx={2} fill={palette.line} />
            <Rect
              width={`${(100 * count) / largest}%`}
              height={THICKNESS}
              rx={2}
              fill={palette.gold}
            />
          </Svg>
        </Tappable>
      ))}
    </View>
  );
}

/** Standing bars, for a run of time. Large text lays them down. */
export function Columns({ bars }: { bars: Bar[] }) {
  const largest = largestOf(bars);
  const across = Math.ceil(
    bars.length / Math.ceil(bars.length / COLUMNS_A_ROW),
  );
  return useLargeText() ? (
    <Bars bars={bars} />
  ) : (
    <View style={[styles.chart, styles.columns]}>
      {bars.map(({ name, count, spoken, onPress }) => {
        const size = {
          ...COLUMN,
          height: Math.max(2, (COLUMN.height * count) / largest),
        };
        return (
          <Tappable
            key={name}
            label={spoken}
            disabled={count === 0}
            onPress={onPress}
            style={[
              styles.column,
              { width: `${Math.floor(1000 / across) / 10}%` },
            ]}
          >
            <AppText variant="small">{formatCount(count)}</AppText>
            <Svg {...size}>
              <Rect
                {...size}
                rx={2}
                fill={count ? palette.gold : palette.quiet}
              />
            </Svg>
            <AppText variant="tiny" tone="soft">
              {name}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { paddingVertical: space.s },
  bar: { gap: space.xs, paddingHorizontal: space.l, paddingVertical: space.s },
  words: { justifyContent: 'flex-end', columnGap: space.m, rowGap: 0 },
  name: { flexGrow: 1 },
  columns: { flexDirection: 'row', flexWrap: 'wrap' },
  column: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
    paddingVertical: space.s,
  },
});
