import { addDays, listDates } from '@/lib/time/local-time';
import { toTimestamp } from '@/lib/time/timestamp';
import { toInstantMs } from '@/lib/time/zoned-time';
import type { BackupEvent } from '@/types/backup';
import type { Product } from '@/types/catalog';
import type { Event } from '@/types/event';
import type { Sale } from '@/types/sale';

import {
  buildEvent,
  buildEventData,
  buildExpense,
  buildLine,
  buildProduct,
  buildSale,
} from './builders';

export type DataSize = { eventCount: number; saleCount: number; productCount: number };

export const USUAL_SIZE: DataSize = { eventCount: 10, saleCount: 400, productCount: 120 };
export const LARGE_SIZE: DataSize = { eventCount: 10, saleCount: 4000, productCount: 1200 };

const OPENING_DURATION_MS = 8 * 3_600_000;
const METHODS = ['cash', 'card', 'card', 'cash', 'card', 'other', 'card'] as const;
const CATEGORIES = ['Prints', 'Stickers', 'Pins', 'Charms', 'Zines'];

/** A prime step, so that consecutive sales cycle through the whole catalog. */
const PRODUCT_INDEX_STEP = 31;

/** Spreads sales of one to three lines evenly over the event's opening hours. */
export function generateSales(
  event: Event,
  products: readonly Product[],
  saleCount: number
): Sale[] {
  const openingTimesMs = listDates(event.startDate, event.endDate).map((date) =>
    toInstantMs(`${date}T10:00`, event.timeZone)
  );
  return Array.from({ length: saleCount }, (_, index) => {
    const dayPosition = (index * openingTimesMs.length) / saleCount;
    const atMs =
      (openingTimesMs[Math.floor(dayPosition)] ?? 0) + (dayPosition % 1) * OPENING_DURATION_MS;
    const productIndex = (index * PRODUCT_INDEX_STEP) % products.length;
    const lineCount = [1, 1, 2, 1, 3][index % 5] ?? 1;
    const lines = products
      .slice(productIndex, productIndex + lineCount)
      .map((product) => buildLine(product, index % 6 === 0 ? 2 : 1));
    return buildSale({
      at: toTimestamp(atMs),
      lines,
      method: METHODS[index % METHODS.length] ?? 'cash',
      status: index % 37 === 36 ? 'voided' : 'recorded',
    });
  });
}

/** The first event, `event-0`, ends on `today`. Each further event is two weeks earlier. */
export function generateEvents(
  { eventCount, saleCount, productCount }: DataSize,
  today: string
): BackupEvent[] {
  return Array.from({ length: eventCount }, (_, eventIndex) => {
    const endDate = addDays(today, -14 * eventIndex);
    const event = buildEvent({
      id: `event-${eventIndex}`,
      name: `Artist Alley ${eventIndex + 1}`,
      startDate: addDays(endDate, -2),
      endDate,
    });
    const products = Array.from({ length: productCount }, (_, index) =>
      buildProduct({
        name: `Design ${index + 1}`,
        priceMinor: 300 + (index % 12) * 250,
        stock: 100,
        category: CATEGORIES[index % CATEGORIES.length],
      })
    );
    const expenses = Array.from({ length: saleCount / 20 }, (_, index) =>
      buildExpense({ date: endDate, note: `Receipt ${index + 1}` })
    );
    return buildEventData({
      event,
      products,
      expenses,
      sales: generateSales(event, products, saleCount),
    });
  });
}
