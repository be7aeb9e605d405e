import {
  sumExpensesByCategory,
  sumSalesByDay,
  sumSalesByMethod,
  sumSalesByProduct,
} from '@/lib/finances/breakdowns';
import {
  calculateSettlement,
  hasOrganizerBalance,
  hasTerms,
  type Settlement,
} from '@/lib/finances/settlement';
import {
  describeBalance,
  listTakeHomeSteps,
  type SettlementStep,
} from '@/lib/finances/settlement-steps';
import { t } from '@/lib/i18n';

import {
  type ChartSection,
  type Column,
  type FiguresSection,
  formatEventSubtitle,
  hasRows,
  type Report,
  type ReportSource,
  type TableSection,
} from './report';
import { buildExpenseTable, LABEL_AMOUNT_COLUMNS } from './tables';

function buildFigures({ money }: ReportSource, settlement: Settlement): FiguresSection {
  return {
    kind: 'figures',
    figures: [
      { label: t('finances.saleCount'), value: String(settlement.saleCount) },
      { label: t('finances.gross'), value: money.formatAmount(settlement.grossMinor) },
      { label: t('finances.expenses'), value: money.formatAmount(settlement.expensesMinor) },
      { label: t('finances.net'), value: money.formatAmount(settlement.netMinor) },
    ],
  };
}

function buildSettlementTables(
  { data, money: { formatAmount } }: ReportSource,
  settlement: Settlement
): TableSection[] {
  if (!hasTerms(data)) return [];
  const balances = hasOrganizerBalance(settlement) ? [describeBalance(settlement)] : [];
  if (data.event.terms?.openingCashMinor !== undefined) {
    balances.push({ label: t('report.expectedCash'), amountMinor: settlement.expectedCashMinor });
  }
  const toRow = ({ label, amountMinor }: SettlementStep): string[] => [
    label,
    formatAmount(amountMinor),
  ];
  return [
    {
      kind: 'table',
      title: t('settlement.takeHomeTitle'),
      columns: LABEL_AMOUNT_COLUMNS,
      rows: listTakeHomeSteps(settlement).map(toRow),
      totalRow: [t('settlement.takeHome'), formatAmount(settlement.takeHomeMinor)],
    },
    {
      kind: 'table',
      title: t('report.balances'),
      columns: LABEL_AMOUNT_COLUMNS,
      rows: balances.map(toRow),
    },
  ];
}

function buildDayChart({ data, sales, money, time }: ReportSource): ChartSection {
  const dayTotals = sumSalesByDay(sales, data.event);
  const maxMinor = Math.max(1, ...dayTotals.map(({ grossMinor }) => grossMinor));
  return {
    kind: 'chart',
    title: t('finances.byDay'),
    bars: dayTotals.map(({ date, saleCount, grossMinor }) => ({
      label: time.formatDate(date, 'weekdayMonthDay'),
      detail: t('sales.count', { count: saleCount }),
      value: money.formatAmount(grossMinor),
      fraction: grossMinor / maxMinor,
    })),
  };
}

function buildCountColumns(nameHeader: string, countHeader: string): Column[] {
  return [
    { widthPercent: 65, header: nameHeader },
    { widthPercent: 15, header: countHeader, style: 'end' },
    { widthPercent: 20, header: t('fields.amount'), style: 'end' },
  ];
}

function buildBreakdownTables(source: ReportSource): TableSection[] {
  const {
    data: { products, expenses },
    sales,
    money: { formatAmount },
  } = source;
  return [
    {
      kind: 'table',
      title: t('finances.byMethod'),
      columns: buildCountColumns(t('report.method'), t('finances.saleCount')),
      rows: sumSalesByMethod(sales).map(({ method, saleCount, grossMinor }) => [
        t(`sales.methods.${method}`),
        String(saleCount),
        formatAmount(grossMinor),
      ]),
    },
    {
      kind: 'table',
      title: t('report.byProduct'),
      columns: buildCountColumns(t('report.product'), t('report.units')),
      rows: sumSalesByProduct(sales, products).map(({ name, unitCount, revenueMinor }) => [
        name,
        String(unitCount),
        formatAmount(revenueMinor),
      ]),
    },
    {
      kind: 'table',
      title: t('finances.byCategory'),
      columns: LABEL_AMOUNT_COLUMNS,
      rows: sumExpensesByCategory(expenses).map(({ category, amountMinor }) => [
        t(`expenses.categories.${category}`),
        formatAmount(amountMinor),
      ]),
    },
    buildExpenseTable(source, t('report.itemized'), expenses),
  ];
}

export function buildFinancialSummary(source: ReportSource): Report {
  const { event } = source.data;
  const settlement = calculateSettlement(source.data, source.sales);
  return {
    label: t('report.label'),
    title: event.name,
    subtitle: formatEventSubtitle(source, t('report.currency', { currency: event.currency })),
    sections: [
      buildFigures(source, settlement),
      ...buildSettlementTables(source, settlement).filter(hasRows),
      buildDayChart(source),
      ...buildBreakdownTables(source).filter(hasRows),
    ],
  };
}
