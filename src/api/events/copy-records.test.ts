import {
  buildBundle,
  buildChecklist,
  buildContact,
  buildLine,
  buildProduct,
  buildSale,
} from '@dev/sample-data/builders';
import { createServicesWith, readStoredEvent, startTestApp } from '@test/support/app';

import { findRecordsToCopy } from '@/lib/events/reusable-records';

import { deleteEvent } from './actions';
import { copyRecords } from './copy-records';
import { getEventData } from './event-data';

/** Deletes the source afterwards, and returns the stored target. */
async function copyEvent(sourceRecords, targetRecords = {}) {
  const app = await startTestApp(
    createServicesWith(sourceRecords, { ...targetRecords, event: { id: 'maple' } })
  );
  const records = findRecordsToCopy(getEventData(app, 'harbor'), getEventData(app, 'maple'));
  copyRecords(app, { sourceEventId: 'harbor', targetEventId: 'maple', records });
  deleteEvent(app, 'harbor');
  return readStoredEvent(app.services, 'maple');
}

it.each([
  [3, 7],
  [12, 0],
])('after %i of 10 units were sold, copies stock %i', async (soldCount, stock) => {
  const product = buildProduct({ stock: 10 });

  const { products } = await copyEvent({
    products: [product],
    sales: [buildSale({ lines: [buildLine(product, soldCount)] })],
  });

  expect(products).toMatchObject([{ eventId: 'maple', stock }]);
});

it('keeps a copied photo after the source is deleted', async () => {
  const { attachments } = await copyEvent({
    products: [buildProduct({ photoUri: 'attachments/fox.jpg' })],
  });

  expect(attachments.map(atob)).toEqual(['attachments/fox.jpg']);
});

it('copies checklist items unticked', async () => {
  const { checklists, checklistItems } = await copyEvent(buildChecklist('Packing', ['Tape'], 1));

  expect(checklistItems).toMatchObject([
    { text: 'Tape', done: false, checklistId: checklists[0].id },
  ]);
});

it('copies only organizers and handlers', async () => {
  const { contacts } = await copyEvent({
    contacts: ['organizer', 'handler', 'met', 'other'].map((kind) => buildContact({ kind })),
  });

  expect(contacts.map(({ kind }) => kind)).toEqual(['organizer', 'handler']);
});

it('skips a product that the target already has', async () => {
  const { products } = await copyEvent(
    { products: [buildProduct({ name: 'PIN' })] },
    { products: [buildProduct({ name: 'Pin' })] }
  );

  expect(products).toMatchObject([{ name: 'Pin' }]);
});

it("gives a copied bundle the target's spelling of its category", async () => {
  const { bundles } = await copyEvent(
    { bundles: [buildBundle({ category: 'Pins' })] },
    { products: [buildProduct({ category: 'pins' })] }
  );

  expect(bundles).toMatchObject([{ category: 'pins' }]);
});
