import { t } from '@/lib/i18n';
import type { Destination } from '@/lib/links/urls';
import type { Coordinates } from '@/types/primitives';

type Airport = Coordinates & { name: string; timeZone: string };

/** Maps an IATA code to `name|timeZone|lat|lng`. The inline require defers loading to first use. */
function loadAirportTable(): Record<string, string> {
  return require('./airports.json');
}

export function findAirport(iataCode: string): Airport | undefined {
  const entry = loadAirportTable()[iataCode.trim().toUpperCase()];
  if (entry === undefined) return undefined;
  const [name = '', timeZone = '', lat, lng] = entry.split('|');
  return { name, timeZone, lat: Number(lat), lng: Number(lng) };
}

/** Uses the name: the coordinates mark the airfield's center, which routes to a perimeter road. */
export function getAirportDestination(iataCode: string): Destination {
  return { address: `${findAirport(iataCode)?.name ?? t('travel.airport')} ${iataCode}` };
}
