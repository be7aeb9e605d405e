import { z } from 'zod';

import {
  currencySchema,
  idSchema,
  latitudeSchema,
  localDateSchema,
  longitudeSchema,
  minorUnitsSchema,
  timestampSchema,
  timeZoneSchema,
} from './primitives';

export const EVENT_ROLES = ['guest', 'performer', 'exhibitor'] as const;

/** Thousandths of a percent: 8875 is 8.875%. */
const milliPercentSchema = z.int().min(0).max(100_000);

const termsSchema = z
  .object({
    appearanceFeeMinor: minorUnitsSchema,
    guaranteeMinor: minorUnitsSchema,
    perDiemMinor: minorUnitsSchema,
    perDiemDayCount: z.int().nonnegative(),
    commissionMilliPercent: milliPercentSchema,
    receivedMinor: minorUnitsSchema,
    salesTaxMilliPercent: milliPercentSchema,
    cardFeeMilliPercent: milliPercentSchema,
    cardFixedFeeMinor: minorUnitsSchema,
    openingCashMinor: minorUnitsSchema,
  })
  .partial();

export const eventSchema = z
  .object({
    id: idSchema,
    name: z.string().min(1),
    venueName: z.string(),
    venueAddress: z.string(),
    venueLat: latitudeSchema.optional(),
    venueLng: longitudeSchema.optional(),
    city: z.string(),
    startDate: localDateSchema,
    endDate: localDateSchema,
    timeZone: timeZoneSchema,
    role: z.enum(EVENT_ROLES),
    currency: currencySchema,
    calendarEventId: z.string().optional(),
    terms: termsSchema.optional(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .refine((event) => event.endDate >= event.startDate, 'endDate precedes startDate');

export type Event = z.infer<typeof eventSchema>;
export type Terms = z.infer<typeof termsSchema>;
