import Svg, { Rect } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Inline } from '../../components/Stack';
import type { Movie } from '../../model/movie';
import { counted } from '../../lib/text';
import { palette } from '../../theme';

/** How many raters light each bar. */
const BARS = [1, 2, 4, 8];

/** For each two steps of popularity. */
const KNOWN = ['No peers', 'Niche', 'Fairly known', 'Well known'];

export const supportText = (raters: number, { popularity = 0 }: Movie) =>
  raters > 0
    ? counted(raters, 'peer')
    : (KNOWN[Math.ceil(popularity / 2)] ?? 'Famous');

/** How much evidence stands behind a pick: its raters, or else its popularity. */
export function SupportMeter({
  raters,
  movie,
}: {
  raters: number;
  movie: Movie;
}) {
  return (
    <Inline gap="xs">
      {raters > 0 && (
        <Svg aria-hidden width={18} height={12}>
          {BARS.map((least, at) => (
            <Rect
              key={least}
              x={at * 5}
              y={9 - at * 3}
              width={3}
              height={3 + at * 3}
              fill={raters >= least ? palette.soft : palette.line}
            />
          ))}
        </Svg>
      )}
      <AppText variant="tiny" tone="quiet">
        {supportText(raters, movie)}
      </AppText>
    </Inline>
  );
}
