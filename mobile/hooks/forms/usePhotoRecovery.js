import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useDeviceServices } from '../../context/DeviceServicesContext';

/** If the app was killed while a photo picker was open, reopens the screen that had opened it. */
export function usePhotoRecovery() {
  const navigation = useNavigation();
  const { photoPicker } = useDeviceServices();

  const recoverPick = useEffectEvent(async () => {
    const interruptedPick = await photoPicker.takeInterruptedPick();
    if (interruptedPick) {
      const { route, images } = interruptedPick;
      navigation.navigate(route.name, { ...route.params, recoveredImages: images });
    }
  });
  useEffect(() => {
    recoverPick();
  }, []);
}
