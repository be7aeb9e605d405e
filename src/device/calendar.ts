// The root module's functions of the same names type-check but throw.
import * as ExpoCalendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { addDays, toUtcFieldDate } from '@/lib/time/local-time';
import { findSupportedTimeZone } from '@/lib/time/time-zones';
import { getDayStartMs } from '@/lib/time/zoned-time';
import type { Calendar, CalendarEntry } from '@/types/services/calendar';
import type { Clock } from '@/types/services/system';

import { hasErrorCode } from './error-code';

type EventDetails = Partial<ExpoCalendar.Event>;

const NOT_FOUND_CODES = ['ERR_EVENT_NOT_FOUND', 'E_EVENT_NOT_FOUND'];
const MS_PER_SECOND = 1000;

function buildTiming({ timing }: CalendarEntry, deviceTimeZone: string): EventDetails {
  if (timing.kind === 'timed') {
    const timeZone = findSupportedTimeZone(timing.timeZone);
    return {
      allDay: false,
      startDate: new Date(timing.startMs),
      endDate: new Date(timing.endMs),
      timeZone,
      endTimeZone: timeZone,
    };
  }

  const followingDate = addDays(timing.endDate, 1);
  // Android requires UTC midnights and an exclusive end.
  if (Platform.OS === 'android') {
    return {
      allDay: true,
      startDate: toUtcFieldDate(timing.startDate),
      endDate: toUtcFieldDate(followingDate),
      timeZone: 'UTC',
      endTimeZone: 'UTC',
    };
  }
  // iOS reads all-day dates in the device zone, with an inclusive end.
  return {
    allDay: true,
    startDate: new Date(getDayStartMs(timing.startDate, deviceTimeZone)),
    endDate: new Date(getDayStartMs(followingDate, deviceTimeZone) - MS_PER_SECOND),
  };
}

/** An update is not a patch on either platform, so every field is always sent. */
function buildDetails(entry: CalendarEntry, clock: Clock): EventDetails {
  return {
    title: entry.title,
    location: entry.location,
    notes: entry.notes,
    alarms: entry.alarmOffsetsMinutes.map((relativeOffset) => ({
      relativeOffset,
      method: ExpoCalendar.AlarmMethod.ALERT,
    })),
    ...buildTiming(entry, clock.getTimeZone()),
  };
}

export function createCalendar(clock: Clock): Calendar {
  return {
    async listWritableCalendars() {
      // Without an entity type, iOS also demands the Reminders permission.
      const calendars = await ExpoCalendar.getCalendarsAsync(ExpoCalendar.EntityTypes.EVENT);
      return calendars
        .filter(({ allowsModifications }) => allowsModifications)
        .map(({ id, title, source, color }) => ({ id, title, color, accountName: source.name }));
    },

    async findEntry(entryId) {
      // An id restored from an iOS backup fails number parsing on Android.
      if (Platform.OS === 'android' && !/^\d+$/.test(entryId)) return undefined;
      try {
        const { notes, alarms } = await ExpoCalendar.getEventAsync(entryId);
        return {
          notes: notes ?? '',
          alarmOffsetsMinutes: (alarms ?? []).flatMap(({ relativeOffset }) => relativeOffset ?? []),
        };
      } catch (error) {
        if (hasErrorCode(error, NOT_FOUND_CODES)) return undefined;
        throw error;
      }
    },

    createEntry: (calendarId, entry) =>
      ExpoCalendar.createEventAsync(calendarId, buildDetails(entry, clock)),

    async updateEntry(entryId, entry) {
      await ExpoCalendar.updateEventAsync(entryId, buildDetails(entry, clock));
    },

    deleteEntry: (entryId) => ExpoCalendar.deleteEventAsync(entryId),
  };
}
