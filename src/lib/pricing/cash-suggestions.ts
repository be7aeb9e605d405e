import { sortBy } from '@/lib/collections';
import { getCurrencyDigitCount } from '@/lib/money/currencies';

const SUGGESTION_COUNT = 3;
const ROUNDING_STEPS = [1, 5, 20];
const BANKNOTES = [5, 10, 20, 50, 100];
const LARGEST_BANKNOTE = 100;

/** Returns amounts above `totalMinor` that a customer is likely to hand over, ascending. */
export function suggestCashAmounts(totalMinor: number, currency: string): number[] {
  // One dollar or 100 yen, scaled up for large totals and low-value currencies.
  let unitMinor = 10 ** Math.max(2, getCurrencyDigitCount(currency));
  while (totalMinor >= LARGEST_BANKNOTE * unitMinor) unitMinor *= 10;

  const candidates = new Set([
    ...ROUNDING_STEPS.map((step) => Math.ceil(totalMinor / (step * unitMinor)) * step * unitMinor),
    ...BANKNOTES.map((banknote) => banknote * unitMinor),
  ]);
  const amounts = [...candidates].filter((amountMinor) => amountMinor > totalMinor);
  return sortBy(amounts, Number).slice(0, SUGGESTION_COUNT);
}
