import { MAX_STOCK } from '@/lib/catalog/products';
import { parseAmount } from '@/lib/money/parse-amount';
import { toNameKey } from '@/lib/text';

import { type ColumnIndexes, matchProductColumns } from './columns';
import { type CatalogEntry, readEntries } from './entries';
import { CatalogImportError } from './error';
import { findOtherCurrency, inferPriceLocale } from './price-column';
import { parseTable } from './table';

export type ImportedProduct = {
  name: string;
  priceMinor: number;
  stock?: number;
  category?: string;
};

type SkipReason =
  | 'archived'
  | 'duplicate'
  | 'extra_cells'
  | 'invalid_price'
  | 'invalid_stock'
  | 'no_name'
  | 'no_price'
  | 'total'
  | 'variable_price';

export type SkippedRow = { rowNumber: number; name: string; reason: SkipReason; value?: string };

type CatalogOptions = {
  currency: string;
  locale: string;
  /** The user's assignments, which replace the matched ones. An undefined index omits the field. */
  columns?: ColumnIndexes;
};

export type ParsedCatalog = {
  products: ImportedProduct[];
  skippedRows: SkippedRow[];
  headers: string[];
  columns: ColumnIndexes;
  /** A code or symbol in the file that differs from the event's currency. */
  otherCurrency?: string;
};

const MAX_PRODUCT_COUNT = 5000;
const UNTRACKED_STOCK_PATTERN = /^(|[-–—∞]|n\/?a|null|unlimited)$/i;
const NEGATIVE_COUNT_PATTERN = /^([-−]\d[\d.,]*|\d[\d.,]*-|\(\d[\d.,]*\))$/;
const COUNT_PATTERN = /^\+?([1-9]\d{0,2}(?:[.,\s'’]\d{3})+|\d+)(?:[.,]0{1,2})?$/;

/** Returns undefined for untracked stock and null for invalid text. A negative count is zero. */
function parseStock(text: string): number | undefined | null {
  if (UNTRACKED_STOCK_PATTERN.test(text)) return undefined;
  if (NEGATIVE_COUNT_PATTERN.test(text)) return 0;
  const [, digits] = COUNT_PATTERN.exec(text.normalize('NFKC')) ?? [];
  if (digits === undefined) return null;
  const count = Number(digits.replace(/\D/g, ''));
  return count <= MAX_STOCK ? count : null;
}

function convertEntry(
  entry: CatalogEntry,
  { currency, locale }: CatalogOptions
): ImportedProduct | Pick<SkippedRow, 'reason' | 'value'> {
  const { name, priceText, stockText, category } = entry;
  if (entry.isArchived) return { reason: 'archived' };
  if (entry.hasExtraCells) return { reason: 'extra_cells' };
  if (name === '') return { reason: 'no_name' };
  if (/^((grand |sub)?totals?|sum):?$/i.test(name)) return { reason: 'total' };
  if (priceText === '') return { reason: 'no_price' };
  if (/^variable$/i.test(priceText)) return { reason: 'variable_price' };

  const priceMinor = parseAmount(priceText, currency, locale);
  if (priceMinor === null) return { reason: 'invalid_price', value: priceText };
  const stock = parseStock(stockText);
  if (stock === null) return { reason: 'invalid_stock', value: stockText };
  return { name, priceMinor, stock, category: category || undefined };
}

function convertEntries(
  entries: readonly CatalogEntry[],
  options: CatalogOptions
): Pick<ParsedCatalog, 'products' | 'skippedRows'> {
  const productsByKey = new Map<string, ImportedProduct>();
  const skippedRows: SkippedRow[] = [];
  for (const entry of entries) {
    const { rowNumber, name } = entry;
    const nameKey = toNameKey(name);
    const result = convertEntry(entry, options);
    if ('reason' in result) skippedRows.push({ rowNumber, name, ...result });
    else if (productsByKey.has(nameKey)) skippedRows.push({ rowNumber, name, reason: 'duplicate' });
    else productsByKey.set(nameKey, result);

    if (productsByKey.size > MAX_PRODUCT_COUNT) {
      throw new CatalogImportError(
        'too_many_products',
        `Product count exceeds MAX_PRODUCT_COUNT ${MAX_PRODUCT_COUNT}`
      );
    }
  }
  return { products: [...productsByKey.values()], skippedRows };
}

/** Returns no products until both the name and the price column are known. */
export function parseCatalogCsv(text: string, options: CatalogOptions): ParsedCatalog {
  const table = parseTable(text);
  const { headers } = table;
  const columns = { ...matchProductColumns(headers), ...options.columns };
  if (columns.name === undefined || columns.price === undefined)
    return { products: [], skippedRows: [], headers, columns };

  const entries = readEntries(table, columns);
  const priceTexts = entries.map(({ priceText }) => priceText);
  const currencyTexts = [
    ...entries.map(({ currency }) => currency),
    headers[columns.price] ?? '',
    ...priceTexts,
  ];
  return {
    ...convertEntries(entries, {
      ...options,
      locale: inferPriceLocale(priceTexts, options.locale),
    }),
    headers,
    columns,
    otherCurrency: findOtherCurrency(currencyTexts, options.currency),
  };
}
