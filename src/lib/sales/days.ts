import { addDays } from '@/lib/time/local-time';
import { toTimestamp } from '@/lib/time/timestamp';
import { getDayStartMs, toLocalDate } from '@/lib/time/zoned-time';
import type { Sale } from '@/types/sale';

export type SalesDay = { date: string; sales: readonly Sale[] };

/** Binary search for the first sale on or after the start of `date`. */
function findDayStartIndex(sortedSales: readonly Sale[], date: string, timeZone: string): number {
  const dayStart = toTimestamp(getDayStartMs(date, timeZone));
  let lowIndex = 0;
  let highIndex = sortedSales.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const sale = sortedSales[middleIndex];
    if (sale && sale.at < dayStart) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** `sortedSales` is ascending by `at`, as in a ledger. Voided sales are included. */
export function getSalesOnDate(
  sortedSales: readonly Sale[],
  date: string,
  timeZone: string
): readonly Sale[] {
  return sortedSales.slice(
    findDayStartIndex(sortedSales, date, timeZone),
    findDayStartIndex(sortedSales, addDays(date, 1), timeZone)
  );
}

/** Returns the days that have sales, ascending. Converts zones per day instead of per sale. */
export function groupSalesByDay(sortedSales: readonly Sale[], timeZone: string): SalesDay[] {
  const days: SalesDay[] = [];
  let daySales: Sale[] = [];
  let dayEnd = '';
  for (const sale of sortedSales) {
    if (sale.at >= dayEnd) {
      const date = toLocalDate(Date.parse(sale.at), timeZone);
      dayEnd = toTimestamp(getDayStartMs(addDays(date, 1), timeZone));
      daySales = [];
      days.push({ date, sales: daySales });
    }
    daySales.push(sale);
  }
  return days;
}
