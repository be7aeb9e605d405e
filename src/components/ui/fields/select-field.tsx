import type { LucideIcon } from 'lucide-react-native';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import LockIcon from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { t } from '@/lib/i18n';

import { Icon } from '../icon';
import { SelectSheet, type SelectSource } from '../overlays/select-sheet';
import { useDisclosure } from '../overlays/use-disclosure';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { type ControlledFieldProps, Field, getFieldBoxClasses } from './field';

type FieldButtonProps = {
  label: string;
  /** Empty when nothing is chosen. */
  valueText: string;
  placeholder?: string;
  icon: LucideIcon;
  hasError?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
};

type SelectFieldProps<Values extends FieldValues> = ControlledFieldProps<Values> & {
  source: SelectSource;
  formatValue?: (value: string) => string;
  isLocked?: boolean;
  onValueChange?: (value: string, previousValue: string) => void;
};

/** Looks like an input and opens a picker. */
export function FieldButton({
  label,
  valueText,
  placeholder = t('common.choose'),
  icon,
  hasError,
  isDisabled,
  onPress,
}: FieldButtonProps): ReactNode {
  const isMuted = valueText === '' || isDisabled;
  return (
    <Touchable
      label={`${label}, ${valueText || t('common.notSet')}`}
      disabled={isDisabled}
      onPress={onPress}
      className={getFieldBoxClasses({ hasError, className: 'gap-1 pr-3' })}
    >
      <Text
        variant="input"
        color={isMuted ? 'muted-foreground' : 'foreground'}
        numberOfLines={2}
        className="flex-1 narrow:text-[14px]"
      >
        {valueText || placeholder}
      </Text>
      <Icon icon={icon} color="muted-foreground" size={18} />
    </Touchable>
  );
}

export function SelectField<Values extends FieldValues>({
  control,
  name,
  source,
  formatValue = String,
  isLocked,
  onValueChange,
  ...layout
}: SelectFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const sheet = useDisclosure();

  function changeValue(value: string): void {
    field.onChange(value);
    onValueChange?.(value, field.value);
  }

  return (
    <Field {...layout} error={fieldState.error?.message}>
      <FieldButton
        label={layout.label}
        valueText={formatValue(field.value)}
        icon={isLocked ? LockIcon : ChevronDownIcon}
        hasError={fieldState.invalid}
        isDisabled={isLocked}
        onPress={sheet.onOpen}
      />
      <SelectSheet {...sheet} source={source} value={field.value} onChange={changeValue} />
    </Field>
  );
}
