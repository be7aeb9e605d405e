import type { Coordinates } from '../primitives';

export type Place = Coordinates & { label: string; address: string; city?: string };

export type PlaceSearch = {
  /** True on Android, whose geocoder rejects without location permission. */
  requiresLocationPermission: boolean;
  search: (query: string) => Promise<Place[]>;
};

export type Connectivity = {
  isOnline: () => Promise<boolean>;
  /** Returns the function that removes the listener. */
  addListener: (listener: (isOnline: boolean) => void) => () => void;
};

export type Location = {
  /** Has no timeout and may never settle. */
  getCurrentPosition: () => Promise<Coordinates>;
  getLastKnownPosition: (maxAgeMs: number) => Promise<Coordinates | undefined>;
};

/** A non-interactive map with one pin. It fills its parent. */
export type MapViewProps = { coordinates: Coordinates; colorScheme: 'dark' | 'light' };
