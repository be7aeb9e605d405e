import { copyAttachment, isAttachmentPath, resolveAttachmentPath } from '@/api/storage/attachments';
import { deleteUnusedPath } from '@/api/storage/data-directory';
import { writeEventFile } from '@/api/storage/event-file';
import { getEventDirectory } from '@/api/storage/paths';
import type { AppContext } from '@/api/store';
import { listAttachmentPaths } from '@/lib/events/event-data';
import type { EventData } from '@/types/event-data';

/**
 * `importAttachment` copies a file into the event and returns the path to store in the record.
 * It returns an already stored attachment path unchanged.
 */
type EventDataUpdater = (data: EventData, importAttachment: (path: string) => string) => EventData;

export function getEventData({ store }: AppContext, eventId: string): EventData {
  const data = store.getState().eventsById[eventId];
  if (!data) throw new Error(`No event with eventId "${eventId}"`);
  return data;
}

/** Writes to disk first. When the write throws, the store is unchanged. */
export function saveEventData({ services, store }: AppContext, data: EventData): void {
  writeEventFile(services.fileSystem, getEventDirectory(data.event.id), data);
  store.setState(({ eventsById }) => ({ eventsById: { ...eventsById, [data.event.id]: data } }));
}

/** Applies one change in one write, then deletes the attachments that no record references. */
export function updateEventData(
  app: AppContext,
  eventId: string,
  updateData: EventDataUpdater
): void {
  const previousData = getEventData(app, eventId);
  const importedPaths: string[] = [];

  function importAttachment(path: string): string {
    if (isAttachmentPath(path)) return path;
    const attachmentPath = copyAttachment(app.services, eventId, path);
    importedPaths.push(attachmentPath);
    return attachmentPath;
  }

  try {
    saveEventData(app, updateData(previousData, importAttachment));
  } finally {
    const referencedPaths = new Set(listAttachmentPaths(getEventData(app, eventId)));
    for (const path of [...listAttachmentPaths(previousData), ...importedPaths]) {
      if (referencedPaths.has(path)) continue;
      deleteUnusedPath(app.services.fileSystem, resolveAttachmentPath(eventId, path));
    }
  }
}

function omitKey<T>(record: Readonly<Record<string, T>>, omittedKey: string): Record<string, T> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => key !== omittedKey));
}

/** Removes the event from the store without touching its files. */
export function unloadEvent({ store }: AppContext, eventId: string): void {
  store.setState((state) => ({
    eventsById: omitKey(state.eventsById, eventId),
    ledgersByEventId: omitKey(state.ledgersByEventId, eventId),
    padsByEventId: omitKey(state.padsByEventId, eventId),
    unreadableEvents: state.unreadableEvents.filter((event) => event.eventId !== eventId),
  }));
}
