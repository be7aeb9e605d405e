import { useFocusEffect } from 'expo-router';
import PackageIcon from 'lucide-react-native/icons/package';
import SearchIcon from 'lucide-react-native/icons/search';
import { type ReactNode, useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { useServices } from '@/api/app-provider';
import { useEventData } from '@/api/events/current-event';
import { useLedger } from '@/api/sales/use-ledger';
import { useTodayTotal } from '@/api/sales/use-sales';
import { useEventMoneyFormat } from '@/api/use-formats';
import { openEventScreen } from '@/components/shared/routing';
import { Button, Chip, Figure, IconButton, NoResultsState, SearchInput } from '@/components/ui';
import { listCategories, searchProducts } from '@/lib/catalog/products';
import { t } from '@/lib/i18n';

import { NoProductsState } from '../products/no-products-state';
import { CartBar } from './cart-bar';
import { ProductGrid } from './product-grid';

/** An undefined `query` means that the search field is closed. */
type ToolbarProps = {
  query: string | undefined;
  onQueryChange: (query: string | undefined) => void;
};

type CategoryChipsProps = {
  categories: string[];
  value: string | undefined;
  onChange: (category: string | undefined) => void;
};

function TodayTotal(): ReactNode {
  const { event } = useEventData();
  const money = useEventMoneyFormat();
  const { grossMinor, saleCount } = useTodayTotal(useLedger().sales, event.timeZone);
  return (
    <Figure
      label={t('pad.today', { count: saleCount })}
      value={money.formatAmount(grossMinor)}
      className="flex-1"
    />
  );
}

function PadToolbar({ query, onQueryChange }: ToolbarProps): ReactNode {
  const { event } = useEventData();
  return (
    <View className="flex-row items-center gap-2 px-4 pb-1.5">
      {query === undefined ? (
        <>
          <TodayTotal />
          <IconButton
            icon={SearchIcon}
            label={t('products.search')}
            onPress={() => onQueryChange('')}
          />
          <Button
            icon={PackageIcon}
            variant="secondary"
            size="compact"
            label={t('products.title')}
            onPress={() => openEventScreen(event.id, 'products')}
          />
        </>
      ) : (
        <>
          <SearchInput
            autoFocus
            label={t('products.search')}
            value={query}
            onChangeText={onQueryChange}
            className="flex-1"
          />
          <Button
            variant="text"
            size="compact"
            className="px-1.5"
            label={t('common.done')}
            accessibilityLabel={t('pad.closeSearch')}
            onPress={() => onQueryChange(undefined)}
          />
        </>
      )}
    </View>
  );
}

function CategoryChips({ categories, value, onChange }: CategoryChipsProps): ReactNode {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4 py-1"
      >
        <Chip
          label={t('pad.allCategories')}
          isSelected={value === undefined}
          onPress={() => onChange(undefined)}
        />
        {categories.map((category) => (
          <Chip
            key={category}
            label={category}
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

/** A search covers every category. */
function ProductBrowser({ query }: Pick<ToolbarProps, 'query'>): ReactNode {
  const { products } = useEventData();
  const activeProducts = useMemo(() => products.filter(({ active }) => active), [products]);
  const categories = useMemo(() => listCategories(activeProducts), [activeProducts]);
  const [selectedCategory, setSelectedCategory] = useState<string>();
  const category = categories.find((name) => name === selectedCategory);

  if (activeProducts.length === 0) return <NoProductsState />;
  if (query !== undefined) {
    const matches = searchProducts(activeProducts, query);
    return matches.length > 0 ? (
      <ProductGrid products={matches} />
    ) : (
      <NoResultsState query={query} />
    );
  }
  return (
    <>
      {categories.length > 0 && (
        <CategoryChips categories={categories} value={category} onChange={setSelectedCategory} />
      )}
      <ProductGrid
        key={category}
        products={
          category === undefined
            ? activeProducts
            : activeProducts.filter((product) => product.category === category)
        }
      />
    </>
  );
}

export function SalePad(): ReactNode {
  const [query, setQuery] = useState<string>();
  useFocusEffect(useServices().keepAwake.acquireLock);
  return (
    <>
      <PadToolbar query={query} onQueryChange={setQuery} />
      <View className="flex-1">
        <ProductBrowser query={query} />
      </View>
      <CartBar />
    </>
  );
}
