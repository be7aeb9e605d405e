import { buildExpense, buildLine, buildProduct, buildSale } from '@dev/sample-data/builders';
import { buildReportSource } from '@test/support/report-source';
import fc from 'fast-check';
import Papa from 'papaparse';

import { sumBy } from '@/lib/collections';
import { calculateTotals } from '@/lib/finances/totals';

import { buildTransactionsCsv } from './transactions-csv';

function exportRows(records) {
  return Papa.parse(buildTransactionsCsv(buildReportSource(records)), { header: true }).data;
}

it('starts with a byte order mark and the header', () => {
  expect(buildTransactionsCsv(buildReportSource())).toBe(
    '\ufefftype,date,time,description,quantity,method,category,status,amount,net_amount,currency'
  );
});

it.each(['Café 缶バッジ', '12" print, signed\nand numbered'])(
  'round-trips the product name %j',
  (name) => {
    expect(
      exportRows({ sales: [buildSale({ lines: [buildLine(buildProduct({ name }))] })] })
    ).toMatchObject([{ description: name }]);
  }
);

it.each(['=SUM(A1:A9)', '-1+2', '@cmd', '=1\n+2'])(
  'keeps the note %j as text and the amount as a number',
  (note) => {
    expect(exportRows({ expenses: [buildExpense({ note })] })).toMatchObject([
      { description: `'${note}`, net_amount: '-10.00' },
    ]);
  }
);

it('uses the event-local date and time', () => {
  const rows = exportRows({
    event: { timeZone: 'America/Chicago' },
    sales: [buildSale({ at: '2027-03-13T00:30:00.000Z' })],
  });

  expect(rows).toMatchObject([{ date: '2027-03-12', time: '18:30' }]);
});

it('has a net_amount column that sums to net', () => {
  const saleLists = fc.array(
    fc
      .record({ totalMinor: fc.nat(), status: fc.constantFrom('recorded', 'voided') })
      .map(buildSale)
  );
  const expenseLists = fc.array(
    fc.record({ amountMinor: fc.integer({ min: 1 }), note: fc.string() }).map(buildExpense)
  );
  fc.assert(
    fc.property(
      saleLists,
      expenseLists,
      fc.constantFrom('USD', 'JPY', 'KWD'),
      (sales, expenses, currency) => {
        const rows = exportRows({ event: { currency }, sales, expenses });

        expect(sumBy(rows, (row) => Number(row.net_amount.replace('.', '')))).toBe(
          calculateTotals(sales, expenses).netMinor
        );
      }
    )
  );
});
