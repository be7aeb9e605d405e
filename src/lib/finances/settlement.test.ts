import { buildEvent, buildExpense, buildSale } from '@dev/sample-data/builders';

import { calculateSettlement } from './settlement';

function settleEvent({ terms, sales = [], expenses = [] }) {
  return calculateSettlement({ event: buildEvent({ terms }), expenses }, sales);
}

it('settles a guest with a guarantee, per diem and commission', () => {
  const settlement = settleEvent({
    terms: {
      guaranteeMinor: 500_000,
      perDiemMinor: 7500,
      perDiemDayCount: 3,
      commissionMilliPercent: 10_000,
    },
    sales: [buildSale({ totalMinor: 380_000 })],
    expenses: [
      buildExpense({ amountMinor: 48_000, reimbursable: true }),
      buildExpense({ amountMinor: 19_000 }),
    ],
  });

  expect(settlement).toMatchObject({
    netMinor: 313_000,
    balanceDueMinor: 190_500,
    takeHomeMinor: 453_500,
  });
});

it('settles a seller with tax, card fees and opening cash', () => {
  const cardSales = Array.from({ length: 240 }, () =>
    buildSale({ totalMinor: 2250, method: 'card' })
  );

  const settlement = settleEvent({
    terms: {
      salesTaxMilliPercent: 8250,
      cardFeeMilliPercent: 2600,
      cardFixedFeeMinor: 15,
      openingCashMinor: 20_000,
    },
    sales: [...cardSales, buildSale({ totalMinor: 360_000, method: 'cash' })],
    expenses: [buildExpense({ amountMinor: 180_000 })],
  });

  expect(settlement).toMatchObject({
    includedTaxMinor: 68_591,
    cardFeesMinor: 17_640,
    takeHomeMinor: 633_769,
    expectedCashMinor: 380_000,
  });
});

it('has no shortfall when sales exceed the guarantee', () => {
  expect(
    settleEvent({ terms: { guaranteeMinor: 100 }, sales: [buildSale({ totalMinor: 500 })] })
      .shortfallMinor
  ).toBe(0);
});

it('charges commission on the appearance fee', () => {
  expect(
    settleEvent({ terms: { appearanceFeeMinor: 100_000, commissionMilliPercent: 15_000 } })
      .takeHomeMinor
  ).toBe(85_000);
});

it('has a negative balance when the organizer overpaid', () => {
  expect(
    settleEvent({ terms: { appearanceFeeMinor: 1000, receivedMinor: 1500 } }).balanceDueMinor
  ).toBe(-500);
});

it('subtracts cash box expenses from the expected cash', () => {
  const expenses = [buildExpense({ amountMinor: 1200, paidFromCashBox: true }), buildExpense()];

  expect(settleEvent({ terms: { openingCashMinor: 20_000 }, expenses }).expectedCashMinor).toBe(
    18_800
  );
});
