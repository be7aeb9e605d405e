import { DOCUMENT_DIRECTORY } from '@/types/services/file-system';

export const DATA_DIRECTORY = `${DOCUMENT_DIRECTORY}/data`;
export const STAGING_DIRECTORY = `${DOCUMENT_DIRECTORY}/staging`;
export const PREVIOUS_DIRECTORY = `${DOCUMENT_DIRECTORY}/previous`;
export const TRASH_DIRECTORY = `${DOCUMENT_DIRECTORY}/trash`;
export const ATTACHMENT_DIRECTORY_NAME = 'attachments';

export function getEventDirectory(eventId: string): string {
  return `${DATA_DIRECTORY}/${eventId}`;
}
