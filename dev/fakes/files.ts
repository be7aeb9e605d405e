import { writeEventFile } from '@/api/storage/event-file';
import { getEventDirectory } from '@/api/storage/paths';
import { appendSales } from '@/api/storage/sales-file';
import type { BackupEvent } from '@/types/backup';
import { type FileSystem, TEMPORARY_DIRECTORY } from '@/types/services/file-system';

let temporaryFileCount = 0;

/** Creates the parent directories too. */
export function writeFile(fileSystem: FileSystem, path: string, bytes: Uint8Array): void {
  fileSystem.createDirectory(path.slice(0, path.lastIndexOf('/')));
  const writer = fileSystem.openWriter(path);
  writer.writeBytes(bytes);
  writer.close();
}

/** Stores `bytes` where a picker would, and returns the path. */
export function writeTemporaryFile(
  fileSystem: FileSystem,
  bytes: Uint8Array,
  extension = 'tmp'
): string {
  temporaryFileCount += 1;
  const path = `${TEMPORARY_DIRECTORY}/picked-${temporaryFileCount}.${extension}`;
  writeFile(fileSystem, path, bytes);
  return path;
}

export function writeEvent(fileSystem: FileSystem, { sales, ...data }: BackupEvent): void {
  const eventDirectory = getEventDirectory(data.event.id);
  fileSystem.createDirectory(eventDirectory);
  writeEventFile(fileSystem, eventDirectory, data);
  if (sales.length > 0) appendSales(fileSystem, eventDirectory, sales);
}
