import { z } from 'zod';

import { createAmountSchema, createIntegerSchema } from '@/lib/forms/field-schemas';
import type { MoneyFormat } from '@/lib/money/format';
import type { BundleOffer } from '@/lib/pricing/price-cart';
import { MAX_QUANTITY } from '@/types/sale';

type BundleFormValues = Record<keyof BundleOffer, string>;

export function createBundleFormSchema(
  money: MoneyFormat
): z.ZodType<BundleOffer, BundleFormValues> {
  return z.object({
    category: z.string(),
    qty: createIntegerSchema(2, MAX_QUANTITY),
    priceMinor: createAmountSchema(money),
  });
}

export function toBundleFormValues(
  { category = '', qty, priceMinor }: Partial<BundleOffer>,
  money: MoneyFormat
): BundleFormValues {
  return { category, qty: String(qty ?? ''), priceMinor: money.formatInput(priceMinor) };
}
