import { z } from 'zod';

import { eventDataSchema } from './event-data';
import { currencySchema, timestampSchema } from './primitives';
import { saleSchema } from './sale';

const backupEventSchema = eventDataSchema.extend({ sales: z.array(saleSchema) });

/** The contents of `data.json`. */
export const backupDataSchema = z.object({
  defaultCurrency: currencySchema,
  events: z.array(backupEventSchema),
});

const fileInfoSchema = z.object({ byteCount: z.int().nonnegative(), md5: z.string() });

export const manifestSchema = z.object({
  schemaVersion: z.int().positive(),
  exportedAt: timestampSchema,
  /** The number of records in each collection. */
  counts: z.record(z.string(), z.int().nonnegative()),
  /** Every other entry of the archive, by entry name. */
  files: z.record(z.string(), fileInfoSchema),
  /** Entry names of attachments that a record references but that were missing on disk. */
  missingAttachments: z.array(z.string()),
});

export type BackupEvent = z.infer<typeof backupEventSchema>;
export type BackupData = z.infer<typeof backupDataSchema>;
export type Manifest = z.infer<typeof manifestSchema>;
