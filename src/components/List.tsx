import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import { useCallback, type Ref } from 'react';
import { HeldWhileCovered } from './HeldWhileCovered';
import { RowKey } from './tapGuard';
import { useLagging } from './useLagging';

const FOLLOW_THE_TOP = { disabled: true };
const HEADER_ONLY = {
  data: [],
  ListEmptyComponent: null,
  ListFooterComponent: null,
};

/**
 * A list that draws only the rows in view. It reuses rows, so they hold no
 * state. Under another screen it waits, so a row can outlive what it shows.
 */
export function List<Item>({
  renderItem,
  keyExtractor,
  ...list
}: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  // The header answers the tap, and the rows follow, unless the list opens on one.
  const hasRows = useLagging(true, list.initialScrollIndex !== undefined);
  const renderRow = useCallback(
    (row: ListRenderItemInfo<Item>) => (
      <RowKey value={keyExtractor?.(row.item, row.index) ?? ''}>
        {renderItem?.(row)}
      </RowKey>
    ),
    [renderItem, keyExtractor],
  );
  return (
    <HeldWhileCovered>
      <FlashList
        keyboardShouldPersistTaps="handled"
        // Otherwise a row added at the top appears out of view.
        maintainVisibleContentPosition={FOLLOW_THE_TOP}
        // As on a phone. FlashList would double it in a browser.
        drawDistance={250}
        {...list}
        {...(!hasRows && HEADER_ONLY)}
        keyExtractor={keyExtractor}
        renderItem={renderRow}
      />
    </HeldWhileCovered>
  );
}
