import { z } from 'zod';

import { createRequiredTextSchema, supportedTimeZoneSchema } from '@/lib/forms/field-schemas';
import { t } from '@/lib/i18n';
import { addressSchema, toAddress } from '@/lib/places/address';
import type { TimeFormat } from '@/lib/time/format';
import { addDays, countDaysBetween } from '@/lib/time/local-time';
import { type Event, EVENT_ROLES } from '@/types/event';

export type EventFields = Omit<Event, 'id' | 'createdAt' | 'updatedAt'>;

const MAX_DAY_COUNT = 366;

const eventFieldsSchema = z.object({
  name: createRequiredTextSchema(t('events.form.nameError')),
  venueName: z.string().trim(),
  venue: addressSchema,
  city: z.string().trim(),
  startDate: z.string(),
  endDate: z.string(),
  timeZone: supportedTimeZoneSchema,
  currency: z.string(),
  role: z.enum(EVENT_ROLES),
});

export type EventFormValues = z.input<typeof eventFieldsSchema>;

export function createEventFormSchema(time: TimeFormat): z.ZodType<EventFields, EventFormValues> {
  return eventFieldsSchema
    .superRefine(({ startDate, endDate }, context) => {
      if (endDate >= startDate) return;
      const message = t('events.form.endDateError', {
        date: time.formatDate(startDate, 'monthDay'),
      });
      context.addIssue({ code: 'custom', path: ['endDate'], message });
    })
    .refine(({ startDate, endDate }) => countDaysBetween(startDate, endDate) < MAX_DAY_COUNT, {
      path: ['endDate'],
      error: t('events.form.durationError'),
    })
    .transform(({ venue, ...fields }) => ({
      ...fields,
      venueAddress: venue.address,
      venueLat: venue.lat,
      venueLng: venue.lng,
    }));
}

export function createNewEventValues(
  today: string,
  defaults: Pick<Event, 'timeZone' | 'currency'>
): EventFormValues {
  const tomorrow = addDays(today, 1);
  return {
    name: '',
    venueName: '',
    venue: toAddress(),
    city: '',
    startDate: tomorrow,
    endDate: tomorrow,
    role: 'exhibitor',
    ...defaults,
  };
}

export function toEventFormValues(event: Event): EventFormValues {
  const { name, venueName, city, startDate, endDate, timeZone, currency, role } = event;
  const venue = toAddress(event.venueAddress, event.venueLat, event.venueLng);
  return { name, venueName, venue, city, startDate, endDate, timeZone, currency, role };
}
