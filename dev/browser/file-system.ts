import { delMany, entries as readStoredEntries, setMany } from 'idb-keyval';

import { getOrCreate } from '@/lib/collections';
import { detectMimeTypes } from '@/lib/files/file-type';
import { readFileBytes } from '@/lib/files/read-file-bytes';
import { DOCUMENT_DIRECTORY, type FileSystem } from '@/types/services/file-system';

import { isSimulated } from '../conditions';
import { createMemoryFileSystem, type MemoryEntry } from '../fakes/memory-file-system';

/** An in-memory file system whose document directory is mirrored to IndexedDB. */
export async function createBrowserFileSystem(): Promise<FileSystem> {
  const entries = new Map(await readStoredEntries<string, MemoryEntry>());
  const changedPaths = new Set<string>();
  const objectUrls = new Map<string, string>();

  function persistChanges(): void {
    const paths = [...changedPaths].filter((path) => path.startsWith(DOCUMENT_DIRECTORY));
    changedPaths.clear();
    void setMany(
      paths.filter((path) => entries.has(path)).map((path) => [path, entries.get(path)])
    );
    void delMany(paths.filter((path) => !entries.has(path)));
  }

  const fileSystem = createMemoryFileSystem({
    entries,
    beforeStep(step) {
      if (step === 'write' && isSimulated('full-disk'))
        throw new Error('ENOSPC: no space left on device');
    },
    onChange(path) {
      if (changedPaths.size === 0) queueMicrotask(persistChanges);
      changedPaths.add(path);
    },
  });

  function createObjectUrl(path: string): string {
    const [type] = detectMimeTypes(fileSystem, path);
    return URL.createObjectURL(
      new Blob([new Uint8Array(readFileBytes(fileSystem, path))], { type })
    );
  }

  return {
    ...fileSystem,
    getUri: (path) =>
      entries.has(path) ? getOrCreate(objectUrls, path, () => createObjectUrl(path)) : 'data:,',
  };
}
