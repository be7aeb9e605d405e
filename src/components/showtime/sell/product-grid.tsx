import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { VirtualList } from '@/components/ui';
import type { Product } from '@/types/catalog';

import { ProductTile } from './product-tile';

const MIN_COLUMN_COUNT = 3;
const TABLET_TILE_WIDTH = 140;

/** With each tile's padding of 4, the grid aligns with the screen padding of 16. */
const CONTENT_STYLE = { paddingHorizontal: 12, paddingBottom: 8 };

function renderTile({ item }: { item: Product }): ReactElement {
  return <ProductTile product={item} />;
}

export function ProductGrid({ products }: { products: readonly Product[] }): ReactNode {
  const [columnCount, setColumnCount] = useState(MIN_COLUMN_COUNT);
  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent }) =>
        setColumnCount(
          Math.max(MIN_COLUMN_COUNT, Math.floor(nativeEvent.layout.width / TABLET_TILE_WIDTH))
        )
      }
    >
      <VirtualList
        data={products}
        numColumns={columnCount}
        renderItem={renderTile}
        keyExtractor={({ id }) => id}
        contentContainerStyle={CONTENT_STYLE}
      />
    </View>
  );
}
