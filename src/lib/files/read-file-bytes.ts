import type { FileSystem } from '@/types/services/file-system';

import { BYTES_PER_MB } from './file-size';

/** Reads in chunks, because one whole-file read would pass through Android's small Java heap. */
export function readFileBytes(
  fileSystem: FileSystem,
  path: string,
  maxByteCount = Infinity
): Uint8Array {
  const bytes = new Uint8Array(Math.min(fileSystem.getFileSize(path), maxByteCount));
  const reader = fileSystem.openReader(path);
  try {
    let offset = 0;
    while (offset < bytes.length) {
      const chunk = reader.readBytes(Math.min(BYTES_PER_MB, bytes.length - offset));
      if (chunk.length === 0)
        throw new Error(`path "${path}" ended at offset ${offset} of ${bytes.length}`);
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    return bytes;
  } finally {
    reader.close();
  }
}
