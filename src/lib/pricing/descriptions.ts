import { t } from '@/lib/i18n';
import type { MoneyFormat } from '@/lib/money/format';
import { joinDetails } from '@/lib/text';

import type { CartQuote } from './cart';
import type { BundleOffer } from './price-cart';

/** `3 Stickers for $12` */
export function describeBundle(
  { qty, category, priceMinor }: BundleOffer,
  money: MoneyFormat
): string {
  return t('bundles.description', { qty, category, price: money.formatShortAmount(priceMinor) });
}

/** `$3 off · 3 Stickers for $12`. Undefined when the total is not below the list total. */
export function describeSaving(
  { savingMinor, appliedBundles }: CartQuote,
  money: MoneyFormat
): string | undefined {
  if (savingMinor <= 0) return undefined;
  return joinDetails([
    t('cart.saving', { amount: money.formatShortAmount(savingMinor) }),
    ...appliedBundles.map((bundle) => describeBundle(bundle, money)),
  ]);
}
