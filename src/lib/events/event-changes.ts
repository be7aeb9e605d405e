import { rescaleAmount } from '@/lib/money/arithmetic';
import { getWallClock } from '@/lib/time/local-time';
import { toOffsetDateTime } from '@/lib/time/zoned-time';
import type { Event, Terms } from '@/types/event';
import type { EventData } from '@/types/event-data';
import type { ScheduleItem } from '@/types/plan';

type AmountConverter = (amountMinor: number) => number;

const TERM_AMOUNT_KEYS = [
  'appearanceFeeMinor',
  'guaranteeMinor',
  'perDiemMinor',
  'receivedMinor',
  'cardFixedFeeMinor',
  'openingCashMinor',
] as const;

function convertTerms(terms: Terms, convertAmount: AmountConverter): Terms {
  const convertedTerms = { ...terms };
  for (const key of TERM_AMOUNT_KEYS) {
    const amountMinor = terms[key];
    if (amountMinor !== undefined) convertedTerms[key] = convertAmount(amountMinor);
  }
  return convertedTerms;
}

function convertAmounts(data: EventData, convertAmount: AmountConverter): EventData {
  const { event, products, bundles } = data;
  return {
    ...data,
    event: { ...event, terms: event.terms && convertTerms(event.terms, convertAmount) },
    products: products.map((product) => ({
      ...product,
      priceMinor: convertAmount(product.priceMinor),
    })),
    bundles: bundles.map((bundle) => ({ ...bundle, priceMinor: convertAmount(bundle.priceMinor) })),
  };
}

function moveToTimeZone(item: ScheduleItem, timeZone: string): ScheduleItem {
  return {
    ...item,
    start: toOffsetDateTime(getWallClock(item.start), timeZone),
    end: item.end && toOffsetDateTime(getWallClock(item.end), timeZone),
  };
}

/**
 * Replaces `data.event`. After a zone change, schedule items keep their wall-clock times.
 * After a currency change, amounts keep their face value.
 */
export function applyEventChanges(data: EventData, event: Event): EventData {
  const { timeZone: previousTimeZone, currency: previousCurrency } = data.event;
  const scheduleItems =
    event.timeZone === previousTimeZone
      ? data.scheduleItems
      : data.scheduleItems.map((item) => moveToTimeZone(item, event.timeZone));
  const changedData = { ...data, event, scheduleItems };

  if (event.currency === previousCurrency) return changedData;
  return convertAmounts(changedData, (amountMinor) =>
    rescaleAmount(amountMinor, previousCurrency, event.currency)
  );
}

/** True when a currency change would affect a stored amount. */
export function hasAmounts({ event, products, bundles }: EventData): boolean {
  return products.length > 0 || bundles.length > 0 || event.terms !== undefined;
}
