import { buildEvent, buildSale, EVENT_ID } from '@dev/sample-data/builders';
import { Paths } from '@test/mocks/expo-file-system';
import { createServicesWith, readStoredEvents, startTestApp } from '@test/support/app';
import { createArchive, restoreArchive } from '@test/support/backup';

import { createEvent, updateEvent } from '@/api/events/actions';
import { saveSale } from '@/api/sales/ledger';

import { fileSystem } from './file-system';

jest.mock('expo-file-system', () => jest.requireActual('@test/mocks/expo-file-system'));

function startDeviceApp() {
  return startTestApp({ ...createServicesWith(), fileSystem });
}

it('stores an edited event and appended sales', async () => {
  const app = await startDeviceApp();

  createEvent(app, EVENT_ID, buildEvent());
  updateEvent(app, EVENT_ID, { name: 'Renamed' });
  saveSale(app, buildSale({ id: 'first' }));
  saveSale(app, buildSale({ id: 'second' }));

  expect(readStoredEvents(app.services)).toMatchObject([
    { event: { name: 'Renamed' }, sales: [{ id: 'first' }, { id: 'second' }] },
  ]);
});

it('restores a backup made under another document directory', async () => {
  const sourceServices = createServicesWith({ sales: [buildSale()] });
  const app = await startDeviceApp();

  await restoreArchive(app, await createArchive(sourceServices));

  expect(readStoredEvents(app.services)).toEqual(readStoredEvents(sourceServices));
});

it('refuses to move a directory onto an existing one', () => {
  fileSystem.createDirectory('documents/staging');
  fileSystem.createDirectory('documents/data');

  expect(() => fileSystem.moveDirectory('documents/staging', 'documents/data')).toThrow(
    'already exists'
  );
});

it('ignores the deletion of a missing path', () => {
  expect(() => fileSystem.deletePath('documents/missing')).not.toThrow();
});

it('resolves a URI against the current container', () => {
  expect(fileSystem.getUri('documents/data/photo.jpg')).toBe(
    `${Paths.document.uri}/data/photo.jpg`
  );
});

it('reports unknown free space as undefined', () => {
  expect(fileSystem.getAvailableBytes()).toBeUndefined();
});
