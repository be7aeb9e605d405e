import { useServices } from '@/api/app-provider';
import { resolveAttachmentPath } from '@/api/storage/attachments';

/** `path` is a stored attachment or a picked file that is not saved yet. */
export function useAttachmentUri(eventId: string, path: string | undefined): string | undefined {
  const { fileSystem } = useServices();
  return path === undefined ? undefined : fileSystem.getUri(resolveAttachmentPath(eventId, path));
}
