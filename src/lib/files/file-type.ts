import { filetypemime } from 'magic-bytes.js';

import type { FileSystem } from '@/types/services/file-system';

import { readFileBytes } from './read-file-bytes';

const SIGNATURE_BYTE_COUNT = 64;

/** Returns the MIME types that the file's first bytes match. Pickers report unreliable types. */
export function detectMimeTypes(fileSystem: FileSystem, path: string): string[] {
  return filetypemime(readFileBytes(fileSystem, path, SIGNATURE_BYTE_COUNT));
}
