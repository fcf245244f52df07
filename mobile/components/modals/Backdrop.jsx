import { use, useEffect, useEffectEvent, useLayoutEffect } from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { OverlayContext } from '../../context/OverlayContext';
import { useStyles } from '../../hooks/useStyles';

/** Dims the screen behind a sheet or dialog. A tap outside or Android's back button calls `onClose`. */
export default function Backdrop({ title, onClose, children }) {
  const styles = useStyles(createStyles);
  const setOpenCount = use(OverlayContext);
  const handleBackPress = useEffectEvent(onClose);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, [setOpenCount]);

  // A screen reader announces a native modal by itself, but not a view.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <View role="dialog" onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      <Animated.View aria-hidden entering={FadeIn.duration(160)} style={styles.backdrop}>
        <Pressable accessible={false} onPress={() => onClose()} style={StyleSheet.absoluteFill} />
      </Animated.View>
      {children}
    </View>
  );
}

const createStyles = ({ colors }) => ({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
});
