import { z } from 'zod';

import {
  idSchema,
  latitudeSchema,
  longitudeSchema,
  offsetDateTimeSchema,
  timeZoneSchema,
} from './primitives';

export const SEGMENT_TYPES = ['flight', 'hotel', 'car', 'ground'] as const;

const iataCodeSchema = z.string().regex(/^[A-Z]{3}$/);

export const travelSegmentSchema = z
  .object({
    id: idSchema,
    eventId: idSchema,
    type: z.enum(SEGMENT_TYPES),
    tripGroupId: idSchema.optional(),
    startAt: offsetDateTimeSchema,
    startTimeZone: timeZoneSchema,
    endAt: offsetDateTimeSchema.optional(),
    endTimeZone: timeZoneSchema.optional(),
    /** Car pickup or ground transport origin. */
    fromText: z.string().optional(),
    fromLat: latitudeSchema.optional(),
    fromLng: longitudeSchema.optional(),
    /** Hotel address, car drop-off or ground transport destination. */
    toText: z.string().optional(),
    toLat: latitudeSchema.optional(),
    toLng: longitudeSchema.optional(),
    /** Airline, hotel name, rental company or ground transport mode, as display text. */
    carrier: z.string().optional(),
    number: z.string().optional(),
    originIata: iataCodeSchema.optional(),
    destIata: iataCodeSchema.optional(),
    originTerminal: z.string().optional(),
    destTerminal: z.string().optional(),
    confirmation: z.string().optional(),
    seat: z.string().optional(),
    notes: z.string().optional(),
  })
  .refine(
    ({ startAt, endAt }) => endAt === undefined || Date.parse(endAt) >= Date.parse(startAt),
    'endAt precedes startAt'
  );

export type TravelSegment = z.infer<typeof travelSegmentSchema>;
