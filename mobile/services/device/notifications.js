import { ANDROID_CHANNEL_ID } from '@stoopside/domain/notificationTypes';
import { isRunningInExpoGo } from 'expo';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../../localization/i18n';

const getPushPath = (notification) => notification.request.content.data?.path;

function toPermissionStatus({ status, canAskAgain }) {
  if (status === 'granted') {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

// Android 13 shows the permission prompt only to an app that has a channel.
async function createAndroidChannel() {
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: i18n.t('notifications.title'),
      importance: AndroidImportance.HIGH,
    });
  }
}

/** Calls `onOpen(path)` for each tapped push, starting with the one that launched the app. */
function subscribeToTaps(onOpen) {
  function handleResponse({ notification }) {
    // Otherwise the next subscriber, after a new sign-in, would open the same screen again.
    clearLastNotificationResponse();
    const path = getPushPath(notification);
    if (path) {
      onOpen(path);
    }
  }

  const launchResponse = getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  const subscription = addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

/** A permission status is 'granted', 'undetermined', 'denied' or 'unavailable'. */
export function createNotifications() {
  // In Expo Go on Android, getDevicePushTokenAsync throws.
  const isPushAvailable = Platform.OS !== 'android' || !isRunningInExpoGo();
  // Not a Set, because two screens in the stack can show the same thread.
  const suppressedPaths = [];

  // Called only while the app is in the foreground.
  setNotificationHandler({
    async handleNotification(notification) {
      const isShown = !suppressedPaths.includes(getPushPath(notification));
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  });

  async function getPermission() {
    return isPushAvailable ? toPermissionStatus(await getPermissionsAsync()) : 'unavailable';
  }

  return {
    getPermission,
    subscribeToTaps,

    async requestPermission() {
      if (!isPushAvailable) {
        return 'unavailable';
      }
      await createAndroidChannel();
      return toPermissionStatus(await requestPermissionsAsync());
    },

    /** Resolves to `{ token, platform }`, or to null if this phone cannot receive pushes now. */
    async getDeviceToken() {
      if ((await getPermission()) !== 'granted') {
        return null;
      }
      await createAndroidChannel();
      // Rejects without a network, and in a build that has no APNs or Firebase credentials.
      const pushToken = await getDevicePushTokenAsync().catch(() => null);
      return pushToken && { token: pushToken.data, platform: pushToken.type };
    },

    /** Hides foreground pushes for `path` until the returned function is called. */
    suppressPath(path) {
      suppressedPaths.push(path);
      return () => {
        suppressedPaths.splice(suppressedPaths.indexOf(path), 1);
      };
    },
  };
}
