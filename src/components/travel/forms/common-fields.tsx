import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { useEventData } from '@/api/events/current-event';
import { DateTimeField } from '@/components/shared/fields/date-fields';
import { TIME_ZONE_SOURCE } from '@/components/shared/fields/select-sources';
import { SelectField, TextField } from '@/components/ui';
import { t } from '@/lib/i18n';
import { getTimeZoneCity } from '@/lib/time/time-zones';
import type { SegmentFormValues } from '@/lib/travel/segment-form';

type TimingFieldProps = {
  label: string;
  onValueChange?: (value: string, previousValue: string) => void;
};

export function StartField({ label }: { label: string }): ReactNode {
  const { control } = useFormContext<SegmentFormValues>();
  const { startDate } = useEventData().event;
  return (
    <DateTimeField
      control={control}
      name="start"
      label={label}
      suggestedValue={`${startDate}T12:00`}
    />
  );
}

export function EndField(props: TimingFieldProps): ReactNode {
  const { control } = useFormContext<SegmentFormValues>();
  const { startDate } = useEventData().event;
  const start = useWatch({ control, name: 'start' });
  return (
    <DateTimeField
      isOptional
      control={control}
      name="end"
      {...props}
      suggestedValue={start || `${startDate}T12:00`}
    />
  );
}

export function ZoneField(
  props: TimingFieldProps & { name: 'startTimeZone' | 'endTimeZone' }
): ReactNode {
  const { control } = useFormContext<SegmentFormValues>();
  return (
    <SelectField
      control={control}
      {...props}
      source={TIME_ZONE_SOURCE}
      formatValue={getTimeZoneCity}
    />
  );
}

export function ConfirmationField(): ReactNode {
  const { control } = useFormContext<SegmentFormValues>();
  return (
    <TextField
      control={control}
      name="confirmation"
      label={t('travel.form.confirmation')}
      autoCapitalize="characters"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}
