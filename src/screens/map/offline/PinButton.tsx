import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { Tappable } from '../../../components/Tappable';
import { offsetOf, type Camera } from '../../../map/camera';
import { describeCluster, type PinCluster } from '../../../map/pins';
import { sizes } from '../../../theme';
import { PinFace } from '../PinFace';

/** Follows the camera by itself, so it keeps its size while the sheet is stretched. */
export function PinButton({
  group,
  live,
  marked,
  inView,
  onPress,
}: {
  group: PinCluster;
  live: SharedValue<Camera>;
  marked: boolean;
  /** Keyboards and screen readers skip the pins that wait beyond the edge. */
  inView: boolean;
  onPress: () => void;
}) {
  // Naming the group in the worklet would copy its sessions to the UI thread.
  const { x, y } = group;
  const placed = useAnimatedStyle(() => {
    const offset = offsetOf({ x, y }, live.get());
    return { transform: [{ translateX: offset.x }, { translateY: offset.y }] };
  });
  return (
    <Animated.View aria-hidden={!inView} style={[styles.middle, placed]}>
      <Tappable
        testID="pin"
        label={describeCluster(group)}
        tabIndex={inView ? 0 : -1}
        onPress={onPress}
      >
        <PinFace group={group} marked={marked} />
      </Tappable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  middle: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    margin: -sizes.touch / 2,
  },
});
