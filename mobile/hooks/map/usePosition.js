import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useToast } from '../../context/ToastContext';
import { getHomeCoordinates } from '../../utils/mapRegion';
import { useAppForeground } from '../useAppForeground';
import { useMe } from '../useMe';
import { useSystemSettingsPrompt } from '../useSystemSettingsPrompt';

/**
 * Watches the device position while the screen is focused and permission is granted. `position` is null
 * until then; `origin` is the position or else the home corner. `requestPosition` asks for
 * permission, explains a failure, and resolves to the position or null.
 */
export function usePosition() {
  const { t } = useTranslation();
  const { location } = useDeviceServices();
  const offerSystemSettings = useSystemSettingsPrompt();
  const showToast = useToast();
  const me = useMe();
  const isFocused = useIsFocused();
  const [position, setPosition] = useState(null);
  // Incremented whenever the permission may have changed.
  const [restartCount, setRestartCount] = useState(0);
  const restartWatch = () => setRestartCount((count) => count + 1);

  useAppForeground(restartWatch);
  useEffect(
    () => (isFocused ? location.watchPosition(setPosition) : undefined),
    [location, isFocused, restartCount],
  );

  async function requestPosition() {
    const { isDenied, coordinates } = await location.requestPosition();
    if (coordinates) {
      setPosition(coordinates);
      restartWatch();
    } else if (isDenied) {
      offerSystemSettings({
        illustration: 'compass',
        title: t('map.locationDenied'),
        message: t('map.usingHome'),
      });
    } else {
      showToast(t('map.locationUnavailable'), 'error');
    }
    return coordinates;
  }

  return { position, origin: position ?? getHomeCoordinates(me), requestPosition };
}
