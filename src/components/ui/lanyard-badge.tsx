import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, G, Path, Rect, Svg } from 'react-native-svg';

import { usePalette } from './theme/theme';

/** The app's mark. */
export function LanyardBadge({ height }: { height: number }): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Svg width={(height * 140) / 216} height={height} viewBox="0 0 140 216">
        <Path
          d="M36 6 70 62 104 6"
          stroke={palette.primary}
          strokeWidth={10}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill="none"
        />
        <G transform="rotate(-6 70 66)">
          <Rect
            x={14}
            y={66}
            width={112}
            height={140}
            rx={18}
            fill={palette.surface}
            stroke={palette.border}
            strokeWidth={2}
          />
          <Rect x={62} y={56} width={16} height={26} rx={6} fill={palette['muted-foreground']} />
          <Circle cx={70} cy={124} r={24} fill={palette['primary-container']} />
          <Path
            d="m70 108 4.5 11.5L86 124l-11.5 4.5L70 140l-4.5-11.5L54 124l11.5-4.5z"
            fill={palette.primary}
          />
          <Rect x={37} y={163} width={66} height={8} rx={4} fill={palette.border} />
          <Rect x={49} y={178} width={42} height={8} rx={4} fill={palette.border} />
        </G>
      </Svg>
    </View>
  );
}
