import { z } from 'zod';

import {
  attachmentPathSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from './primitives';

export const contactSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  kind: z.enum(['organizer', 'handler', 'met', 'other']),
  name: z.string().min(1),
  role: z.string().optional(),
  organization: z.string().optional(),
  phone: z.string().optional(),
  email: z.string().optional(),
  notes: z.string().optional(),
  photoUris: z.array(attachmentPathSchema),
  lat: latitudeSchema.optional(),
  lng: longitudeSchema.optional(),
  metAt: timestampSchema.optional(),
});

export type Contact = z.infer<typeof contactSchema>;
