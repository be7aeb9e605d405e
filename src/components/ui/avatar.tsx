import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cn } from 'tailwind-variants';

import { getInitials } from '@/lib/text';

import { Text, type TextVariant } from './text';
import { getNameColor } from './theme/palette';
import { useTint } from './theme/theme';

type AvatarProps = {
  name: string;
  photoUri?: string;
  textVariant?: TextVariant;
  className?: string;
};

/** The photo covers the initials, which therefore show when the file is missing. */
export function Avatar({
  name,
  photoUri,
  textVariant = 'body-strong',
  className,
}: AvatarProps): ReactNode {
  const color = getNameColor(name);
  const backgroundColor = useTint(color);
  return (
    <View
      aria-hidden
      className={cn('size-10 items-center justify-center overflow-hidden rounded-full', className)}
      style={{ backgroundColor }}
    >
      <Text variant={textVariant} color={color} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
      {photoUri !== undefined && (
        <Image source={{ uri: photoUri }} recyclingKey={photoUri} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
