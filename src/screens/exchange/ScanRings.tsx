import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { PixelAvatar } from '../../components/PixelAvatar';
import { useData } from '../../stores/hooks';
import { corners, palette } from '../../theme';

const SIZE = 160;
const RADII = [43, 61, 79];

/** The owner's avatar in rings of radio, which ripple while it is `live`. */
export function ScanRings({ live }: { live?: boolean }) {
  const peerId = useData(data => data.profile.peerId);
  const still = useReducedMotion() || !live;
  return (
    <View aria-hidden style={styles.halo}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        {RADII.map((radius, ring) => (
          <Circle
            key={radius}
            cx={SIZE / 2}
            cy={SIZE / 2}
            r={radius}
            fill="none"
            stroke={live ? palette.gold : palette.quiet}
            opacity={0.5 / (ring + 1)}
          />
        ))}
      </Svg>
      {!still && <Ripple />}
      <PixelAvatar peerId={peerId} size={48} />
    </View>
  );
}

function Ripple() {
  const spread = useSharedValue(0);
  useEffect(() => {
    spread.set(withRepeat(withTiming(1, { duration: 2200 }), -1));
  }, [spread]);
  const spreading = useAnimatedStyle(() => ({
    opacity: 1 - spread.get(),
    transform: [{ scale: 0.3 + 0.7 * spread.get() }],
  }));
  return <Animated.View style={[styles.ripple, spreading]} />;
}

const styles = StyleSheet.create({
  halo: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  ripple: {
    position: 'absolute',
    width: SIZE,
    height: SIZE,
    borderRadius: corners.round,
    borderWidth: 1,
    borderColor: palette.gold,
  },
});
