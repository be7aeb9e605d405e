import { sortBy } from '@/lib/collections';
import { divideHalfUp } from '@/lib/money/arithmetic';
import { applyRate, FULL_RATE_MILLI_PERCENT } from '@/lib/money/rates';
import type { Terms } from '@/types/event';
import type { EventData } from '@/types/event-data';
import type { Expense } from '@/types/expense';
import type { Sale } from '@/types/sale';

import { sumMethodSales } from './breakdowns';
import { calculateTotals, sumExpenses, type Totals } from './totals';

type OrganizerBalance = {
  appearanceFeeMinor: number;
  shortfallMinor: number;
  perDiemTotalMinor: number;
  reimbursableExpensesMinor: number;
  organizerTotalMinor: number;
  receivedMinor: number;
  /** Negative when the organizer overpaid. */
  balanceDueMinor: number;
};

export type Settlement = Totals &
  OrganizerBalance & {
    commissionMinor: number;
    includedTaxMinor: number;
    cardFeesMinor: number;
    takeHomeMinor: number;
    cashGrossMinor: number;
    cashBoxExpensesMinor: number;
    expectedCashMinor: number;
  };

type SettlementInput = Pick<EventData, 'event' | 'expenses'>;

/** Ascending by date. */
export function listReimbursableExpenses(expenses: readonly Expense[]): Expense[] {
  return sortBy(
    expenses.filter(({ reimbursable }) => reimbursable),
    ({ date }) => date
  );
}

/** An expense that the organizer pays back counts as a term. */
export function hasTerms({ event, expenses }: SettlementInput): boolean {
  return event.terms !== undefined || listReimbursableExpenses(expenses).length > 0;
}

export function hasOrganizerBalance({ organizerTotalMinor, receivedMinor }: Settlement): boolean {
  return organizerTotalMinor > 0 || receivedMinor > 0;
}

function calculateOrganizerBalance(
  terms: Terms,
  grossMinor: number,
  expenses: readonly Expense[]
): OrganizerBalance {
  const {
    appearanceFeeMinor = 0,
    guaranteeMinor = 0,
    perDiemMinor = 0,
    perDiemDayCount = 0,
    receivedMinor = 0,
  } = terms;
  const shortfallMinor = Math.max(0, guaranteeMinor - grossMinor);
  const perDiemTotalMinor = perDiemMinor * perDiemDayCount;
  const reimbursableExpensesMinor = sumExpenses(listReimbursableExpenses(expenses));
  const organizerTotalMinor =
    appearanceFeeMinor + shortfallMinor + perDiemTotalMinor + reimbursableExpensesMinor;
  return {
    appearanceFeeMinor,
    shortfallMinor,
    perDiemTotalMinor,
    reimbursableExpensesMinor,
    organizerTotalMinor,
    receivedMinor,
    balanceDueMinor: organizerTotalMinor - receivedMinor,
  };
}

/** gross − gross ÷ (1 + rate) equals gross × rate ÷ (1 + rate), which is rounded once. */
function calculateIncludedTax(grossMinor: number, milliPercent: number): number {
  return divideHalfUp(
    BigInt(grossMinor) * BigInt(milliPercent),
    BigInt(FULL_RATE_MILLI_PERCENT + milliPercent)
  );
}

/** An absent term counts as zero, so without terms take-home equals net. */
export function calculateSettlement(
  { event, expenses }: SettlementInput,
  sales: readonly Sale[]
): Settlement {
  const terms = event.terms ?? {};
  const {
    commissionMilliPercent = 0,
    salesTaxMilliPercent = 0,
    cardFeeMilliPercent = 0,
    cardFixedFeeMinor = 0,
    openingCashMinor = 0,
  } = terms;
  const totals = calculateTotals(sales, expenses);
  const balance = calculateOrganizerBalance(terms, totals.grossMinor, expenses);
  const cardSales = sumMethodSales(sales, 'card');

  const commissionBaseMinor =
    totals.grossMinor + balance.appearanceFeeMinor + balance.shortfallMinor;
  const commissionMinor = applyRate(commissionBaseMinor, commissionMilliPercent);
  const includedTaxMinor = calculateIncludedTax(totals.grossMinor, salesTaxMilliPercent);
  const cardFeesMinor =
    applyRate(cardSales.grossMinor, cardFeeMilliPercent) + cardFixedFeeMinor * cardSales.saleCount;
  const deductionsMinor = commissionMinor + includedTaxMinor + cardFeesMinor;
  const cashGrossMinor = sumMethodSales(sales, 'cash').grossMinor;
  const cashBoxExpensesMinor = sumExpenses(
    expenses.filter(({ paidFromCashBox }) => paidFromCashBox)
  );

  return {
    ...totals,
    ...balance,
    commissionMinor,
    includedTaxMinor,
    cardFeesMinor,
    takeHomeMinor: totals.netMinor + balance.organizerTotalMinor - deductionsMinor,
    cashGrossMinor,
    cashBoxExpensesMinor,
    expectedCashMinor: openingCashMinor + cashGrossMinor - cashBoxExpensesMinor,
  };
}
