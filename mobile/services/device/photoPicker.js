import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

/** Each method resolves to `{ isDenied, images }`; `images` is empty if the member cancels. */
export const photoPicker = {
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) {
      return { isDenied: true, images: [] };
    }
    const { assets } = await launchCameraAsync({ mediaTypes: ['images'] });
    return { isDenied: false, images: assets ?? [] };
  },

  // The system's photo picker needs no permission.
  async pickFromLibrary(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    return { isDenied: false, images: assets ?? [] };
  },
};
