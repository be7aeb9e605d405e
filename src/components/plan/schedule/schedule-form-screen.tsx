import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useFormContext, useWatch } from 'react-hook-form';

import { useApp } from '@/api/app-provider';
import { deleteEntries, exportRecords, unexportRecord } from '@/api/calendar/actions';
import { useCalendarAccess } from '@/api/calendar/use-calendar-access';
import { useEventData } from '@/api/events/current-event';
import { deleteScheduleItem, saveScheduleItem } from '@/api/plan/schedule-actions';
import { useNowMs } from '@/api/use-now';
import { useRecordId } from '@/api/use-record-id';
import { CalendarTarget } from '@/components/shared/calendar/calendar-target';
import { reportCalendarFailure } from '@/components/shared/calendar/report-calendar-failure';
import { DateTimeField } from '@/components/shared/fields/date-fields';
import { RecordRoute } from '@/components/shared/routing';
import { FormScreen, RowGroup, SwitchRow, TextField } from '@/components/ui';
import { describeEventZone } from '@/lib/events/zone-label';
import { t } from '@/lib/i18n';
import {
  createScheduleFormSchema,
  DEFAULT_DURATION_MINUTES,
  resolveOvernightEnd,
  type ScheduleFormOutput,
  type ScheduleFormValues,
  shiftEnd,
  toScheduleFormValues,
} from '@/lib/schedule/schedule-form';
import { addMinutes } from '@/lib/time/local-time';
import type { ScheduleItem } from '@/types/plan';

function ScheduleFields(): ReactNode {
  const calendarAccess = useCalendarAccess();
  const { event } = useEventData();
  const { control, getValues, setValue } = useFormContext<ScheduleFormValues>();
  const [start, isInCalendar] = useWatch({ control, name: ['start', 'isInCalendar'] });

  function setEnd(end: string): void {
    setValue('end', end, { shouldValidate: true });
  }

  function toggleCalendar(isOn: boolean): void {
    setValue('isInCalendar', isOn, { shouldDirty: true });
    if (isOn) void calendarAccess.requestAccess();
  }

  return (
    <>
      <TextField
        control={control}
        name="title"
        label={t('fields.title')}
        placeholder={t('schedule.form.titlePlaceholder')}
      />
      <TextField
        control={control}
        name="location"
        label={t('schedule.form.location')}
        placeholder={t('schedule.form.locationPlaceholder')}
        returnKeyType="done"
      />
      <DateTimeField
        control={control}
        name="start"
        label={t('fields.starts')}
        suggestedValue={start}
        onValueChange={(nextStart, previousStart) =>
          setEnd(shiftEnd(getValues('end'), previousStart, nextStart))
        }
      />
      <DateTimeField
        isOptional
        control={control}
        name="end"
        label={t('fields.ends')}
        hint={t('schedule.zoneHint', { zone: describeEventZone(event) })}
        suggestedValue={addMinutes(start, DEFAULT_DURATION_MINUTES)}
        onValueChange={(end) => setEnd(resolveOvernightEnd(start, end))}
      />
      <RowGroup>
        <SwitchRow
          label={t('schedule.form.calendar')}
          hint={t('schedule.form.calendarHint')}
          isOn={isInCalendar}
          onChange={toggleCalendar}
        />
      </RowGroup>
      {isInCalendar && <CalendarTarget access={calendarAccess} />}
    </>
  );
}

export function ScheduleFormScreen({ item }: { item?: ScheduleItem }): ReactNode {
  const app = useApp();
  const id = useRecordId(item);
  const { event } = useEventData();
  const form = useForm({
    resolver: zodResolver(createScheduleFormSchema(event.timeZone)),
    defaultValues: toScheduleFormValues(item, event, useNowMs()),
  });

  function saveItem({ isInCalendar, ...fields }: ScheduleFormOutput): void {
    const savedItem = { id, eventId: event.id, exported: false, ...item, ...fields };
    saveScheduleItem(app, savedItem);
    if (isInCalendar) reportCalendarFailure(exportRecords(app, [savedItem]));
    else if (savedItem.exported) reportCalendarFailure(unexportRecord(app, savedItem));
  }

  function deleteItem(deletedItem: ScheduleItem): void {
    deleteScheduleItem(app, deletedItem);
    reportCalendarFailure(deleteEntries(app, [deletedItem]));
  }

  return (
    <FormScreen
      title={item ? t('schedule.form.editTitle') : t('schedule.form.newTitle')}
      form={form}
      saveLabel={t('schedule.form.save')}
      onSave={saveItem}
      deletion={
        item && {
          label: t('schedule.form.delete'),
          title: t('common.deleteNamed', { name: item.title }),
          message: item.exported
            ? t('schedule.form.deleteExportedMessage')
            : t('schedule.form.deleteMessage'),
          onDelete: () => deleteItem(item),
        }
      }
    >
      <ScheduleFields />
    </FormScreen>
  );
}

export function EditScheduleItemScreen(): ReactNode {
  return (
    <RecordRoute records={useEventData().scheduleItems}>
      {(item) => <ScheduleFormScreen item={item} />}
    </RecordRoute>
  );
}
