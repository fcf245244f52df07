import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import PullToRefresh from './PullToRefresh';

// Keeps the focused field and its error clear of the footer that rides on the keyboard.
const KEYBOARD_CLEARANCE = 132;

export default function FormScrollView({ onRefresh, ...props }) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      {...props}
    />
  );
}
