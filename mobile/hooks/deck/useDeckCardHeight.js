import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// The header above the card, and the buttons, the feed's heading and the tab bar below it.
const SURROUNDING_HEIGHT = 330;
const MIN_HEIGHT = 280;
const MAX_HEIGHT = 520;

export function useDeckCardHeight() {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const availableHeight = height - insets.top - insets.bottom - SURROUNDING_HEIGHT;
  return Math.min(MAX_HEIGHT, Math.max(MIN_HEIGHT, availableHeight));
}
