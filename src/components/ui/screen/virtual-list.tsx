import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';

import { RowGroupItem } from '../card';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 24 };

/** FlashList's scroll anchoring would leave a newly prepended row offscreen. */
const SCROLL_ANCHORING = { disabled: true };

export function VirtualList<Item>(props: FlashListProps<Item>): ReactNode {
  return (
    <FlashList
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

type VirtualRowGroupProps<Item> = {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  header?: ReactElement;
  emptyState?: ReactElement;
};

/** A `RowGroup` for any number of rows. */
export function VirtualRowGroup<Item>({
  items,
  getKey,
  renderRow,
  header,
  emptyState,
}: VirtualRowGroupProps<Item>): ReactNode {
  return (
    <VirtualList
      data={items}
      keyExtractor={getKey}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </RowGroupItem>
      )}
    />
  );
}
