import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

// A phone without a vibration motor rejects the call, and the action itself is unaffected.
const ignoreError = () => {};

export function playImpactHaptic() {
  impactAsync(ImpactFeedbackStyle.Medium).catch(ignoreError);
}

export function playSuccessHaptic() {
  notificationAsync(NotificationFeedbackType.Success).catch(ignoreError);
}
