import type { ReactNode } from 'react';

import { Chevron, ListRow, RowGroup, SelectSheet, SwitchRow, useDisclosure } from '@/components/ui';
import {
  type ColumnIndexes,
  findColumnIndex,
  type ProductField,
} from '@/lib/catalog/import/columns';
import { t } from '@/lib/i18n';

type ColumnRowsProps = {
  headers: string[];
  columns: ColumnIndexes;
  onChange: (columns: ColumnIndexes) => void;
};

const NO_COLUMN = '';

function ColumnRow({
  field,
  headers,
  columns,
  onChange,
}: ColumnRowsProps & { field: ProductField }): ReactNode {
  const sheet = useDisclosure();
  const title = t(`catalogImport.columns.${field}`);
  const value = String(columns[field] ?? NO_COLUMN);
  const options = [
    { value: NO_COLUMN, label: t('common.notSet') },
    ...headers.map((header, index) => ({
      value: String(index),
      label: header || t('catalogImport.columnNumber', { number: index + 1 }),
    })),
  ];
  const columnName = options.find((option) => option.value === value)?.label;
  return (
    <>
      <ListRow
        title={title}
        trailing={<Chevron value={columnName} />}
        trailingLabel={columnName}
        onPress={sheet.onOpen}
      />
      <SelectSheet
        {...sheet}
        source={{
          title,
          searchLabel: t('catalogImport.searchColumns'),
          listOptions: () => options,
        }}
        value={value}
        onChange={(index) =>
          onChange({ ...columns, [field]: index === NO_COLUMN ? undefined : Number(index) })
        }
      />
    </>
  );
}

export function ColumnRows(props: ColumnRowsProps): ReactNode {
  const { headers, columns, onChange } = props;
  const stockIndex = columns.stock ?? findColumnIndex(headers, 'stock');
  return (
    <RowGroup>
      <ColumnRow field="name" {...props} />
      <ColumnRow field="price" {...props} />
      <ColumnRow field="category" {...props} />
      <ColumnRow field="stock" {...props} />
      {stockIndex !== undefined && (
        <SwitchRow
          label={t('catalogImport.importStock')}
          isOn={columns.stock !== undefined}
          onChange={(isOn) => onChange({ ...columns, stock: isOn ? stockIndex : undefined })}
        />
      )}
    </RowGroup>
  );
}
