import { z } from 'zod';

import {
  allowBlank,
  createRequiredTextSchema,
  optionalTextSchema,
} from '@/lib/forms/field-schemas';
import { t } from '@/lib/i18n';
import {
  addMinutes,
  countMinutesBetween,
  getDatePart,
  getWallClock,
  MINUTES_PER_DAY,
} from '@/lib/time/local-time';
import { toLocalDateTime, toOffsetDateTime } from '@/lib/time/zoned-time';
import type { Event } from '@/types/event';
import type { ScheduleItem } from '@/types/plan';

export type ScheduleFormValues = {
  title: string;
  start: string;
  end: string;
  location: string;
  isInCalendar: boolean;
};
export type ScheduleFormOutput = Pick<ScheduleItem, 'title' | 'start' | 'end' | 'location'> & {
  isInCalendar: boolean;
};

export const DEFAULT_DURATION_MINUTES = 60;
const MAX_OVERNIGHT_MINUTES = 8 * 60;

export function createScheduleFormSchema(
  timeZone: string
): z.ZodType<ScheduleFormOutput, ScheduleFormValues> {
  const dateTimeSchema = z
    .string()
    .transform((localDateTime) => toOffsetDateTime(localDateTime, timeZone));
  return z
    .object({
      title: createRequiredTextSchema(t('fields.titleError')),
      start: dateTimeSchema,
      end: allowBlank(dateTimeSchema),
      location: optionalTextSchema,
      isInCalendar: z.boolean(),
    })
    .refine(({ start, end }) => end === undefined || countMinutesBetween(start, end) >= 0, {
      path: ['end'],
      error: t('schedule.form.endError'),
    });
}

/** The next full hour while the event is live, and otherwise 10:00 on its first day. */
function suggestStart({ timeZone, startDate, endDate }: Event, nowMs: number): string {
  const now = toLocalDateTime(nowMs, timeZone);
  const today = getDatePart(now);
  if (today < startDate || today > endDate) return `${startDate}T10:00`;
  return addMinutes(now.replace(/\d\d$/, '00'), 60);
}

export function toScheduleFormValues(
  item: ScheduleItem | undefined,
  event: Event,
  nowMs: number
): ScheduleFormValues {
  if (!item) {
    const start = suggestStart(event, nowMs);
    return {
      title: '',
      start,
      end: addMinutes(start, DEFAULT_DURATION_MINUTES),
      location: '',
      isInCalendar: false,
    };
  }
  const { title, start, end = '', location = '', exported } = item;
  return {
    title,
    start: getWallClock(start),
    end: getWallClock(end),
    location,
    isInCalendar: exported,
  };
}

/** Keeps the duration when the start moves. */
export function shiftEnd(end: string, previousStart: string, start: string): string {
  return end && addMinutes(end, countMinutesBetween(previousStart, start));
}

/** Reads 22:00 to 01:00 on one date as ending the next day. Any other early end stays an error. */
export function resolveOvernightEnd(start: string, end: string): string {
  if (getDatePart(end) !== getDatePart(start) || end >= start) return end;
  const nextDayEnd = addMinutes(end, MINUTES_PER_DAY);
  return countMinutesBetween(start, nextDayEnd) <= MAX_OVERNIGHT_MINUTES ? nextDayEnd : end;
}
