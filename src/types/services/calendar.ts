export type WritableCalendar = { id: string; title: string; accountName: string; color: string };

type CalendarTiming =
  /** Both local dates are inclusive. */
  | { kind: 'all-day'; startDate: string; endDate: string }
  | { kind: 'timed'; startMs: number; endMs: number; timeZone: string };

export type CalendarEntry = {
  title: string;
  location: string;
  notes: string;
  timing: CalendarTiming;
  /** Minutes relative to the start; negative values precede it. */
  alarmOffsetsMinutes: number[];
};

export type Calendar = {
  listWritableCalendars: () => Promise<WritableCalendar[]>;
  /** Resolves undefined only when the entry does not exist. Any other failure rejects. */
  findEntry: (
    entryId: string
  ) => Promise<Pick<CalendarEntry, 'notes' | 'alarmOffsetsMinutes'> | undefined>;
  /** Resolves the id of the new entry. */
  createEntry: (calendarId: string, entry: CalendarEntry) => Promise<string>;
  updateEntry: (entryId: string, entry: CalendarEntry) => Promise<void>;
  deleteEntry: (entryId: string) => Promise<void>;
};
