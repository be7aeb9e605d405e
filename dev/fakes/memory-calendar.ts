import type { Calendar, CalendarEntry } from '@/types/services/calendar';

type MemoryCalendar = Calendar & { entries: Map<string, CalendarEntry & { calendarId: string }> };

const CALENDARS = [
  { id: 'personal', title: 'Personal', accountName: 'On this phone', color: '#7DB4FF' },
  { id: 'work', title: 'Work', accountName: 'studio@example.com', color: '#FBBF4A' },
];

export function createMemoryCalendar(): MemoryCalendar {
  const entries: MemoryCalendar['entries'] = new Map();
  let createdCount = 0;
  return {
    entries,
    listWritableCalendars: async () => CALENDARS,
    findEntry: async (entryId) => entries.get(entryId),
    async createEntry(calendarId, entry) {
      createdCount += 1;
      entries.set(String(createdCount), { ...entry, calendarId });
      return String(createdCount);
    },
    async updateEntry(entryId, entry) {
      const existingEntry = entries.get(entryId);
      if (existingEntry) entries.set(entryId, { ...existingEntry, ...entry });
    },
    async deleteEntry(entryId) {
      entries.delete(entryId);
    },
  };
}
