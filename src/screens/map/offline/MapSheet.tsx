import { memo } from 'react';
import { PixelRatio, StyleSheet, Text, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import type { Atlas } from '../../../map/atlas';
import { offsetOf, type Camera, type Size } from '../../../map/camera';
import { layOutLabels } from '../../../map/labels';
import type { PinCluster } from '../../../map/pins';
import { drawSheet, sheetSize, terrainScale } from '../../../map/sheet';
import { fonts, palette } from '../../../theme';
import { Terrain } from './Terrain';

/** Room to spare around a name, for letters from a wider fallback font. */
const SLACK = 40;

/** The land and its names, drawn once for `camera` and then moved as one picture. */
export const MapSheet = memo(function MapSheetFor({
  atlas,
  camera,
  view,
  clusters,
  live,
}: {
  atlas: Atlas;
  camera: Camera;
  view: Size;
  clusters: readonly PinCluster[];
  live: SharedValue<Camera>;
}) {
  const size = sheetSize(view);
  const sheet = drawSheet(atlas, camera, size);
  const labels = layOutLabels(
    { clusters, towns: sheet.towns, countries: atlas.countries },
    camera,
    size,
  );
  const centred = {
    left: (view.width - size.width) / 2,
    top: (view.height - size.height) / 2,
  };
  const enlargement = terrainScale(PixelRatio.get());
  const enlarged = {
    width: size.width / enlargement,
    height: size.height / enlargement,
    transform: [{ scale: enlargement }],
  };
  const moved = useAnimatedStyle(() => {
    const { x, y } = offsetOf(camera, live.get());
    const scale = 2 ** (live.get().zoom - camera.zoom);
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <Animated.View aria-hidden style={[styles.sheet, size, centred, moved]}>
      <View style={enlarged}>
        <Terrain sheet={sheet} size={size} labels={labels} />
      </View>
      {labels.map(({ kind, text, x, y, width, height }, index) => (
        <Text
          key={index}
          allowFontScaling={false}
          numberOfLines={1}
          style={[
            styles.name,
            styles[kind],
            {
              left: x + (size.width - width - SLACK) / 2,
              top: y + (size.height - height) / 2,
              width: width + SLACK,
              lineHeight: height,
            },
          ]}
        >
          {text}
        </Text>
      ))}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  sheet: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  name: {
    position: 'absolute',
    textAlign: 'center',
    fontFamily: fonts.regular,
    fontSize: 11,
  },
  alias: { color: palette.gold, fontFamily: fonts.medium },
  country: { color: palette.quiet, letterSpacing: 1.5 },
  city: { color: palette.text, fontFamily: fonts.medium, fontSize: 12 },
  town: { color: palette.soft },
  district: { color: palette.soft },
});
