/** Record builders with valid defaults, for sample data, tests and benchmarks. */
import { CHILD_COLLECTIONS } from '@/lib/backup/format';
import { createEmptyEventData } from '@/lib/events/event-data';
import { sumLines } from '@/lib/pricing/spread-total';
import type { BackupEvent } from '@/types/backup';
import type { Bundle, Product } from '@/types/catalog';
import type { Contact } from '@/types/contact';
import type { Event } from '@/types/event';
import type { Expense } from '@/types/expense';
import type { Document, Note, ScheduleItem } from '@/types/plan';
import type { Sale, SaleLine } from '@/types/sale';
import type { TravelSegment } from '@/types/travel';

export type EventRecords = Partial<Omit<BackupEvent, 'event'>> & { event?: Partial<Event> };

export const EVENT_ID = 'harbor';
const CREATED_AT = '2027-01-10T18:00:00.000Z';

let recordCount = 0;

function createKeys(): { id: string; eventId: string } {
  recordCount += 1;
  return {
    id: `00000000-0000-4000-8000-${String(recordCount).padStart(12, '0')}`,
    eventId: EVENT_ID,
  };
}

export function buildEvent(overrides: Partial<Event> = {}): Event {
  return {
    id: EVENT_ID,
    name: 'Harbor City Comic Con',
    venueName: 'Harbor Center',
    venueAddress: '800 Pike St, Seattle',
    city: 'Seattle',
    startDate: '2027-03-05',
    endDate: '2027-03-07',
    timeZone: 'America/Los_Angeles',
    role: 'exhibitor',
    currency: 'USD',
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildProduct(overrides: Partial<Product> = {}): Product {
  return { ...createKeys(), name: 'Fox sticker', priceMinor: 500, active: true, ...overrides };
}

export function buildBundle(overrides: Partial<Bundle> = {}): Bundle {
  return { ...createKeys(), category: 'Prints', qty: 3, priceMinor: 2500, ...overrides };
}

export function buildLine({ id, name, priceMinor }: Product, qty = 1): SaleLine {
  return { productId: id, name, qty, unitMinor: priceMinor, listUnitMinor: priceMinor };
}

/** Pass `lines`, or `totalMinor` for a sale of one custom line. */
export function buildSale({ totalMinor = 500, ...overrides }: Partial<Sale> = {}): Sale {
  const { lines = [{ name: 'Sketch', qty: 1, unitMinor: totalMinor, listUnitMinor: totalMinor }] } =
    overrides;
  return {
    ...createKeys(),
    at: '2027-03-06T20:00:00.000Z',
    lines,
    totalMinor: sumLines(lines),
    method: 'cash',
    status: 'recorded',
    ...overrides,
  };
}

export function buildExpense(overrides: Partial<Expense> = {}): Expense {
  return {
    ...createKeys(),
    date: '2027-03-05',
    amountMinor: 1000,
    category: 'booth',
    ...overrides,
  };
}

export function buildContact(overrides: Partial<Contact> = {}): Contact {
  return { ...createKeys(), kind: 'handler', name: 'Dana Okafor', photoUris: [], ...overrides };
}

export function buildScheduleItem(overrides: Partial<ScheduleItem> = {}): ScheduleItem {
  return {
    ...createKeys(),
    title: 'Signing',
    start: '2027-03-06T14:00:00-08:00',
    exported: false,
    ...overrides,
  };
}

export function buildDocument(overrides: Partial<Document> = {}): Document {
  return {
    ...createKeys(),
    title: 'Contract',
    fileUri: 'attachments/contract.pdf',
    mimeType: 'application/pdf',
    status: 'draft',
    addedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildNote(overrides: Partial<Note> = {}): Note {
  return { ...createKeys(), body: 'Load-in is at dock B', updatedAt: CREATED_AT, ...overrides };
}

/** The first `doneCount` items are ticked. */
export function buildChecklist(
  title: string,
  itemTexts: string[],
  doneCount = 0
): Pick<BackupEvent, 'checklists' | 'checklistItems'> {
  const checklist = { ...createKeys(), title };
  const checklistItems = itemTexts.map((text, order) => ({
    id: createKeys().id,
    checklistId: checklist.id,
    text,
    done: order < doneCount,
    order,
  }));
  return { checklists: [checklist], checklistItems };
}

export function buildSegment(overrides: Partial<TravelSegment> = {}): TravelSegment {
  return {
    ...createKeys(),
    type: 'hotel',
    startAt: '2027-03-04T15:00:00-08:00',
    startTimeZone: 'America/Los_Angeles',
    ...overrides,
  };
}

/** Assigns every child record to the event. */
export function buildEventData({
  event: eventOverrides,
  ...records
}: EventRecords = {}): BackupEvent {
  const event = buildEvent(eventOverrides);
  const data = { ...createEmptyEventData(event), sales: [], ...records };
  const collections = CHILD_COLLECTIONS.map((name) => [
    name,
    data[name].map((record) => ({ ...record, eventId: event.id })),
  ]);
  return { ...data, ...Object.fromEntries(collections) };
}
