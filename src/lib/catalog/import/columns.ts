import { normalizeSearchText } from '@/lib/text';

/** The columns that the user can assign. */
export const PRODUCT_FIELDS = ['name', 'price', 'stock', 'category'] as const;

export type ProductField = (typeof PRODUCT_FIELDS)[number];
export type ColumnIndexes = Partial<Record<ProductField, number>>;

/** Normalized header names by field, in order of preference. */
const HEADER_PATTERNS = {
  name: [
    /^(item|product) (name|title)$/,
    /^(name|title|items?|products?)$/,
    /^(artikel|produkt|produit|article|nom|producto|nombre)$/,
  ],
  price: [
    /^(variant )?price$/,
    /^((unit|retail|selling|regular|con) price|price (each|per unit|[a-z]{3}))$/,
    /^(sale price|preis|prix|precio)$/,
  ],
  stock: [
    /^(stock|stock count|variant inventory qty|inventory quantity)$/,
    /^(qty|quantity|inventory|on hand|count)$/,
    /^in stock$/,
    /^current quantity\b/,
    /^(bestand|menge|anzahl|quantite|cantidad)$/,
  ],
  category: [
    /^(category|categories|kategorie|categorie|categoria)$/,
    /^((product )?type|section)$/,
  ],
  currency: [/^currency( code)?$/],
  // Square
  variation: [/^(variation name|variation|variant)$/],
  archived: [/^archived$/],
  // Shopify
  handle: [/^(url )?handle$/],
  option1: [/^option1 value$/],
  option2: [/^option2 value$/],
  option3: [/^option3 value$/],
  status: [/^status$/],
  inventoryTracker: [/^(variant )?inventory tracker$/],
  // Etsy
  etsyCurrency: [/^currency code$/],
};

/** "Price (wholesale)" is no list price, "Qty (sold)" no stock, and "In stock?" no count. */
const EXCLUDED_HEADER_PATTERN = /\b(cost|sold|wholesale)\b|\?/i;

export type CatalogField = keyof typeof HEADER_PATTERNS;

/** ` Price (EUR)` becomes `price`, and `CURRENCY_CODE` becomes `currency code`. */
function normalizeHeader(header: string): string {
  if (EXCLUDED_HEADER_PATTERN.test(header)) return '';
  return normalizeSearchText(header.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/[([].*/s, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

export function findColumnIndex(
  headers: readonly string[],
  field: CatalogField
): number | undefined {
  const names = headers.map(normalizeHeader);
  return HEADER_PATTERNS[field]
    .map((pattern) => names.findIndex((name) => pattern.test(name)))
    .find((index) => index !== -1);
}

export function matchProductColumns(headers: readonly string[]): ColumnIndexes {
  return Object.fromEntries(
    PRODUCT_FIELDS.map((field) => [field, findColumnIndex(headers, field)])
  );
}
