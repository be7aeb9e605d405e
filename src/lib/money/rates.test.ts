import { applyRate, parseRate } from './rates';

it.each([
  ['8.875', 8875],
  ['8,875 %', 8875],
  ['.5', 500],
  ['100', 100000],
  ['100.001', null],
  ['8.8755', null],
  ['-1', null],
  ['%', null],
])('parses the rate %j as %p', (text, expected) => {
  expect(parseRate(text)).toBe(expected);
});

it.each([
  [5, 1],
  [4, 0],
])('rounds 10%% of %i half up to %i', (amountMinor, expected) => {
  expect(applyRate(amountMinor, 10_000)).toBe(expected);
});
