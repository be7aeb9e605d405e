import type { Services } from '@/types/services';
import { TEMPORARY_DIRECTORY } from '@/types/services/file-system';

/** Returns a path named `fileName` in a new temporary directory, for a file to be shared. */
export function createExportPath({ fileSystem, createId }: Services, fileName: string): string {
  const outputDirectory = `${TEMPORARY_DIRECTORY}/${createId()}`;
  fileSystem.createDirectory(outputDirectory);
  return `${outputDirectory}/${fileName}`;
}
