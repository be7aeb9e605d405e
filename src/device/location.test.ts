import { getCurrentPositionAsync, getLastKnownPositionAsync } from 'expo-location';

import { findPosition } from '@/api/places/find-position';

import { location } from './location';

jest.mock('expo-location', () => ({
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));
jest.useFakeTimers();

it.each([
  [{ coords: { latitude: 47.6, longitude: -122.3 } }, { lat: 47.6, lng: -122.3 }],
  [null, undefined],
])(
  'falls back to the last known position %j when the fix hangs',
  async (lastPosition, expected) => {
    getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
    getLastKnownPositionAsync.mockResolvedValue(lastPosition);

    const position = findPosition(location);
    await jest.advanceTimersByTimeAsync(8000);

    expect(await position).toEqual(expected);
  }
);
