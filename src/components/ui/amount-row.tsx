import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import type { ColorToken } from './theme/palette';

type AmountRowProps = { label: string; amount: string; isTotal?: boolean; color?: ColorToken };

/** One line of a calculation. */
export function AmountRow({ label, amount, isTotal, color }: AmountRowProps): ReactNode {
  return (
    <View accessible aria-label={`${label}, ${amount}`} className="flex-row items-center gap-3">
      <Text
        variant={isTotal ? 'body-strong' : 'body'}
        color={isTotal ? 'foreground' : 'muted-foreground'}
        className="flex-1"
      >
        {label}
      </Text>
      <Text variant={isTotal ? 'title' : 'body-strong'} color={color} isTabular={!isTotal}>
        {amount}
      </Text>
    </View>
  );
}
