import { getOrCreate, sortBy } from '@/lib/collections';
import { groupSalesByDay } from '@/lib/sales/days';
import { countDaysBetween, listDates } from '@/lib/time/local-time';
import type { Product } from '@/types/catalog';
import type { Event } from '@/types/event';
import { type Expense, EXPENSE_CATEGORIES, type ExpenseCategory } from '@/types/expense';
import { PAYMENT_METHODS, type PaymentMethod, type Sale } from '@/types/sale';

import { type SalesTotal, sumExpenses, sumSales } from './totals';

export type DayTotal = SalesTotal & { date: string };
export type CategoryTotal = { category: ExpenseCategory; amountMinor: number };
type MethodTotal = SalesTotal & { method: PaymentMethod };
type ProductTotal = { key: string; name: string; unitCount: number; revenueMinor: number };
type BreakEven = { isReached: true; date: string } | { isReached: false; remainingMinor: number };

/** Returns every event day, and any other day with a recorded sale, ascending. */
export function sumSalesByDay(sortedSales: readonly Sale[], event: Event): DayTotal[] {
  const totalsByDate = new Map(
    listDates(event.startDate, event.endDate).map((date) => [date, sumSales([])])
  );
  for (const { date, sales } of groupSalesByDay(sortedSales, event.timeZone)) {
    const total = sumSales(sales);
    if (total.saleCount > 0) totalsByDate.set(date, total);
  }
  return sortBy([...totalsByDate], ([date]) => date).map(([date, total]) => ({ date, ...total }));
}

export function sumMethodSales(sales: readonly Sale[], method: PaymentMethod): SalesTotal {
  return sumSales(sales.filter((sale) => sale.method === method));
}

/** Omits methods without a recorded sale. */
export function sumSalesByMethod(sales: readonly Sale[]): MethodTotal[] {
  return PAYMENT_METHODS.map((method) => ({ method, ...sumMethodSales(sales, method) })).filter(
    ({ saleCount }) => saleCount > 0
  );
}

/** Descending by revenue. A renamed product has one total, under its current name. */
export function sumSalesByProduct(
  sales: readonly Sale[],
  products: readonly Product[]
): ProductTotal[] {
  const currentNames = new Map(products.map(({ id, name }) => [id, name]));
  const totalsByKey = new Map<string, ProductTotal>();
  for (const sale of sales) {
    if (sale.status === 'voided') continue;
    for (const { productId, name, qty, unitMinor } of sale.lines) {
      const key = productId ?? `custom ${name}`;
      const total = getOrCreate(totalsByKey, key, () => ({
        key,
        name: currentNames.get(key) ?? name,
        unitCount: 0,
        revenueMinor: 0,
      }));
      total.unitCount += qty;
      total.revenueMinor += qty * unitMinor;
    }
  }
  return sortBy([...totalsByKey.values()], ({ revenueMinor }) => -revenueMinor);
}

/** Descending by amount. Omits categories without an expense. */
export function sumExpensesByCategory(expenses: readonly Expense[]): CategoryTotal[] {
  const totals = EXPENSE_CATEGORIES.map((category) => ({
    category,
    amountMinor: sumExpenses(expenses.filter((expense) => expense.category === category)),
  }));
  return sortBy(totals, ({ amountMinor }) => -amountMinor).filter(
    ({ amountMinor }) => amountMinor > 0
  );
}

/** Finds the first day on which cumulative gross covers all expenses. Undefined without expenses. */
export function findBreakEven(
  dayTotals: readonly DayTotal[],
  expensesMinor: number
): BreakEven | undefined {
  if (expensesMinor === 0) return undefined;
  let remainingMinor = expensesMinor;
  for (const { date, grossMinor } of dayTotals) {
    remainingMinor -= grossMinor;
    if (remainingMinor <= 0) return { isReached: true, date };
  }
  return { isReached: false, remainingMinor };
}

/** True when a weekday name identifies each day without ambiguity. */
export function isWithinOneWeek(dayTotals: readonly DayTotal[]): boolean {
  const [firstDay, lastDay] = [dayTotals[0], dayTotals.at(-1)];
  return !firstDay || !lastDay || countDaysBetween(firstDay.date, lastDay.date) < 7;
}
