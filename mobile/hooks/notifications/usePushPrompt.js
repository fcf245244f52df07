import { isFulfilled } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useConfirm } from '../../context/ConfirmContext';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { markHintSeen } from '../../store/accountSlice';
import { useActionListener } from '../sync/useActionListener';
import { usePushPermission } from './usePushPermission';

const HINT_NAME = 'pushPermission';
const ENDPOINTS_AWAITING_REPLY = [
  'sendMessage',
  'createRequest',
  'createListing',
  'saveIntroduction',
];

const isAwaitingReply = (action) =>
  isFulfilled(action) && ENDPOINTS_AWAITING_REPLY.includes(action.meta.arg.endpointName);

/** Offers pushes once, after the first action to which a neighbor can reply. */
export function usePushPrompt() {
  const { t } = useTranslation();
  const store = useStore();
  const confirmAction = useConfirm();
  const { notifications } = useDeviceServices();
  const { requestPermission } = usePushPermission();

  async function offerPushes() {
    const status = await notifications.getPermission();
    if (status !== 'undetermined' || store.getState().account.seenHints.includes(HINT_NAME)) {
      return;
    }
    store.dispatch(markHintSeen(HINT_NAME));
    const isConfirmed = await confirmAction({
      illustration: 'bell',
      title: t('notifications.prompt.title'),
      message: t('notifications.prompt.message'),
      confirmLabel: t('notifications.turnOn'),
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) {
      await requestPermission();
    }
  }

  useActionListener(isAwaitingReply, offerPushes);
}
