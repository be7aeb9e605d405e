import fc from 'fast-check';

import { getMoneyFormat } from './format';
import { MAX_AMOUNT_MINOR, parseAmount } from './parse-amount';

const LOCALES = ['en-US', 'de-DE', 'fr-FR', 'ja-JP'];

describe.each(LOCALES)('in %s', (locale) => {
  it.each([
    ['2,55', 'EUR', 255],
    ['2.55', 'EUR', 255],
    ['$1,250.00', 'USD', 125000],
    ['1.250,00 €', 'EUR', 125000],
    ['1\u202f250,50', 'EUR', 125050],
    ["CHF 1'250.50", 'CHF', 125050],
    ['Fr. 12.50', 'CHF', 1250],
    ['1,25,000', 'INR', 12500000],
    [' 12 ', 'USD', 1200],
    ['.5', 'USD', 50],
    ['12.', 'USD', 1200],
    ['0', 'USD', 0],
    ['1500', 'JPY', 1500],
    ['1,500', 'JPY', 1500],
    ['1500.00', 'JPY', 1500],
    ['１５００円', 'JPY', 1500],
    ['١٢٫٥', 'USD', 1250],
  ])('parses %j %s as %i', (text, currency, expected) => {
    expect(parseAmount(text, currency, locale)).toBe(expected);
  });

  it.each([
    '',
    'abc',
    '1e3',
    '-5',
    '(5)',
    '5k',
    '50¢',
    '1 2',
    '1.2.3',
    '1,250,00',
    '.',
    '5 EUR',
    '1'.repeat(20),
  ])('refuses %j', (text) => {
    expect(parseAmount(text, 'USD', locale)).toBeNull();
  });
});

it.each([
  ['1,250', 'USD', 'en-US', 125000],
  ['1.250', 'EUR', 'de-DE', 125000],
  ['12.505', 'USD', 'en-US', null],
  ['1.250', 'USD', 'en-US', null],
  ['1.250', 'KWD', 'en-US', 1250],
  ['1,250', 'KWD', 'de-DE', 1250],
])(
  'reads three digits after the separator in %j %s by locale %s',
  (...[text, currency, locale, expected]) => {
    expect(parseAmount(text, currency, locale)).toBe(expected);
  }
);

it.each(['formatInput', 'formatAmount'])('reads back the output of %s', (formatName) => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: MAX_AMOUNT_MINOR }),
      fc.constantFrom('EUR', 'JPY', 'KWD'),
      fc.constantFrom(...LOCALES),
      (amountMinor, currency, locale) => {
        const text = getMoneyFormat(currency, locale)[formatName](amountMinor);

        expect(parseAmount(text, currency, locale)).toBe(amountMinor);
      }
    )
  );
});

it.each([
  ['CAD', 500],
  ['MXN', 500],
  ['AED', null],
  ['VND', null],
])('reads "$5" in %s as %p', (currency, expected) => {
  expect(parseAmount('$5', currency, 'en-US')).toBe(expected);
});
