import { addDays } from '@/lib/time/local-time';
import { toLocalDate } from '@/lib/time/zoned-time';
import type { BackupEvent } from '@/types/backup';
import type { Product } from '@/types/catalog';

import {
  buildBundle,
  buildContact,
  buildEvent,
  buildEventData,
  buildExpense,
  buildProduct,
  buildScheduleItem,
  buildSegment,
} from './builders';
import { buildExhibitorPlan, buildExhibitorTravel, getEventTime } from './exhibitor-plan';
import { generateSales } from './generated-events';

/** Name, price, stock, category and photo. */
const CATALOG = [
  ['Fox sticker', 500, 100, 'Stickers', 'cat'],
  ['Moth enamel pin', 1250, 36, 'Pins', 'bug'],
  ['Lighthouse print A4', 2000, 20, 'Prints', 'sailboat'],
  ['Tide Pool zine', 800, 55, 'Zines', 'shell'],
  ['Koi tote bag', 2400, 6, undefined, 'fish'],
  ['Frog charm', 1400, 32, 'Pins', 'sparkles'],
  ['Night Market print A3', 3000, 30, 'Prints', 'moon'],
  ['Sketch commission', 4500, undefined, undefined, undefined],
  ['Washi tape', 700, 40, 'Stickers', undefined],
] as const;

export function getSampleToday(nowMs: number): string {
  return toLocalDate(nowMs, buildEvent().timeZone);
}

function buildCatalog(): Product[] {
  return CATALOG.map(([name, priceMinor, stock, category, photo]) =>
    buildProduct({
      name,
      priceMinor,
      stock,
      category,
      photoUri: photo && `attachments/${photo}.jpg`,
    })
  );
}

export function buildLiveEvent(today: string, nowMs: number): BackupEvent {
  const event = buildEvent({
    startDate: addDays(today, -1),
    endDate: addDays(today, 1),
    venueLat: 47.6117,
    venueLng: -122.3316,
  });
  const products = buildCatalog();
  return buildEventData({
    event,
    products,
    ...buildExhibitorPlan(event),
    ...buildExhibitorTravel(event),
    bundles: [buildBundle({ category: 'Stickers', qty: 3, priceMinor: 1200 })],
    sales: generateSales(event, products, 163).filter(({ at }) => Date.parse(at) <= nowMs),
    expenses: [
      buildExpense({ date: addDays(today, -40), amountMinor: 38000, note: 'Artist alley table' }),
      buildExpense({
        date: addDays(today, -21),
        amountMinor: 32000,
        category: 'travel',
        note: 'Flights',
      }),
      buildExpense({
        date: addDays(today, -4),
        amountMinor: 7000,
        category: 'supplies',
        note: 'Print sleeves and bags',
      }),
      buildExpense({
        date: addDays(today, -2),
        amountMinor: 54000,
        category: 'lodging',
        note: 'Pine Street Hotel',
        receiptUri: 'attachments/receipt.jpg',
      }),
      buildExpense({
        date: addDays(today, -1),
        amountMinor: 14000,
        category: 'food',
        note: 'Meals',
      }),
    ],
  });
}

function buildGuestAppearance(today: string): BackupEvent {
  const terms = {
    appearanceFeeMinor: 150_000,
    guaranteeMinor: 300_000,
    perDiemMinor: 8000,
    perDiemDayCount: 3,
    commissionMilliPercent: 10_000,
    receivedMinor: 75_000,
  };
  const event = buildEvent({
    id: 'kanto',
    name: 'Kanto Art Market',
    venueName: 'Ariake Exhibition Hall',
    venueAddress: '3-11-1 Ariake, Koto City',
    city: 'Tokyo',
    startDate: addDays(today, 84),
    endDate: addDays(today, 85),
    timeZone: 'Asia/Tokyo',
    role: 'guest',
    currency: 'JPY',
    terms,
  });
  const dallas = { ...event, timeZone: 'America/Chicago' };
  return buildEventData({
    event,
    scheduleItems: [
      buildScheduleItem({
        title: 'Guest talk',
        location: 'East stage',
        start: getEventTime(event, 0, '13:00'),
        end: getEventTime(event, 0, '14:00'),
      }),
      buildScheduleItem({
        title: 'Drink and draw',
        location: 'Hotel lounge',
        start: getEventTime(event, 0, '22:00'),
        end: getEventTime(event, 1, '00:30'),
      }),
    ],
    contacts: [
      buildContact({ name: 'Mika Hayashi', role: 'Interpreter', phone: '+81 3 5555 0134' }),
    ],
    travelSegments: [
      buildSegment({
        type: 'flight',
        tripGroupId: 'outbound',
        carrier: 'Japan Airlines',
        number: '11',
        confirmation: 'ZR4T9W',
        originIata: 'DFW',
        startAt: getEventTime(dallas, -3, '11:05'),
        startTimeZone: dallas.timeZone,
        destIata: 'HND',
        destTerminal: '3',
        endAt: getEventTime(event, -2, '14:20'),
        endTimeZone: event.timeZone,
      }),
    ],
    expenses: [
      buildExpense({
        date: addDays(today, -6),
        amountMinor: 186_000,
        category: 'travel',
        note: 'Return flight',
        reimbursable: true,
        receiptUri: 'attachments/receipt.jpg',
      }),
    ],
  });
}

function buildPastEvents(today: string): BackupEvent[] {
  const terms = {
    salesTaxMilliPercent: 10_250,
    cardFeeMilliPercent: 2600,
    cardFixedFeeMinor: 15,
    openingCashMinor: 20_000,
  };
  const prairie = buildEvent({
    id: 'prairie',
    name: 'Prairie Zine Fair',
    venueName: 'Union Hall',
    venueAddress: '1340 W Washington Blvd',
    city: 'Chicago',
    timeZone: 'America/Chicago',
    startDate: addDays(today, -43),
    endDate: addDays(today, -42),
    terms,
  });
  const desert = buildEvent({
    id: 'desert',
    name: 'Desert Fan Expo',
    venueName: 'Saguaro Hall',
    venueAddress: '100 N 3rd St',
    city: 'Phoenix',
    timeZone: 'America/Phoenix',
    startDate: addDays(today, -113),
    endDate: addDays(today, -111),
  });
  return [
    { event: prairie, saleCount: 38, amountMinor: 22_000 },
    { event: desert, saleCount: 20, amountMinor: 86_040 },
  ].map(({ event, saleCount, amountMinor }) => {
    const products = buildCatalog();
    return buildEventData({
      event,
      products,
      sales: generateSales(event, products, saleCount),
      expenses: [buildExpense({ date: event.startDate, amountMinor, note: 'Table fee' })],
    });
  });
}

export function buildSampleEvents(nowMs: number): BackupEvent[] {
  const today = getSampleToday(nowMs);
  return [buildLiveEvent(today, nowMs), buildGuestAppearance(today), ...buildPastEvents(today)];
}
