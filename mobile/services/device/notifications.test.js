import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotifications } from './notifications';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const createPush = (path) => ({ request: { content: { data: { path } } } });

async function isBannerShown(path) {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  return (await handleNotification(createPush(path))).shouldShowBanner;
}

beforeEach(() => {
  jest.resetAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });
});
afterEach(() => jest.restoreAllMocks());

describe('the notification permission', () => {
  it.each([
    [{ status: 'granted', canAskAgain: true }, 'granted'],
    [{ status: 'denied', canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', canAskAgain: false }, 'denied'],
  ])('reports %j as %s', async (permissions, expectedStatus) => {
    Notifications.getPermissionsAsync.mockResolvedValue(permissions);

    expect(await createNotifications().getPermission()).toBe(expectedStatus);
  });

  it('is requested on Android after the channel exists', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await createNotifications().requestPermission();

    expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
    );
  });
});

describe('getDeviceToken', () => {
  it('returns the native token with its platform', async () => {
    Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'abc' });

    expect(await createNotifications().getDeviceToken()).toEqual({ token: 'abc', platform: 'ios' });
  });

  it('returns null when the push service refuses the registration', async () => {
    Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));

    expect(await createNotifications().getDeviceToken()).toBeNull();
  });

  it('does not ask for a token in Expo Go on Android, where that throws', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    isRunningInExpoGo.mockReturnValue(true);

    await createNotifications().getDeviceToken();

    expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
  });
});

describe('subscribeToTaps', () => {
  it('delivers the push that launched the app to the first subscriber only', () => {
    const { getLastNotificationResponse, clearLastNotificationResponse } = Notifications;
    getLastNotificationResponse.mockReturnValue({ notification: createPush('chats/1') });
    clearLastNotificationResponse.mockImplementation(() => getLastNotificationResponse.mockReset());
    const handleOpen = jest.fn();
    const notifications = createNotifications();

    notifications.subscribeToTaps(handleOpen);
    notifications.subscribeToTaps(handleOpen);

    expect(handleOpen.mock.calls).toEqual([['chats/1']]);
  });

  it('delivers a tap while the app runs', () => {
    const handleOpen = jest.fn();
    createNotifications().subscribeToTaps(handleOpen);
    const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    listener({ notification: createPush('finds/1') });

    expect(handleOpen).toHaveBeenCalledWith('finds/1');
  });
});

describe('suppressPath', () => {
  it.each([
    ['chats/1', false],
    ['chats/2', true],
  ])('for chats/1 gives %s shouldShowBanner %s', async (path, expected) => {
    createNotifications().suppressPath('chats/1');

    expect(await isBannerShown(path)).toBe(expected);
  });

  it('continues while another screen suppresses the same path', async () => {
    const notifications = createNotifications();
    const endFirstSuppression = notifications.suppressPath('chats/1');
    notifications.suppressPath('chats/1');

    endFirstSuppression();

    expect(await isBannerShown('chats/1')).toBe(false);
  });

  it('ends when its returned function is called', async () => {
    const endSuppression = createNotifications().suppressPath('chats/1');

    endSuppression();

    expect(await isBannerShown('chats/1')).toBe(true);
  });
});
