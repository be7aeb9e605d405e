import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { ListRow } from '../list-row';
import { Touchable } from '../touchable';
import type { ControlledFieldProps } from './field';

type SwitchRowProps = {
  label: string;
  hint?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** A row for a `RowGroup`. The whole row is the touch target. */
export function SwitchRow({ label, hint, isOn, onChange }: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        title={label}
        subtitle={hint}
        trailing={
          <View
            className={cn('w-[50px] rounded-full p-1', isOn ? 'items-end bg-primary' : 'bg-border')}
          >
            <View
              className={cn(
                'size-[22px] rounded-full',
                isOn ? 'bg-on-primary' : 'bg-muted-foreground'
              )}
            />
          </View>
        }
      />
    </Touchable>
  );
}

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: ControlledFieldProps<Values, boolean>): ReactNode {
  const { field } = useController({ control, name });
  return <SwitchRow label={label} hint={hint} isOn={field.value} onChange={field.onChange} />;
}
