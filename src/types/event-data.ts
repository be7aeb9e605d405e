import { z } from 'zod';

import { bundleSchema, productSchema } from './catalog';
import { contactSchema } from './contact';
import { eventSchema } from './event';
import { expenseSchema } from './expense';
import {
  checklistItemSchema,
  checklistSchema,
  documentSchema,
  noteSchema,
  scheduleItemSchema,
} from './plan';
import { travelSegmentSchema } from './travel';

export const SCHEMA_VERSION = 1;

/** An event and every child record except sales. */
export const eventDataSchema = z.object({
  event: eventSchema,
  scheduleItems: z.array(scheduleItemSchema),
  contacts: z.array(contactSchema),
  documents: z.array(documentSchema),
  notes: z.array(noteSchema),
  checklists: z.array(checklistSchema),
  checklistItems: z.array(checklistItemSchema),
  travelSegments: z.array(travelSegmentSchema),
  products: z.array(productSchema),
  bundles: z.array(bundleSchema),
  expenses: z.array(expenseSchema),
});

export type EventData = z.infer<typeof eventDataSchema>;

/** An event directory that failed validation. Its files are never modified. */
export type UnreadableEvent = {
  eventId: string;
  name?: string;
  reason: 'damaged' | 'newer_version';
};
