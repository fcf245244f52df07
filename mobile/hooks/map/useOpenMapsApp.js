import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useToast } from '../../context/ToastContext';
import { getMapsAppUrl } from '../../utils/directions';

/** Returns `openMapsApp({ lat, lng })`, which opens the coordinates in the phone's own maps app. */
export function useOpenMapsApp() {
  const { t } = useTranslation();
  const { system } = useDeviceServices();
  const showToast = useToast();

  return function openMapsApp(coordinates) {
    return system
      .openUrl(getMapsAppUrl(coordinates))
      .catch(() => showToast(t('map.directions.noMapsApp'), 'error'));
  };
}
