/** Turns table rows into one entry per product, following the Square, Shopify and Etsy layouts. */
import { unescape } from 'html-escaper';

import { getOrCreate } from '@/lib/collections';

import { type CatalogField, type ColumnIndexes, findColumnIndex } from './columns';
import type { Table, TableRow } from './table';

export type CatalogEntry = {
  rowNumber: number;
  name: string;
  priceText: string;
  stockText: string;
  category: string;
  currency: string;
  isArchived: boolean;
  hasExtraCells: boolean;
};

/** Returns undefined when the file has no column for `field`. */
type CellReader = (row: TableRow, field: CatalogField) => string | undefined;

const VARIATION_FIELDS = ['variation', 'option1', 'option2', 'option3'] as const;
const DEFAULT_VARIATION_PATTERN = /^(|regular|default title)$/i;

function createCellReader(headers: readonly string[], columns: ColumnIndexes): CellReader {
  const columnIndexes = new Map(
    Object.entries(columns).map(([field, index = -1]) => [field, index])
  );
  return (row, field) => {
    const index = getOrCreate(columnIndexes, field, () => findColumnIndex(headers, field) ?? -1);
    return index === -1 ? undefined : (row.cells[index] ?? '');
  };
}

/** `productRow` is the row with the product's title. It differs from `row` for a Shopify variant. */
function readEntry(
  readCell: CellReader,
  row: TableRow,
  productRow: TableRow
): Omit<CatalogEntry, 'hasExtraCells'> {
  const title = readCell(productRow, 'name') ?? '';
  const variation = VARIATION_FIELDS.map((field) => readCell(row, field) ?? '')
    .filter((value) => !DEFAULT_VARIATION_PATTERN.test(value))
    .join(' / ');
  const name = (title && variation ? `${title} – ${variation}` : title)
    .replace(/\s+/g, ' ')
    .normalize();
  return {
    rowNumber: row.rowNumber,
    // Etsy exports titles with HTML entities.
    name: readCell(row, 'etsyCurrency') === undefined ? name : unescape(name),
    priceText: readCell(row, 'price') ?? '',
    stockText: readCell(row, 'inventoryTracker') === '' ? '' : (readCell(row, 'stock') ?? ''),
    // Square nests categories as "Apparel > Shirts".
    category: (readCell(productRow, 'category') ?? '').replace(/^.*>\s*/, ''),
    currency: readCell(row, 'currency') ?? '',
    isArchived:
      /^(y|yes|true)$/i.test(readCell(row, 'archived') ?? '') ||
      /^archived$/i.test(readCell(productRow, 'status') ?? ''),
  };
}

export function readEntries({ headers, rows }: Table, columns: ColumnIndexes): CatalogEntry[] {
  const readCell = createCellReader(headers, columns);
  const productRowsByHandle = new Map<string, TableRow>();

  return rows.flatMap((row) => {
    const handle = readCell(row, 'handle');
    const hasName = Boolean(readCell(row, 'name'));
    const isImageRow =
      Boolean(handle) && !hasName && !readCell(row, 'price') && !readCell(row, 'option1');
    const isRepeatedHeader = row.cells.every((cell, index) => cell === headers[index]);
    if (isImageRow || isRepeatedHeader) return [];

    if (handle && hasName) productRowsByHandle.set(handle, row);
    const entry = readEntry(readCell, row, productRowsByHandle.get(handle ?? '') ?? row);
    return [{ ...entry, hasExtraCells: row.cells.slice(headers.length).some(Boolean) }];
  });
}
