import CalendarIcon from 'lucide-react-native/icons/calendar';
import ClockIcon from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { useServices } from '@/api/app-provider';
import { useTimeFormat } from '@/api/use-formats';
import {
  type ControlledFieldProps,
  Field,
  FieldButton,
  FieldRow,
  LinkButton,
  useDisclosure,
} from '@/components/ui';
import { t } from '@/lib/i18n';
import { isSameYear } from '@/lib/time/format';
import { getDatePart, getTimePart } from '@/lib/time/local-time';
import { toLocalDate } from '@/lib/time/zoned-time';

import { SystemPicker } from './system-picker';

type DateFieldProps<Values extends FieldValues> = ControlledFieldProps<Values> & {
  onValueChange?: (value: string, previousValue: string) => void;
};

type DateTimeFieldProps<Values extends FieldValues> = DateFieldProps<Values> & {
  /** The local date-time at which the pickers open while the field is empty. */
  suggestedValue: string;
  isOptional?: boolean;
};

/** Adds the year outside the current one, so that a date picked in the wrong year is visible. */
function useDateText(date: string): string {
  const { clock } = useServices();
  const time = useTimeFormat();
  if (date === '') return '';
  const isCurrentYear = isSameYear(date, toLocalDate(clock.getNowMs(), clock.getTimeZone()));
  return time.formatDate(date, isCurrentYear ? 'weekdayMonthDay' : 'monthDayYear');
}

/** Holds a local date. */
export function DateField<Values extends FieldValues>({
  control,
  name,
  onValueChange,
  ...layout
}: DateFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const picker = useDisclosure();
  const dateText = useDateText(field.value);

  function changeDate(pickedValue: string): void {
    field.onChange(getDatePart(pickedValue));
    onValueChange?.(getDatePart(pickedValue), field.value);
  }

  return (
    <Field {...layout} error={fieldState.error?.message}>
      <FieldButton
        label={layout.label}
        valueText={dateText}
        icon={CalendarIcon}
        hasError={fieldState.invalid}
        onPress={picker.onOpen}
      />
      <SystemPicker
        {...picker}
        title={layout.label}
        mode="date"
        value={`${field.value}T12:00`}
        onConfirm={changeDate}
      />
    </Field>
  );
}

/** Holds a local date-time, or an empty string. */
export function DateTimeField<Values extends FieldValues>({
  control,
  name,
  onValueChange,
  suggestedValue,
  isOptional,
  ...layout
}: DateTimeFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const value: string = field.value;
  const time = useTimeFormat();
  const datePicker = useDisclosure();
  const timePicker = useDisclosure();
  const dateText = useDateText(value);
  const pickerValue = value || suggestedValue;
  const { label } = layout;

  function changeValue(nextValue: string): void {
    field.onChange(nextValue);
    onValueChange?.(nextValue, value);
  }

  function changeParts(dateSource: string, timeSource: string): void {
    changeValue(`${getDatePart(dateSource)}T${getTimePart(timeSource)}`);
  }

  const clearButton = (
    <LinkButton
      label={t('common.clear')}
      accessibilityLabel={t('fields.clearField', { label })}
      onPress={() => changeValue('')}
    />
  );

  return (
    <Field
      {...layout}
      error={fieldState.error?.message}
      action={isOptional && value !== '' && clearButton}
    >
      <FieldRow>
        <FieldButton
          label={t('fields.dateOf', { label })}
          valueText={dateText}
          placeholder={t('fields.date')}
          icon={CalendarIcon}
          hasError={fieldState.invalid}
          onPress={datePicker.onOpen}
        />
        <FieldButton
          label={t('fields.timeOf', { label })}
          valueText={value && time.formatTime(value)}
          placeholder={t('fields.time')}
          icon={ClockIcon}
          hasError={fieldState.invalid}
          onPress={timePicker.onOpen}
        />
      </FieldRow>
      <SystemPicker
        {...datePicker}
        title={label}
        mode="date"
        value={pickerValue}
        onConfirm={(pickedValue) => changeParts(pickedValue, pickerValue)}
      />
      <SystemPicker
        {...timePicker}
        title={label}
        mode="time"
        value={pickerValue}
        onConfirm={(pickedValue) => changeParts(pickerValue, pickedValue)}
      />
    </Field>
  );
}
