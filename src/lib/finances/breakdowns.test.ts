import { buildEvent, buildLine, buildProduct, buildSale } from '@dev/sample-data/builders';

import { findBreakEven, sumSalesByDay, sumSalesByMethod, sumSalesByProduct } from './breakdowns';

const event = buildEvent({
  startDate: '2027-03-12',
  endDate: '2027-03-14',
  timeZone: 'America/Chicago',
});

function listDatesWithSales(...times) {
  const sales = times.map((time) => buildSale({ at: new Date(time).toISOString() }));
  return sumSalesByDay(sales, event)
    .filter(({ saleCount }) => saleCount > 0)
    .map(({ date }) => date);
}

it('assigns an evening sale to its event-local day', () => {
  expect(listDatesWithSales('2027-03-12T18:30:00-06:00')).toEqual(['2027-03-12']);
});

it('splits days at local midnight after a DST change', () => {
  expect(listDatesWithSales('2027-03-14T23:59:59-05:00', '2027-03-15T00:00:00-05:00')).toEqual([
    '2027-03-14',
    '2027-03-15',
  ]);
});

it('lists event days without sales as zero', () => {
  expect(sumSalesByDay([], event).map(({ grossMinor }) => grossMinor)).toEqual([0, 0, 0]);
});

it('omits a payment method whose only sale is voided', () => {
  const sales = [
    buildSale({ method: 'card', totalMinor: 700 }),
    buildSale({ method: 'cash', status: 'voided' }),
  ];

  expect(sumSalesByMethod(sales)).toEqual([{ method: 'card', grossMinor: 700, saleCount: 1 }]);
});

it('ranks products by the revenue of recorded sales', () => {
  const sticker = buildProduct({ name: 'Sticker', priceMinor: 300 });
  const print = buildProduct({ name: 'Print', priceMinor: 2000 });
  const sales = [
    buildSale({ lines: [buildLine(sticker, 5), buildLine(print)] }),
    buildSale({ lines: [buildLine(sticker, 9)], status: 'voided' }),
  ];

  expect(sumSalesByProduct(sales, [sticker, print])).toMatchObject([
    { name: 'Print', unitCount: 1, revenueMinor: 2000 },
    { name: 'Sticker', unitCount: 5, revenueMinor: 1500 },
  ]);
});

it.each([
  [0, undefined],
  [1500, { isReached: true, date: '2027-03-13' }],
  [1600, { isReached: false, remainingMinor: 100 }],
])('finds break-even for expenses of %i', (expensesMinor, expected) => {
  const dayTotals = [
    { date: '2027-03-12', grossMinor: 1000 },
    { date: '2027-03-13', grossMinor: 500 },
  ];

  expect(findBreakEven(dayTotals, expensesMinor)).toEqual(expected);
});
