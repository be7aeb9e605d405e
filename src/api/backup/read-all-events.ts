import { readEventFiles } from '@/api/storage/event-file';
import { getEventDirectory } from '@/api/storage/paths';
import { readSales } from '@/api/storage/sales-file';
import { assertConsistentEvent } from '@/lib/backup/validation';
import type { BackupEvent } from '@/types/backup';
import type { UnreadableEvent } from '@/types/event-data';
import type { FileSystem } from '@/types/services/file-system';

import { yieldUnlessAborted } from './task';

/** Reads from disk, because the store holds only the sales of events that were opened. */
export async function readAllEvents(
  fileSystem: FileSystem,
  signal: AbortSignal
): Promise<{ events: BackupEvent[]; unreadableEvents: UnreadableEvent[] }> {
  const { events: storedEvents, unreadableEvents } = readEventFiles(fileSystem);
  const events: BackupEvent[] = [];
  for (const data of storedEvents) {
    await yieldUnlessAborted(signal);
    const { id: eventId, name } = data.event;
    try {
      const backupEvent = { ...data, sales: readSales(fileSystem, getEventDirectory(eventId)) };
      // One inconsistent event would make a restore refuse the whole archive.
      assertConsistentEvent(backupEvent);
      events.push(backupEvent);
    } catch {
      unreadableEvents.push({ eventId, name, reason: 'damaged' });
    }
  }
  return { events, unreadableEvents };
}
