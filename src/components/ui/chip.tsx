import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type ChipProps = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: LucideIcon;
  role?: 'radio' | 'checkbox';
};

export function Chip({ label, isSelected, onPress, icon, role = 'radio' }: ChipProps): ReactNode {
  const color = isSelected ? 'primary' : 'muted-foreground';
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      hitSlop={2}
      className={cn(
        'min-h-10 max-w-64 flex-row items-center gap-1.5 rounded-full px-3.5',
        isSelected ? 'bg-primary-container' : 'bg-surface'
      )}
    >
      {icon && <Icon icon={icon} color={color} size={16} />}
      <Text variant="caption-strong" color={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}

export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
