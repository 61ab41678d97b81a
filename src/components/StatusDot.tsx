import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { corners, palette, type Tone } from '../theme';
import { AppText } from './AppText';
import { Inline } from './Stack';

/** A dot and a word, so that colour never carries a state alone. */
export function StatusDot({
  word,
  tone,
  pulsing,
}: {
  word: string;
  tone: Tone;
  pulsing?: boolean;
}) {
  const still = useReducedMotion() || !pulsing;
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(
      still ? 1 : withRepeat(withTiming(0.35, { duration: 550 }), -1, true),
    );
  }, [opacity, still]);
  const fading = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Inline style={styles.shrinks}>
      <Animated.View
        style={[styles.dot, { backgroundColor: palette[tone] }, fading]}
      />
      <AppText variant="small" tone={tone} style={styles.shrinks}>
        {word}
      </AppText>
    </Inline>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: corners.round },
  shrinks: { flexShrink: 1 },
});
