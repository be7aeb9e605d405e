import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { AddressField } from '@/components/shared/fields/address-field';
import { DateField } from '@/components/shared/fields/date-fields';
import { CURRENCY_SOURCE, TIME_ZONE_SOURCE } from '@/components/shared/fields/select-sources';
import { FieldRow, SegmentsField, SelectField, Text, TextField } from '@/components/ui';
import type { EventFormValues } from '@/lib/events/event-form';
import { t } from '@/lib/i18n';
import { addDays, countDaysBetween } from '@/lib/time/local-time';
import { getTimeZoneCity } from '@/lib/time/time-zones';
import { EVENT_ROLES } from '@/types/event';
import type { Place } from '@/types/services/places';

const ROLE_OPTIONS = EVENT_ROLES.map((role) => ({ value: role, label: t(`events.roles.${role}`) }));

function DateRangeFields(): ReactNode {
  const { control, getValues, setValue, trigger } = useFormContext<EventFormValues>();

  /** When `startDate` exceeds `endDate`, shifts `endDate` to preserve the duration. */
  function moveEndDate(startDate: string, previousStartDate: string): void {
    const endDate = getValues('endDate');
    if (startDate > endDate) {
      setValue(
        'endDate',
        addDays(startDate, Math.max(0, countDaysBetween(previousStartDate, endDate)))
      );
    }
    void trigger('endDate');
  }

  return (
    <FieldRow>
      <DateField
        control={control}
        name="startDate"
        label={t('fields.starts')}
        onValueChange={moveEndDate}
      />
      <DateField
        control={control}
        name="endDate"
        label={t('fields.ends')}
        onValueChange={() => trigger('endDate')}
      />
    </FieldRow>
  );
}

export function EventFormFields({ isCurrencyLocked }: { isCurrencyLocked?: boolean }): ReactNode {
  const { control, setValue } = useFormContext<EventFormValues>();

  function fillCity({ city }: Place): void {
    if (city) setValue('city', city, { shouldDirty: true });
  }

  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('events.form.name')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="venueName"
        label={t('events.form.venueName')}
        autoCapitalize="words"
      />
      <AddressField
        control={control}
        name="venue"
        label={t('events.form.venueAddress')}
        onPlaceSelect={fillCity}
      />
      <TextField
        control={control}
        name="city"
        label={t('events.form.city')}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <DateRangeFields />
      <FieldRow>
        <SelectField
          control={control}
          name="timeZone"
          label={t('fields.timeZone')}
          source={TIME_ZONE_SOURCE}
          formatValue={getTimeZoneCity}
        />
        <SelectField
          control={control}
          name="currency"
          label={t('fields.currency')}
          source={CURRENCY_SOURCE}
          isLocked={isCurrencyLocked}
        />
      </FieldRow>
      {isCurrencyLocked && <Text variant="caption">{t('events.form.currencyLocked')}</Text>}
      <SegmentsField
        control={control}
        name="role"
        label={t('events.form.role')}
        options={ROLE_OPTIONS}
      />
    </>
  );
}
