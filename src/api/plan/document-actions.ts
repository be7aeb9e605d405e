import { updateEventData } from '@/api/events/event-data';
import { getExtension, resolveAttachmentPath } from '@/api/storage/attachments';
import { createExportPath } from '@/api/storage/export-path';
import type { AppContext } from '@/api/store';
import { removeById, upsertById } from '@/lib/collections';
import { toFileSlug } from '@/lib/files/file-name';
import { BYTES_PER_MB } from '@/lib/files/file-size';
import { detectMimeTypes } from '@/lib/files/file-type';
import type { Document } from '@/types/plan';
import type { Services } from '@/types/services';
import type { FileSystem } from '@/types/services/file-system';

type DocumentFile = Pick<Document, 'fileUri' | 'mimeType'>;

const MAX_DOCUMENT_BYTES = 50 * BYTES_PER_MB;

const DOCUMENT_TYPES = [
  { mimeType: 'application/pdf', extension: 'pdf' },
  { mimeType: 'image/jpeg', extension: 'jpg' },
  { mimeType: 'image/png', extension: 'png' },
  { mimeType: 'image/heif', extension: 'heic' },
  { mimeType: 'image/webp', extension: 'webp' },
  { mimeType: 'image/gif', extension: 'gif' },
];

/** Validates a picked file by content, and renames it to the extension of its type. */
export function prepareDocumentFile(
  fileSystem: FileSystem,
  path: string
): DocumentFile | { refusal: 'too_large' | 'unsupported_type' } {
  if (fileSystem.getFileSize(path) > MAX_DOCUMENT_BYTES) return { refusal: 'too_large' };
  const mimeTypes = detectMimeTypes(fileSystem, path);
  const type = DOCUMENT_TYPES.find(({ mimeType }) => mimeTypes.includes(mimeType));
  if (!type) return { refusal: 'unsupported_type' };

  const fileUri = `${path}.${type.extension}`;
  fileSystem.moveFile(path, fileUri);
  return { fileUri, mimeType: type.mimeType };
}

export function saveDocument(app: AppContext, document: Document): void {
  updateEventData(app, document.eventId, (data, importAttachment) => {
    const fileUri = importAttachment(document.fileUri);
    return { ...data, documents: upsertById(data.documents, { ...document, fileUri }) };
  });
}

export function deleteDocument(app: AppContext, { eventId, id }: Document): void {
  updateEventData(app, eventId, (data) => ({ ...data, documents: removeById(data.documents, id) }));
}

/** Shares a copy that is named after the document's title. */
export async function shareDocument(
  services: Services,
  { eventId, title, fileUri, mimeType }: Document
): Promise<void> {
  const path = createExportPath(services, `${toFileSlug(title)}.${getExtension(fileUri)}`);
  services.fileSystem.copyFile(resolveAttachmentPath(eventId, fileUri), path);
  await services.sharing.shareFile({ path, mimeType });
}
