import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import type { Camera } from '../../../map/camera';
import { scaleBar } from '../../../map/measures';
import { corners, palette, space } from '../../../theme';

export function ScaleBar({ camera }: { camera: Camera }) {
  const { text, width } = scaleBar(camera);
  return (
    <View
      accessible
      role="img"
      aria-label={`Scale: ${text}`}
      style={styles.corner}
    >
      <AppText variant="tiny" tone="soft" maxFontSizeMultiplier={1.3}>
        {text}
      </AppText>
      <View style={[styles.bar, { width }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    left: space.m,
    bottom: space.xl,
    padding: 6,
    paddingTop: 2,
    borderRadius: corners.small,
    backgroundColor: palette.page,
    pointerEvents: 'none',
  },
  bar: {
    height: 4,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: palette.soft,
  },
});
