import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onForeground({ inactiveMs })` each time the app becomes active again. */
export function useAppForeground(onForeground) {
  const handleForeground = useEffectEvent(onForeground);

  useEffect(() => {
    let inactiveSince = null;
    const subscription = AppState.addEventListener('change', (appState) => {
      // iOS reports 'inactive' on both sides of 'background', so the first time is kept.
      inactiveSince = inactiveSince ?? Date.now();
      if (appState === 'active') {
        handleForeground({ inactiveMs: Date.now() - inactiveSince });
        inactiveSince = null;
      }
    });
    return () => subscription.remove();
  }, []);
}
