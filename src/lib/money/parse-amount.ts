import { normalizeDigits } from '@/lib/text';

import { getCurrencyDigitCount } from './currencies';
import { isCurrencyMarker, isOtherCurrencyMarker } from './currency-markers';
import { getDecimalSeparator } from './format';

/** Keeps sums of qty × unitMinor far below Number.MAX_SAFE_INTEGER. */
export const MAX_AMOUNT_MINOR = 99_999_999_999;

const MAX_TEXT_LENGTH = 40;

/** Captures the text before the number, the number, and the text after it. */
const AMOUNT_PATTERN = /^(\p{L}+\.\s*|[^\d.,]*)([\d.,][\d.,\s'’]*)(\D*)$/u;

/** `1,250,000` or `1 250`: groups of three with one repeated separator. */
const THOUSANDS_GROUPING_PATTERN = /^[1-9]\d{0,2}([.,\s'’])\d{3}(\1\d{3})*$/;

/** `12,50,000` */
const INDIAN_GROUPING_PATTERN = /^[1-9]\d?(,\d{2})+,\d{3}$/;

function isGroupedInteger(text: string): boolean {
  return THOUSANDS_GROUPING_PATTERN.test(text) || INDIAN_GROUPING_PATTERN.test(text);
}

/** Returns the index of the decimal separator in `numberText`, or its length when there is none. */
function findDecimalIndex(numberText: string, digitCount: number, locale: string): number {
  const index = Math.max(numberText.lastIndexOf('.'), numberText.lastIndexOf(','));
  if (index === -1) return numberText.length;
  if (!isGroupedInteger(numberText)) return index;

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
  const markers = [prefix.trim(), suffix.trim()].filter(Boolean);
  if (
    !markers.every((marker) => isCurrencyMarker(marker) && !isOtherCurrencyMarker(marker, currency))
  )
    return null;

  const numberText = body.trim();
  const digitCount = getCurrencyDigitCount(currency);
  const decimalIndex = findDecimalIndex(numberText, digitCount, locale);
  const integerText = numberText.slice(0, decimalIndex);
  const decimalSeparator = numberText[decimalIndex];
  if (!/^\d*$/.test(integerText) && !isGroupedInteger(integerText)) return null;
  if (decimalSeparator !== undefined && integerText.includes(decimalSeparator)) return null;

  const fractionDigits = parseFraction(numberText.slice(decimalIndex + 1), digitCount);
  if (fractionDigits === null) return null;

  const amountMinor = Number(integerText.replace(/\D/g, '') + fractionDigits);
  return amountMinor <= MAX_AMOUNT_MINOR ? amountMinor : null;
}
