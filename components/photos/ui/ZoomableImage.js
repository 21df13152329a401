import { useImperativeHandle } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 6;
const TOGGLED_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

function clampOffset(offset, length, scale) {
  'worklet';
  const limit = (length * (scale - 1)) / 2;
  return clamp(offset, -limit, limit);
}

/** Zooms by pinch, double tap or `ref.toggleZoom()`. A swipe on the unzoomed image calls `onSwipe(1 | -1)`. */
export function ZoomableImage({ ref, uri, label, onSwipe }) {
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const toggleZoom = () => {
    'worklet';
    scale.set(withTiming(scale.get() > 1 ? 1 : TOGGLED_SCALE));
  };
  useImperativeHandle(ref, () => ({ toggleZoom }));

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) =>
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)),
  );
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, size.get().width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, size.get().height, scale.get()));
    })
    .onEnd(({ translationX }, isSuccessful) => {
      const isSwipe = isSuccessful && scale.get() === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE;
      if (isSwipe) scheduleOnRN(onSwipe, -Math.sign(translationX));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MIN_SWIPE_DISTANCE / 2)
    .onStart(toggleZoom);

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), size.get().width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), size.get().height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  const handleLayout = ({ nativeEvent: { layout } }) => size.set({ width: layout.width, height: layout.height });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} onLayout={handleLayout} style={styles.viewport}>
        <Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>
          <Image
            role="img"
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            resizeMethod="scale"
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
