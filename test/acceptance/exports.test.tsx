import { buildContact, buildExpense, buildProduct, buildSale } from '@dev/sample-data/builders';
import {
  createServicesWith,
  mockPickedFile,
  readSharedFile,
  readStoredEvents,
} from '@test/support/app';
import { getControl, pressControls, renderApp, renderEventScreen } from '@test/support/render-app';
import { screen } from 'expo-router/testing-library';

import { readFileBytes } from '@/lib/files/read-file-bytes';

const records = {
  products: [buildProduct({ photoUri: 'attachments/fox.jpg' })],
  sales: [buildSale({ totalMinor: 2250 }), buildSale({ status: 'voided' })],
  expenses: [buildExpense({ note: 'Table', receiptUri: 'attachments/receipt.jpg' })],
  contacts: [buildContact({ name: 'Dana Okafor' })],
};

async function saveBackup(services) {
  await pressControls('Settings', 'Back up now', 'Share the file', 'Yes, it’s saved');
  return readFileBytes(services.fileSystem, services.sharing.shareFile.mock.lastCall[0].path);
}

it('check 9: the CSV has a header and one row for each sale and expense', async () => {
  const services = await renderEventScreen('wrap-up', records);

  await pressControls(/^Export report/, 'Share CSV');

  expect(readSharedFile(services).text.split('\r\n')).toEqual([
    'type,date,time,description,quantity,method,category,status,amount,net_amount,currency',
    'expense,2027-03-05,,Table,,,booth,recorded,10.00,-10.00,USD',
    'sale,2027-03-06,12:00,Sketch,1,cash,,recorded,22.50,22.50,USD',
    'sale,2027-03-06,12:00,Sketch,1,cash,,voided,5.00,0.00,USD',
  ]);
});

it('check 10: deselecting contacts removes them from the one-sheet preview', async () => {
  await renderEventScreen('one-sheet', records);
  expect(screen.getByText('Dana Okafor')).toBeOnTheScreen();

  await pressControls('Contacts');

  expect(screen.queryByText('Dana Okafor')).toBeNull();
});

it('check 10: Print opens the print dialog without the deselected contacts', async () => {
  const services = await renderEventScreen('one-sheet', records);

  await pressControls('Contacts', 'Print');

  const [{ html }] = services.printing.printHtml.mock.lastCall;
  expect(html).toContain('Harbor Center');
  expect(html).not.toContain('Dana Okafor');
});

it('check 11: restoring a backup returns the records and photos of a deleted event', async () => {
  const services = await renderApp('/', createServicesWith(records));
  const expectedEvents = readStoredEvents(services);
  mockPickedFile(services, 'backup.zip', await saveBackup(services));
  await pressControls('Back', /^Harbor City/, 'Edit event', 'Delete event', 'Delete');
  expect(readStoredEvents(services)).toEqual([]);

  await pressControls(
    'Restore a backup',
    'Choose a backup',
    'Restore this backup',
    'Replace all data'
  );

  expect(readStoredEvents(services)).toEqual(expectedEvents);
  expect(getControl(/^Harbor City/)).toBeOnTheScreen();
});

it('check 12: a corrupt zip shows an error and leaves the data unchanged', async () => {
  const services = await renderApp('/', createServicesWith(records));
  const expectedEvents = readStoredEvents(services);
  mockPickedFile(services, 'backup.zip', (await saveBackup(services)).slice(0, 500));

  await pressControls(/^Restore a backup/, 'Choose a backup');

  expect(screen.getByText(/This zip file is incomplete or damaged/)).toBeOnTheScreen();
  expect(readStoredEvents(services)).toEqual(expectedEvents);
});
