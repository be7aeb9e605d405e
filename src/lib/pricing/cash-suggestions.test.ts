import { suggestCashAmounts } from './cash-suggestions';

it.each([
  [2250, 'USD', [2300, 2500, 4000]],
  [500, 'USD', [1000, 2000, 5000]],
  [1200, 'JPY', [1500, 2000, 5000]],
])('suggests round amounts above %i %s', (totalMinor, currency, expected) => {
  expect(suggestCashAmounts(totalMinor, currency)).toEqual(expected);
});
