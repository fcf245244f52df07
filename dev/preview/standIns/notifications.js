import { isPermissionDenied, settings } from '../settings';

const promptResult = isPermissionDenied('notifications') ? 'denied' : 'granted';
// With the query parameter `notifications=undetermined`, the preview has not asked yet.
let status = settings.notifications ?? promptResult;

const doNothing = () => {};

/** A browser receives no pushes. The control server lists those sent to this tab's token. */
export const notifications = {
  getPermission: async () => status,
  async requestPermission() {
    status = promptResult;
    return status;
  },
  async getDeviceToken() {
    sessionStorage.deviceToken ??= `preview-${crypto.randomUUID()}`;
    return status === 'granted' ? { token: sessionStorage.deviceToken, platform: 'ios' } : null;
  },
  subscribeToTaps: () => doNothing,
  suppressPath: () => doNothing,
};
