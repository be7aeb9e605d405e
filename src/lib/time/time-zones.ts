import timeZoneTable from '@vvo/tzdb/raw-time-zones.json';

import { getOrCreate } from '@/lib/collections';

type TimeZoneInfo = {
  name: string;
  /** `Pacific Time` */
  alternativeName: string;
  countryName: string;
  mainCities: string[];
  /** Every IANA name with the same rules, `name` included. */
  group: string[];
};

export const TIME_ZONES: readonly TimeZoneInfo[] = timeZoneTable;

const supportedNames = new Map<string, string | undefined>();

function findTimeZoneInfo(timeZone: string): TimeZoneInfo | undefined {
  return (
    TIME_ZONES.find(({ name }) => name === timeZone) ??
    TIME_ZONES.find(({ group }) => group.includes(timeZone))
  );
}

function isAcceptedByIntl(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** Returns `timeZone` or the first alias that `Intl` accepts. iOS rejects `Asia/Kolkata`, for one. */
export function findSupportedTimeZone(timeZone: string): string | undefined {
  return getOrCreate(supportedNames, timeZone, () =>
    [timeZone, ...(findTimeZoneInfo(timeZone)?.group ?? [])].find(isAcceptedByIntl)
  );
}

/** `America/Los_Angeles` becomes `Los Angeles`. */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}
