import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { registerDevice } from '../../services/api/notifications';
import { useAppForeground } from '../useAppForeground';

/**
 * `status` is 'granted', 'undetermined', 'denied' or 'unavailable', and null until it is known.
 * `requestPermission` shows the system prompt if it can, and resolves to the new status.
 */
export function usePushPermission() {
  const dispatch = useDispatch();
  const { notifications } = useDeviceServices();
  const [status, setStatus] = useState(null);

  useEffect(() => {
    notifications.getPermission().then(setStatus);
  }, [notifications]);
  // The member may be returning from system settings.
  useAppForeground(() => notifications.getPermission().then(setStatus));

  async function requestPermission() {
    const newStatus = await notifications.requestPermission();
    setStatus(newStatus);
    dispatch(registerDevice());
    return newStatus;
  }

  return { status, requestPermission };
}
