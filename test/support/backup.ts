import { createHash } from 'node:crypto';

import { writeTemporaryFile } from '@dev/fakes/files';
import JSZip from 'jszip';

import { commitRestore } from '@/api/backup/commit-restore';
import { createBackup } from '@/api/backup/create-backup';
import { stageRestore } from '@/api/backup/stage-restore';
import { readFileBytes } from '@/lib/files/read-file-bytes';

import { startTestApp } from './app';

export const SILENT_TASK = { onProgress: () => undefined, signal: new AbortController().signal };

export async function createArchive(services) {
  const { path } = await createBackup(await startTestApp(services), SILENT_TASK);
  return readFileBytes(services.fileSystem, path);
}

export async function restoreArchive(app, bytes) {
  const { fileSystem } = app.services;
  await commitRestore(
    app,
    await stageRestore(fileSystem, writeTemporaryFile(fileSystem, bytes), SILENT_TASK)
  );
}

export async function editArchive(bytes, editZip) {
  const zip = await JSZip.loadAsync(bytes);
  await editZip(zip);
  return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}

async function editJsonEntry(zip, name, editJson) {
  const json = JSON.parse(await zip.file(name).async('string'));
  editJson(json);
  zip.file(name, JSON.stringify(json));
  return JSON.stringify(json);
}

export function editManifest(bytes, editJson) {
  return editArchive(bytes, (zip) => editJsonEntry(zip, 'manifest.json', editJson));
}

/** Keeps the checksum valid, so that the edit reaches record validation. */
export function editFirstEvent(bytes, editEvent) {
  return editArchive(bytes, async (zip) => {
    const text = await editJsonEntry(zip, 'data.json', ({ events }) => editEvent(events[0]));
    await editJsonEntry(zip, 'manifest.json', ({ files }) => {
      files['data.json'] = {
        byteCount: Buffer.byteLength(text),
        md5: createHash('md5').update(text).digest('hex'),
      };
    });
  });
}
