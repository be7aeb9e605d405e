import CheckIcon from 'lucide-react-native/icons/check';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { joinLabel } from '@/lib/text';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type RowContentProps = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** An amount or count at the end of the row. */
  value?: string;
  isStruckThrough?: boolean;
};

type ListRowProps = RowContentProps & {
  onPress?: () => void;
  /** The text equivalent of `trailing`, appended to the accessibility label. */
  trailingLabel?: string;
  /** A separate control after the pressable area. */
  action?: ReactNode;
};

type CheckRowProps = RowContentProps & {
  isChecked: boolean;
  role?: 'checkbox' | 'radio';
  onPress: () => void;
};

function RowContent({
  title,
  subtitle,
  leading,
  trailing,
  value,
  isStruckThrough,
}: RowContentProps): ReactNode {
  return (
    <View className="min-h-[52px] flex-row items-center gap-3 py-3">
      {leading}
      <View className="flex-1">
        <Text
          variant="body-strong"
          color={isStruckThrough ? 'muted-foreground' : 'foreground'}
          numberOfLines={2}
          className={cn(isStruckThrough && 'line-through')}
        >
          {title}
        </Text>
        {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
      </View>
      {trailing}
      {value !== undefined && (
        <Text variant="body-strong" isTabular>
          {value}
        </Text>
      )}
    </View>
  );
}

export function ListRow({ onPress, trailingLabel, action, ...content }: ListRowProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        {onPress ? (
          <Touchable
            label={joinLabel([content.title, content.subtitle, trailingLabel, content.value])}
            onPress={() => onPress()}
          >
            <RowContent {...content} />
          </Touchable>
        ) : (
          <RowContent {...content} />
        )}
      </View>
      {action}
    </View>
  );
}

/** The trailing part of a row that opens another screen, with the row's current value. */
export function Chevron({ value }: { value?: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5">
      {value !== undefined && <Text color="muted-foreground">{value}</Text>}
      <Icon icon={ChevronRightIcon} color="muted-foreground" size={18} />
    </View>
  );
}

export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  return (
    <View
      className={cn(
        'size-[26px] items-center justify-center rounded-full border-2',
        isChecked ? 'border-primary bg-primary' : 'border-muted-foreground'
      )}
    >
      {isChecked && <Icon icon={CheckIcon} color="on-primary" size={16} />}
    </View>
  );
}

export function CheckRow({
  isChecked,
  role = 'checkbox',
  onPress,
  ...content
}: CheckRowProps): ReactNode {
  return (
    <Touchable
      role={role}
      label={joinLabel([content.title, content.subtitle])}
      aria-checked={isChecked}
      onPress={() => onPress()}
    >
      <RowContent leading={<CheckMark isChecked={isChecked} />} {...content} />
    </Touchable>
  );
}
