import { getOrCreate, sortBy } from '@/lib/collections';
import { filterByQuery, normalizeSearchText, toNameKey } from '@/lib/text';
import type { Product } from '@/types/catalog';

export const MAX_STOCK = 999_999;

export function listCategories(records: readonly { category?: string }[]): string[] {
  const categories = new Set(records.flatMap(({ category }) => category ?? []));
  return sortBy([...categories], normalizeSearchText);
}

/** Returns a function that maps "pins" to a known "Pins", so that bundles and chips still match. */
export function createCategoryResolver(
  records: readonly { category?: string }[]
): (category: string) => string {
  const categoriesByKey = new Map(
    listCategories(records).map((category) => [toNameKey(category), category])
  );
  return (category) => getOrCreate(categoriesByKey, toNameKey(category), () => category);
}

export function searchProducts(products: readonly Product[], query: string): readonly Product[] {
  return filterByQuery(products, query, ({ name, category = '' }) => `${name} ${category}`);
}
