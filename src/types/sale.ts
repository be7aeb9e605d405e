import { z } from 'zod';

import { idSchema, minorUnitsSchema, timestampSchema } from './primitives';

export const MAX_QUANTITY = 999;
export const PAYMENT_METHODS = ['cash', 'card', 'other'] as const;

const saleLineSchema = z.object({
  /** Absent on a custom amount line. */
  productId: idSchema.optional(),
  name: z.string().min(1),
  qty: z.int().min(1).max(MAX_QUANTITY),
  /** The unit price charged, after bundles or a changed total. */
  unitMinor: minorUnitsSchema,
  /** The catalog unit price at the time of the sale. */
  listUnitMinor: minorUnitsSchema,
});

export const saleSchema = z
  .object({
    id: idSchema,
    eventId: idSchema,
    at: timestampSchema,
    lines: z.array(saleLineSchema).min(1),
    totalMinor: minorUnitsSchema,
    method: z.enum(PAYMENT_METHODS),
    status: z.enum(['recorded', 'voided']),
  })
  .refine(
    ({ lines, totalMinor }) =>
      totalMinor === lines.reduce((sum, line) => sum + line.qty * line.unitMinor, 0),
    'totalMinor differs from the sum of qty × unitMinor'
  );

export type Sale = z.infer<typeof saleSchema>;
export type SaleLine = z.infer<typeof saleLineSchema>;
export type PaymentMethod = Sale['method'];
