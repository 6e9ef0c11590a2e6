import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useDevice } from '../../device/DeviceContext';
import type { ContentViewProps } from '../../device/views';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/** Pinch or double-tap to zoom, and drag to move. */
export function ZoomableImage({
  uri,
  style,
  accessibilityLabel,
  onError,
}: ContentViewProps): ReactElement {
  const { Image } = useDevice().views;
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  // The image's displacement, as a fraction (-1 to 1) of the part that overflows the view.
  const panX = useSharedValue(0);
  const panY = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(event =>
    scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE)),
  );
  const drag = Gesture.Pan().onChange(({ changeX, changeY }) => {
    const overflow = (scale.get() - 1) / 2;
    if (overflow > 0) {
      const { width, height } = size.get();
      panX.set(clamp(panX.get() + changeX / (width * overflow), -1, 1));
      panY.set(clamp(panY.get() + changeY / (height * overflow), -1, 1));
    }
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const isZoomed = scale.get() > 1;
      if (!isZoomed) {
        panX.set(1 - (2 * x) / size.get().width);
        panY.set(1 - (2 * y) / size.get().height);
      }
      scale.set(withTiming(isZoomed ? 1 : DOUBLE_TAP_SCALE));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const overflow = (scale.get() - 1) / 2;
    return {
      transform: [
        { translateX: panX.get() * size.get().width * overflow },
        { translateY: panY.get() * size.get().height * overflow },
        { scale: scale.get() },
      ],
    };
  }, [panX, panY, scale, size]);

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View
        style={[styles.frame, style]}
        onLayout={({ nativeEvent: { layout } }) =>
          size.set({ width: layout.width, height: layout.height })
        }
      >
        <Animated.View style={[styles.fill, zoomStyle]}>
          <Image
            uri={uri}
            fit="contain"
            style={styles.fill}
            accessibilityLabel={accessibilityLabel}
            onError={onError}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  fill: { flex: 1 },
});
