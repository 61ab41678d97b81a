import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import { useCallback, type Ref } from 'react';
import { RowKey } from './tapGuard';

const FOLLOW_THE_TOP = { disabled: true };

/** A list that draws only the rows in view. It reuses rows, so they hold no state. */
export function List<Item>({
  renderItem,
  keyExtractor,
  ...list
}: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  const renderRow = useCallback(
    (row: ListRenderItemInfo<Item>) => (
      <RowKey value={keyExtractor?.(row.item, row.index) ?? ''}>
        {renderItem?.(row)}
      </RowKey>
    ),
    [renderItem, keyExtractor],
  );
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      // Otherwise a row added at the top appears out of view.
      maintainVisibleContentPosition={FOLLOW_THE_TOP}
      {...list}
      keyExtractor={keyExtractor}
      renderItem={renderRow}
    />
  );
}
