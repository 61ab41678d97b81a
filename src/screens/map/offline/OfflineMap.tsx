import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { loadAtlas, type Atlas } from '../../../map/atlas';
import { isInView } from '../../../map/camera';
import { holds } from '../../../map/pins';
import { palette } from '../../../theme';
import type { MapProps } from '../useMapView';
import { MapSheet } from './MapSheet';
import { PinButton } from './PinButton';
import { ScaleBar } from './ScaleBar';
import { useLiveCamera } from './useLiveCamera';
import { useMapGestures } from './useMapGestures';

/** The app's own map, which needs no connection and tells nobody anything. */
export function OfflineMap(map: MapProps) {
  const { camera, size, clusters, markedId, onPress } = map;
  const live = useLiveCamera(map);
  const { gesture, onWheel, justDragged } = useMapGestures(live, size);
  const [atlas, setAtlas] = useState<Atlas>();
  useEffect(() => {
    loadAtlas().then(setAtlas);
  }, []);

  return (
    <GestureDetector gesture={gesture}>
      <View testID="offline-map" onWheel={onWheel} style={styles.sea}>
        {atlas && (
          <MapSheet
            // A new sheet must appear together with its own transform.
            key={`${camera.x} ${camera.y} ${camera.zoom}`}
            atlas={atlas}
            camera={camera}
            view={size}
            clusters={clusters}
            live={live}
          />
        )}
        <ScaleBar camera={camera} />
        {clusters.map(group => (
          <PinButton
            key={group.members[0]!.session.id}
            group={group}
            live={live}
            marked={holds(group.members, markedId)}
            inView={isInView(group, camera, size)}
            onPress={() => justDragged() || onPress(group)}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  sea: { flex: 1, overflow: 'hidden', backgroundColor: palette.infoWash },
});
