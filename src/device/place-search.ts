import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { Place, PlaceSearch } from '@/types/services/places';

function formatAddress(address: Location.LocationGeocodedAddress): string {
  if (address.formattedAddress) return address.formattedAddress;
  const { name, street, streetNumber, city, region, postalCode } = address;
  // For a street address, `name` has the house number in the local order.
  const streetLine =
    street && name?.includes(street) ? name : [streetNumber, street].filter(Boolean).join(' ');
  const regionLine = [region, postalCode].filter(Boolean).join(' ');
  return [streetLine, city, regionLine].filter(Boolean).join(', ');
}

/** The geocoder returns only coordinates, so the address comes from a reverse lookup. */
async function describeLocation(
  query: string,
  { latitude, longitude }: Location.LocationGeocodedLocation
): Promise<Place> {
  const [address] = await Location.reverseGeocodeAsync({ latitude, longitude }).catch(() => []);
  return {
    label: query,
    address: (address && formatAddress(address)) || query,
    city: address?.city ?? undefined,
    lat: latitude,
    lng: longitude,
  };
}

async function geocodeQuery(query: string): Promise<Place[]> {
  const places: Place[] = [];
  for (const location of await Location.geocodeAsync(query)) {
    places.push(await describeLocation(query, location));
  }
  return places;
}

/**
 * Keeps one request in flight, because Android geocoding blocks a thread that all Expo modules
 * share. Caches results, because iOS throttles requests.
 */
export function createPlaceSearch(): PlaceSearch {
  const placesByQuery = new Map<string, Place[]>();
  let lastRequest: Promise<unknown> = Promise.resolve();
  let latestQuery = '';

  async function runRequest(query: string): Promise<Place[]> {
    if (query !== latestQuery) throw new Error(`query "${query}" was superseded before it started`);
    const places = placesByQuery.get(query) ?? (await geocodeQuery(query));
    placesByQuery.set(query, places);
    return places;
  }

  return {
    requiresLocationPermission: Platform.OS === 'android',
    search(query) {
      latestQuery = query;
      const request = lastRequest.then(() => runRequest(query));
      lastRequest = request.catch(() => undefined);
      return request;
    },
  };
}
