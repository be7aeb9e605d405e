import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useApp } from '@/api/app-provider';
import { deleteEntries, listExportedRecords, updateEventEntries } from '@/api/calendar/actions';
import { deleteEvent, updateEvent } from '@/api/events/actions';
import { useEventData } from '@/api/events/current-event';
import { updateCart } from '@/api/sales/pad';
import { useLedger } from '@/api/sales/use-ledger';
import { useTimeFormat } from '@/api/use-formats';
import { reportCalendarFailure } from '@/components/shared/calendar/report-calendar-failure';
import { FormScreen, navigateBack, useConfirmation } from '@/components/ui';
import { hasAmounts } from '@/lib/events/event-changes';
import {
  createEventFormSchema,
  type EventFields,
  toEventFormValues,
} from '@/lib/events/event-form';
import { t } from '@/lib/i18n';
import { EMPTY_CART } from '@/lib/pricing/cart';

import { EventFormFields } from './event-form-fields';

export function EditEventScreen(): ReactNode {
  const app = useApp();
  const data = useEventData();
  const { event, expenses } = data;
  const { sales } = useLedger();
  const requestConfirmation = useConfirmation();
  const form = useForm({
    resolver: zodResolver(createEventFormSchema(useTimeFormat())),
    defaultValues: toEventFormValues(event),
  });

  async function confirmCurrencyChange({ currency }: EventFields): Promise<boolean> {
    if (currency === event.currency || !hasAmounts(data)) return true;
    return requestConfirmation({
      title: t('events.currencyChange.title', { currency }),
      message: t('events.currencyChange.message', { currency, previousCurrency: event.currency }),
      confirmLabel: t('events.currencyChange.confirm'),
    });
  }

  function saveChanges(fields: EventFields): void {
    updateEvent(app, event.id, fields);
    // The cart's custom amounts are in minor units of the previous currency.
    if (fields.currency !== event.currency) updateCart(app, event.id, () => EMPTY_CART);
    reportCalendarFailure(updateEventEntries(app, event.id));
  }

  function deleteEventAndEntries(): void {
    deleteEvent(app, event.id);
    reportCalendarFailure(deleteEntries(app, listExportedRecords(data)));
  }

  return (
    <FormScreen
      title={t('events.form.editTitle')}
      form={form}
      saveLabel={t('events.form.save')}
      confirmSave={confirmCurrencyChange}
      onSave={saveChanges}
      deletion={{
        label: t('events.form.delete'),
        title: t('common.deleteNamed', { name: event.name }),
        message: t('events.form.deleteMessage'),
        onDelete: deleteEventAndEntries,
      }}
      onFinish={(outcome) => (outcome === 'deleted' ? router.dismissTo('/') : navigateBack())}
    >
      <EventFormFields isCurrencyLocked={sales.length > 0 || expenses.length > 0} />
    </FormScreen>
  );
}
