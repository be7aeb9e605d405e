import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import type { ColorToken } from './theme/palette';

const SIZES = ['display', 'large-title', 'headline', 'title', 'heading'] as const;

/** `$12,345.67` is the longest value that fits each size's usual container at 320 points. */
const MAX_FULL_SIZE_LENGTH = 10;

type FigureValueProps = { value: string; size?: (typeof SIZES)[number]; color?: ColorToken };
type FigureProps = FigureValueProps & { label: string; className?: string };

/** A prominent value that uses the next smaller size when it is long. */
export function FigureValue({ value, size = 'title', color }: FigureValueProps): ReactNode {
  const smallerSize = SIZES[SIZES.indexOf(size) + 1] ?? size;
  return (
    <Text
      variant={value.length > MAX_FULL_SIZE_LENGTH ? smallerSize : size}
      color={color}
      maxFontSizeMultiplier={1.3}
    >
      {value}
    </Text>
  );
}

export function Figure({ label, className, ...valueProps }: FigureProps): ReactNode {
  return (
    <View accessible aria-label={`${label}, ${valueProps.value}`} className={className}>
      <Text variant="caption" numberOfLines={1}>
        {label}
      </Text>
      <FigureValue {...valueProps} />
    </View>
  );
}
