import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCancelEventMutation } from '../../services/api/events';
import { isEventOpen } from '../../utils/events';
import { useSafetyActions } from '../safety/useSafetyActions';
import { useConfirmedMutation } from '../useConfirmedMutation';
import { useNow } from '../useNow';

/** Returns the ActionSheet actions of an event: Edit and Cancel for its stewards, else Report. */
export function useEventActions(event) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmMutation = useConfirmedMutation();
  const [cancelEvent] = useCancelEventMutation();
  const safetyActions = useSafetyActions({ targetType: 'event', targetId: event.id });
  const isOpen = isEventOpen(event, useNow());

  function confirmCancellation() {
    return confirmMutation({
      title: t('events.cancel.title', { title: event.title }),
      message: t('events.cancel.message'),
      confirmLabel: t('events.cancel.action'),
      cancelLabel: t('events.cancel.keep'),
      isDestructive: true,
      startMutation: () => cancelEvent(event.id),
      successMessage: t('events.cancel.done'),
    });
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
