import AsyncStorage from '@react-native-async-storage/async-storage';
import { MINUTE_MS } from '@stoopside/domain/durations';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

const PENDING_PICK_KEY = 'stoopside.pendingPick';
const MAX_PENDING_PICK_AGE_MS = 15 * MINUTE_MS;

// Android can kill the app while a picker is open. The record bypasses the Redux store, whose
// writes wait on a timer that Android pauses as soon as the picker opens.
async function runPicker(launchPicker, route) {
  await AsyncStorage.setItem(PENDING_PICK_KEY, JSON.stringify({ route, startedAt: Date.now() }));
  try {
    const { assets } = await launchPicker();
    return { isDenied: false, images: assets ?? [] };
  } finally {
    await AsyncStorage.removeItem(PENDING_PICK_KEY);
  }
}

/**
 * `takePhoto` and `pickFromLibrary` resolve to `{ isDenied, images }`; `images` is empty if the
 * member cancels. `route` is the `{ name, params }` of the calling screen.
 */
export const photoPicker = {
  async takePhoto(route) {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) {
      return { isDenied: true, images: [] };
    }
    return runPicker(() => launchCameraAsync({ mediaTypes: ['images'] }), route);
  },

  // The system's photo picker needs no permission.
  pickFromLibrary(maxCount, route) {
    const options = {
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    };
    return runPicker(() => launchImageLibraryAsync(options), route);
  },

  /**
   * Resolves once to the `{ route, images }` of a pick during which the app was killed, and
   * otherwise to null. `images` is empty if the system did not keep the result.
   */
  async takeInterruptedPick() {
    const pendingPick = JSON.parse(await AsyncStorage.getItem(PENDING_PICK_KEY));
    await AsyncStorage.removeItem(PENDING_PICK_KEY);
    if (!pendingPick || Date.now() - pendingPick.startedAt > MAX_PENDING_PICK_AGE_MS) {
      return null;
    }
    // Rejects if the picked file is no longer readable.
    const result = await getPendingResultAsync().catch(() => null);
    return { route: pendingPick.route, images: result?.assets ?? [] };
  },
};
