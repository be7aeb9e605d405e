import type { Services } from '@/types/services';

import { createDataSubdirectory, deleteUnusedPath } from './data-directory';
import { ATTACHMENT_DIRECTORY_NAME, getEventDirectory } from './paths';

/** True for a path that a record stores; false for a file system path, such as a picked file. */
export function isAttachmentPath(path: string): boolean {
  return path.startsWith(`${ATTACHMENT_DIRECTORY_NAME}/`);
}

/** Returns the file system path of a stored attachment, and any other `path` unchanged. */
export function resolveAttachmentPath(eventId: string, path: string): string {
  return isAttachmentPath(path) ? `${getEventDirectory(eventId)}/${path}` : path;
}

export function getExtension(path: string): string {
  return path.slice(path.lastIndexOf('.') + 1);
}

/** Copies `sourcePath`, which must have an extension, and returns the path for the record. */
export function copyAttachment(services: Services, eventId: string, sourcePath: string): string {
  const { fileSystem, createId } = services;
  const attachmentPath = `${ATTACHMENT_DIRECTORY_NAME}/${createId()}.${getExtension(sourcePath)}`;
  const targetPath = resolveAttachmentPath(eventId, attachmentPath);

  createDataSubdirectory(fileSystem, `${getEventDirectory(eventId)}/${ATTACHMENT_DIRECTORY_NAME}`);
  try {
    fileSystem.copyFile(sourcePath, targetPath);
  } catch (error) {
    deleteUnusedPath(fileSystem, targetPath);
    throw error;
  }
  return attachmentPath;
}
