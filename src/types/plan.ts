import { z } from 'zod';

import {
  attachmentPathSchema,
  idSchema,
  offsetDateTimeSchema,
  timestampSchema,
} from './primitives';

export const DOCUMENT_STATUSES = ['draft', 'sent', 'signed'] as const;

export const scheduleItemSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  title: z.string().min(1),
  start: offsetDateTimeSchema,
  end: offsetDateTimeSchema.optional(),
  location: z.string().optional(),
  calendarEventId: z.string().optional(),
  exported: z.boolean(),
});

export const documentSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  title: z.string().min(1),
  fileUri: attachmentPathSchema,
  mimeType: z.string().min(1),
  status: z.enum(DOCUMENT_STATUSES),
  addedAt: timestampSchema,
});

export const noteSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  body: z.string(),
  updatedAt: timestampSchema,
});

export const checklistSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  title: z.string().min(1),
});

export const checklistItemSchema = z.object({
  id: idSchema,
  checklistId: idSchema,
  text: z.string().min(1),
  done: z.boolean(),
  order: z.int(),
});

export type ScheduleItem = z.infer<typeof scheduleItemSchema>;
export type Document = z.infer<typeof documentSchema>;
export type Note = z.infer<typeof noteSchema>;
export type Checklist = z.infer<typeof checklistSchema>;
export type ChecklistItem = z.infer<typeof checklistItemSchema>;
