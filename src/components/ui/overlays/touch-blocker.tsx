import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 420;

/** Covers the screen after an overlay closes, so that a double tap cannot hit a control below it. */
export function TouchBlocker(): ReactNode {
  return <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill} />;
}
