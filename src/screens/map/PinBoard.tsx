import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { allowedZoom, CLOSEST_ZOOM } from '../../map/camera';
import { corners, palette, space } from '../../theme';
import { useMapView, type MapProps } from './useMapView';

/** Either map, with the buttons that steer it. */
export function PinBoard({
  draw,
  ...view
}: Parameters<typeof useMapView>[0] & { draw: (map: MapProps) => ReactNode }) {
  const { map, zoomBy, showAll } = useMapView(view);
  const { zoom } = map.camera;
  return (
    <>
      {draw(map)}
      <View style={styles.buttons}>
        <IconButton
          icon={Minus}
          label="Zoom out"
          disabled={zoom <= allowedZoom(0, map.size)}
          onPress={() => zoomBy(-1)}
        />
        <IconButton
          icon={Plus}
          label="Zoom in"
          disabled={zoom >= CLOSEST_ZOOM}
          onPress={() => zoomBy(1)}
        />
        <View style={styles.line} />
        <IconButton icon={Scan} label="Show every pin" onPress={showAll} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    right: space.m,
    // Clear of a street map's legal notice.
    bottom: space.xl,
    flexDirection: 'row',
    borderRadius: corners.regular,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.page,
  },
  line: { width: 1, backgroundColor: palette.line },
});
