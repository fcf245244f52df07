import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const THRESHOLD_WIDTH_FRACTION = 0.28;
// The extra width clears the corners of the tilted card.
const EXIT_WIDTH_FRACTION = 1.4;
// A release counts where its velocity would carry the card in this time, so a short flick is a swipe.
const PROJECTION_SECONDS = 0.15;
const EXIT_TIMING = { duration: 260 };
const RETURN_SPRING = { damping: 20, stiffness: 190, mass: 1 };
const DIRECTION_BY_EXIT = { like: 1, pass: -1 };

/**
 * Drags a card on the UI thread. While `exit` is 'like' or 'pass' the card stays off screen on that
 * side, and afterwards it springs back. `progress` is -1 at the pass threshold and 1 at the like threshold.
 * Without `canLike`, a swipe to the right calls `onLike` and the card returns.
 */
export function useCardSwipe({ cardId, isEnabled, exit, canLike, onLike, onPass }) {
  const { width } = useWindowDimensions();
  const threshold = width * THRESHOLD_WIDTH_FRACTION;
  const exitOffset = width * EXIT_WIDTH_FRACTION;
  const offsetX = useSharedValue(0);
  const progress = useDerivedValue(() => offsetX.get() / threshold);

  useEffect(() => {
    offsetX.set(
      exit
        ? withTiming(DIRECTION_BY_EXIT[exit] * exitOffset, EXIT_TIMING)
        : withSpring(0, RETURN_SPRING),
    );
  }, [offsetX, exit, exitOffset]);

  const gesture = usePanGesture({
    testID: `swipe-${cardId}`,
    enabled: isEnabled,
    // A drag that starts vertically is left to the list.
    activeOffsetX: [-10, 10],
    failOffsetY: [-14, 14],
    onUpdate: ({ translationX }) => {
      'worklet';
      offsetX.set(translationX);
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const direction = Math.sign(translationX);
      const projectedDistance = (translationX + velocityX * PROJECTION_SECONDS) * direction;
      const isSwipe = !canceled && projectedDistance > threshold;
      const leavesDeck = isSwipe && (direction < 0 || canLike);
      offsetX.set(
        leavesDeck ? withTiming(direction * exitOffset, EXIT_TIMING) : withSpring(0, RETURN_SPRING),
      );
      if (isSwipe) {
        scheduleOnRN(direction > 0 ? onLike : onPass);
      }
    },
  });

  return { gesture, offsetX, progress };
}
