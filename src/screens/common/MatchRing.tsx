import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import type { TasteMatch } from '../../people/tasteMatch';
import { palette } from '../../theme';

const STROKE = 3;

export const spokenMatch = (match: TasteMatch) =>
  match.kind === 'scored'
    ? `${match.percent}% taste match`
    : 'No taste match yet';

export function MatchRing({
  match,
  large,
}: {
  match: TasteMatch;
  large?: boolean;
}) {
  const size = large ? 64 : 44;
  const r = (size - STROKE) / 2;
  const around = 2 * Math.PI * r;
  const ring = { cx: size / 2, cy: size / 2, r, strokeWidth: STROKE };
  const scored = match.kind === 'scored';
  return (
    <View accessible role="img" aria-label={spokenMatch(match)}>
      <Svg width={size} height={size} fill="none" style={styles.fromTheTop}>
        <Circle {...ring} stroke={palette.line} />
        {scored && (
          <Circle
            {...ring}
            stroke={palette.gold}
            strokeLinecap="round"
            strokeDasharray={[(around * match.percent) / 100, around]}
          />
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.middle]}>
        <AppText
          variant={large ? 'heading' : 'tiny'}
          tone={scored ? 'gold' : 'quiet'}
          maxFontSizeMultiplier={1.3}
        >
          {scored ? `${match.percent}%` : '?'}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fromTheTop: { transform: [{ rotate: '-90deg' }] },
  middle: { alignItems: 'center', justifyContent: 'center' },
});
