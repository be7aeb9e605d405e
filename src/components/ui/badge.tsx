import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';

import { Icon } from './icon';
import { Text } from './text';
import type { ColorToken } from './theme/palette';

const CONTENT_COLORS = {
  solid: 'on-primary',
  primary: 'primary',
  neutral: 'muted-foreground',
  warning: 'warning',
  error: 'error',
} satisfies Record<string, ColorToken>;

export type Tone = keyof typeof CONTENT_COLORS;

const getToneClasses = tv({
  variants: {
    tone: {
      solid: 'bg-primary',
      primary: 'bg-primary-container',
      neutral: 'bg-surface-variant',
      warning: 'bg-warning-container',
      error: 'bg-error-container',
    },
    shape: { badge: 'rounded-full px-2.5 py-1', banner: 'flex-row gap-2.5 rounded-lg px-3 py-2.5' },
  },
});

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactNode {
  return (
    <View className={getToneClasses({ tone, shape: 'badge' })}>
      <Text
        variant="badge"
        color={CONTENT_COLORS[tone]}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </View>
  );
}

type BannerProps = {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message?: string;
  children?: ReactNode;
};

/** An inline status message. `children` holds its actions. */
export function Banner({ icon, tone, title, message, children }: BannerProps): ReactNode {
  return (
    <View aria-live="polite" className={getToneClasses({ tone, shape: 'banner' })}>
      <Icon icon={icon} color={CONTENT_COLORS[tone]} size={18} />
      <View className="flex-1 gap-0.5">
        <Text variant="caption-strong" color={CONTENT_COLORS[tone]}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="caption" color="foreground">
            {message}
          </Text>
        )}
        {Boolean(children) && (
          <View className="flex-row flex-wrap gap-5 pb-1 pt-2.5">{children}</View>
        )}
      </View>
    </View>
  );
}
