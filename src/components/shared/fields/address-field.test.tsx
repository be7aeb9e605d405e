import { readStoredEvent } from '@test/support/app';
import {
  advanceTime,
  fillFields,
  getControl,
  pressControls,
  renderEventScreen,
} from '@test/support/render-app';
import { screen } from 'expo-router/testing-library';

async function searchPlaces(query) {
  await pressControls(/^Search places/);
  await fillFields({ 'Place or address': query });
  await advanceTime(400);
}

it('fills the address, coordinates and city from a result', async () => {
  const services = await renderEventScreen('edit');

  await searchPlaces('Lakefront');
  await pressControls(/^Lakefront Convention Centre/, 'Save event');

  expect(readStoredEvent(services).event).toMatchObject({
    venueAddress: '255 Front St W, Toronto, ON',
    venueLat: 43.6441,
    city: 'Toronto',
  });
});

it('clears the coordinates when the address is edited', async () => {
  const services = await renderEventScreen('edit', { event: { venueLat: 47.6, venueLng: -122.3 } });

  await fillFields({ 'Venue address': '705 Pike St' });
  await pressControls('Save event');

  expect(readStoredEvent(services).event).not.toHaveProperty('venueLat');
});

it('shows "Search unavailable" when the search fails', async () => {
  const { placeSearch } = await renderEventScreen('edit');
  placeSearch.search.mockRejectedValue(new Error('ERR_GEOCODING_NETWORK'));

  await searchPlaces('Lakefront');

  expect(screen.getByText('Search unavailable')).toBeOnTheScreen();
});

it('searches only after location access is granted where the geocoder requires it', async () => {
  const { placeSearch } = await renderEventScreen('edit');
  placeSearch.requiresLocationPermission = true;
  await searchPlaces('Lakefront');
  expect(placeSearch.search).not.toHaveBeenCalled();

  await pressControls('Allow location access');
  await advanceTime(400);

  expect(getControl(/^Lakefront Convention Centre/)).toBeOnTheScreen();
});
