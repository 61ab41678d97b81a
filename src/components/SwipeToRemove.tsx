import Trash from 'lucide-react-native/icons/trash';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { palette, space } from '../theme';
import { Icon } from './Icon';

const band = () => (
  <View style={styles.band}>
    <Icon shape={Trash} tone="ink" size={22} />
  </View>
);

/** A shortcut only: give the row a button that does the same. */
export function SwipeToRemove({
  itemId,
  onRemove,
  children,
}: {
  itemId: string;
  onRemove: () => Promise<unknown>;
  /** In a browser a swipe also ends as a press, which `isSwiping` tells apart. */
  children: (isSwiping: () => boolean) => ReactNode;
}) {
  const row = useRef<SwipeableMethods>(null);
  const swiping = useRef(false);

  // A list reuses the row for another item, which has not been swiped.
  useLayoutEffect(() => {
    if (swiping.current) {
      row.current?.reset();
      swiping.current = false;
    }
  }, [itemId]);

  return (
    <Swipeable
      ref={row}
      rightThreshold={120}
      renderRightActions={band}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableClose={() => (swiping.current = false)}
      // The row is still here afterwards only if it could not be removed.
      onSwipeableWillOpen={() => onRemove().then(() => row.current?.close())}
    >
      {children(() => swiping.current)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  band: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: palette.danger,
  },
});
