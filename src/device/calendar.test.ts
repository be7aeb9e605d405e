import * as ExpoCalendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { createCalendar } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  AlarmMethod: { ALERT: 'alert' },
  EntityTypes: { EVENT: 'event' },
  createEventAsync: jest.fn(),
  getCalendarsAsync: jest.fn(),
  getEventAsync: jest.fn(),
  updateEventAsync: jest.fn(),
}));

const calendar = createCalendar({ getTimeZone: () => 'UTC' });
const ENTRY = {
  title: 'Signing',
  location: 'Hall 3',
  notes: 'Reference',
  alarmOffsetsMinutes: [-15],
};

it.each([
  ['Europe/Istanbul', '+03:00'],
  ['America/Phoenix', '-07:00'],
])('puts an all-day entry on September 24 only, on a device in %s', async (timeZone, offset) => {
  const timing = { kind: 'all-day', startDate: '2027-09-24', endDate: '2027-09-24' };

  await createCalendar({ getTimeZone: () => timeZone }).createEntry('work', { ...ENTRY, timing });

  const [, { allDay, startDate, endDate, timeZone: entryZone }] =
    ExpoCalendar.createEventAsync.mock.lastCall;
  expect({ allDay, startDate, endDate, entryZone }).toEqual(
    Platform.select({
      ios: {
        allDay: true,
        startDate: new Date(`2027-09-24T00:00:00${offset}`),
        endDate: new Date(`2027-09-24T23:59:59${offset}`),
      },
      android: {
        allDay: true,
        startDate: new Date('2027-09-24T00:00:00Z'),
        endDate: new Date('2027-09-25T00:00:00Z'),
        entryZone: 'UTC',
      },
    })
  );
});

it('sends every field on an update', async () => {
  await calendar.updateEntry('7', {
    ...ENTRY,
    timing: { kind: 'timed', startMs: 1000, endMs: 2000, timeZone: 'Asia/Tokyo' },
  });

  expect(ExpoCalendar.updateEventAsync).toHaveBeenCalledWith('7', {
    title: 'Signing',
    location: 'Hall 3',
    notes: 'Reference',
    alarms: [{ relativeOffset: -15, method: 'alert' }],
    allDay: false,
    startDate: new Date(1000),
    endDate: new Date(2000),
    timeZone: 'Asia/Tokyo',
    endTimeZone: 'Asia/Tokyo',
  });
});

it('finds no entry when the platform reports it as deleted', async () => {
  ExpoCalendar.getEventAsync.mockRejectedValue({
    code: Platform.select({ ios: 'ERR_EVENT_NOT_FOUND', android: 'E_EVENT_NOT_FOUND' }),
  });

  expect(await calendar.findEntry('7')).toBeUndefined();
});

it('rejects on any other lookup failure', async () => {
  ExpoCalendar.getEventAsync.mockRejectedValue({ code: 'E_MISSING_PERMISSIONS' });

  await expect(calendar.findEntry('7')).rejects.toEqual({ code: 'E_MISSING_PERMISSIONS' });
});

it('looks up a non-numeric id on iOS only', async () => {
  ExpoCalendar.getEventAsync.mockResolvedValue({ notes: null, alarms: [{ relativeOffset: 0 }] });

  expect(await calendar.findEntry('8F2C-41')).toEqual(
    Platform.select({ ios: { notes: '', alarmOffsetsMinutes: [0] }, android: undefined })
  );
});

it('lists only writable event calendars', async () => {
  const source = { name: 'Local' };
  ExpoCalendar.getCalendarsAsync.mockResolvedValue([
    { id: 'work', source, allowsModifications: true },
    { id: 'holidays', source, allowsModifications: false },
  ]);

  expect(await calendar.listWritableCalendars()).toMatchObject([{ id: 'work' }]);
  expect(ExpoCalendar.getCalendarsAsync).toHaveBeenCalledWith('event');
});
