import { normalizeDigits } from '@/lib/text';

import { divideHalfUp } from './arithmetic';
import { getDecimalSeparator } from './format';

const MILLI_PERCENT_PER_PERCENT = 1000;
export const FULL_RATE_MILLI_PERCENT = 100 * MILLI_PERCENT_PER_PERCENT;

/** `8.875` and `8,875 %` return 8875. Returns null outside 0 to 100, or past three decimals. */
export function parseRate(text: string): number | null {
  const [, integerDigits = '', fractionDigits = ''] =
    /^(\d{0,3})(?:[.,](\d{0,3}))?\s*%?$/.exec(normalizeDigits(text).trim()) ?? [];
  if (integerDigits === '' && fractionDigits === '') return null;
  const milliPercent = Number(integerDigits + fractionDigits.padEnd(3, '0'));
  return milliPercent <= FULL_RATE_MILLI_PERCENT ? milliPercent : null;
}

export function formatRateInput(milliPercent: number | undefined, locale: string): string {
  if (milliPercent === undefined) return '';
  return String(milliPercent / MILLI_PERCENT_PER_PERCENT).replace('.', getDecimalSeparator(locale));
}

/** Rounds half up. */
export function applyRate(amountMinor: number, milliPercent: number): number {
  return divideHalfUp(BigInt(amountMinor) * BigInt(milliPercent), BigInt(FULL_RATE_MILLI_PERCENT));
}
