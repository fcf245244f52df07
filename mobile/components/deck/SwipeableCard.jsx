import { useNavigation } from '@react-navigation/native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  withSpring,
} from 'react-native-reanimated';
import { useCardSwipe } from '../../hooks/deck/useCardSwipe';
import { useMe } from '../../hooks/useMe';
import { useStyles } from '../../hooks/useStyles';
import DeckCard from './DeckCard';
import SwipeStamp from './SwipeStamp';

const TILT_AT_THRESHOLD_DEGREES = 5;
// Further from the center than this, lifting the finger ends a drag and is not a tap.
const MAX_TAP_OFFSET = 10;
const NEXT_CARD_OFFSET_Y = 9;
const NEXT_CARD_SCALE_LOSS = 0.08;
const DEPTH_SPRING = { damping: 20, stiffness: 300, mass: 1 };

/** `position` is 'top', 'next', or for the card that was swiped last, 'like' or 'pass'. */
export default function SwipeableCard({ card, position, onLike, onPass, onUndo }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const me = useMe();
  const tiltDegrees = useReducedMotion() ? 0 : TILT_AT_THRESHOLD_DEGREES;
  const isTop = position === 'top';
  const isNext = position === 'next';
  const { gesture, offsetX, progress } = useCardSwipe({
    cardId: card.id,
    isEnabled: isTop,
    exit: isTop || isNext ? null : position,
    canLike: me.status === 'active',
    onLike,
    onPass,
  });
  const depth = useDerivedValue(() => withSpring(isNext ? 1 : 0, DEPTH_SPRING));
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: depth.get() * NEXT_CARD_OFFSET_Y },
      { rotate: `${progress.get() * tiltDegrees}deg` },
      { scale: 1 - depth.get() * NEXT_CARD_SCALE_LOSS },
    ],
  }));

  function handlePress() {
    if (Math.abs(offsetX.get()) < MAX_TAP_OFFSET) {
      navigation.navigate('ListingDetail', { listingId: card.id });
    }
  }

  return (
    <Animated.View
      aria-hidden={!isTop}
      style={[styles.frame, !isTop && styles.inactive, animatedStyle]}
    >
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <DeckCard
          card={card}
          onPress={handlePress}
          onLike={onLike}
          onPass={onPass}
          onUndo={onUndo}
        />
      </GestureDetector>
      <SwipeStamp type="like" progress={progress} />
      <SwipeStamp type="pass" progress={progress} />
    </Animated.View>
  );
}

const createStyles = ({ colors, radii, shadows }) => ({
  frame: {
    borderRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
    transformOrigin: 'bottom',
  },
  // A card taller than the top one is cropped at its photo, so no text shows in its visible edge.
  inactive: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'none' },
});
