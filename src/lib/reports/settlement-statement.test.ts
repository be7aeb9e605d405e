import { buildExpense, buildSale } from '@dev/sample-data/builders';
import { buildReportSource } from '@test/support/report-source';

import { renderHtml } from './render-html';
import { buildStatementWithReceipts } from './settlement-statement';

const TERMS = {
  guaranteeMinor: 500_000,
  perDiemMinor: 7500,
  perDiemDayCount: 3,
  commissionMilliPercent: 10_000,
};

function buildStatement(terms) {
  const source = buildReportSource({
    event: { terms },
    sales: [buildSale({ totalMinor: 380_000 })],
    expenses: [
      buildExpense({
        amountMinor: 48_000,
        note: 'Flight',
        reimbursable: true,
        receiptUri: 'attachments/flight.jpg',
      }),
      buildExpense({ amountMinor: 19_000, note: 'Meals', receiptUri: 'attachments/meals.jpg' }),
    ],
  });
  return buildStatementWithReceipts(source, (path) => path);
}

it('itemizes the balance due', () => {
  expect(buildStatement(TERMS).sections[0]).toMatchObject({
    rows: [
      ['Guarantee top-up', '$1,200.00'],
      ['Per diem, $75.00 × 3 days', '$225.00'],
      ['Reimbursable expenses', '$480.00'],
    ],
    totalRow: ['Balance due', '$1,905.00'],
  });
});

it('embeds the receipt of a reimbursable expense', () => {
  expect(renderHtml(buildStatement(TERMS))).toContain('base64,attachments/flight.jpg');
});

it('reveals no other expense, commission or take-home', () => {
  expect(renderHtml(buildStatement(TERMS))).not.toMatch(
    /meals|190\.00|commission|take-home|4,535/i
  );
});

it('reveals no sales without a guarantee', () => {
  expect(renderHtml(buildStatement({ appearanceFeeMinor: 100 }))).not.toContain('3,800');
});
