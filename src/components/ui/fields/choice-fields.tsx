import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { Chip, ChipGroup } from '../chip';
import { type Option, Segments } from '../segments';
import { type ControlledFieldProps, Field } from './field';

type ChoiceFieldProps<Values extends FieldValues> = ControlledFieldProps<Values> & {
  options: readonly (Option<string> & { icon?: LucideIcon })[];
};

export function SegmentsField<Values extends FieldValues>({
  control,
  name,
  options,
  ...layout
}: ChoiceFieldProps<Values>): ReactNode {
  const { field } = useController({ control, name });
  return (
    <Field {...layout}>
      <Segments options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

/** Chips without a label. Below a `TextField` of the same `name`, they act as suggestions. */
export function ControlledChips<Values extends FieldValues>({
  control,
  name,
  options,
}: Omit<ChoiceFieldProps<Values>, 'label'>): ReactNode {
  const { field } = useController({ control, name });
  return (
    <ChipGroup>
      {options.map(({ value, label, icon }) => (
        <Chip
          key={value}
          label={label}
          icon={icon}
          isSelected={value === field.value}
          onPress={() => field.onChange(value)}
        />
      ))}
    </ChipGroup>
  );
}
