import { z } from 'zod';

import { t } from '@/lib/i18n';
import type { Cart } from '@/lib/pricing/cart';
import { toTimestamp } from '@/lib/time/timestamp';
import { toInstantMs, toLocalDateTime } from '@/lib/time/zoned-time';
import type { EventData } from '@/types/event-data';
import { PAYMENT_METHODS, type PaymentMethod, type Sale } from '@/types/sale';

import { listSaleItems, quoteEditedSale } from './sale-items';

type SaleFormValues = { cart: Cart; method: PaymentMethod; localDateTime: string };

export function toSaleFormValues(sale: Sale, timeZone: string): SaleFormValues {
  return {
    cart: { items: listSaleItems(sale) },
    method: sale.method,
    localDateTime: toLocalDateTime(Date.parse(sale.at), timeZone),
  };
}

export function createSaleFormSchema(
  sale: Sale,
  data: EventData,
  nowMs: number
): z.ZodType<Sale, SaleFormValues> {
  const { timeZone } = data.event;
  const recordedDateTime = toSaleFormValues(sale, timeZone).localDateTime;
  return z
    .object({
      cart: z.custom<Cart>().refine(({ items }) => items.length > 0, t('sales.form.itemsError')),
      method: z.enum(PAYMENT_METHODS),
      localDateTime: z
        .string()
        .refine(
          (value) => value === recordedDateTime || toInstantMs(value, timeZone) <= nowMs,
          t('sales.form.timeError')
        ),
    })
    .transform(({ cart, method, localDateTime }) => {
      const { lines, totalMinor } = quoteEditedSale(sale, cart, data);
      // An unchanged time keeps its seconds, and its occurrence within a repeated DST hour.
      const isTimeChanged = localDateTime !== recordedDateTime;
      const at = isTimeChanged ? toTimestamp(toInstantMs(localDateTime, timeZone)) : sale.at;
      return { ...sale, at, method, lines, totalMinor };
    });
}
