import { sortBy, sumBy } from '@/lib/collections';
import type { SaleLine } from '@/types/sale';

export function sumLines(lines: readonly Pick<SaleLine, 'qty' | 'unitMinor'>[]): number {
  return sumBy(lines, ({ qty, unitMinor }) => qty * unitMinor);
}

export function countUnits(lines: readonly Pick<SaleLine, 'qty'>[]): number {
  return sumBy(lines, ({ qty }) => qty);
}

/**
 * Reprices `lines` so that they sum to `totalMinor`, in proportion to list price, or equally when
 * every list price is zero. Leftover minor units go to the units with the largest remainders,
 * which can split a line: 2500 over three equal units is 1 × 834 and 2 × 833.
 */
export function spreadTotal(lines: readonly SaleLine[], totalMinor: number): SaleLine[] {
  const listTotalMinor = sumBy(lines, ({ qty, listUnitMinor }) => qty * listUnitMinor);
  const totalWeight = BigInt(listTotalMinor === 0 ? countUnits(lines) : listTotalMinor);

  const shares = lines.map((line) => {
    const weightedTotal =
      BigInt(totalMinor) * BigInt(listTotalMinor === 0 ? 1 : line.listUnitMinor);
    return {
      line: { ...line, unitMinor: Number(weightedTotal / totalWeight) },
      remainder: Number(weightedTotal % totalWeight),
      roundedUpCount: 0,
    };
  });

  let leftoverMinor = totalMinor - sumLines(shares.map(({ line }) => line));
  for (const share of sortBy(shares, ({ remainder }) => -remainder)) {
    share.roundedUpCount = Math.min(share.line.qty, leftoverMinor);
    leftoverMinor -= share.roundedUpCount;
  }

  return shares
    .flatMap(({ line, roundedUpCount }) => [
      { ...line, qty: roundedUpCount, unitMinor: line.unitMinor + 1 },
      { ...line, qty: line.qty - roundedUpCount },
    ])
    .filter(({ qty }) => qty > 0);
}
