import { Image } from 'expo-image';
import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;

function clampOffset(offset, size, scale) {
  'worklet';
  const maxOffset = (size * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Zooms by pinch or double tap, or when the parent sets `isZoomed`, and pans while zoomed. */
export default function ZoomablePhoto({ url, label, isZoomed, onZoomChange }) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    if (isZoomed !== scale.get() > 1) {
      scale.set(withTiming(isZoomed ? DOUBLE_TAP_SCALE : 1));
    }
  }, [isZoomed, scale]);

  const pinch = usePinchGesture({
    onUpdate: (event) => {
      'worklet';
      scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(onZoomChange, scale.get() > 1);
    },
  });
  const pan = usePanGesture({
    enabled: isZoomed,
    onUpdate: (event) => {
      'worklet';
      offsetX.set(clampOffset(offsetX.get() + event.changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + event.changeY, height, scale.get()));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: () => {
      'worklet';
      scheduleOnRN(onZoomChange, !isZoomed);
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[styles.frame, animatedStyle]}>
          <Image
            accessible
            accessibilityLabel={label}
            source={url}
            contentFit="contain"
            cachePolicy="memory-disk"
            style={styles.frame}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
