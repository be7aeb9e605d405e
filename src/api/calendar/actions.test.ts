import { buildScheduleItem, EVENT_ID } from '@dev/sample-data/builders';
import { createServicesWith, startTestApp } from '@test/support/app';

import { getEventData } from '@/api/events/event-data';

import { deleteEntries, exportRecords, updateEventEntries } from './actions';

function exportItems(app) {
  return exportRecords(app, getEventData(app, EVENT_ID).scheduleItems);
}

function startWithItem() {
  return startTestApp(
    createServicesWith({ scheduleItems: [buildScheduleItem({ end: '2027-03-06T15:00:00-08:00' })] })
  );
}

async function startWithExportedItem() {
  const app = await startWithItem();
  await exportItems(app);
  return { app, entries: app.services.calendar.entries };
}

it('exports an item as a timed entry with a 15-minute alarm', async () => {
  const { entries } = await startWithExportedItem();

  expect(entries.get('1')).toMatchObject({
    timing: {
      startMs: Date.parse('2027-03-06T22:00:00Z'),
      endMs: Date.parse('2027-03-06T23:00:00Z'),
    },
    alarmOffsetsMinutes: [-15],
  });
});

it('exports an event as an all-day entry', async () => {
  const app = await startWithItem();

  await exportRecords(app, [getEventData(app, EVENT_ID).event]);

  expect(app.services.calendar.entries.get('1').timing).toEqual({
    kind: 'all-day',
    startDate: '2027-03-05',
    endDate: '2027-03-07',
  });
});

it('keeps an alarm that the user changed', async () => {
  const { app, entries } = await startWithExportedItem();
  entries.get('1').alarmOffsetsMinutes = [-60];

  await exportItems(app);

  expect(entries.get('1').alarmOffsetsMinutes).toEqual([-60]);
});

it('creates a deleted entry again', async () => {
  const { app, entries } = await startWithExportedItem();
  entries.clear();

  expect(await exportItems(app)).toEqual({ addedCount: 1, updatedCount: 0 });
  expect(getEventData(app, EVENT_ID).scheduleItems).toMatchObject([
    { calendarEventId: '2', exported: true },
  ]);
});

it('creates a new entry when the stored id names an unrelated one', async () => {
  const { app, entries } = await startWithExportedItem();
  entries.set('1', { title: 'Dentist', notes: '' });

  await exportItems(app);

  expect([...entries.values()].map(({ title }) => title)).toEqual(['Dentist', 'Signing']);
});

it('does not delete an unrelated entry', async () => {
  const { app, entries } = await startWithExportedItem();
  entries.set('1', { title: 'Dentist', notes: '' });

  await deleteEntries(app, getEventData(app, EVENT_ID).scheduleItems);

  expect(entries.has('1')).toBe(true);
});

it('rejects without a duplicate when the lookup fails', async () => {
  const { app, entries } = await startWithExportedItem();
  jest.spyOn(app.services.calendar, 'findEntry').mockRejectedValue(new Error('Provider crashed'));

  await expect(exportItems(app)).rejects.toThrow('Provider crashed');
  expect(entries.size).toBe(1);
});

it('removes a new entry whose id cannot be saved', async () => {
  const app = await startWithItem();
  app.services.disk.isFull = true;

  await expect(exportItems(app)).rejects.toThrow('ENOSPC');
  expect(app.services.calendar.entries.size).toBe(0);
});

it('does not recreate a deleted entry when the event changes', async () => {
  const { app, entries } = await startWithExportedItem();
  entries.clear();

  await updateEventEntries(app, EVENT_ID);

  expect(entries.size).toBe(0);
});
