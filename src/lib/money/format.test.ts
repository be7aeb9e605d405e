import { formatDecimalAmount, getMoneyFormat } from './format';

it.each([
  [1500, 'JPY', '1500'],
  [1250, 'KWD', '1.250'],
  [-1000, 'USD', '-10.00'],
  [-5, 'USD', '-0.05'],
])('formats %i %s as the decimal %s', (amountMinor, currency, expected) => {
  expect(formatDecimalAmount(amountMinor, currency)).toBe(expected);
});

it('uses the ISO 4217 digit count where Intl differs', () => {
  expect(getMoneyFormat('IQD', 'en-US').formatAmount(1250)).toBe('IQD\u00a01.250');
});

it.each([
  [500, '$5'],
  [1250, '$12.50'],
])('formats %i in short form as %s', (amountMinor, expected) => {
  expect(getMoneyFormat('USD', 'en-US').formatShortAmount(amountMinor)).toBe(expected);
});
