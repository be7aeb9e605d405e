import * as ExpoLocation from 'expo-location';

import type { Coordinates } from '@/types/primitives';
import type { Location } from '@/types/services/places';

function toCoordinates({ coords }: ExpoLocation.LocationObject): Coordinates {
  return { lat: coords.latitude, lng: coords.longitude };
}

export const location: Location = {
  getCurrentPosition: async () => toCoordinates(await ExpoLocation.getCurrentPositionAsync()),

  async getLastKnownPosition(maxAgeMs) {
    const position = await ExpoLocation.getLastKnownPositionAsync({ maxAge: maxAgeMs });
    return position ? toCoordinates(position) : undefined;
  },
};
