import { CURRENCIES } from './currencies';

const DOLLAR_CODES = CURRENCIES.filter(({ name }) => name.includes('Dollar')).map(
  ({ code }) => code
);

/** The currencies that each symbol or abbreviation can stand for. Keys are uppercase. */
const CURRENCY_PATTERNS_BY_MARKER = new Map([
  ['$', new RegExp(`${DOLLAR_CODES.join('|')}|ARS|BRL|CLP|COP|CUP|DOP|MXN|UYU`)],
  ['US$', /USD/],
  ['C$', /CAD|NIO/],
  ['CA$', /CAD/],
  ['A$', /AUD/],
  ['AU$', /AUD/],
  ['NZ$', /NZD/],
  ['HK$', /HKD/],
  ['S$', /SGD/],
  ['NT$', /TWD/],
  ['MX$', /MXN/],
  ['R$', /BRL/],
  ['€', /EUR/],
  ['£', /GBP|EGP/],
  ['¥', /JPY|CNY/],
  ['円', /JPY/],
  ['元', /CNY|TWD/],
  ['₩', /KRW/],
  ['원', /KRW/],
  ['₹', /INR/],
  ['₱', /PHP/],
  ['฿', /THB/],
  ['KR', /DKK|ISK|NOK|SEK/],
  ['FR', /CHF/],
  ['RS', /INR|LKR|NPR|PKR/],
  ['RP', /IDR/],
  ['RM', /MYR/],
  ['FT', /HUF/],
  ['LEI', /RON|MDL/],
  ['ZŁ', /PLN/],
  ['KČ', /CZK/],
  ['R', /ZAR/],
]);

const CURRENCY_CODES = new Set(CURRENCIES.map(({ code }) => code));

function findCurrencyPattern(marker: string): RegExp | undefined {
  const key = marker.toUpperCase().replace(/\.$/, '');
  return CURRENCY_CODES.has(key) ? new RegExp(key) : CURRENCY_PATTERNS_BY_MARKER.get(key);
}

/** True for a code, symbol or abbreviation of any currency. The cent sign changes the unit. */
export function isCurrencyMarker(text: string): boolean {
  return findCurrencyPattern(text) !== undefined || (/^\p{Sc}$/u.test(text) && text !== '¢');
}

export function isOtherCurrencyMarker(text: string, currency: string): boolean {
  return findCurrencyPattern(text)?.test(currency) === false;
}
