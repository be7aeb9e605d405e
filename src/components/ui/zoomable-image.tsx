import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

type ZoomableImageProps = { uri: string; label: string; onError: () => void };

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Fills its parent. Pinch or double-tap to zoom, and drag to pan. */
export function ZoomableImage({ uri, label, onError }: ZoomableImageProps): ReactNode {
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  const clampOffset = (x: number, y: number): { x: number; y: number } => {
    'worklet';
    const maxX = (size.get().width * (scale.get() - 1)) / 2;
    const maxY = (size.get().height * (scale.get() - 1)) / 2;
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      offset.set(clampOffset(offset.get().x + changeX, offset.get().y + changeY));
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => {
        scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
      })
  );

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get().x, offset.get().y);
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        className="flex-1 overflow-hidden"
        onLayout={({ nativeEvent: { layout } }) =>
          size.set({ width: layout.width, height: layout.height })
        }
      >
        <Animated.View style={[{ flex: 1 }, animatedStyle]}>
          <Image
            accessible
            accessibilityLabel={label}
            source={{ uri }}
            contentFit="contain"
            allowDownscaling={false}
            onError={onError}
            style={{ flex: 1 }}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
