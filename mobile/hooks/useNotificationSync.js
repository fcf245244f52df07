import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';
import { useDeviceServices } from '../context/DeviceServicesContext';
import { api } from '../services/api/api';
import { registerDevice } from '../services/api/notifications';
import { useAppForeground } from './useAppForeground';
import { useOpenNotification } from './useOpenNotification';
import { usePushPrompt } from './usePushPrompt';
import { useSocketEvent } from './useSocketEvent';

/** Keeps the bell and the device token current, and opens the screen of a tapped push. */
export function useNotificationSync() {
  const dispatch = useDispatch();
  const { notifications } = useDeviceServices();
  const handleTap = useEffectEvent(useOpenNotification());
  usePushPrompt();

  useEffect(() => notifications.subscribeToTaps((path) => handleTap(path)), [notifications]);
  useSocketEvent('notification:new', () => dispatch(api.util.invalidateTags(['Notification'])));

  // The system can replace the token, and the member can allow pushes in system settings.
  useSocketEvent('connect', () => dispatch(registerDevice()));
  useAppForeground(() => dispatch(registerDevice()));
}
