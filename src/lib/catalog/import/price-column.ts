import { CURRENCIES } from '@/lib/money/currencies';

/** The currencies that each symbol can stand for. */
const SYMBOL_PATTERNS: Readonly<Record<string, RegExp>> = {
  $: /^(..D|MXN|ARS|CLP|COP|BRL|UYU)$/,
  '€': /^EUR$/,
  '£': /^GBP$/,
  '¥': /^(JPY|CNY)$/,
  '₩': /^KRW$/,
  '₹': /^INR$/,
};

const CURRENCY_CODES = new Set(CURRENCIES.map(({ code }) => code));

/** Returns the first code or symbol in `texts` that cannot mean `currency`. */
export function findOtherCurrency(texts: readonly string[], currency: string): string | undefined {
  const markers = texts
    .join(' ')
    .toUpperCase()
    .match(/\b[A-Z]{3}\b|[$€£¥₩₹]/g);
  return [...new Set(markers)].find((marker) => {
    const pattern = SYMBOL_PATTERNS[marker];
    return pattern ? !pattern.test(currency) : CURRENCY_CODES.has(marker) && marker !== currency;
  });
}

/** A price like "12,50" shows the file's decimal separator, which then decides how "1.250" reads. */
export function inferPriceLocale(priceTexts: readonly string[], deviceLocale: string): string {
  const hasDecimalComma = priceTexts.some((text) => /,\d{1,2}\D*$/.test(text));
  const hasDecimalPoint = priceTexts.some((text) => /\.\d{1,2}\D*$/.test(text));
  if (hasDecimalComma === hasDecimalPoint) return deviceLocale;
  return hasDecimalComma ? 'de-DE' : 'en-US';
}
