import { getLedger } from '@/api/sales/ledger';
import { resolveAttachmentPath } from '@/api/storage/attachments';
import type { AppContext } from '@/api/store';
import { createCategoryResolver } from '@/lib/catalog/products';
import type { ReusableRecords } from '@/lib/events/reusable-records';
import { getNonNegativeStock } from '@/lib/sales/stock';

import { getEventData, updateEventData } from './event-data';

type CopyRequest = {
  sourceEventId: string;
  targetEventId: string;
  /** Records of the source event, with prices in the target event's currency. */
  records: ReusableRecords;
};

/** Copies in one write. Photos are copied too, so that deleting the source affects nothing. */
export function copyRecords(
  app: AppContext,
  { sourceEventId, targetEventId, records }: CopyRequest
): void {
  const { createId, fileSystem } = app.services;
  const sourceItems = getEventData(app, sourceEventId).checklistItems;
  const { soldCounts } = getLedger(app, sourceEventId);

  function cloneRecord<T>(record: T): T {
    return { ...record, id: createId(), eventId: targetEventId };
  }

  updateEventData(app, targetEventId, (data, importAttachment) => {
    function copyPhoto(path: string): string | undefined {
      const sourcePath = resolveAttachmentPath(sourceEventId, path);
      return fileSystem.hasPath(sourcePath) ? importAttachment(sourcePath) : undefined;
    }

    const resolveCategory = createCategoryResolver([...data.products, ...data.bundles]);
    const bundles = records.bundles.map((bundle) => ({
      ...cloneRecord(bundle),
      category: resolveCategory(bundle.category),
    }));
    const products = records.products.map((product) => ({
      ...cloneRecord(product),
      category: product.category && resolveCategory(product.category),
      stock: getNonNegativeStock(product, soldCounts),
      photoUri: product.photoUri && copyPhoto(product.photoUri),
    }));
    const contacts = records.contacts.map((contact) => ({
      ...cloneRecord(contact),
      photoUris: contact.photoUris.flatMap((path) => copyPhoto(path) ?? []),
    }));
    const checklists = records.checklists.map((sourceChecklist) => {
      const checklist = cloneRecord(sourceChecklist);
      const items = sourceItems
        .filter(({ checklistId }) => checklistId === sourceChecklist.id)
        .map((item) => ({ ...item, id: createId(), checklistId: checklist.id, done: false }));
      return { checklist, items };
    });

    return {
      ...data,
      products: [...data.products, ...products],
      bundles: [...data.bundles, ...bundles],
      contacts: [...data.contacts, ...contacts],
      checklists: [...data.checklists, ...checklists.map(({ checklist }) => checklist)],
      checklistItems: [...data.checklistItems, ...checklists.flatMap(({ items }) => items)],
    };
  });
}
