import type { Services } from '@/types/services';
import type { PhotoRequest, PhotoResult } from '@/types/services/media';

import { deleteFormDraft, type FormDraft, writeFormDraft } from './form-draft';

/** Requests camera permission on first use. The system photo library needs none. */
export async function pickPhotos(
  services: Services,
  request: PhotoRequest,
  draft: FormDraft
): Promise<PhotoResult> {
  const isAllowed =
    request.source === 'library' ||
    (await services.permissions.requestAccess('camera')) === 'granted';
  if (!isAllowed) return { status: 'denied' };
  try {
    writeFormDraft(services, draft);
    return await services.photos.pickPhotos(request);
  } finally {
    deleteFormDraft(services);
  }
}
