import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useToast } from '../../context/ToastContext';

/**
 * Picks up to `maxCount` photos, stores them on the phone and passes them to `onPick` as
 * `[{ fileName }]`. With `opensCamera` it opens the camera on mount. It also takes the route param
 * `recoveredImages` of usePhotoRecovery, so a screen can have only one picker.
 * Render `<PhotoSourceSheet picker={picker} />` beside the control that opens it.
 */
export function usePhotoPicker({ maxCount, opensCamera, onPick }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, params = {} } = useRoute();
  const { photoPicker, photoFiles } = useDeviceServices();
  const showToast = useToast();
  const [sheet, setSheet] = useState('closed');
  const { recoveredImages, ...screenParams } = params;
  const route = { name, params: screenParams };

  const showFailure = () => showToast(t('photos.pickFailed'), 'error');

  async function addImages(images) {
    // Some Android pickers ignore the selection limit.
    const fileNames = await Promise.all(images.slice(0, maxCount).map(photoFiles.saveImage));
    onPick(fileNames.map((fileName) => ({ fileName })));
  }

  async function handleResult({ isDenied, images }) {
    if (isDenied) {
      setSheet('cameraDenied');
    } else if (images.length > 0) {
      await addImages(images);
    }
  }

  function takePhoto() {
    photoPicker.takePhoto(route).then(handleResult).catch(showFailure);
  }

  function pickFromLibrary() {
    photoPicker.pickFromLibrary(maxCount, route).then(handleResult).catch(showFailure);
  }

  const handleMount = useEffectEvent(() => {
    if (opensCamera && !recoveredImages) {
      takePhoto();
    }
  });
  useEffect(() => handleMount(), []);

  const handleRecovery = useEffectEvent(() => {
    navigation.replaceParams(screenParams);
    if (recoveredImages.length > 0) {
      addImages(recoveredImages).catch(showFailure);
    } else {
      showToast(t('photos.interrupted'), 'info');
    }
  });
  useEffect(() => {
    if (recoveredImages) {
      handleRecovery();
    }
  }, [recoveredImages]);

  return {
    sheet,
    openSheet: () => setSheet('sources'),
    closeSheet: () => setSheet('closed'),
    takePhoto,
    pickFromLibrary,
  };
}
