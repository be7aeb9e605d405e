import { z } from 'zod';

import { allowBlank, createAmountSchema, createIntegerSchema } from '@/lib/forms/field-schemas';
import { t } from '@/lib/i18n';
import type { MoneyFormat } from '@/lib/money/format';
import { formatRateInput, parseRate } from '@/lib/money/rates';
import type { Terms } from '@/types/event';

export type TermsFormValues = Record<keyof Terms, string>;

const MAX_PER_DIEM_DAY_COUNT = 366;

export function createTermsFormSchema(money: MoneyFormat): z.ZodType<Terms, TermsFormValues> {
  const amountSchema = allowBlank(createAmountSchema(money));
  const rateSchema = allowBlank(
    z
      .string()
      .transform(parseRate)
      .pipe(z.number(t('terms.rateError')))
  );
  return z
    .object({
      appearanceFeeMinor: amountSchema,
      guaranteeMinor: amountSchema,
      perDiemMinor: amountSchema,
      perDiemDayCount: allowBlank(createIntegerSchema(1, MAX_PER_DIEM_DAY_COUNT)),
      commissionMilliPercent: rateSchema,
      receivedMinor: amountSchema,
      salesTaxMilliPercent: rateSchema,
      cardFeeMilliPercent: rateSchema,
      cardFixedFeeMinor: amountSchema,
      openingCashMinor: amountSchema,
    })
    .refine(({ perDiemMinor, perDiemDayCount }) => !perDiemMinor || perDiemDayCount !== undefined, {
      path: ['perDiemDayCount'],
      error: t('terms.dayCountError'),
    });
}

export function toTermsFormValues(terms: Terms, money: MoneyFormat): TermsFormValues {
  return {
    appearanceFeeMinor: money.formatInput(terms.appearanceFeeMinor),
    guaranteeMinor: money.formatInput(terms.guaranteeMinor),
    perDiemMinor: money.formatInput(terms.perDiemMinor),
    perDiemDayCount: String(terms.perDiemDayCount ?? ''),
    commissionMilliPercent: formatRateInput(terms.commissionMilliPercent, money.locale),
    receivedMinor: money.formatInput(terms.receivedMinor),
    salesTaxMilliPercent: formatRateInput(terms.salesTaxMilliPercent, money.locale),
    cardFeeMilliPercent: formatRateInput(terms.cardFeeMilliPercent, money.locale),
    cardFixedFeeMinor: money.formatInput(terms.cardFixedFeeMinor),
    openingCashMinor: money.formatInput(terms.openingCashMinor),
  };
}

/** A form with every field blank removes the terms. */
export function omitEmptyTerms(terms: Terms): Terms | undefined {
  return Object.values(terms).some((value) => value !== undefined) ? terms : undefined;
}
