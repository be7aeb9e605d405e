import { writeFile } from '@dev/fakes/files';
import { buildExpense, buildNote, buildProduct, buildSale } from '@dev/sample-data/builders';
import { createServicesWith, listFiles, readStoredEvents, startTestApp } from '@test/support/app';
import { createArchive, restoreArchive, SILENT_TASK } from '@test/support/backup';
import fc from 'fast-check';

import { createBackup } from './create-backup';

const PHOTO_PATH = 'documents/data/harbor/attachments/fox.jpg';
const products = [buildProduct({ photoUri: 'attachments/fox.jpg' })];

async function runBackup(services, task = SILENT_TASK) {
  return createBackup(await startTestApp(services), task);
}

it('restores identical records and attachment bytes on another device', async () => {
  const texts = fc.string({ unit: 'grapheme', minLength: 1 });
  const recordSets = fc.record({
    event: fc.record({
      name: texts,
      terms: fc.record({ guaranteeMinor: fc.nat(), salesTaxMilliPercent: fc.nat(100_000) }),
    }),
    notes: fc.array(fc.record({ body: texts }).map(buildNote)),
    sales: fc.array(
      fc
        .record({ totalMinor: fc.nat(), status: fc.constantFrom('recorded', 'voided') })
        .map(buildSale)
    ),
    expenses: fc.array(
      fc
        .record({ amountMinor: fc.integer({ min: 1 }), reimbursable: fc.boolean() })
        .map(buildExpense)
    ),
  });
  await fc.assert(
    fc.asyncProperty(
      recordSets,
      fc.uint8Array({ maxLength: 40_000, size: 'max' }),
      async (records, photoBytes) => {
        const sourceServices = createServicesWith({ ...records, products });
        writeFile(sourceServices.fileSystem, PHOTO_PATH, photoBytes);
        const targetApp = await startTestApp();

        await restoreArchive(targetApp, await createArchive(sourceServices));

        expect(readStoredEvents(targetApp.services)).toEqual(readStoredEvents(sourceServices));
      }
    ),
    { numRuns: 25 }
  );
});

describe('with an attachment missing on disk', () => {
  function createServices() {
    const services = createServicesWith({ products });
    services.fileSystem.deletePath(PHOTO_PATH);
    return services;
  }

  it('lists it in the manifest', async () => {
    expect((await runBackup(createServices())).manifest.missingAttachments).toEqual([
      'attachments/harbor/fox.jpg',
    ]);
  });

  it('writes a restorable backup', async () => {
    const targetApp = await startTestApp();

    await restoreArchive(targetApp, await createArchive(createServices()));

    expect(targetApp.store.getState().eventsById.harbor.products).toEqual(products);
  });
});

it.each(['event.json', 'sales.jsonl'])(
  'reports an event with an invalid %s and backs up the rest',
  async (fileName) => {
    const services = createServicesWith({}, { event: { id: 'maple' } });
    services.fileSystem.writeText(`documents/data/harbor/${fileName}`, '{}');

    expect(await runBackup(services)).toMatchObject({
      unreadableEvents: [{ eventId: 'harbor' }],
      manifest: { counts: { events: 1 } },
    });
  }
);

it('refuses more than 1 GB and names the largest event first', async () => {
  const services = createServicesWith(
    { products },
    { products, event: { id: 'maple', name: 'Maple Anime Fest' } }
  );
  jest
    .spyOn(services.fileSystem, 'getFileSize')
    .mockImplementation((path) => (path.includes('maple') ? 1024 ** 3 : 1));

  await expect(runBackup(services)).rejects.toMatchObject({
    code: 'data_too_large',
    eventNames: ['Maple Anime Fest', 'Harbor City Comic Con'],
  });
});

it('refuses to start without enough free space', async () => {
  const services = createServicesWith({ products });
  services.fileSystem.getAvailableBytes = () => 100;

  await expect(runBackup(services)).rejects.toMatchObject({ code: 'insufficient_space' });
});

it('leaves no file when aborted', async () => {
  const services = createServicesWith({ products });
  const controller = new AbortController();

  await expect(
    runBackup(services, { signal: controller.signal, onProgress: () => controller.abort() })
  ).rejects.toThrow('aborted');
  expect(listFiles(services, 'cache')).toEqual([]);
});

it('leaves no file when the disk fills up', async () => {
  const services = createServicesWith({ products });
  const onProgress = () => Object.assign(services.disk, { isFull: true });

  await expect(runBackup(services, { ...SILENT_TASK, onProgress })).rejects.toThrow('ENOSPC');
  expect(listFiles(services, 'cache')).toEqual([]);
});

it('reports an event that a restore would refuse', async () => {
  const services = createServicesWith({
    products: [buildProduct({ id: 'same' }), buildProduct({ id: 'same' })],
  });

  expect((await runBackup(services)).unreadableEvents).toMatchObject([{ eventId: 'harbor' }]);
});
