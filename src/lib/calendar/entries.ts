import { t } from '@/lib/i18n';
import { MS_PER_MINUTE } from '@/lib/time/local-time';
import type { Event } from '@/types/event';
import type { ScheduleItem } from '@/types/plan';
import type { Calendar, CalendarEntry } from '@/types/services/calendar';

export type CalendarRecord = Event | ScheduleItem;

const ALARM_OFFSET_MINUTES = -15;
const DEFAULT_DURATION_MS = 30 * MS_PER_MINUTE;

export function isScheduleItem(record: CalendarRecord): record is ScheduleItem {
  return 'eventId' in record;
}

/** The notes hold the record id, which proves that the app created the entry. */
export function buildEntry(record: CalendarRecord, event: Event): CalendarEntry {
  const notes = t('calendar.entryNotes', { eventName: event.name, recordId: record.id });
  const room = isScheduleItem(record) ? record.location : undefined;
  const location = [room, event.venueName, event.venueAddress].filter(Boolean).join(', ');

  if (!isScheduleItem(record)) {
    const { name, startDate, endDate } = record;
    return {
      title: name,
      location,
      notes,
      timing: { kind: 'all-day', startDate, endDate },
      alarmOffsetsMinutes: [],
    };
  }
  const startMs = Date.parse(record.start);
  const endMs = record.end === undefined ? startMs + DEFAULT_DURATION_MS : Date.parse(record.end);
  return {
    title: record.title,
    location,
    notes,
    timing: { kind: 'timed', startMs, endMs, timeZone: event.timeZone },
    alarmOffsetsMinutes: [ALARM_OFFSET_MINUTES],
  };
}

/** After a restore, `calendarEventId` may name an unrelated entry, which counts as not found. */
async function findOwnEntry(
  calendar: Calendar,
  { id, calendarEventId }: CalendarRecord
): Promise<
  (Pick<CalendarEntry, 'notes' | 'alarmOffsetsMinutes'> & { entryId: string }) | undefined
> {
  if (calendarEventId === undefined) return undefined;
  const entry = await calendar.findEntry(calendarEventId);
  return entry?.notes.includes(id) ? { ...entry, entryId: calendarEventId } : undefined;
}

/** Keeps the entry's notes and alarms. Resolves false when the record has no entry. */
export async function updateOwnEntry(
  calendar: Calendar,
  record: CalendarRecord,
  event: Event
): Promise<boolean> {
  const ownEntry = await findOwnEntry(calendar, record);
  if (!ownEntry) return false;
  const { entryId, notes, alarmOffsetsMinutes } = ownEntry;
  await calendar.updateEntry(entryId, { ...buildEntry(record, event), notes, alarmOffsetsMinutes });
  return true;
}

export async function deleteOwnEntry(calendar: Calendar, record: CalendarRecord): Promise<void> {
  const ownEntry = await findOwnEntry(calendar, record);
  if (ownEntry) await calendar.deleteEntry(ownEntry.entryId);
}
