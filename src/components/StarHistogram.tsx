import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { STAR_STEPS } from '../model/values';
import { spokenStars } from '../lib/text';
import { palette } from '../theme';
import { AppText } from './AppText';
import { Inline } from './Stack';

const BAR = 11;
const HEIGHT = 26;

/** `counts` has one entry for each half star, from 0.5 to 5. */
export function StarHistogram({ counts }: { counts: number[] }) {
  const most = Math.max(1, ...counts);
  const spoken = STAR_STEPS.flatMap((stars, step) =>
    counts[step] ? `${counts[step]} with ${spokenStars(stars)}` : [],
  );
  return (
    <View
      accessible
      role="img"
      aria-label={`Your ratings: ${spoken.join(', ')}`}
    >
      <Inline gap="xs">
        <AppText variant="tiny" tone="quiet">
          ½
        </AppText>
        <Svg width={BAR * counts.length} height={HEIGHT}>
          {counts.map((count, step) => {
            const height = Math.max(2, (count / most) * HEIGHT);
            return (
              <Rect
                key={step}
                x={step * BAR + 1}
                y={HEIGHT - height}
                width={BAR - 2}
                height={height}
                rx={1}
                fill={count ? palette.gold : palette.line}
              />
            );
          })}
        </Svg>
        <AppText variant="tiny" tone="quiet">
          5
        </AppText>
      </Inline>
    </View>
  );
}
