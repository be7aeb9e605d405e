import { filterByQuery } from '@/lib/text';
import type { Location, Place } from '@/types/services/places';

const PLACES: Place[] = [
  {
    label: 'Harbor Convention Center',
    address: '800 Pike St, Seattle, WA 98101',
    city: 'Seattle',
    lat: 47.6117,
    lng: -122.3316,
  },
  {
    label: 'Pine Street Hotel',
    address: '1400 6th Ave, Seattle, WA 98101',
    city: 'Seattle',
    lat: 47.6107,
    lng: -122.3338,
  },
  {
    label: 'Pike Place Market',
    address: '85 Pike St, Seattle, WA 98101',
    city: 'Seattle',
    lat: 47.6089,
    lng: -122.3401,
  },
  {
    label: 'Lakefront Convention Centre',
    address: '255 Front St W, Toronto, ON',
    city: 'Toronto',
    lat: 43.6441,
    lng: -79.3868,
  },
  {
    label: 'Ariake Exhibition Hall',
    address: '3-11-1 Ariake, Koto City, Tokyo',
    city: 'Tokyo',
    lat: 35.6298,
    lng: 139.7942,
  },
  {
    label: 'Messe Hall 3',
    address: 'Messeplatz 1, 50679 Köln',
    city: 'Cologne',
    lat: 50.9468,
    lng: 6.9832,
  },
];

export function findPlaces(query: string): Place[] {
  return [...filterByQuery(PLACES, query, ({ label, address }) => `${label} ${address}`)];
}

export function createFixedLocation(): Location {
  return {
    getCurrentPosition: async () => ({ lat: 47.6117, lng: -122.3316 }),
    getLastKnownPosition: async () => undefined,
  };
}
