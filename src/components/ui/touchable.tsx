import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { cn } from 'tailwind-variants';

type TouchableProps = PressableProps & { label: string };

/** The base of every control: it requires an accessibility label and shows a pressed state. */
export function Touchable({
  label,
  disabled = false,
  className,
  ...props
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      // Always a boolean: Android leaves a view disabled when the prop becomes undefined.
      disabled={disabled}
      className={cn('active:opacity-60', className)}
      {...props}
    />
  );
}
