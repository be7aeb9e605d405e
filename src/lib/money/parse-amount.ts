import { getCurrencyDigitCount } from './currencies';
import { getDecimalSeparator } from './format';

/** Keeps sums of qty × unitMinor far below Number.MAX_SAFE_INTEGER. */
export const MAX_AMOUNT_MINOR = 99_999_999_999;

const MAX_TEXT_LENGTH = 40;

/** Captures the text before the number, the number, and the text after it. */
const AMOUNT_PATTERN = /^(\p{L}+\.\s*|[^\d.,]*)([\d.,][\d.,\s'’]*)(\D*)$/u;

/** A symbol with an optional country prefix (`$`, `CA$`), or a common abbreviation. Not cents. */
const CURRENCY_MARKER_PATTERN =
  /^([a-z]{0,3}(?!¢)\p{Sc}|(kr|fr|rs|rp|rm|ft|lei|zł|kč|r)\.?|[円元원])$/iu;

/** Groups of three, or the Indian grouping of two, with one consistent separator. */
const GROUPED_INTEGER_PATTERN = /^[1-9](\d{0,2}([.,\s'’])\d{3}(\2\d{3})*|\d?(,\d{2})+,\d{3})$/;

/** Maps full-width, Arabic-Indic and Persian keypad input to ASCII. */
function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('\u066b', '.');
}

function isCurrencyMarker(text: string, currency: string): boolean {
  const marker = text.trim();
  return marker === '' || marker.toUpperCase() === currency || CURRENCY_MARKER_PATTERN.test(marker);
}

/** Returns the index of the decimal separator in `numberText`, or its length when there is none. */
function findDecimalIndex(numberText: string, digitCount: number, locale: string): number {
  const index = Math.max(numberText.lastIndexOf('.'), numberText.lastIndexOf(','));
  if (index === -1) return numberText.length;
  if (!GROUPED_INTEGER_PATTERN.test(numberText)) return index;

  // "1,250" is both a grouped integer and a decimal. Only here does the locale decide.
  const separator = numberText.charAt(index);
  const isOnlySeparator = numberText.indexOf(separator) === index;
  const isDecimal = isOnlySeparator && digitCount > 0 && separator === getDecimalSeparator(locale);
  return isDecimal ? index : numberText.length;
}

/** Returns `digitCount` digits, or null when `fractionText` is more precise than the currency. */
function parseFraction(fractionText: string, digitCount: number): string | null {
  if (!/^\d*$/.test(fractionText)) return null;
  if (fractionText.length <= digitCount) return fractionText.padEnd(digitCount, '0');
  // Exactly three digits may be a thousands group typed with another locale's separator.
  const hasOnlyExcessZeros =
    fractionText.length !== 3 && /^0+$/.test(fractionText.slice(digitCount));
  return hasOnlyExcessZeros ? fractionText.slice(0, digitCount) : null;
}

/** Returns minor units, or null when `text` is not one non-negative amount in `currency`. */
export function parseAmount(text: string, currency: string, locale: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_TEXT_LENGTH) return null;
  const [, prefix = '', body = '', suffix = ''] =
    AMOUNT_PATTERN.exec(normalizeDigits(trimmedText)) ?? [];
  if (!/\d/.test(body)) return null;
  if (!isCurrencyMarker(prefix, currency) || !isCurrencyMarker(suffix, currency)) return null;

  const numberText = body.trim();
  const digitCount = getCurrencyDigitCount(currency);
  const decimalIndex = findDecimalIndex(numberText, digitCount, locale);
  const integerText = numberText.slice(0, decimalIndex);
  const decimalSeparator = numberText[decimalIndex];
  if (!/^\d*$/.test(integerText) && !GROUPED_INTEGER_PATTERN.test(integerText)) return null;
  if (decimalSeparator !== undefined && integerText.includes(decimalSeparator)) return null;

  const fractionDigits = parseFraction(numberText.slice(decimalIndex + 1), digitCount);
  if (fractionDigits === null) return null;

  const amountMinor = Number(integerText.replace(/\D/g, '') + fractionDigits);
  return amountMinor <= MAX_AMOUNT_MINOR ? amountMinor : null;
}
