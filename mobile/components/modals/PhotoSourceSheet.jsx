import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import ActionSheet from './ActionSheet';

/** `picker` is the result of `usePhotoPicker`. */
export default function PhotoSourceSheet({ picker }) {
  const { t } = useTranslation();
  const { system } = useDeviceServices();
  const isCameraDenied = picker.sheet === 'cameraDenied';

  return (
    <ActionSheet
      isOpen={picker.sheet !== 'closed'}
      title={isCameraDenied ? t('photos.cameraDenied.title') : t('photos.add')}
      message={isCameraDenied ? t('photos.cameraDenied.message') : null}
      actions={[
        !isCameraDenied && {
          icon: 'camera-outline',
          label: t('photos.take'),
          onPress: picker.takePhoto,
        },
        {
          icon: 'image-multiple-outline',
          label: t('photos.choose'),
          onPress: picker.pickFromLibrary,
        },
        isCameraDenied && {
          icon: 'cog-outline',
          label: t('common.openSettings'),
          onPress: system.openSettings,
        },
      ]}
      onClose={picker.closeSheet}
    />
  );
}
