import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useApp } from '@/api/app-provider';
import { useEventData } from '@/api/events/current-event';
import { deleteDocument, saveDocument } from '@/api/plan/document-actions';
import { useRecordId } from '@/api/use-record-id';
import { RecordRoute } from '@/components/shared/routing';
import { FormScreen, navigateBack, SegmentsField, TextField } from '@/components/ui';
import { documentFormSchema, toDocumentFormValues } from '@/lib/documents/document-form';
import { t } from '@/lib/i18n';
import { toTimestamp } from '@/lib/time/timestamp';
import type { Document } from '@/types/plan';

import { STATUS_OPTIONS } from './document-display';
import { DocumentFileField } from './document-file-field';

export function DocumentFormScreen({ document }: { document?: Document }): ReactNode {
  const app = useApp();
  const id = useRecordId(document);
  const eventId = useEventData().event.id;
  const form = useForm({
    resolver: zodResolver(documentFormSchema),
    defaultValues: toDocumentFormValues(document),
  });

  return (
    <FormScreen
      title={document ? t('documents.form.editTitle') : t('documents.form.newTitle')}
      form={form}
      saveLabel={t('documents.form.save')}
      onSave={(fields) =>
        saveDocument(app, {
          id,
          eventId,
          addedAt: toTimestamp(app.services.clock.getNowMs()),
          ...document,
          ...fields,
        })
      }
      deletion={
        document && {
          label: t('documents.form.delete'),
          title: t('common.deleteNamed', { name: document.title }),
          message: t('documents.form.deleteMessage'),
          onDelete: () => deleteDocument(app, document),
        }
      }
      onFinish={(outcome) =>
        outcome === 'deleted' ? router.dismissTo(`/events/${eventId}/documents`) : navigateBack()
      }
    >
      <DocumentFileField />
      <TextField
        control={form.control}
        name="title"
        label={t('fields.title')}
        returnKeyType="done"
      />
      <SegmentsField
        control={form.control}
        name="status"
        label={t('documents.form.status')}
        options={STATUS_OPTIONS}
      />
    </FormScreen>
  );
}

export function EditDocumentScreen(): ReactNode {
  return (
    <RecordRoute records={useEventData().documents}>
      {(document) => <DocumentFormScreen document={document} />}
    </RecordRoute>
  );
}
