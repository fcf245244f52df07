import { OverlayProvider } from '@gluestack-ui/overlay';
import { createToastHook, ToastProvider as GluestackToastProvider } from '@gluestack-ui/toast';
import { useCallback } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { ToastContext } from '../../context/ToastContext';
import Toast from './Toast';

const DURATION_MS_BY_TONE = { success: 3000, info: 5000, error: 6000 };

// A toast covers the header, so it lets taps through to the buttons there.
function ToastFrame({ children }) {
  return <View style={styles.frame}>{children}</View>;
}

const useGluestackToast = createToastHook(ToastFrame, ToastFrame);

function ToastContextProvider({ children }) {
  const { show, closeAll } = useGluestackToast();

  const showToast = useCallback(
    (message, tone = 'success') => {
      closeAll();
      show({
        placement: 'top',
        duration: DURATION_MS_BY_TONE[tone],
        render: () => <Toast message={message} tone={tone} />,
      });
      AccessibilityInfo.announceForAccessibility(message);
    },
    [show, closeAll],
  );

  return <ToastContext value={showToast}>{children}</ToastContext>;
}

export default function ToastProvider({ children }) {
  return (
    <OverlayProvider>
      <GluestackToastProvider>
        <ToastContextProvider>{children}</ToastContextProvider>
      </GluestackToastProvider>
    </OverlayProvider>
  );
}

const styles = StyleSheet.create({ frame: { pointerEvents: 'none' } });
