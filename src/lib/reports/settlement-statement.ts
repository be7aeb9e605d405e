import {
  calculateSettlement,
  listReimbursableExpenses,
  type Settlement,
} from '@/lib/finances/settlement';
import { t } from '@/lib/i18n';
import { joinDetails } from '@/lib/text';

import {
  formatEventSubtitle,
  hasRows,
  type Report,
  type ReportSource,
  type TableSection,
} from './report';
import { buildExpenseTable, LABEL_AMOUNT_COLUMNS } from './tables';

/** Returns the base64 content of an attachment, or undefined when its file is missing. */
type AttachmentReader = (path: string) => string | undefined;

function buildBalanceTable(
  { data, money: { formatAmount } }: ReportSource,
  settlement: Settlement
): TableSection {
  const { perDiemMinor = 0, perDiemDayCount = 0 } = data.event.terms ?? {};
  const { balanceDueMinor } = settlement;
  const lines = [
    { label: t('terms.appearanceFee'), amountMinor: settlement.appearanceFeeMinor },
    { label: t('settlement.shortfall'), amountMinor: settlement.shortfallMinor },
    {
      label: t('statement.perDiem', { amount: formatAmount(perDiemMinor), count: perDiemDayCount }),
      amountMinor: settlement.perDiemTotalMinor,
    },
    { label: t('statement.reimbursable'), amountMinor: settlement.reimbursableExpensesMinor },
    { label: t('terms.received'), amountMinor: -settlement.receivedMinor },
  ];
  return {
    kind: 'table',
    title: t('statement.summary'),
    columns: LABEL_AMOUNT_COLUMNS,
    rows: lines
      .filter(({ amountMinor }) => amountMinor !== 0)
      .map(({ label, amountMinor }) => [label, formatAmount(amountMinor)]),
    totalRow: [
      balanceDueMinor < 0 ? t('settlement.overpaid') : t('statement.balanceDue'),
      formatAmount(Math.abs(balanceDueMinor)),
    ],
  };
}

/** Without a guarantee, the organizer does not see the sales. */
function buildGuaranteeTable(
  { data, money: { formatAmount } }: ReportSource,
  settlement: Settlement
): TableSection {
  const { guaranteeMinor = 0 } = data.event.terms ?? {};
  const rows = [
    [t('statement.guaranteed'), formatAmount(guaranteeMinor)],
    [t('finances.gross'), formatAmount(settlement.grossMinor)],
  ];
  return {
    kind: 'table',
    title: t('terms.guarantee'),
    columns: LABEL_AMOUNT_COLUMNS,
    rows: guaranteeMinor > 0 ? rows : [],
    totalRow: [t('settlement.shortfall'), formatAmount(settlement.shortfallMinor)],
  };
}

/** For the organizer: it holds no other expense, no commission and no take-home. */
export function buildSettlementStatement(source: ReportSource): Report<TableSection> {
  const { event } = source.data;
  const settlement = calculateSettlement(source.data, source.sales);
  const detailTables = [
    buildGuaranteeTable(source, settlement),
    buildExpenseTable(
      source,
      t('statement.reimbursable'),
      listReimbursableExpenses(source.data.expenses)
    ),
  ];
  return {
    label: t('statement.title'),
    title: event.name,
    subtitle: formatEventSubtitle(source, t('report.currency', { currency: event.currency })),
    sections: [buildBalanceTable(source, settlement), ...detailTables.filter(hasRows)],
  };
}

export function buildStatementWithReceipts(
  source: ReportSource,
  readAttachment: AttachmentReader
): Report {
  const statement = buildSettlementStatement(source);
  const images = listReimbursableExpenses(source.data.expenses).flatMap(
    ({ receiptUri, date, note, amountMinor }) => {
      const jpegBase64 = receiptUri && readAttachment(receiptUri);
      const caption = joinDetails([
        source.time.formatDate(date, 'monthDayYear'),
        note,
        source.money.formatAmount(amountMinor),
      ]);
      return jpegBase64 ? [{ caption, jpegBase64 }] : [];
    }
  );
  if (images.length === 0) return statement;
  return {
    ...statement,
    sections: [...statement.sections, { kind: 'images', title: t('statement.receipts'), images }],
  };
}
