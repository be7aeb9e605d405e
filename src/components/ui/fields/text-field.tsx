import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { KeyboardController } from 'react-native-keyboard-controller';

import type { MoneyFormat } from '@/lib/money/format';

import { Text } from '../text';
import { type ControlledFieldProps, Field } from './field';
import { Input, type InputProps } from './input';

type TextFieldProps<Values extends FieldValues> = ControlledFieldProps<Values> &
  Omit<InputProps, 'value' | 'ref'>;

export const NEXT_FIELD_PROPS = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
} satisfies Partial<InputProps>;

/** Return moves to the next field. Pass `returnKeyType="done"` to the last field of a form. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  className,
  onChangeText,
  ...inputProps
}: TextFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const movesFocus = !inputProps.multiline && inputProps.returnKeyType === undefined;
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} className={className}>
      <Input
        ref={ref}
        label={label}
        value={value}
        hasError={fieldState.invalid}
        className={inputProps.multiline ? 'min-h-24' : undefined}
        onBlur={onBlur}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
        {...(movesFocus && NEXT_FIELD_PROPS)}
        {...inputProps}
      />
    </Field>
  );
}

/** Holds the typed text. `createAmountSchema` converts it to minor units. */
export function MoneyField<Values extends FieldValues>({
  money,
  ...props
}: TextFieldProps<Values> & { money: MoneyFormat }): ReactNode {
  return (
    <TextField
      keyboardType="decimal-pad"
      placeholder={money.formatInput(0)}
      leading={
        <Text variant="input" color="muted-foreground">
          {money.symbol}
        </Text>
      }
      {...props}
    />
  );
}
