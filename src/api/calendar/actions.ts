import { getEventData, updateEventData } from '@/api/events/event-data';
import type { AppContext } from '@/api/store';
import {
  buildEntry,
  type CalendarRecord,
  deleteOwnEntry,
  isScheduleItem,
  updateOwnEntry,
} from '@/lib/calendar/entries';
import type { Event } from '@/types/event';
import type { EventData } from '@/types/event-data';
import type { WritableCalendar } from '@/types/services/calendar';

export type ExportCounts = { addedCount: number; updatedCount: number };

function getEventId(record: CalendarRecord): string {
  return isScheduleItem(record) ? record.eventId : record.id;
}

export function selectCalendar(
  calendars: readonly WritableCalendar[],
  calendarId: string | undefined
): WritableCalendar | undefined {
  return calendars.find(({ id }) => id === calendarId) ?? calendars[0];
}

async function getTargetCalendarId({ services, store }: AppContext): Promise<string> {
  const calendar = selectCalendar(
    await services.calendar.listWritableCalendars(),
    store.getState().settings.calendarId
  );
  if (!calendar) throw new Error('listWritableCalendars returned no calendar');
  return calendar.id;
}

function saveCalendarEventId(
  app: AppContext,
  record: CalendarRecord,
  calendarEventId: string | undefined
): void {
  updateEventData(app, getEventId(record), (data) => {
    if (!isScheduleItem(record)) return { ...data, event: { ...data.event, calendarEventId } };
    const exported = calendarEventId !== undefined;
    const scheduleItems = data.scheduleItems.map((item) =>
      item.id === record.id ? { ...item, calendarEventId, exported } : item
    );
    return { ...data, scheduleItems };
  });
}

async function createEntry(app: AppContext, record: CalendarRecord, event: Event): Promise<void> {
  const { calendar } = app.services;
  const entryId = await calendar.createEntry(
    await getTargetCalendarId(app),
    buildEntry(record, event)
  );
  try {
    saveCalendarEventId(app, record, entryId);
  } catch (error) {
    // Without its id, the next export would duplicate the entry.
    await calendar.deleteEntry(entryId);
    throw error;
  }
}

/** Updates the entry of each record, or creates one when it has none. */
export async function exportRecords(
  app: AppContext,
  records: readonly CalendarRecord[]
): Promise<ExportCounts> {
  let addedCount = 0;
  for (const record of records) {
    const { event } = getEventData(app, getEventId(record));
    if (await updateOwnEntry(app.services.calendar, record, event)) continue;
    await createEntry(app, record, event);
    addedCount += 1;
  }
  return { addedCount, updatedCount: records.length - addedCount };
}

/** Applies a change of the event to its entries, without recreating any that the user deleted. */
export async function updateEventEntries(app: AppContext, eventId: string): Promise<void> {
  const data = getEventData(app, eventId);
  for (const record of listExportedRecords(data))
    await updateOwnEntry(app.services.calendar, record, data.event);
}

/** Deletes the entry of a record that still exists. */
export async function unexportRecord(app: AppContext, record: CalendarRecord): Promise<void> {
  await deleteOwnEntry(app.services.calendar, record);
  saveCalendarEventId(app, record, undefined);
}

/** Deletes the entries of records that were deleted. */
export async function deleteEntries(
  { services }: AppContext,
  records: readonly CalendarRecord[]
): Promise<void> {
  for (const record of records) await deleteOwnEntry(services.calendar, record);
}

export function listExportedRecords({ event, scheduleItems }: EventData): CalendarRecord[] {
  return [event, ...scheduleItems].filter(({ calendarEventId }) => calendarEventId !== undefined);
}
