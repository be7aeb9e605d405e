import { Children, type ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { cn, tv } from 'tailwind-variants';

import { Text } from '../text';

type FieldLayoutProps = { label: string; hint?: string; className?: string };

/** Binds a field to the form value `name`, which must have the type `Value`. */
export type ControlledFieldProps<Values extends FieldValues, Value = string> = FieldLayoutProps & {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPathByValue<Values, Value>;
};

type FieldProps = FieldLayoutProps & { error?: string; action?: ReactNode; children: ReactNode };

export const getFieldBoxClasses = tv({
  base: 'min-h-[52px] flex-row items-center gap-2 rounded-xl border border-border bg-surface px-3.5',
  variants: {
    isFocused: { true: 'border-primary' },
    hasError: { true: 'border-error' },
  },
});

export function FieldError({
  message,
  className,
}: {
  message: string | undefined;
  className?: string;
}): ReactNode {
  if (message === undefined) return null;
  return (
    <Text variant="caption" color="error" role="alert" className={className}>
      {message}
    </Text>
  );
}

/** A label above a control, with the error or hint below it. */
export function Field({ label, hint, error, action, className, children }: FieldProps): ReactNode {
  return (
    <View className={cn('gap-1.5', className)}>
      <View className="flex-row justify-between gap-3">
        <Text variant="caption" className="shrink">
          {label}
        </Text>
        {action}
      </View>
      {children}
      <FieldError message={error} />
      {error === undefined && hint !== undefined && <Text variant="caption">{hint}</Text>}
    </View>
  );
}

/** Lays out fields in equal columns. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="flex-row gap-3">
      {Children.map(children, (child) => (
        <View className="flex-1">{child}</View>
      ))}
    </View>
  );
}
