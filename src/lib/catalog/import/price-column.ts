import { isOtherCurrencyMarker } from '@/lib/money/currency-markers';

const MARKER_PATTERN = /[\p{L}\p{Sc}]+/gu;

/** Returns the first code or symbol in `texts` that cannot mean `currency`. */
export function findOtherCurrency(texts: readonly string[], currency: string): string | undefined {
  return [...new Set(texts.join(' ').match(MARKER_PATTERN))].find((marker) =>
    isOtherCurrencyMarker(marker, currency)
  );
}

/** A price like "12,50" shows the file's decimal separator, which then decides how "1.250" reads. */
export function inferPriceLocale(priceTexts: readonly string[], deviceLocale: string): string {
  const hasDecimalComma = priceTexts.some((text) => /,\d{1,2}\D*$/.test(text));
  const hasDecimalPoint = priceTexts.some((text) => /\.\d{1,2}\D*$/.test(text));
  if (hasDecimalComma === hasDecimalPoint) return deviceLocale;
  return hasDecimalComma ? 'de-DE' : 'en-US';
}
