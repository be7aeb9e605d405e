import Papa from 'papaparse';

import { sortBy } from '@/lib/collections';
import { formatDecimalAmount } from '@/lib/money/format';
import { countUnits } from '@/lib/pricing/spread-total';
import { formatItem, listSaleItems } from '@/lib/sales/sale-items';
import { getDatePart, getTimePart } from '@/lib/time/local-time';
import { toLocalDateTime } from '@/lib/time/zoned-time';
import type { Event } from '@/types/event';
import type { Expense } from '@/types/expense';
import type { Sale } from '@/types/sale';

import type { ReportSource } from './report';

const COLUMNS = [
  'type',
  'date',
  'time',
  'description',
  'quantity',
  'method',
  'category',
  'status',
  'amount',
  'net_amount',
  'currency',
] as const;

type CsvRow = Record<(typeof COLUMNS)[number], string>;

/** Excel reads a CSV as UTF-8 only when it starts with this mark. */
const BYTE_ORDER_MARK = '\ufeff';

/** Text that a spreadsheet would evaluate. A plain negative number stays a number. */
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r]/;

function buildSaleRow(sale: Sale, { timeZone, currency }: Event): CsvRow {
  const localDateTime = toLocalDateTime(Date.parse(sale.at), timeZone);
  return {
    type: 'sale',
    date: getDatePart(localDateTime),
    time: getTimePart(localDateTime),
    description: listSaleItems(sale).map(formatItem).join(', '),
    quantity: String(countUnits(sale.lines)),
    method: sale.method,
    category: '',
    status: sale.status,
    amount: formatDecimalAmount(sale.totalMinor, currency),
    net_amount: formatDecimalAmount(sale.status === 'voided' ? 0 : sale.totalMinor, currency),
    currency,
  };
}

function buildExpenseRow(expense: Expense, { currency }: Event): CsvRow {
  return {
    type: 'expense',
    date: expense.date,
    time: '',
    description: expense.note ?? '',
    quantity: '',
    method: '',
    category: expense.category,
    status: 'recorded',
    amount: formatDecimalAmount(expense.amountMinor, currency),
    net_amount: formatDecimalAmount(-expense.amountMinor, currency),
    currency,
  };
}

/** One row per sale and per expense, by date. The `net_amount` column sums to net. */
export function buildTransactionsCsv({
  data: { event, expenses },
  sales,
}: Pick<ReportSource, 'data' | 'sales'>): string {
  const rows = [
    ...expenses.map((expense) => buildExpenseRow(expense, event)),
    ...sales.map((sale) => buildSaleRow(sale, event)),
  ];
  const cellRows = sortBy(rows, ({ date }) => date).map((row) =>
    COLUMNS.map((column) => row[column])
  );
  return (
    BYTE_ORDER_MARK + Papa.unparse([[...COLUMNS], ...cellRows], { escapeFormulae: FORMULA_PATTERN })
  );
}
