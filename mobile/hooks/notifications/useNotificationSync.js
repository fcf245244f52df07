import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { ALL_TAGS, api } from '../../services/api/api';
import { registerDevice } from '../../services/api/notifications';
import { ORGANIZATION_TAGS } from '../../services/api/organizations';
import { useSocketEvent } from '../sync/useSocketEvent';
import { useAppForeground } from '../useAppForeground';
import { useOpenNotification } from './useOpenNotification';
import { usePushPrompt } from './usePushPrompt';

// For the changes that have no socket event of their own.
const STALE_TAGS_BY_TYPE = {
  event_changed: ['Event'],
  event_cancelled: ['Event'],
  org_member_added: ORGANIZATION_TAGS,
  org_steward_assigned: ORGANIZATION_TAGS,
  vouch_received: ['Profile', 'Vouch'],
  listing_hidden: ['Listing'],
  content_removed: ALL_TAGS,
  report_created: ['Report'],
};

/** Keeps the notification list and the device token current, and opens the screen of a tapped push. */
export function useNotificationSync() {
  const dispatch = useDispatch();
  const { notifications } = useDeviceServices();
  const handleTap = useEffectEvent(useOpenNotification());
  usePushPrompt();

  useEffect(() => notifications.subscribeToTaps((path) => handleTap(path)), [notifications]);
  useSocketEvent('notification:new', ({ type }) =>
    dispatch(api.util.invalidateTags(['Notification', ...(STALE_TAGS_BY_TYPE[type] ?? [])])),
  );

  // The system can replace the token, and the member can allow pushes in system settings.
  useSocketEvent('connect', () => dispatch(registerDevice()));
  useAppForeground(() => dispatch(registerDevice()));
}
