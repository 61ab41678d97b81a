import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { Ref } from 'react';
import { StyleSheet } from 'react-native';

const FOLLOW_THE_TOP = { disabled: true };

/** A list that draws only the rows in view. It reuses rows, so they hold no state. */
export function List<Item>(
  list: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      // Otherwise a row added at the top appears out of view.
      maintainVisibleContentPosition={FOLLOW_THE_TOP}
      contentContainerStyle={styles.content}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  // Lets the last row scroll clear of a floating button or a notice.
  content: { paddingBottom: 88 },
});
