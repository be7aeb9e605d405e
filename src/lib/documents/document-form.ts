import { z } from 'zod';

import { createRequiredTextSchema } from '@/lib/forms/field-schemas';
import { t } from '@/lib/i18n';
import { type Document, DOCUMENT_STATUSES } from '@/types/plan';

export const documentFormSchema = z.object({
  fileUri: createRequiredTextSchema(t('documents.form.fileError')),
  mimeType: z.string(),
  title: createRequiredTextSchema(t('fields.titleError')),
  status: z.enum(DOCUMENT_STATUSES),
});

export type DocumentFormValues = z.input<typeof documentFormSchema>;

export function toDocumentFormValues({
  fileUri = '',
  mimeType = '',
  title = '',
  status = 'draft',
}: Partial<Document> = {}): DocumentFormValues {
  return { fileUri, mimeType, title, status };
}
