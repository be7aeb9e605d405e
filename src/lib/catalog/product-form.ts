import { z } from 'zod';

import {
  allowBlank,
  createAmountSchema,
  createIntegerSchema,
  createRequiredTextSchema,
  optionalTextSchema,
} from '@/lib/forms/field-schemas';
import { t } from '@/lib/i18n';
import type { MoneyFormat } from '@/lib/money/format';
import type { SalesLedger } from '@/lib/sales/ledger';
import { getNonNegativeStock, toBroughtStock } from '@/lib/sales/stock';
import type { Product } from '@/types/catalog';

import { createCategoryResolver, MAX_STOCK } from './products';

export type ProductFormValues = {
  name: string;
  price: string;
  stock: string;
  category: string;
  photos: string[];
  active: boolean;
};

type ProductFormContext = {
  product: Product | undefined;
  /** The other products and the bundles, whose spelling of a category is reused. */
  otherRecords: readonly { category?: string }[];
  soldCounts: SalesLedger['soldCounts'];
  money: MoneyFormat;
};

/** An unchanged count keeps the stored stock, which for an oversold product is below the units sold. */
function resolveStock(
  remainingCount: number | undefined,
  { product, soldCounts }: ProductFormContext
): number | undefined {
  if (remainingCount === undefined || !product) return remainingCount;
  if (remainingCount === getNonNegativeStock(product, soldCounts)) return product.stock;
  return toBroughtStock(product.id, remainingCount, soldCounts);
}

export function createProductFormSchema(
  context: ProductFormContext
): z.ZodType<Omit<Product, 'id' | 'eventId'>, ProductFormValues> {
  return z
    .object({
      name: createRequiredTextSchema(t('products.form.nameError')),
      price: createAmountSchema(context.money),
      stock: allowBlank(createIntegerSchema(0, MAX_STOCK)),
      category: optionalTextSchema,
      photos: z.array(z.string()),
      active: z.boolean(),
    })
    .transform(({ name, price, stock, category, photos, active }) => ({
      name,
      priceMinor: price,
      stock: resolveStock(stock, context),
      category: category && createCategoryResolver(context.otherRecords)(category),
      photoUri: photos[0],
      active,
    }));
}

export function toProductFormValues({
  product,
  soldCounts,
  money,
}: ProductFormContext): ProductFormValues {
  if (!product) return { name: '', price: '', stock: '', category: '', photos: [], active: true };
  return {
    name: product.name,
    price: money.formatInput(product.priceMinor),
    stock: String(getNonNegativeStock(product, soldCounts) ?? ''),
    category: product.category ?? '',
    photos: product.photoUri ? [product.photoUri] : [],
    active: product.active,
  };
}
