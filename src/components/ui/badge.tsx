import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { Text } from './text';
import { type Tone, TONE_STYLES } from './tone';

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactNode {
  const { className, color } = TONE_STYLES[tone];
  return (
    <View className={cn('rounded-full px-2.5 py-1', className)}>
      <Text variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}
