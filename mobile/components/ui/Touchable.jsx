import { Pressable } from 'react-native';
import {
  createAnimatedComponent,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

const AnimatedPressable = createAnimatedComponent(Pressable);
const PRESS_SPRING = { damping: 22, stiffness: 420, mass: 0.6 };

/** The base of every control. Reanimated skips the spring when Reduce Motion is on. */
export default function Touchable({ role = 'button', pressedScale = 0.96, style, ...props }) {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <AnimatedPressable
      role={role}
      onPressIn={() => scale.set(withSpring(pressedScale, PRESS_SPRING))}
      onPressOut={() => scale.set(withSpring(1, PRESS_SPRING))}
      style={[style, animatedStyle]}
      {...props}
    />
  );
}
