import { loadEvents } from '@/api/events/actions';
import { updateSettings } from '@/api/settings/actions';
import { promoteStagingDirectory } from '@/api/storage/data-directory';
import type { AppContext } from '@/api/store';

import type { StagedRestore } from './stage-restore';

/** Replaces all data with the staged backup. When it rejects, the old data is intact. */
export async function commitRestore(
  app: AppContext,
  { defaultCurrency }: StagedRestore
): Promise<void> {
  promoteStagingDirectory(app.services.fileSystem);
  loadEvents(app);
  // The records are restored by now, so a failed preference write is not a failed restore.
  await updateSettings(app, { defaultCurrency }).catch(() => undefined);
}
