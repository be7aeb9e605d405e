import { getOrCreate } from '@/lib/collections';

import { getCurrencyDigitCount } from './currencies';

export type MoneyFormat = {
  currency: string;
  locale: string;
  /** `$` */
  symbol: string;
  /** `$1,250.00`, `−$86.40` */
  formatAmount: (amountMinor: number) => string;
  /** Omits a zero fraction: `$5`, `$12.50`. */
  formatShortAmount: (amountMinor: number) => string;
  /** Text for an input field, which `parseAmount` reads back: `1250.00`. Empty for undefined. */
  formatInput: (amountMinor: number | undefined) => string;
};

const MINUS_SIGN = '−';
const moneyFormats = new Map<string, MoneyFormat>();
const decimalSeparators = new Map<string, string>();

export function getDecimalSeparator(locale: string): string {
  return getOrCreate(decimalSeparators, locale, () =>
    new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.'
  );
}

/** Returns major units with a dot and no grouping: `-10.00`, `1500`, `1.250`. */
export function formatDecimalAmount(amountMinor: number, currency: string): string {
  const digitCount = getCurrencyDigitCount(currency);
  if (digitCount === 0) return String(amountMinor);
  const sign = amountMinor < 0 ? '-' : '';
  const digits = String(Math.abs(amountMinor)).padStart(digitCount + 1, '0');
  return `${sign}${digits.slice(0, -digitCount)}.${digits.slice(-digitCount)}`;
}

function createNumberFormat(
  currency: string,
  locale: string,
  digitCount: number
): Intl.NumberFormat {
  return new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
  });
}

function createMoneyFormat(currency: string, locale: string): MoneyFormat {
  const digitCount = getCurrencyDigitCount(currency);
  const scale = 10 ** digitCount;
  const fractionFormat = createNumberFormat(currency, locale, digitCount);
  const integerFormat = createNumberFormat(currency, locale, 0);

  function applyFormat(numberFormat: Intl.NumberFormat, amountMinor: number): string {
    const sign = amountMinor < 0 ? MINUS_SIGN : '';
    return sign + numberFormat.format(Math.abs(amountMinor) / scale);
  }

  return {
    currency,
    locale,
    symbol: integerFormat.format(0).replace(/[\p{Nd}\s]/gu, ''),
    formatAmount: (amountMinor) => applyFormat(fractionFormat, amountMinor),
    formatShortAmount: (amountMinor) =>
      applyFormat(amountMinor % scale === 0 ? integerFormat : fractionFormat, amountMinor),
    formatInput: (amountMinor) =>
      amountMinor === undefined
        ? ''
        : formatDecimalAmount(amountMinor, currency).replace('.', getDecimalSeparator(locale)),
  };
}

/** Returns the same object for the same arguments, so it is safe as a memo dependency. */
export function getMoneyFormat(currency: string, locale: string): MoneyFormat {
  return getOrCreate(moneyFormats, `${currency} ${locale}`, () =>
    createMoneyFormat(currency, locale)
  );
}
