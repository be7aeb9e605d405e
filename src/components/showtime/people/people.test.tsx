import { buildContact } from '@dev/sample-data/builders';
import { readStoredEvent } from '@test/support/app';
import {
  advanceTime,
  fillFields,
  pressControls,
  renderEventScreen,
} from '@test/support/render-app';
import { screen } from 'expo-router/testing-library';

async function renderPersonForm() {
  const services = await renderEventScreen('people/new');
  await fillFields({ Name: 'Rae Moreno' });
  return services;
}

async function requestSlowPosition() {
  const services = await renderPersonForm();
  services.location.getCurrentPosition = () => new Promise(() => undefined);
  await pressControls('Tag this location');
  return services;
}

it('saves the location tag', async () => {
  const services = await renderPersonForm();

  await pressControls('Tag this location', 'Save person');

  expect(readStoredEvent(services).contacts).toMatchObject([{ lat: 47.6117, lng: -122.3316 }]);
});

it('hides the location tag when location is denied', async () => {
  const { permissions } = await renderPersonForm();
  permissions.answers.location = 'denied';

  await pressControls('Tag this location');

  expect(screen.queryByText('Tag this location')).toBeNull();
});

it('saves while the position is pending', async () => {
  const services = await requestSlowPosition();

  await pressControls('Save person');

  expect(readStoredEvent(services).contacts).toHaveLength(1);
});

it('times out a slow position', async () => {
  await requestSlowPosition();

  await advanceTime(8000);

  expect(screen.getByText(/location couldn’t be found/)).toBeOnTheScreen();
});

it('refuses an invalid email', async () => {
  await renderPersonForm();

  await fillFields({ Email: 'rae@lantern' });
  await pressControls('Save person');

  expect(screen.getByText('Enter an email like name@example.com')).toBeOnTheScreen();
});

it('searches the notes of people', async () => {
  await renderEventScreen('showtime', {
    contacts: [
      buildContact({ kind: 'met', name: 'Jun', notes: 'Wholesale' }),
      buildContact({ kind: 'met', name: 'Rae' }),
    ],
  });

  await pressControls('People');
  await fillFields({ 'Search people': 'whole' });

  expect(screen.getAllByText(/^(Jun|Rae)$/)).toEqual([screen.getByText('Jun')]);
});

it('returns to the list after deleting a person', async () => {
  await renderEventScreen('showtime', { contacts: [buildContact({ kind: 'met', name: 'Jun' })] });

  await pressControls('People', 'Jun', 'Edit person', 'Delete person', 'Delete');

  expect(screen.getByText('No one here yet')).toBeOnTheScreen();
});
