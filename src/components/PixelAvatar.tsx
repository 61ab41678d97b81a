import { range } from 'es-toolkit/math';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { seededRandom } from '../lib/random';

const GRID = 5;
const LIT_IN_EACH_HALF = 9;
const LIGHTNESS = [42, 58, 78];

/** A face that anyone can work out from a peer ID, so it is the same on every phone. */
export const PixelAvatar = memo(function PixelAvatarOf({
  peerId,
  size = 32,
}: {
  peerId: string;
  size?: number;
}) {
  const random = seededRandom(peerId);
  const hue = Math.floor(random() * 360);
  const outlines = LIGHTNESS.map(() => '');
  const unlit = range(GRID * Math.ceil(GRID / 2));
  for (let lit = 0; lit < LIT_IN_EACH_HALF; lit++) {
    const [cell = 0] = unlit.splice(Math.floor(random() * unlit.length), 1);
    const x = Math.floor(cell / GRID);
    const y = cell % GRID;
    outlines[lit % LIGHTNESS.length] +=
      `M${x} ${y}h1v1h-1zM${GRID - 1 - x} ${y}h1v1h-1z`;
  }
  const ground = {
    width: size,
    borderRadius: size * 0.22,
    backgroundColor: `hsl(${hue}, 35%, 13%)`,
  };
  return (
    <View aria-hidden style={[styles.frame, ground]}>
      <Svg width={size} height={size} viewBox="-0.7 -0.7 6.4 6.4">
        {outlines.map((outline, shade) => (
          <Path
            key={shade}
            d={outline}
            fill={`hsl(${hue}, 80%, ${LIGHTNESS[shade]}%)`}
          />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, overflow: 'hidden' },
});
