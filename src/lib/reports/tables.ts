import { sortBy } from '@/lib/collections';
import { sumExpenses } from '@/lib/finances/totals';
import { t } from '@/lib/i18n';
import type { Expense } from '@/types/expense';

import type { Column, ReportSource, TableSection } from './report';

export const LABEL_AMOUNT_COLUMNS: Column[] = [
  { widthPercent: 75 },
  { widthPercent: 25, style: 'end' },
];

export function buildExpenseTable(
  { money, time }: ReportSource,
  title: string,
  expenses: readonly Expense[]
): TableSection {
  return {
    kind: 'table',
    title,
    columns: [
      { widthPercent: 18, header: t('fields.date') },
      { widthPercent: 16, header: t('fields.category') },
      { widthPercent: 46, header: t('expenses.form.note') },
      { widthPercent: 20, header: t('fields.amount'), style: 'end' },
    ],
    rows: sortBy(expenses, ({ date }) => date).map(({ date, category, note = '', amountMinor }) => [
      time.formatDate(date, 'monthDayYear'),
      t(`expenses.categories.${category}`),
      note,
      money.formatAmount(amountMinor),
    ]),
    totalRow: [t('common.total'), '', '', money.formatAmount(sumExpenses(expenses))],
  };
}
