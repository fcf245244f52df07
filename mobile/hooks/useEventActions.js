import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../context/ConfirmContext';
import { useCancelEventMutation } from '../services/api/events';
import { isEventOpen } from '../utils/events';
import { useMutationRunner } from './useMutationRunner';
import { useNow } from './useNow';
import { useSafetyActions } from './useSafetyActions';

/** Returns the ActionSheet actions of an event: Edit and Cancel for its stewards, else Report. */
export function useEventActions(event) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const runMutation = useMutationRunner();
  const [cancelEvent] = useCancelEventMutation();
  const safetyActions = useSafetyActions({ targetType: 'event', targetId: event.id });
  const isOpen = isEventOpen(event, useNow());

  async function confirmCancellation() {
    const isConfirmed = await confirmAction({
      title: t('events.cancel.title', { title: event.title }),
      message: t('events.cancel.message'),
      confirmLabel: t('events.cancel.action'),
      cancelLabel: t('events.cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runMutation(cancelEvent(event.id), t('events.cancel.done'));
    }
  }

  if (!event.canManage) {
    return safetyActions;
  }
  if (!isOpen) {
    return [];
  }
  return [
    {
      icon: 'pencil-outline',
      label: t('events.form.editTitle'),
      onPress: () => navigation.navigate('EditEvent', { eventId: event.id }),
    },
    {
      icon: 'calendar-remove-outline',
      label: t('events.cancel.action'),
      isDestructive: true,
      onPress: confirmCancellation,
    },
  ];
}
