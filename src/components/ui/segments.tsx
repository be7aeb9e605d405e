import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { Text } from './text';
import { Touchable } from './touchable';

export type Option<Value extends string> = { value: Value; label: string };

type SegmentsProps<Value extends string> = {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` switches the content below; `radio` sets a value. */
  role?: 'tab' | 'radio';
};

export function Segments<Value extends string>({
  options,
  value,
  onChange,
  role = 'radio',
}: SegmentsProps<Value>): ReactNode {
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      className="flex-row rounded-full bg-surface px-1"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={role}
            label={option.label}
            aria-selected={role === 'tab' ? isSelected : undefined}
            aria-checked={role === 'radio' ? isSelected : undefined}
            onPress={() => onChange(option.value)}
            className={cn('py-1', role === 'tab' ? 'shrink grow' : 'flex-1')}
          >
            <View
              className={cn(
                'min-h-9 items-center justify-center rounded-full px-1',
                isSelected ? 'bg-primary-container' : 'bg-surface'
              )}
            >
              <Text
                variant="caption-strong"
                color={isSelected ? 'primary' : 'muted-foreground'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
