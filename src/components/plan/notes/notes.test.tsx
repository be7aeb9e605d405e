import { buildNote } from '@dev/sample-data/builders';
import { readStoredEvent } from '@test/support/app';
import {
  advanceTime,
  fillFields,
  pressControls,
  renderEventScreen,
} from '@test/support/render-app';
import { act, screen } from 'expo-router/testing-library';

async function typeNewNote() {
  const services = await renderEventScreen('notes');
  await pressControls('New note');
  await fillFields({ Note: 'Dock B' });
  return services;
}

it.each([
  ['going back', () => pressControls('Back')],
  ['leaving the app', ({ appLifecycle }) => act(async () => appLifecycle.emitValue(false))],
  ['half a second', () => advanceTime(500)],
])('saves the text after %s', async (_description, triggerSave) => {
  const services = await typeNewNote();

  await triggerSave(services);

  expect(readStoredEvent(services).notes).toMatchObject([{ body: 'Dock B' }]);
});

it('keeps the text and shows the cause when it cannot be saved', async () => {
  const services = await typeNewNote();
  services.disk.isFull = true;

  await pressControls('Back', 'Keep editing');

  expect(screen.getByDisplayValue('Dock B')).toBeOnTheScreen();
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
});

it('does not save a deleted note again', async () => {
  const services = await renderEventScreen('notes', { notes: [buildNote({ body: 'Dock B' })] });
  await pressControls('Dock B');

  await pressControls('Delete note', 'Delete');
  await advanceTime(1000);

  expect(readStoredEvent(services).notes).toEqual([]);
});
