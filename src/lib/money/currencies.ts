import { data as iso4217Table } from 'currency-codes';

type Currency = { code: string; name: string; countries: string[] };

/** ISO 4217 entries for funds, metals and testing, in which nobody is paid. */
const NON_CIRCULATING_CODE_PATTERN =
  /^(BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW|XA[GU]|XB[A-D]|XDR|XP[DT]|XSU|XTS|XUA|XXX)$/;

const DEFAULT_DIGIT_COUNT = 2;

const digitCountsByCode = new Map(iso4217Table.map(({ code, digits }) => [code, digits]));

export const CURRENCIES: readonly Currency[] = iso4217Table
  .filter(({ code }) => !NON_CIRCULATING_CODE_PATTERN.test(code))
  .map(({ code, currency, countries }) => ({ code, name: currency, countries }));

/** Reads the bundled ISO 4217 table, because the digit counts in `Intl` vary by OS version. */
export function getCurrencyDigitCount(currency: string): number {
  return digitCountsByCode.get(currency) ?? DEFAULT_DIGIT_COUNT;
}
