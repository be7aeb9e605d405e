import { getCurrencyDigitCount } from './currencies';

/** Divides non-negative integers and rounds half up. BigInt keeps large products exact. */
export function divideHalfUp(numerator: bigint, denominator: bigint): number {
  return Number((2n * numerator + denominator) / (2n * denominator));
}

/** Keeps the face value: 12.50 USD becomes 13 JPY or 12.500 KWD. No exchange rate applies. */
export function rescaleAmount(
  amountMinor: number,
  sourceCurrency: string,
  targetCurrency: string
): number {
  const sourceScale = BigInt(10 ** getCurrencyDigitCount(sourceCurrency));
  const targetScale = BigInt(10 ** getCurrencyDigitCount(targetCurrency));
  return divideHalfUp(BigInt(amountMinor) * targetScale, sourceScale);
}
