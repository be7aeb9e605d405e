/** Each directory in fixtures/ was written by a released version and must never be modified. */
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { writeFile } from '@dev/fakes/files';
import JSZip from 'jszip';

import { readStoredEvents, startTestApp } from './support/app';
import { restoreArchive } from './support/backup';
import { createTestServices } from './support/services';

const VERSION_1_DIRECTORY = path.join(__dirname, 'fixtures/version-1');
const archive = readFileSync(path.join(VERSION_1_DIRECTORY, 'backup.zip'));

/** Reads the fixture without the app's schemas, so that a dropped field fails the comparison. */
async function readExpectedEvents() {
  const zip = await JSZip.loadAsync(archive);
  const [data] = JSON.parse(await zip.file('data.json').async('string')).events;
  return [{ ...data, attachments: ['contract', 'person', 'product', 'receipt'].map(btoa) }];
}

it('opens a version 1 data directory', async () => {
  const services = createTestServices();
  const dataDirectory = path.join(VERSION_1_DIRECTORY, 'data');
  for (const name of readdirSync(dataDirectory, { recursive: true })) {
    const filePath = path.join(dataDirectory, name);
    if (statSync(filePath).isFile())
      writeFile(
        services.fileSystem,
        `documents/data/${name.replaceAll(path.sep, '/')}`,
        readFileSync(filePath)
      );
  }

  await startTestApp(services);

  expect(readStoredEvents(services)).toEqual(await readExpectedEvents());
});

it('restores a version 1 backup', async () => {
  const app = await startTestApp();

  await restoreArchive(app, archive);

  expect(readStoredEvents(app.services)).toEqual(await readExpectedEvents());
});
