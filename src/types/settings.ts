import { z } from 'zod';

import { currencySchema, timestampSchema } from './primitives';

export const APPEARANCES = ['dark', 'light', 'system'] as const;

export const settingsSchema = z.object({
  defaultCurrency: currencySchema,
  appearance: z.enum(APPEARANCES),
  lastBackupAt: timestampSchema.optional(),
  backupReminderDismissedAt: timestampSchema.optional(),
  /** The device calendar that receives exported entries. */
  calendarId: z.string().optional(),
});

export type Settings = z.infer<typeof settingsSchema>;
