import CopyIcon from 'lucide-react-native/icons/copy';
import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import FileSpreadsheetIcon from 'lucide-react-native/icons/file-spreadsheet';
import PlusIcon from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useEventData } from '@/api/events/current-event';
import { useAttachmentUri } from '@/api/events/use-attachment-uri';
import { useCopySources } from '@/api/events/use-copy-sources';
import { useRemainingStock } from '@/api/sales/use-sales';
import { useEventMoneyFormat } from '@/api/use-formats';
import { openEventScreen } from '@/components/shared/routing';
import {
  ActionSheet,
  Avatar,
  Badge,
  IconButton,
  ListRow,
  NoResultsState,
  Screen,
  ScreenHeader,
  SearchInput,
  Segments,
  useDisclosure,
  VirtualRowGroup,
} from '@/components/ui';
import { searchProducts } from '@/lib/catalog/products';
import { t } from '@/lib/i18n';
import { joinDetails } from '@/lib/text';
import type { Product } from '@/types/catalog';

import { BundleList } from '../bundles/bundle-list';
import { NoProductsState } from './no-products-state';
import { formatStock, StockLabel } from './stock-label';

type Section = 'products' | 'bundles';

const SECTION_OPTIONS = [
  { value: 'products', label: t('products.title') },
  { value: 'bundles', label: t('bundles.title') },
] as const;

function ProductRow({ product }: { product: Product }): ReactNode {
  const money = useEventMoneyFormat();
  const remainingCount = useRemainingStock(product);
  const photoUri = useAttachmentUri(product.eventId, product.photoUri);
  return (
    <ListRow
      title={product.name}
      subtitle={joinDetails([money.formatAmount(product.priceMinor), product.category])}
      leading={<Avatar name={product.name} photoUri={photoUri} className="rounded-lg" />}
      trailing={
        product.active ? (
          <StockLabel remainingCount={remainingCount} />
        ) : (
          <Badge label={t('products.hidden')} tone="neutral" />
        )
      }
      trailingLabel={product.active ? formatStock(remainingCount) : t('products.hidden')}
      onPress={() => openEventScreen(product.eventId, `products/${product.id}`)}
    />
  );
}

function ProductList(): ReactNode {
  const { products } = useEventData();
  const [query, setQuery] = useState('');
  if (products.length === 0) return <NoProductsState />;
  return (
    <>
      <SearchInput
        label={t('products.search')}
        value={query}
        onChangeText={setQuery}
        className="mx-4 mb-3"
      />
      <VirtualRowGroup
        items={searchProducts(products, query)}
        getKey={({ id }) => id}
        renderRow={(product) => <ProductRow product={product} />}
        emptyState={<NoResultsState query={query} />}
      />
    </>
  );
}

function CatalogActions({ section }: { section: Section }): ReactNode {
  const eventId = useEventData().event.id;
  const menu = useDisclosure();
  const hasCopySources = useCopySources().length > 0;
  const importAction = {
    icon: FileSpreadsheetIcon,
    label: t('catalogImport.action'),
    onPress: () => openEventScreen(eventId, 'products/import'),
  };
  const copyAction = {
    icon: CopyIcon,
    label: t('copy.title'),
    onPress: () => openEventScreen(eventId, 'copy'),
  };
  return (
    <View className="flex-row gap-2">
      <IconButton icon={EllipsisIcon} label={t('common.moreActions')} onPress={menu.onOpen} />
      <IconButton
        icon={PlusIcon}
        variant="primary"
        label={t(`${section}.form.newTitle`)}
        onPress={() => openEventScreen(eventId, `${section}/new`)}
      />
      <ActionSheet
        {...menu}
        title={t('products.addMany')}
        actions={hasCopySources ? [copyAction, importAction] : [importAction]}
      />
    </View>
  );
}

export function ProductsScreen(): ReactNode {
  const [section, setSection] = useState<Section>('products');
  return (
    <Screen>
      <ScreenHeader title={t('products.title')} action={<CatalogActions section={section} />} />
      <View className="px-4 pb-3">
        <Segments role="tab" options={SECTION_OPTIONS} value={section} onChange={setSection} />
      </View>
      {section === 'products' ? <ProductList /> : <BundleList />}
    </Screen>
  );
}
