import { buildExpense, buildLine, buildProduct, buildSale } from '@dev/sample-data/builders';
import { buildReportSource } from '@test/support/report-source';

import { buildFinancialSummary } from './financial-summary';
import { renderHtml } from './render-html';

function findSection(records, title) {
  return buildFinancialSummary(buildReportSource(records)).sections.find(
    (section) => section.title === title
  );
}

it('prints markup in user text as typed', () => {
  const name = '<b>Q&A</b>';
  const records = {
    event: { name, city: name },
    expenses: [buildExpense({ note: name })],
    sales: [buildSale({ lines: [buildLine(buildProduct({ name }))] })],
  };

  const html = renderHtml(buildFinancialSummary(buildReportSource(records)));

  expect(html).toContain('<h1>&lt;b&gt;Q&amp;A&lt;/b&gt;</h1>');
  expect(html).not.toContain('<b>');
});

it('lists the non-zero steps from net to take-home', () => {
  const records = {
    event: { terms: { appearanceFeeMinor: 50_000 } },
    expenses: [buildExpense({ amountMinor: 1000 })],
  };

  expect(findSection(records, 'From net to take-home')).toMatchObject({
    rows: [
      ['Net', '−$10.00'],
      ['Appearance fee', '$500.00'],
    ],
    totalRow: ['Take-home', '$490.00'],
  });
});

it('omits take-home for an event without terms', () => {
  expect(findSection({ sales: [buildSale()] }, 'From net to take-home')).toBeUndefined();
});
