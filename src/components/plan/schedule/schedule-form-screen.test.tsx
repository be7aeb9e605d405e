import { readStoredEvent } from '@test/support/app';
import {
  fillFields,
  pickDateTime,
  pickTime,
  pressControls,
  renderEventScreen,
} from '@test/support/render-app';
import { screen } from 'expo-router/testing-library';

/** The form starts at 14:00 to 15:00 on March 6. */
async function renderNewItem() {
  const services = await renderEventScreen('plan');
  await pressControls('Add to schedule');
  await fillFields({ Title: 'Signing' });
  return services;
}

async function renderExportedItem() {
  const services = await renderNewItem();
  await pressControls('Show in my calendar', 'Save item');
  expect(services.calendar.entries.size).toBe(1);
  return services;
}

it('moves the end with a start that is past a DST change', async () => {
  const services = await renderNewItem();

  await pickDateTime('Starts', '2027-03-15T09:00');
  await pressControls('Save item');

  expect(readStoredEvent(services).scheduleItems).toMatchObject([
    { start: '2027-03-15T09:00:00-07:00', end: '2027-03-15T10:00:00-07:00' },
  ]);
});

it('reads an end time after midnight as the next day', async () => {
  const services = await renderNewItem();

  await pickTime('Starts', '22:00');
  await pickTime('Ends', '01:00');
  await pressControls('Save item');

  expect(readStoredEvent(services).scheduleItems).toMatchObject([
    { end: '2027-03-07T01:00:00-08:00' },
  ]);
});

it('refuses an end shortly before the start', async () => {
  await renderNewItem();

  await pickTime('Ends', '13:00');

  expect(screen.getByText('Pick a time after the start.')).toBeOnTheScreen();
});

it('saves the item when calendar access is denied', async () => {
  const services = await renderNewItem();
  services.permissions.answers.calendar = 'denied';

  await pressControls('Show in my calendar', 'Save item');

  expect(readStoredEvent(services).scheduleItems).toMatchObject([
    { title: 'Signing', exported: false },
  ]);
});

it('updates the entry when an exported item is saved', async () => {
  const { calendar } = await renderExportedItem();

  await pressControls(/^Signing/);
  await fillFields({ Title: 'Panel' });
  await pressControls('Save item');

  expect([...calendar.entries.values()]).toMatchObject([{ title: 'Panel' }]);
});

it.each([
  ['the toggle is turned off', [/^Signing/, 'Show in my calendar', 'Save item']],
  ['the item is deleted', [/^Signing/, 'Delete item', 'Delete']],
  ['the event is deleted', ['Edit event', 'Delete event', 'Delete']],
])('removes the entry when %s', async (_description, controlNames) => {
  const { calendar } = await renderExportedItem();

  await pressControls(...controlNames);

  expect(calendar.entries.size).toBe(0);
});
