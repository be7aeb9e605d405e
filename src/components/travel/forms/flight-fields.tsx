import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { FieldRow, SectionHeader, Text, TextField } from '@/components/ui';
import { t } from '@/lib/i18n';
import { getTimePart } from '@/lib/time/local-time';
import { findAirport } from '@/lib/travel/airports';
import type { SegmentFormValues } from '@/lib/travel/segment-form';
import { resolveOvernightArrival } from '@/lib/travel/suggestions';

import { ConfirmationField, EndField, StartField, ZoneField } from './common-fields';

const FIELD_NAMES = {
  departure: { iata: 'originIata', terminal: 'originTerminal', zone: 'startTimeZone' },
  arrival: { iata: 'destIata', terminal: 'destTerminal', zone: 'endTimeZone' },
} as const;

const CODE_INPUT_PROPS = { autoCapitalize: 'characters', autoCorrect: false } as const;

function isCompleteCode(text: string): boolean {
  return /^[a-z]{3}$/i.test(text);
}

function AirportFields({ end }: { end: keyof typeof FIELD_NAMES }): ReactNode {
  const { control, setValue } = useFormContext<SegmentFormValues>();
  const names = FIELD_NAMES[end];
  const iataCode = useWatch({ control, name: names.iata });
  const airport = findAirport(iataCode);

  /** An unknown airport clears the zone, so that the user must choose it before saving. */
  function applyAirportZone(text: string): void {
    if (isCompleteCode(text))
      setValue(names.zone, findAirport(text)?.timeZone ?? '', { shouldValidate: true });
  }

  return (
    <>
      <SectionHeader title={t(`travel.form.${end}.title`)} />
      <FieldRow>
        <TextField
          control={control}
          name={names.iata}
          label={t(`travel.form.${end}.airport`)}
          placeholder={t('travel.form.iataPlaceholder')}
          maxLength={3}
          onChangeText={applyAirportZone}
          {...CODE_INPUT_PROPS}
        />
        <TextField
          control={control}
          name={names.terminal}
          label={t(`travel.form.${end}.terminal`)}
          autoCorrect={false}
        />
      </FieldRow>
      {isCompleteCode(iataCode) && (
        <Text variant="caption-strong" color={airport ? 'primary' : 'warning'} className="-mt-1.5">
          {airport?.name ?? t('travel.form.unknownAirport', { code: iataCode.toUpperCase() })}
        </Text>
      )}
    </>
  );
}

export function FlightFields(): ReactNode {
  const { control, getValues, setValue } = useFormContext<SegmentFormValues>();

  /** Applies only when the time changed, so that picking a date has no side effect. */
  function adjustArrivalDate(end: string, previousEnd: string): void {
    if (getTimePart(end) === getTimePart(previousEnd || getValues('start'))) return;
    setValue('end', resolveOvernightArrival(getValues()), { shouldValidate: true });
  }

  return (
    <>
      <FieldRow>
        <TextField
          control={control}
          name="carrier"
          label={t('travel.form.airline')}
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="number"
          label={t('travel.form.flightNumber')}
          {...CODE_INPUT_PROPS}
        />
      </FieldRow>
      <AirportFields end="departure" />
      <StartField label={t('travel.departs')} />
      <ZoneField name="startTimeZone" label={t('travel.form.departure.zone')} />
      <AirportFields end="arrival" />
      <EndField label={t('travel.arrives')} onValueChange={adjustArrivalDate} />
      <ZoneField name="endTimeZone" label={t('travel.form.arrival.zone')} />
      <Text variant="caption">{t('travel.form.localTimesHint')}</Text>
      <SectionHeader title={t('travel.form.booking')} />
      <FieldRow>
        <TextField
          control={control}
          name="seat"
          label={t('travel.form.seat')}
          {...CODE_INPUT_PROPS}
        />
        <ConfirmationField />
      </FieldRow>
    </>
  );
}
