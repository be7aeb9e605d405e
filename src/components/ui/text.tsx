import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { tv, type VariantProps } from 'tailwind-variants';

import type { ColorToken } from './theme/palette';
import { usePalette } from './theme/theme';

const getTextClasses = tv({
  variants: {
    variant: {
      display: 'font-heading text-4xl narrow:text-3xl',
      'large-title': 'font-heading text-3xl narrow:text-2xl',
      headline: 'font-heading text-2xl narrow:text-xl',
      title: 'font-heading text-xl narrow:text-lg',
      heading: 'font-heading text-lg',
      body: 'font-body text-base',
      'body-strong': 'font-strong text-base',
      input: 'font-body text-md',
      button: 'font-strong text-md',
      caption: 'font-body text-sm',
      'caption-strong': 'font-strong text-sm',
      footnote: 'font-body text-xs',
      badge: 'font-strong text-xs',
    },
  },
});

export type TextVariant = NonNullable<VariantProps<typeof getTextClasses>['variant']>;

type TextProps = Omit<NativeTextProps, 'style'> & {
  variant?: TextVariant;
  /** Defaults to muted for `caption` and `footnote`, and to the foreground otherwise. */
  color?: ColorToken;
  /** Uses fixed-width digits, for amounts in a column. */
  isTabular?: boolean;
};

const MAX_FONT_SCALE = 2;

export function Text({
  variant = 'body',
  color,
  isTabular,
  className,
  ...props
}: TextProps): ReactNode {
  const palette = usePalette();
  const defaultColor =
    variant === 'caption' || variant === 'footnote' ? 'muted-foreground' : 'foreground';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={getTextClasses({ variant, className })}
      style={{
        color: palette[color ?? defaultColor],
        fontVariant: isTabular ? ['tabular-nums'] : undefined,
      }}
      {...props}
    />
  );
}
