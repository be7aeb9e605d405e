import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { cn, tv } from 'tailwind-variants';

import { Icon } from './icon';
import { Text } from './text';
import type { ColorToken } from './theme/palette';
import { usePalette } from './theme/theme';
import { Touchable } from './touchable';

const CONTENT_COLORS = {
  primary: 'on-primary',
  secondary: 'foreground',
  surface: 'foreground',
  destructive: 'error',
  dashed: 'muted-foreground',
  text: 'primary',
} satisfies Record<string, ColorToken>;

const getButtonClasses = tv({
  base: 'flex-row items-center justify-center gap-2',
  variants: {
    variant: {
      primary: 'bg-primary',
      secondary: 'bg-surface-variant',
      surface: 'bg-surface',
      destructive: 'bg-error-container',
      dashed: 'border border-dashed border-muted-foreground/40',
      text: '',
    },
    size: {
      regular: 'min-h-[52px] rounded-xl px-3 py-2',
      compact: 'min-h-11 rounded-xl px-3.5 py-1',
      icon: 'size-11 rounded-full',
    },
    isDisabled: { true: 'opacity-40' },
  },
});

type BaseProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  isDisabled?: boolean;
};

type ButtonProps = BaseProps & {
  icon?: LucideIcon;
  size?: 'regular' | 'compact';
  isLoading?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  className?: string;
};

export function Button(props: ButtonProps): ReactNode {
  const { label, icon, variant = 'primary', size = 'regular', isDisabled, isLoading } = props;
  const palette = usePalette();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => props.onPress()}
      className={getButtonClasses({ variant, size, isDisabled, className: props.className })}
    >
      {isLoading && <ActivityIndicator color={palette[color]} />}
      {icon && !isLoading && <Icon icon={icon} color={color} size={18} />}
      <Text
        variant={size === 'regular' ? 'button' : 'body-strong'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  icon,
  variant = 'surface',
  isDisabled,
  onPress,
}: BaseProps & { icon: LucideIcon }): ReactNode {
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={getButtonClasses({ variant, size: 'icon', isDisabled })}
    >
      <Icon icon={icon} color={CONTENT_COLORS[variant]} />
    </Touchable>
  );
}

type LinkButtonProps = Pick<
  ButtonProps,
  'label' | 'onPress' | 'icon' | 'accessibilityLabel' | 'className'
> & { color?: ColorToken };

/** Occupies one line of text; the negative margin keeps its touch target at 44 points. */
export function LinkButton({
  label,
  icon,
  color = 'primary',
  ...props
}: LinkButtonProps): ReactNode {
  return (
    <Touchable
      label={props.accessibilityLabel ?? label}
      onPress={() => props.onPress()}
      hitSlop={{ left: 8, right: 8 }}
      className={cn('-my-3 min-h-11 flex-row items-center gap-1.5', props.className)}
    >
      {icon && <Icon icon={icon} color={color} size={16} />}
      <Text variant="caption-strong" color={color} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
