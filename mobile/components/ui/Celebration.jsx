import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';
import { useStyles } from '../../hooks/useStyles';
import Illustration from './Illustration';

const CONFETTI_COUNT = 14;
const BURST_SPRING = { damping: 11, stiffness: 110, mass: 1 };

/** An illustration that springs in with a ring of confetti. With Reduce Motion it appears at rest. */
export default function Celebration({ illustration = 'party', size = 132 }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: progress.get() }, { rotate: `${(progress.get() - 1) * 40}deg` }],
  }));
  const confettiColors = [colors.primary, colors.accent, colors.danger];

  useEffect(() => {
    progress.set(withSpring(1, BURST_SPRING));
  }, [progress]);

  const getConfettiStyle = (index) => ({
    backgroundColor: confettiColors[index % confettiColors.length],
    width: size * 0.035,
    height: size * (index % 2 ? 0.035 : 0.09),
    transform: [
      { rotate: `${(index * 360) / CONFETTI_COUNT}deg` },
      { translateY: size * (index % 2 ? 0.4 : 0.45) },
    ],
  });

  return (
    <Animated.View aria-hidden style={[styles.frame, { width: size, height: size }, animatedStyle]}>
      {Array.from({ length: CONFETTI_COUNT }, (_, index) => (
        <View key={index} style={[styles.confetti, getConfettiStyle(index)]} />
      ))}
      <Illustration name={illustration} size={size * 0.55} />
    </Animated.View>
  );
}

const createStyles = ({ radii }) => ({
  frame: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  confetti: { position: 'absolute', borderRadius: radii.round },
});
