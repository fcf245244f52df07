import { Platform } from 'react-native';

/** A test sets `status` before the launch, and `promptResult` for the answer to the system prompt. */
export function createFakeNotifications() {
  let tapListener = null;
  let launchPath = null;

  const notifications = {
    status: 'granted',
    promptResult: 'granted',
    token: 'phone-token',
    suppressedPaths: new Set(),

    /** While the app is not running, the tap is delivered at its next launch. */
    tapPush({ payload }) {
      if (tapListener) {
        tapListener(payload.data.path);
      } else {
        launchPath = payload.data.path;
      }
    },

    getPermission: async () => notifications.status,
    requestPermission: jest.fn(async () => {
      if (notifications.status === 'undetermined') {
        notifications.status = notifications.promptResult;
      }
      return notifications.status;
    }),
    getDeviceToken: async () =>
      notifications.status === 'granted'
        ? { token: notifications.token, platform: Platform.OS }
        : null,
    subscribeToTaps(onOpen) {
      tapListener = onOpen;
      if (launchPath) {
        onOpen(launchPath);
        launchPath = null;
      }
      return () => {
        tapListener = null;
      };
    },
    suppressPath(path) {
      notifications.suppressedPaths.add(path);
      return () => {
        notifications.suppressedPaths.delete(path);
      };
    },
  };
  return notifications;
}
