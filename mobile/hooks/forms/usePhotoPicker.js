import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useToast } from '../../context/ToastContext';

/**
 * Picks up to `maxCount` photos, stores them on the phone and passes them to `onPick` as
 * `[{ fileName }]`. Render `<PhotoSourceSheet picker={picker} />` beside the control that opens it.
 */
export function usePhotoPicker({ maxCount, onPick }) {
  const { t } = useTranslation();
  const { photoPicker, photoFiles } = useDeviceServices();
  const showToast = useToast();
  const [sheet, setSheet] = useState('closed');

  async function handlePicker(pendingResult) {
    try {
      const { isDenied, images } = await pendingResult;
      if (isDenied) {
        setSheet('cameraDenied');
      } else if (images.length > 0) {
        // Some Android pickers ignore the selection limit.
        const fileNames = await Promise.all(images.slice(0, maxCount).map(photoFiles.saveImage));
        onPick(fileNames.map((fileName) => ({ fileName })));
      }
    } catch {
      showToast(t('photos.pickFailed'), 'error');
    }
  }

  return {
    sheet,
    openSheet: () => setSheet('sources'),
    closeSheet: () => setSheet('closed'),
    takePhoto: () => handlePicker(photoPicker.takePhoto()),
    pickFromLibrary: () => handlePicker(photoPicker.pickFromLibrary(maxCount)),
  };
}
