import { z } from 'zod';

import {
  createRequiredTextSchema,
  optionalTextSchema,
  supportedTimeZoneSchema,
} from '@/lib/forms/field-schemas';
import { t } from '@/lib/i18n';
import { addressSchema, toAddress } from '@/lib/places/address';
import { countMinutesBetween, getWallClock } from '@/lib/time/local-time';
import { toOffsetDateTime } from '@/lib/time/zoned-time';
import type { TravelSegment } from '@/types/travel';

import { findAirport } from './airports';

export type SegmentType = TravelSegment['type'];
type SegmentFields = Omit<TravelSegment, 'id' | 'eventId' | 'type' | 'tripGroupId'>;

const iataCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, t('travel.form.iataError'));

/** Every field of the four forms. A form leaves the fields of the other types blank. */
const commonSchema = z.object({
  carrier: optionalTextSchema,
  number: optionalTextSchema,
  origin: addressSchema,
  destination: addressSchema,
  originIata: optionalTextSchema,
  destIata: optionalTextSchema,
  originTerminal: optionalTextSchema,
  destTerminal: optionalTextSchema,
  start: createRequiredTextSchema(t('travel.form.startError')),
  startTimeZone: supportedTimeZoneSchema,
  end: optionalTextSchema,
  endTimeZone: supportedTimeZoneSchema,
  confirmation: optionalTextSchema,
  seat: optionalTextSchema,
  notes: optionalTextSchema,
});

export type SegmentFormValues = z.input<typeof commonSchema>;
type ParsedValues = z.output<typeof commonSchema>;

const SCHEMAS_BY_TYPE: Record<SegmentType, z.ZodType<ParsedValues, SegmentFormValues>> = {
  flight: commonSchema.extend({ originIata: iataCodeSchema, destIata: iataCodeSchema }),
  hotel: commonSchema
    .extend({ carrier: createRequiredTextSchema(t('fields.nameError')) })
    .transform((values) => ({ ...values, endTimeZone: values.startTimeZone })),
  car: commonSchema,
  ground: commonSchema,
};

function toSegmentFields({
  origin,
  destination,
  start,
  end,
  ...fields
}: ParsedValues): SegmentFields {
  const from = findAirport(fields.originIata ?? '') ?? origin;
  const to = findAirport(fields.destIata ?? '') ?? destination;
  return {
    ...fields,
    startAt: toOffsetDateTime(start, fields.startTimeZone),
    endAt: end && toOffsetDateTime(end, fields.endTimeZone),
    fromText: origin.address || undefined,
    fromLat: from.lat,
    fromLng: from.lng,
    toText: destination.address || undefined,
    toLat: to.lat,
    toLng: to.lng,
  };
}

/** The end is compared as an instant, so a flight may land at an earlier wall-clock time. */
export function createSegmentFormSchema(
  type: SegmentType
): z.ZodType<SegmentFields, SegmentFormValues> {
  return SCHEMAS_BY_TYPE[type].transform((values, context) => {
    const fields = toSegmentFields(values);
    if (fields.endAt && countMinutesBetween(fields.startAt, fields.endAt) < 0) {
      context.addIssue({ code: 'custom', path: ['end'], message: t('travel.form.endError') });
    }
    return fields;
  });
}

export function toSegmentFormValues(
  segment: Partial<TravelSegment>,
  eventTimeZone: string
): SegmentFormValues {
  return {
    carrier: segment.carrier ?? '',
    number: segment.number ?? '',
    origin: toAddress(segment.fromText, segment.fromLat, segment.fromLng),
    destination: toAddress(segment.toText, segment.toLat, segment.toLng),
    originIata: segment.originIata ?? '',
    destIata: segment.destIata ?? '',
    originTerminal: segment.originTerminal ?? '',
    destTerminal: segment.destTerminal ?? '',
    start: getWallClock(segment.startAt ?? ''),
    startTimeZone: segment.startTimeZone ?? eventTimeZone,
    end: getWallClock(segment.endAt ?? ''),
    endTimeZone: segment.endTimeZone ?? eventTimeZone,
    confirmation: segment.confirmation ?? '',
    seat: segment.seat ?? '',
    notes: segment.notes ?? '',
  };
}
