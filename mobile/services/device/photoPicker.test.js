import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { photoPicker } from './photoPicker';

jest.mock('expo-image-picker');

describe('photoPicker', () => {
  it('reports a denied camera permission', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await photoPicker.takePhoto()).toEqual({ isDenied: true, images: [] });
  });

  it('returns no image when the member cancels the camera', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await photoPicker.takePhoto()).toEqual({ isDenied: false, images: [] });
  });

  it('limits the library to the remaining number of images', async () => {
    launchImageLibraryAsync.mockResolvedValue({ assets: [] });

    await photoPicker.pickFromLibrary(2);

    expect(launchImageLibraryAsync).toHaveBeenCalledWith({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      selectionLimit: 2,
    });
  });
});
