/** Android may destroy the app's activity while the camera is open. A draft restores the form. */
import { z } from 'zod';

import { deleteUnusedPath } from '@/api/storage/data-directory';
import { parseJson } from '@/lib/json';
import type { Services } from '@/types/services';
import { CACHE_DIRECTORY } from '@/types/services/file-system';

const DRAFT_PATH = `${CACHE_DIRECTORY}/form-draft.json`;

const formDraftSchema = z.object({
  /** Form values have no stable format, so only the version that wrote them reads them. */
  appVersion: z.string(),
  pathname: z.string(),
  values: z.record(z.string(), z.unknown()),
});

export type FormDraft = Omit<z.infer<typeof formDraftSchema>, 'appVersion'>;

export function writeFormDraft({ fileSystem, appVersion }: Services, draft: FormDraft): void {
  fileSystem.writeText(DRAFT_PATH, JSON.stringify({ ...draft, appVersion }));
}

export function deleteFormDraft({ fileSystem }: Services): void {
  deleteUnusedPath(fileSystem, DRAFT_PATH);
}

/** Returns the draft once. */
export function takeFormDraft(services: Services): FormDraft | undefined {
  if (!services.fileSystem.hasPath(DRAFT_PATH)) return undefined;
  const { data: draft } = formDraftSchema.safeParse(
    parseJson(services.fileSystem.readText(DRAFT_PATH))
  );
  deleteFormDraft(services);
  return draft?.appVersion === services.appVersion ? draft : undefined;
}
