import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from './theme/palette';
import { usePalette, useTint } from './theme/theme';

export type IconStyle = { icon: LucideIcon; color?: ColorToken };

export function Icon({
  icon: Glyph,
  color = 'foreground',
  size = 20,
}: IconStyle & { size?: number }): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Glyph color={palette[color]} size={size} />
    </View>
  );
}

export function IconTile({ icon, color = 'primary' }: IconStyle): ReactNode {
  const backgroundColor = useTint(color);
  return (
    <View className="size-10 items-center justify-center rounded-lg" style={{ backgroundColor }}>
      <Icon icon={icon} color={color} />
    </View>
  );
}
