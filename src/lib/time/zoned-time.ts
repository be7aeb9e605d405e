/**
 * Conversions between instants and wall-clock times. Offsets come from numeric `format` output,
 * because `formatToParts`, which the dayjs timezone plugin uses, mislabels fields on iOS.
 */
import { getOrCreate } from '@/lib/collections';

import {
  fromUtcFieldDate,
  getDatePart,
  MS_PER_DAY,
  MS_PER_MINUTE,
  toUtcFieldDate,
} from './local-time';
import { findSupportedTimeZone } from './time-zones';

const NUMERIC_FIELDS: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  hour12: false,
};

const numericFormats = new Map<string, Intl.DateTimeFormat>();
const abbreviationFormats = new Map<string, Intl.DateTimeFormat>();

function createZoneFormat(
  timeZone: string,
  options: Intl.DateTimeFormatOptions
): Intl.DateTimeFormat {
  const supportedTimeZone = findSupportedTimeZone(timeZone);
  if (supportedTimeZone === undefined) throw new RangeError(`Unsupported timeZone "${timeZone}"`);
  return new Intl.DateTimeFormat('en-US', { ...options, timeZone: supportedTimeZone });
}

function getOffsetMs(instantMs: number, timeZone: string): number {
  const format = getOrCreate(numericFormats, timeZone, () =>
    createZoneFormat(timeZone, NUMERIC_FIELDS)
  );
  const fields = (format.format(instantMs).match(/\d+/g) ?? []).map(Number);
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = fields;
  // Some engines print midnight as hour 24.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClockMs - Math.floor(instantMs / MS_PER_MINUTE) * MS_PER_MINUTE;
}

function formatOffset(offsetMs: number): string {
  const minuteCount = Math.abs(offsetMs) / MS_PER_MINUTE;
  const hours = String(Math.floor(minuteCount / 60)).padStart(2, '0');
  const minutes = String(minuteCount % 60).padStart(2, '0');
  return `${offsetMs < 0 ? '-' : '+'}${hours}:${minutes}`;
}

export function toLocalDateTime(instantMs: number, timeZone: string): string {
  return fromUtcFieldDate(new Date(instantMs + getOffsetMs(instantMs, timeZone)));
}

export function toLocalDate(instantMs: number, timeZone: string): string {
  return getDatePart(toLocalDateTime(instantMs, timeZone));
}

/** An ambiguous `localDateTime` takes its first occurrence; a nonexistent one moves forward. */
export function toInstantMs(localDateTime: string, timeZone: string): number {
  const wallClockMs = toUtcFieldDate(localDateTime).getTime();
  const earlierOffsetMs = getOffsetMs(wallClockMs - MS_PER_DAY, timeZone);
  const laterOffsetMs = getOffsetMs(wallClockMs + MS_PER_DAY, timeZone);
  const validOffsetMs = [earlierOffsetMs, laterOffsetMs].find(
    (offsetMs) => getOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs
  );
  return wallClockMs - (validOffsetMs ?? earlierOffsetMs);
}

/** `('2027-03-14T10:00', 'America/Chicago')` returns `2027-03-14T10:00:00-05:00`. */
export function toOffsetDateTime(localDateTime: string, timeZone: string): string {
  const instantMs = toInstantMs(localDateTime, timeZone);
  const offset = formatOffset(getOffsetMs(instantMs, timeZone));
  return `${toLocalDateTime(instantMs, timeZone)}:00${offset}`;
}

export function getDayStartMs(localDate: string, timeZone: string): number {
  return toInstantMs(`${localDate}T00:00`, timeZone);
}

/** Returns `PST`, or `GMT+9` for a zone without an English abbreviation. */
export function getTimeZoneAbbreviation(instantMs: number, timeZone: string): string {
  const format = getOrCreate(abbreviationFormats, timeZone, () =>
    createZoneFormat(timeZone, { hour: 'numeric', timeZoneName: 'short' })
  );
  return format.format(instantMs).replace(/^.*\s/, '');
}
