import { z } from 'zod';

import { attachmentPathSchema, idSchema, minorUnitsSchema } from './primitives';
import { MAX_QUANTITY } from './sale';

export const productSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  name: z.string().min(1),
  priceMinor: minorUnitsSchema,
  /** Units brought to the event. Remaining stock is derived from recorded sales. */
  stock: z.int().nonnegative().optional(),
  active: z.boolean(),
  category: z.string().optional(),
  photoUri: attachmentPathSchema.optional(),
});

/** Any `qty` units from `category` for `priceMinor`. */
export const bundleSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  category: z.string().min(1),
  qty: z.int().min(2).max(MAX_QUANTITY),
  priceMinor: minorUnitsSchema,
});

export type Product = z.infer<typeof productSchema>;
export type Bundle = z.infer<typeof bundleSchema>;
