import { buildDocument, buildExpense, EVENT_ID } from '@dev/sample-data/builders';
import { createServicesWith, listFiles, startTestApp, writePhoto } from '@test/support/app';

import { saveExpense } from '@/api/expenses/actions';
import { deleteDocument } from '@/api/plan/document-actions';

import { deleteEvent } from './actions';
import { getEventData } from './event-data';

const document = buildDocument();

it('leaves the store unchanged when the write fails', async () => {
  const app = await startTestApp(createServicesWith({}));
  app.services.disk.isFull = true;

  expect(() => saveExpense(app, buildExpense())).toThrow('ENOSPC');
  expect(getEventData(app, EVENT_ID).expenses).toEqual([]);
});

it('deletes the copied attachment of a record that fails validation', async () => {
  const app = await startTestApp(createServicesWith({}));

  expect(() =>
    saveExpense(app, buildExpense({ amountMinor: 0, receiptUri: writePhoto(app.services) }))
  ).toThrow('amountMinor');
  expect(listFiles(app.services, 'attachments')).toEqual([]);
});

it.each([
  ['the document', (app) => deleteDocument(app, document)],
  ['its event', (app) => deleteEvent(app, EVENT_ID)],
])('removes the file when deleting %s', async (_description, runDeletion) => {
  const app = await startTestApp(createServicesWith({ documents: [document] }));

  runDeletion(app);

  expect(listFiles(app.services, 'contract.pdf')).toEqual([]);
});
