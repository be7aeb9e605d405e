/** Schemas that turn the text of a form field into a record value, with user-facing errors. */
import { z } from 'zod';

import { t } from '@/lib/i18n';
import type { MoneyFormat } from '@/lib/money/format';
import { parseAmount } from '@/lib/money/parse-amount';
import { normalizeDigits } from '@/lib/text';
import { findSupportedTimeZone } from '@/lib/time/time-zones';

type TextSchema<Output> = z.ZodType<Output, string>;

const EXAMPLE_AMOUNT_MINOR = 1250;

export function createRequiredTextSchema(message: string): TextSchema<string> {
  return z.string().trim().min(1, message);
}

/** Blank text becomes undefined. */
export const optionalTextSchema = z
  .string()
  .trim()
  .transform((text) => (text === '' ? undefined : text));

/** Blank text becomes undefined; other text must satisfy `schema`. */
export function allowBlank<Output>(schema: TextSchema<Output>): TextSchema<Output | undefined> {
  return optionalTextSchema.pipe(schema.optional());
}

export const optionalEmailSchema = allowBlank(
  z.email({ pattern: /^[^\s@,;]+@[^\s@.,;]+(\.[^\s@.,;]+)+$/, error: t('common.validation.email') })
);

/** Outputs minor units, zero included. */
export function createAmountSchema(money: MoneyFormat): TextSchema<number> {
  const example = money.formatInput(EXAMPLE_AMOUNT_MINOR);
  return z
    .string()
    .transform((text) => parseAmount(text, money.currency, money.locale))
    .pipe(z.number(t('common.validation.amount', { example })));
}

export function createIntegerSchema(min: number, max: number): TextSchema<number> {
  const message = t('common.validation.integer', { min, max });
  return z
    .string()
    .overwrite(normalizeDigits)
    .trim()
    .regex(/^\d+$/, message)
    .transform(Number)
    .pipe(z.number(message).min(min, message).max(max, message));
}

export const supportedTimeZoneSchema = z
  .string()
  .min(1, { error: t('fields.timeZoneRequired'), abort: true })
  .refine((timeZone) => findSupportedTimeZone(timeZone) !== undefined, {
    error: t('fields.timeZoneUnsupported'),
    abort: true,
  });
