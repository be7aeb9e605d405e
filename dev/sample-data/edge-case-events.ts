import { addDays } from '@/lib/time/local-time';
import type { BackupEvent } from '@/types/backup';

import { buildEventData, buildExpense, buildProduct, buildScheduleItem } from './builders';
import { getEventTime } from './exhibitor-plan';
import { generateSales } from './generated-events';
import { buildLiveEvent, getSampleToday } from './sample-events';

/** The scenario loader writes no file for this path. */
export const MISSING_ATTACHMENT_PATH = 'attachments/missing.pdf';

/** Long names, large amounts, ten days and a loss, for checking layouts. */
export function buildEdgeCaseEvents(nowMs: number): BackupEvent[] {
  const today = getSampleToday(nowMs);
  const name = 'The International Festival of Sequential Art and Illustration';
  const data = buildLiveEvent(today, nowMs);
  const event = {
    ...data.event,
    name,
    venueName: name,
    startDate: addDays(today, -8),
    terms: { guaranteeMinor: 99_999_900, salesTaxMilliPercent: 8875, openingCashMinor: 12_345_678 },
  };
  const products = [buildProduct({ name, priceMinor: 12_345_678, stock: 1200 }), ...data.products];
  const largeCatalog = [
    ...products,
    ...Array.from({ length: 60 }, (_, index) => buildProduct({ name: `Design ${index + 1}` })),
  ];
  const endedEvent = { ...event, id: 'ended', endDate: addDays(today, -1) };
  const expenses = [
    buildExpense({ date: today, amountMinor: 12_345_678, note: name, reimbursable: true }),
    ...data.expenses,
  ];
  return [
    buildEventData({
      ...data,
      event,
      products,
      expenses,
      sales: generateSales(event, data.products, 300).filter(({ at }) => Date.parse(at) <= nowMs),
      scheduleItems: data.scheduleItems.map((item) => ({ ...item, title: name })),
      contacts: data.contacts.map((contact) => ({
        ...contact,
        name: 'Maximiliana Featherstonehaugh-Wolfeschlegelstein',
      })),
      documents: data.documents.map((document) => ({
        ...document,
        title: name,
        fileUri: MISSING_ATTACHMENT_PATH,
      })),
    }),
    buildEventData({
      ...data,
      event: endedEvent,
      products: largeCatalog,
      expenses: Array.from({ length: 8 }, () =>
        expenses.map(({ id: _id, ...fields }) => buildExpense(fields))
      ).flat(),
      sales: generateSales(endedEvent, largeCatalog, 400),
      scheduleItems: Array.from({ length: 48 }, (_, index) =>
        buildScheduleItem({
          title: index % 5 === 0 ? name : 'Signing',
          location: 'Hall 3',
          start: getEventTime(event, index % 8, `1${Math.floor(index / 8)}:00`),
        })
      ),
    }),
    buildEventData({
      event: {
        id: 'blank',
        name: 'Maple Anime Fest',
        venueName: '',
        venueAddress: '',
        city: '',
        startDate: addDays(today, 41),
        endDate: addDays(today, 41),
      },
    }),
  ];
}
