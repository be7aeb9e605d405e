import type { Calendar, CalendarEntry } from '@/types/services/calendar';

type MemoryCalendar = Calendar & { entries: Map<string, CalendarEntry & { calendarId: string }> };

const CALENDARS = [
  { id: 'personal', title: 'Personal', accountName: 'On this phone', color: '#7DB4FF' },
  { id: 'work', title: 'Work', accountName: 'studio@example.com', color: '#FBBF4A' },
];

export function createMemoryCalendar(isDenied = (): boolean => false): MemoryCalendar {
  const entries: MemoryCalendar['entries'] = new Map();
  let createdCount = 0;

  async function requirePermission<T>(result: T): Promise<T> {
    if (isDenied()) throw new Error('E_MISSING_PERMISSIONS: calendar access is denied');
    return result;
  }

  return {
    entries,
    listWritableCalendars: () => requirePermission(CALENDARS),
    findEntry: (entryId) => requirePermission(entries.get(entryId)),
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
