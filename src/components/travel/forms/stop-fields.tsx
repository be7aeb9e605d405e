import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { AddressField } from '@/components/shared/fields/address-field';
import { ControlledChips, SectionHeader, TextField } from '@/components/ui';
import { t } from '@/lib/i18n';
import type { SegmentFormValues } from '@/lib/travel/segment-form';

import { ConfirmationField, EndField, StartField, ZoneField } from './common-fields';

const MODE_OPTIONS = (['train', 'taxi', 'rideshare', 'shuttle', 'bus'] as const).map((mode) => {
  const label = t(`travel.modes.${mode}`);
  return { value: label, label };
});

export function HotelFields(): ReactNode {
  const { control } = useFormContext<SegmentFormValues>();
  return (
    <>
      <TextField
        control={control}
        name="carrier"
        label={t('travel.form.hotelName')}
        autoCapitalize="words"
      />
      <AddressField control={control} name="destination" label={t('travel.form.address')} />
      <StartField label={t('travel.hotel.start')} />
      <EndField label={t('travel.hotel.end')} />
      <ZoneField name="startTimeZone" label={t('fields.timeZone')} />
      <ConfirmationField />
    </>
  );
}

export function CarFields(): ReactNode {
  const { control, getValues, setValue } = useFormContext<SegmentFormValues>();

  function syncDropOffZone(pickupZone: string, previousPickupZone: string): void {
    if (getValues('endTimeZone') === previousPickupZone) setValue('endTimeZone', pickupZone);
  }

  return (
    <>
      <TextField
        control={control}
        name="carrier"
        label={t('travel.form.company')}
        autoCapitalize="words"
      />
      <SectionHeader title={t('travel.car.start')} />
      <AddressField control={control} name="origin" label={t('travel.form.pickupPlace')} />
      <StartField label={t('travel.form.pickupTime')} />
      <ZoneField
        name="startTimeZone"
        label={t('travel.form.pickupZone')}
        onValueChange={syncDropOffZone}
      />
      <SectionHeader title={t('travel.car.end')} />
      <AddressField
        control={control}
        name="destination"
        label={t('travel.form.dropOffPlace')}
        placeholder={t('travel.form.sameAsPickup')}
      />
      <EndField label={t('travel.form.dropOffTime')} />
      <ZoneField name="endTimeZone" label={t('travel.form.dropOffZone')} />
      <SectionHeader title={t('travel.form.booking')} />
      <ConfirmationField />
    </>
  );
}

export function GroundFields(): ReactNode {
  const { control } = useFormContext<SegmentFormValues>();
  return (
    <>
      <TextField control={control} name="carrier" label={t('travel.form.mode')} />
      <ControlledChips control={control} name="carrier" options={MODE_OPTIONS} />
      <AddressField control={control} name="origin" label={t('travel.form.from')} />
      <AddressField control={control} name="destination" label={t('travel.form.to')} />
      <StartField label={t('travel.departs')} />
      <ZoneField name="startTimeZone" label={t('fields.timeZone')} />
      <TextField control={control} name="notes" label={t('fields.notes')} multiline />
    </>
  );
}
