import { sumBy } from '@/lib/collections';
import { divideHalfUp } from '@/lib/money/arithmetic';
import type { Expense } from '@/types/expense';
import type { Sale } from '@/types/sale';

export type SalesTotal = { grossMinor: number; saleCount: number };
export type Totals = SalesTotal & { expensesMinor: number; netMinor: number };

/** Voided sales are excluded. */
export function sumSales(sales: readonly Sale[]): SalesTotal {
  let grossMinor = 0;
  let saleCount = 0;
  for (const sale of sales) {
    if (sale.status === 'voided') continue;
    grossMinor += sale.totalMinor;
    saleCount += 1;
  }
  return { grossMinor, saleCount };
}

export function sumExpenses(expenses: readonly Expense[]): number {
  return sumBy(expenses, ({ amountMinor }) => amountMinor);
}

export function calculateTotals(sales: readonly Sale[], expenses: readonly Expense[]): Totals {
  const salesTotal = sumSales(sales);
  const expensesMinor = sumExpenses(expenses);
  return { ...salesTotal, expensesMinor, netMinor: salesTotal.grossMinor - expensesMinor };
}

/** `saleCount` must be positive. */
export function calculateAverageSale({ grossMinor, saleCount }: SalesTotal): number {
  return divideHalfUp(BigInt(grossMinor), BigInt(saleCount));
}
