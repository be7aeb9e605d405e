import { toNameKey } from '@/lib/text';
import type { EventData } from '@/types/event-data';

export const COPY_PARTS = ['products', 'bundles', 'checklists', 'contacts'] as const;

export type CopyPart = (typeof COPY_PARTS)[number];
export type ReusableRecords = Pick<EventData, CopyPart>;

function omitExisting<T>(
  sourceRecords: readonly T[],
  targetRecords: readonly T[],
  getName: (record: T) => string
): T[] {
  const targetKeys = new Set(targetRecords.map((record) => toNameKey(getName(record))));
  return sourceRecords.filter((record) => !targetKeys.has(toNameKey(getName(record))));
}

/** People met and other contacts belong to one event. */
export function getReusableRecords({
  products,
  bundles,
  checklists,
  contacts,
}: EventData): ReusableRecords {
  return {
    products,
    bundles,
    checklists,
    contacts: contacts.filter(({ kind }) => kind === 'organizer' || kind === 'handler'),
  };
}

/** Omits what `target` already has, so that copying twice adds no duplicate. */
export function findRecordsToCopy(source: EventData, target: EventData): ReusableRecords {
  const { products, bundles, checklists, contacts } = getReusableRecords(source);
  return {
    products: omitExisting(products, target.products, ({ name }) => name),
    bundles: omitExisting(bundles, target.bundles, ({ qty, category }) => `${qty} ${category}`),
    checklists: omitExisting(checklists, target.checklists, ({ title }) => title),
    contacts: omitExisting(contacts, target.contacts, ({ kind, name }) => `${kind} ${name}`),
  };
}

export function selectParts(records: ReusableRecords, parts: readonly CopyPart[]): ReusableRecords {
  return {
    products: parts.includes('products') ? records.products : [],
    bundles: parts.includes('bundles') ? records.bundles : [],
    checklists: parts.includes('checklists') ? records.checklists : [],
    contacts: parts.includes('contacts') ? records.contacts : [],
  };
}

export function replacePrices(
  records: ReusableRecords,
  pricesById: ReadonlyMap<string, number>
): ReusableRecords {
  function replacePrice<T extends { id: string }>(record: T): T {
    const priceMinor = pricesById.get(record.id);
    if (priceMinor === undefined) throw new Error(`pricesById has no entry for id "${record.id}"`);
    return { ...record, priceMinor };
  }
  return {
    ...records,
    products: records.products.map(replacePrice),
    bundles: records.bundles.map(replacePrice),
  };
}
