import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const TICK_INTERVAL_MS = 15_000;

function subscribeToTicks(onTick) {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  // Timers are paused while the app is in the background.
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

// Rounded up, so that nothing is shown as live after its deadline.
const getRoundedTime = () => Math.ceil(Date.now() / TICK_INTERVAL_MS) * TICK_INTERVAL_MS;

/** Returns the time in milliseconds, in steps of 15 seconds, and re-renders as it advances. */
export function useNow() {
  return useSyncExternalStore(subscribeToTicks, getRoundedTime);
}
