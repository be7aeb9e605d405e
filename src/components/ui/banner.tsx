import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { Icon } from './icon';
import { Text } from './text';
import { type Tone, TONE_STYLES } from './tone';

type BannerProps = {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message?: string;
  children?: ReactNode;
};

/** An inline status message. `children` holds its actions. */
export function Banner({ icon, tone, title, message, children }: BannerProps): ReactNode {
  const { className, color } = TONE_STYLES[tone];
  return (
    <View aria-live="polite" className={cn('flex-row gap-2.5 rounded-lg px-3 py-2.5', className)}>
      <Icon icon={icon} color={color} size={18} />
      <View className="flex-1 gap-0.5">
        <Text variant="caption-strong" color={color}>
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
