import { geocodeAsync, reverseGeocodeAsync } from 'expo-location';
import { Platform } from 'react-native';

import { createPlaceSearch } from './place-search';

jest.mock('expo-location', () => ({ geocodeAsync: jest.fn(), reverseGeocodeAsync: jest.fn() }));

beforeEach(() => {
  geocodeAsync.mockReset().mockResolvedValue([{ latitude: 47.6, longitude: -122.3 }]);
  const formattedAddress = Platform.select({
    ios: null,
    android: '800 Pike St, Seattle, WA 98101',
  });
  reverseGeocodeAsync.mockResolvedValue([
    {
      formattedAddress,
      name: null,
      streetNumber: '800',
      street: 'Pike St',
      city: 'Seattle',
      region: 'WA',
      postalCode: '98101',
    },
  ]);
});

it('labels a result with the query and its reverse-geocoded address', async () => {
  expect(await createPlaceSearch().search('800 pike')).toEqual([
    {
      label: '800 pike',
      address: '800 Pike St, Seattle, WA 98101',
      city: 'Seattle',
      lat: 47.6,
      lng: -122.3,
    },
  ]);
});

it('uses the query as the address when the reverse lookup fails', async () => {
  reverseGeocodeAsync.mockRejectedValue({ code: 'ERR_GEOCODING_NETWORK' });

  expect(await createPlaceSearch().search('800 pike')).toMatchObject([{ address: '800 pike' }]);
});

it('caches the result of a query', async () => {
  const placeSearch = createPlaceSearch();

  await placeSearch.search('800 pike');
  await placeSearch.search('800 pike');

  expect(geocodeAsync).toHaveBeenCalledTimes(1);
});

it('sends only the latest of the queries that waited for a request in flight', async () => {
  const placeSearch = createPlaceSearch();
  geocodeAsync.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 0, [])));
  const firstSearch = placeSearch.search('first');
  await Promise.resolve();

  await Promise.allSettled([
    firstSearch,
    placeSearch.search('second'),
    placeSearch.search('third'),
  ]);

  expect(geocodeAsync.mock.calls).toEqual([['first'], ['third']]);
});

it('requires location permission on Android only', () => {
  expect(createPlaceSearch().requiresLocationPermission).toBe(
    Platform.select({ ios: false, android: true })
  );
});
