import { createDataSubdirectory, deleteEventDirectory } from '@/api/storage/data-directory';
import { readEventFiles } from '@/api/storage/event-file';
import { getEventDirectory } from '@/api/storage/paths';
import { type AppContext, EMPTY_DATA_STATE } from '@/api/store';
import { applyEventChanges } from '@/lib/events/event-changes';
import { createEmptyEventData } from '@/lib/events/event-data';
import type { EventFields } from '@/lib/events/event-form';
import { toTimestamp } from '@/lib/time/timestamp';

import { saveEventData, unloadEvent, updateEventData } from './event-data';

/** Replaces all data in the store with the contents of the data directory. */
export function loadEvents({ services, store }: AppContext): void {
  const { events, unreadableEvents } = readEventFiles(services.fileSystem);
  const eventsById = Object.fromEntries(events.map((data) => [data.event.id, data]));
  store.setState({ ...EMPTY_DATA_STATE, eventsById, unreadableEvents });
}

export function createEvent(app: AppContext, eventId: string, fields: EventFields): void {
  const { clock, fileSystem } = app.services;
  const createdAt = toTimestamp(clock.getNowMs());
  const event = { ...fields, id: eventId, createdAt, updatedAt: createdAt };
  createDataSubdirectory(fileSystem, getEventDirectory(event.id));
  saveEventData(app, createEmptyEventData(event));
}

export function updateEvent(app: AppContext, eventId: string, changes: Partial<EventFields>): void {
  const updatedAt = toTimestamp(app.services.clock.getNowMs());
  updateEventData(app, eventId, (data) =>
    applyEventChanges(data, { ...data.event, ...changes, updatedAt })
  );
}

/** Deletes the event with its child records, sales and attachments. */
export function deleteEvent(app: AppContext, eventId: string): void {
  deleteEventDirectory(app.services.fileSystem, eventId);
  unloadEvent(app, eventId);
}
