import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CircularProgressBase } from 'react-native-circular-progress-indicator';

import { usePalette } from './theme/theme';

/** `fraction` is between 0 and 1. */
type ProgressProps = { fraction: number; label: string };
type ProgressRingProps = ProgressProps & { size: number; children?: ReactNode };

function toPercent(fraction: number): number {
  return Math.min(100, Math.max(0, Math.round(fraction * 100)));
}

export function ProgressBar({ fraction, label }: ProgressProps): ReactNode {
  const percent = toPercent(fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-border"
    >
      <View className="h-full rounded-full bg-primary" style={{ width: `${percent}%` }} />
    </View>
  );
}

export function ProgressRing({ fraction, label, size, children }: ProgressRingProps): ReactNode {
  const palette = usePalette();
  const percent = toPercent(fraction);
  const strokeWidth = Math.round(size / 8);
  return (
    <View accessible role="progressbar" aria-label={label} aria-valuetext={`${percent}%`}>
      <CircularProgressBase
        value={percent}
        initialValue={percent}
        radius={size / 2}
        activeStrokeWidth={strokeWidth}
        inActiveStrokeWidth={strokeWidth}
        activeStrokeColor={percent === 0 ? palette.border : palette.primary}
        inActiveStrokeColor={palette.border}
      />
      {/* The library positions its own children with a style that React Native no longer has. */}
      <View className="items-center justify-center" style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </View>
  );
}
