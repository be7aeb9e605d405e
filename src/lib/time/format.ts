import { getOrCreate } from '@/lib/collections';
import { t } from '@/lib/i18n';
import type { DeviceLocale } from '@/types/services/system';

import { countDaysBetween, getDatePart, toUtcFieldDate } from './local-time';

const DATE_STYLES = {
  /** 5 */
  day: { day: 'numeric' },
  /** Mar */
  month: { month: 'short' },
  /** Fri */
  weekday: { weekday: 'short' },
  /** Friday */
  longWeekday: { weekday: 'long' },
  /** Mar 5 */
  monthDay: { month: 'short', day: 'numeric' },
  /** Mar 5, 2027 */
  monthDayYear: { month: 'short', day: 'numeric', year: 'numeric' },
  /** Fri, Mar 5 */
  weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Friday, Mar 5 */
  longWeekdayMonthDay: { weekday: 'long', month: 'short', day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;
type DateRange = { startDate: string; endDate: string };
type TimeLocale = Pick<DeviceLocale, 'languageTag' | 'uses24HourClock'>;

/**
 * Prints the wall-clock fields of a local date, a local date-time or an offset date-time.
 * Convert a UTC timestamp with `toLocalDateTime` first.
 */
export type TimeFormat = {
  formatDate: (date: string, style: DateStyle) => string;
  formatTime: (dateTime: string) => string;
  /** `Mar 5 – 7`. The year is omitted only when the range lies in the year of `today`. */
  formatDateRange: (range: DateRange, today?: string) => string;
};

const timeFormats = new Map<string, TimeFormat>();

export function isSameYear(leftDate: string, rightDate: string): boolean {
  return leftDate.slice(0, 4) === rightDate.slice(0, 4);
}

function isSameMonth(leftDate: string, rightDate: string): boolean {
  return leftDate.slice(0, 7) === rightDate.slice(0, 7);
}

function createTimeFormat({ languageTag, uses24HourClock }: TimeLocale): TimeFormat {
  const dateFormats = new Map<DateStyle, Intl.DateTimeFormat>();
  const clockFormat = new Intl.DateTimeFormat(languageTag, {
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
    timeZone: 'UTC',
  });

  function formatDate(date: string, style: DateStyle): string {
    const dateFormat = getOrCreate(
      dateFormats,
      style,
      () => new Intl.DateTimeFormat(languageTag, { ...DATE_STYLES[style], timeZone: 'UTC' })
    );
    return dateFormat.format(toUtcFieldDate(date));
  }

  /** Omits the repeated month on the side where the locale puts it. */
  function abbreviateRange({ startDate, endDate }: DateRange): [string, string] {
    const start = formatDate(startDate, 'monthDay');
    const end = formatDate(endDate, 'monthDay');
    if (!isSameMonth(startDate, endDate)) return [start, end];
    const isDayFirst = start.startsWith(formatDate(startDate, 'day'));
    return isDayFirst ? [start.replace(/\s.*/, ''), end] : [start, formatDate(endDate, 'day')];
  }

  function formatDateRange(range: DateRange, today?: string): string {
    const { startDate, endDate } = range;
    const shortEnd = formatDate(endDate, 'monthDay');
    const fullEnd = formatDate(endDate, 'monthDayYear');
    const omitsYear =
      today !== undefined && isSameYear(startDate, today) && isSameYear(endDate, today);
    if (startDate === endDate) return omitsYear ? shortEnd : fullEnd;

    const shortRange = abbreviateRange(range).join(' – ');
    if (omitsYear) return shortRange;
    // Substituting into the full date keeps the locale's position and punctuation of the year.
    if (isSameYear(startDate, endDate) && fullEnd.includes(shortEnd))
      return fullEnd.replace(shortEnd, shortRange);
    return `${formatDate(startDate, 'monthDayYear')} – ${fullEnd}`;
  }

  return {
    formatDate,
    formatDateRange,
    formatTime: (dateTime) => clockFormat.format(toUtcFieldDate(dateTime)),
  };
}

/** Returns the same object for the same locale, so it is safe as a memo dependency. */
export function getTimeFormat(locale: TimeLocale): TimeFormat {
  const cacheKey = `${locale.languageTag} ${locale.uses24HourClock}`;
  return getOrCreate(timeFormats, cacheKey, () => createTimeFormat(locale));
}

/** `55 min`, `2 h`, `13 h 6 min` */
export function formatDuration(minuteCount: number): string {
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  if (hours === 0) return t('common.duration.minutes', { minutes });
  if (minutes === 0) return t('common.duration.hours', { hours });
  return t('common.duration.hoursMinutes', { hours, minutes });
}

/** Appends `+1` or `−1` when `end` falls on another local date than `start`. */
export function formatEndTime(start: string, end: string, time: TimeFormat): string {
  const dayCount = countDaysBetween(getDatePart(start), getDatePart(end));
  if (dayCount === 0) return time.formatTime(end);
  return `${time.formatTime(end)} ${dayCount > 0 ? '+' : '−'}${Math.abs(dayCount)}`;
}
