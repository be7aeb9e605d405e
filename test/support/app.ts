import { writeEvent, writeFile, writeTemporaryFile } from '@dev/fakes/files';
import { buildEventData, EVENT_ID } from '@dev/sample-data/builders';

import { startApp } from '@/api/startup';
import { resolveAttachmentPath } from '@/api/storage/attachments';
import { readEventFiles } from '@/api/storage/event-file';
import { getEventDirectory } from '@/api/storage/paths';
import { readSales } from '@/api/storage/sales-file';
import { createAppContext } from '@/api/store';
import { listAttachmentPaths } from '@/lib/events/event-data';

import { createTestServices } from './services';

export function encodeText(text) {
  return new TextEncoder().encode(text);
}

/** Returns services whose disk holds one event per argument. An attachment's content is its path. */
export function createServicesWith(...recordSets) {
  const services = createTestServices();
  for (const data of recordSets.map((records) => buildEventData(records))) {
    writeEvent(services.fileSystem, data);
    for (const path of listAttachmentPaths(data)) {
      writeFile(services.fileSystem, resolveAttachmentPath(data.event.id, path), encodeText(path));
    }
  }
  return services;
}

/** Starts the store without any screen. Starting twice over the same services is a restart. */
export async function startTestApp(services = createTestServices()) {
  const app = createAppContext(services);
  await startApp(app);
  return app;
}

/** Reads every event from disk, with its sales and the content of its attachments. */
export function readStoredEvents({ fileSystem }) {
  return readEventFiles(fileSystem).events.map((data) => ({
    ...data,
    sales: readSales(fileSystem, getEventDirectory(data.event.id)),
    attachments: listAttachmentPaths(data).map((path) =>
      fileSystem.readBase64(resolveAttachmentPath(data.event.id, path))
    ),
  }));
}

export function readStoredEvent(services, eventId = EVENT_ID) {
  return readStoredEvents(services).find(({ event }) => event.id === eventId);
}

export function listFiles({ disk }, pathPart) {
  return [...disk.entries]
    .filter(([path, entry]) => entry !== 'directory' && path.includes(pathPart))
    .map(([path]) => path);
}

export function mockPickedFile({ documentPicker, fileSystem }, name, content) {
  const bytes = typeof content === 'string' ? encodeText(content) : content;
  documentPicker.pickFile.mockImplementationOnce(async () => ({
    name,
    path: writeTemporaryFile(fileSystem, bytes),
  }));
}

export function writePhoto({ fileSystem }, content = 'photo') {
  return writeTemporaryFile(fileSystem, encodeText(content), 'jpg');
}

export function mockPickedPhoto(services) {
  services.photos.pickPhotos.mockImplementationOnce(async () => ({
    status: 'picked',
    paths: [writePhoto(services)],
  }));
}

export function readSharedFile({ sharing, fileSystem }) {
  const [{ path }] = sharing.shareFile.mock.lastCall;
  return { name: path.split('/').at(-1), text: fileSystem.readText(path) };
}
