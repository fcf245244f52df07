import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import BottomBar from './BottomBar';

/** A BottomBar that rides on top of the keyboard. */
export default function ScreenFooter({ children }) {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <BottomBar>{children}</BottomBar>
    </KeyboardStickyView>
  );
}
