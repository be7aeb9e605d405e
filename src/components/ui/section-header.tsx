import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

type SectionHeaderProps = { title: string; badge?: ReactNode; trailing?: ReactNode };

export function SectionHeader({ title, badge, trailing }: SectionHeaderProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 pt-1">
      <View className="shrink flex-row items-center gap-2">
        <Text variant="heading" role="heading" className="shrink">
          {title}
        </Text>
        {badge}
      </View>
      {trailing}
    </View>
  );
}
