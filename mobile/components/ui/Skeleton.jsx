import { useEffect } from 'react';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';

const PULSE_DURATION_MS = 800;

/** One pulsing block of a loading state. `radius` names a radius token. */
export default function Skeleton({ width = '100%', height = 14, radius = 'input', style }) {
  const { colors, radii } = useTheme();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radii[radius], backgroundColor: colors.border },
        style,
        animatedStyle,
      ]}
    />
  );
}
