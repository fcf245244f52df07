import AsyncStorage from '@react-native-async-storage/async-storage';
import { MINUTE_MS } from '@stoopside/domain/durations';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { photoPicker } from './photoPicker';

jest.mock('expo-image-picker');
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const ROUTE = { name: 'ComposeListing', params: { kind: 'give' } };
const IMAGE = { uri: 'file:///picked.jpg' };

/** Resolves once the camera is open. The camera never returns, as when the app is killed. */
function interruptCamera() {
  return new Promise((resolve) => {
    launchCameraAsync.mockImplementation(() => {
      resolve();
      return new Promise(() => {});
    });
    photoPicker.takePhoto(ROUTE);
  });
}

beforeEach(async () => {
  await AsyncStorage.clear();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  getPendingResultAsync.mockResolvedValue(null);
});
afterEach(() => jest.useRealTimers());

describe('photoPicker.takePhoto', () => {
  it('reports a denied permission', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await photoPicker.takePhoto(ROUTE)).toEqual({ isDenied: true, images: [] });
  });

  it('returns no image when the member cancels', async () => {
    launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await photoPicker.takePhoto(ROUTE)).toEqual({ isDenied: false, images: [] });
  });
});

describe('photoPicker.pickFromLibrary', () => {
  it('limits the selection to maxCount images', async () => {
    launchImageLibraryAsync.mockResolvedValue({ assets: [] });

    await photoPicker.pickFromLibrary(2, ROUTE);

    expect(launchImageLibraryAsync).toHaveBeenCalledWith({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      selectionLimit: 2,
    });
  });
});

describe('photoPicker.takeInterruptedPick', () => {
  it('returns the route with the pending result', async () => {
    await interruptCamera();
    getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [IMAGE] });

    expect(await photoPicker.takeInterruptedPick()).toEqual({ route: ROUTE, images: [IMAGE] });
  });

  it('returns the route without images when there is no pending result', async () => {
    await interruptCamera();

    expect(await photoPicker.takeInterruptedPick()).toEqual({ route: ROUTE, images: [] });
  });

  it('returns null on the second call', async () => {
    await interruptCamera();
    await photoPicker.takeInterruptedPick();

    expect(await photoPicker.takeInterruptedPick()).toBeNull();
  });

  it('returns null after a pick that finished', async () => {
    launchCameraAsync.mockResolvedValue({ canceled: false, assets: [IMAGE] });
    await photoPicker.takePhoto(ROUTE);

    expect(await photoPicker.takeInterruptedPick()).toBeNull();
  });

  it('returns null for a pick that started over 15 minutes ago', async () => {
    await interruptCamera();
    jest.useFakeTimers({ now: Date.now() + 16 * MINUTE_MS });

    expect(await photoPicker.takeInterruptedPick()).toBeNull();
  });
});
