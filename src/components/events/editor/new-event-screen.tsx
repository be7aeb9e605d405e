import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useApp, useAppState } from '@/api/app-provider';
import { createEvent } from '@/api/events/actions';
import { useTimeFormat } from '@/api/use-formats';
import { useToday } from '@/api/use-now';
import { useRecordId } from '@/api/use-record-id';
import { FormScreen } from '@/components/ui';
import { createEventFormSchema, createNewEventValues } from '@/lib/events/event-form';
import { t } from '@/lib/i18n';

import { EventFormFields } from './event-form-fields';

export function NewEventScreen(): ReactNode {
  const app = useApp();
  const eventId = useRecordId();
  const currency = useAppState((state) => state.settings.defaultCurrency);
  const timeZone = app.services.clock.getTimeZone();
  const form = useForm({
    resolver: zodResolver(createEventFormSchema(useTimeFormat())),
    defaultValues: createNewEventValues(useToday(timeZone), { timeZone, currency }),
  });

  return (
    <FormScreen
      title={t('events.form.newTitle')}
      form={form}
      saveLabel={t('events.form.save')}
      onSave={(fields) => createEvent(app, eventId, fields)}
      onFinish={() => router.replace(`/events/${eventId}/plan`)}
    >
      <EventFormFields />
    </FormScreen>
  );
}
