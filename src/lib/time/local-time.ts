/**
 * Calendar arithmetic on values without a zone: a local date is `2027-03-14`, and a local
 * date-time is `2027-03-14T10:00`. dayjs stays in UTC mode so that the device zone has no effect.
 */
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;
export const MINUTES_PER_DAY = 1440;

/** Accepts a local date, a local date-time or an offset date-time. */
export function getDatePart(dateTime: string): string {
  return dateTime.slice(0, 10);
}

/** Returns `HH:mm` from a local or offset date-time. */
export function getTimePart(dateTime: string): string {
  return dateTime.slice(11, 16);
}

/** Drops seconds and offset: `2027-03-14T10:00:00-05:00` becomes `2027-03-14T10:00`. */
export function getWallClock(dateTime: string): string {
  return dateTime.slice(0, 16);
}

/** Returns the Date whose UTC fields equal the wall-clock fields of a date or date-time. */
export function toUtcFieldDate(dateTime: string): Date {
  return dayjs.utc(getWallClock(dateTime)).toDate();
}

/** The inverse of `toUtcFieldDate`. Returns a local date-time. */
export function fromUtcFieldDate(date: Date): string {
  return getWallClock(date.toISOString());
}

export function addDays(localDate: string, dayCount: number): string {
  return dayjs.utc(localDate).add(dayCount, 'day').format('YYYY-MM-DD');
}

export function addMinutes(localDateTime: string, minuteCount: number): string {
  return fromUtcFieldDate(dayjs.utc(localDateTime).add(minuteCount, 'minute').toDate());
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day');
}

/** Both arguments are local date-times (wall-clock difference) or both have offsets (elapsed time). */
export function countMinutesBetween(start: string, end: string): number {
  return dayjs.utc(end).diff(dayjs.utc(start), 'minute');
}

/** Both bounds are inclusive. */
export function listDates(startDate: string, endDate: string): string[] {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}
