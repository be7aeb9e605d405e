import { countRecords } from '@/lib/backup/format';
import type { UnreadableEvent } from '@/types/event-data';
import type { FileSystem } from '@/types/services/file-system';

import { readAllEvents } from './read-all-events';
import { type StagedRestore, stageRestore } from './stage-restore';
import type { BackupTask } from './task';

export type RestorePlan = StagedRestore & {
  currentCounts: Record<string, number>;
  unreadableEvents: UnreadableEvent[];
};

/** Stages the archive and describes the data that committing it would replace. */
export async function prepareRestore(
  fileSystem: FileSystem,
  archivePath: string,
  task: BackupTask
): Promise<RestorePlan> {
  const stagedRestore = await stageRestore(fileSystem, archivePath, task);
  const { events, unreadableEvents } = await readAllEvents(fileSystem, task.signal);
  return { ...stagedRestore, currentCounts: countRecords(events), unreadableEvents };
}
