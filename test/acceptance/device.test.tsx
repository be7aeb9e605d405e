import { buildScheduleItem, buildSegment } from '@dev/sample-data/builders';
import { createServicesWith, readStoredEvent } from '@test/support/app';
import { fillFields, pressControls, renderApp, renderEventScreen } from '@test/support/render-app';
import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

async function openOfflineSearch() {
  const services = await renderEventScreen('edit');
  services.connectivity.isOnline.mockResolvedValue(false);
  await pressControls(/^Search places/);
  return services;
}

async function requestDeniedCamera() {
  const services = await renderEventScreen('people/new');
  services.permissions.answers.camera = 'denied';
  await pressControls('Camera');
  return services;
}

async function exportScheduleItem() {
  const services = await renderApp(
    '/',
    createServicesWith({ scheduleItems: [buildScheduleItem({ title: 'Signing' })] })
  );
  await pressControls(
    'Settings',
    /^Calendar export/,
    'Allow calendar access',
    /^Signing/,
    'Export 1 entry'
  );
  return services;
}

it('check 5: place search shows the offline banner in airplane mode', async () => {
  await openOfflineSearch();

  expect(screen.getByText('Offline: type address manually')).toBeOnTheScreen();
});

it('check 5: an address typed offline saves', async () => {
  const services = await openOfflineSearch();

  await fillFields({ 'Place or address': '705 Pike St' });
  await pressControls(/^Use “705 Pike St”/, 'Save event');

  expect(readStoredEvent(services).event.venueAddress).toBe('705 Pike St');
});

it('check 6: Directions opens the maps app at the hotel address', async () => {
  const services = await renderEventScreen('travel', {
    travelSegments: [buildSegment({ toText: '1400 6th Ave' })],
  });

  await pressControls('Directions');

  const expectedUrl = Platform.select({
    ios: 'maps://?daddr=1400%206th%20Ave',
    android: 'geo:0,0?q=1400%206th%20Ave',
  });
  expect(services.links.openUrl.mock.calls).toEqual([[expectedUrl]]);
});

it('check 7: a denied camera shows the Settings prompt', async () => {
  const services = await requestDeniedCamera();

  await pressControls('Open Settings');

  expect(screen.getByText('Allow access in Settings')).toBeOnTheScreen();
  expect(services.permissions.openSettings).toHaveBeenCalledTimes(1);
});

it('check 7: the person saves after the camera is denied', async () => {
  const services = await requestDeniedCamera();

  await fillFields({ Name: 'Rae Moreno' });
  await pressControls('Save person');

  expect(readStoredEvent(services).contacts).toMatchObject([
    { kind: 'met', name: 'Rae Moreno', photoUris: [] },
  ]);
});

it('check 8: an exported schedule item appears in the device calendar', async () => {
  const { calendar } = await exportScheduleItem();

  expect([...calendar.entries]).toMatchObject([['1', { title: 'Signing' }]]);
});

it('check 8: exporting an edited item updates the same entry', async () => {
  const { calendar } = await exportScheduleItem();
  await pressControls('Back', 'Back', /^Harbor City/, /^Signing/);
  await fillFields({ Title: 'Book signing' });
  await pressControls('Save item', 'Back');

  await pressControls('Settings', /^Calendar export/, /^Book signing/, 'Export 1 entry');

  expect(screen.getByText('0 added, 1 updated')).toBeOnTheScreen();
  expect([...calendar.entries]).toMatchObject([['1', { title: 'Book signing' }]]);
});
