import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useApp } from '@/api/app-provider';
import { importProducts } from '@/api/catalog/import';
import { useEventData } from '@/api/events/current-event';
import { useEventMoneyFormat } from '@/api/use-formats';
import {
  Badge,
  Banner,
  Button,
  LinkButton,
  ListRow,
  navigateBack,
  ScreenFooter,
  SectionHeader,
  showNotice,
  Text,
  useSingleWrite,
  VirtualRowGroup,
} from '@/components/ui';
import type { ColumnIndexes } from '@/lib/catalog/import/columns';
import type {
  ImportedProduct,
  ParsedCatalog,
  SkippedRow,
} from '@/lib/catalog/import/parse-catalog-csv';
import { t } from '@/lib/i18n';
import { joinDetails, toNameKey } from '@/lib/text';

import { ColumnRows } from './column-rows';

type ImportPreviewProps = {
  fileName: string;
  catalog: ParsedCatalog;
  onColumnsChange: (columns: ColumnIndexes) => void;
  onPickFile: () => void;
};

function SkippedListRow({
  row: { name, rowNumber, reason, value },
}: {
  row: SkippedRow;
}): ReactNode {
  const rowLabel = t('catalogImport.rowNumber', { rowNumber });
  return (
    <ListRow
      title={name || rowLabel}
      subtitle={joinDetails([name && rowLabel, t(`catalogImport.reasons.${reason}`, { value })])}
      trailing={<Badge label={t('catalogImport.skipped')} tone="warning" />}
    />
  );
}

function ProductListRow({
  product,
  isUpdate,
}: {
  product: ImportedProduct;
  isUpdate: boolean;
}): ReactNode {
  const money = useEventMoneyFormat();
  const { name, priceMinor, stock, category } = product;
  return (
    <ListRow
      title={name}
      subtitle={joinDetails([
        money.formatAmount(priceMinor),
        stock !== undefined && t('catalogImport.inStock', { count: stock }),
        category,
      ])}
      trailing={
        isUpdate ? (
          <Badge label={t('catalogImport.update')} tone="neutral" />
        ) : (
          <Badge label={t('catalogImport.new')} tone="primary" />
        )
      }
    />
  );
}

function PreviewHeader({
  fileName,
  catalog,
  updateCount,
  onColumnsChange,
  onPickFile,
}: ImportPreviewProps & { updateCount: number }): ReactNode {
  const { currency } = useEventData().event;
  const { products, skippedRows, headers, columns, otherCurrency } = catalog;
  const hasRequiredColumns = columns.name !== undefined && columns.price !== undefined;
  const counts = {
    newCount: products.length - updateCount,
    updateCount,
    skippedCount: skippedRows.length,
  };
  return (
    <View className="gap-3 pb-3">
      <SectionHeader
        title={fileName}
        trailing={<LinkButton label={t('catalogImport.changeFile')} onPress={onPickFile} />}
      />
      {!hasRequiredColumns && (
        <Banner icon={TriangleAlertIcon} tone="warning" title={t('catalogImport.columnsMissing')} />
      )}
      {otherCurrency !== undefined && (
        <Banner
          icon={TriangleAlertIcon}
          tone="warning"
          title={t('catalogImport.otherCurrency', { otherCurrency })}
          message={t('catalogImport.otherCurrencyHint', { currency })}
        />
      )}
      <ColumnRows headers={headers} columns={columns} onChange={onColumnsChange} />
      {hasRequiredColumns && (
        <SectionHeader
          title={t('common.preview')}
          trailing={<Text variant="caption">{t('catalogImport.summary', counts)}</Text>}
        />
      )}
    </View>
  );
}

export function ImportPreview(props: ImportPreviewProps): ReactNode {
  const { products, skippedRows } = props.catalog;
  const app = useApp();
  const data = useEventData();
  const writeOnce = useSingleWrite();
  const existingNames = new Set(data.products.map(({ name }) => toNameKey(name)));
  const isUpdate = ({ name }: ImportedProduct): boolean => existingNames.has(toNameKey(name));

  function confirmImport(): void {
    if (!writeOnce(() => importProducts(app, data.event.id, products))) return;
    showNotice(t('catalogImport.imported', { count: products.length }));
    navigateBack();
  }

  return (
    <>
      <VirtualRowGroup
        header={<PreviewHeader {...props} updateCount={products.filter(isUpdate).length} />}
        items={[...skippedRows, ...products]}
        getKey={(row) => ('reason' in row ? `row ${row.rowNumber}` : `product ${row.name}`)}
        renderRow={(row) =>
          'reason' in row ? (
            <SkippedListRow row={row} />
          ) : (
            <ProductListRow product={row} isUpdate={isUpdate(row)} />
          )
        }
      />
      <ScreenFooter>
        <Button
          label={t('catalogImport.confirm', { count: products.length })}
          isDisabled={products.length === 0}
          className="flex-1"
          onPress={confirmImport}
        />
      </ScreenFooter>
    </>
  );
}
