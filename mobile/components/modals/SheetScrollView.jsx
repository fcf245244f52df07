import { useEffect, useRef } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

// Keeps the label above the focused field in view.
const LABEL_CLEARANCE = 48;

/** The keyboard shortens a sheet, so this scrolls to the focused field once the keyboard is open. */
export default function SheetScrollView({ contentStyle, children }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (left, top) => {
        scrollRef.current.scrollTo({ y: Math.max(0, top - LABEL_CLEARANCE) });
      });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView ref={scrollRef} alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
