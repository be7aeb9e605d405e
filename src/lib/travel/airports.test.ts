import { findSupportedTimeZone } from '@/lib/time/time-zones';

import { findAirport } from './airports';
import airportTable from './airports.json';

it.each([
  [' hnd ', 'Asia/Tokyo'],
  ['KKM', 'Asia/Bangkok'],
  ['PSC', 'America/Los_Angeles'],
  ['QQQ', undefined],
])('finds the zone of %j', (iataCode, expected) => {
  expect(findAirport(iataCode)?.timeZone).toBe(expected);
});

it('has a valid zone for every airport', () => {
  expect(
    Object.keys(airportTable).filter((code) => !findSupportedTimeZone(findAirport(code).timeZone))
  ).toEqual([]);
});
