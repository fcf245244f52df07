import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/ConfirmContext';
import { playSuccessHaptic } from '../../utils/haptics';
import { useMutationRunner } from '../useMutationRunner';
import { useVouchGuard } from '../useVouchGuard';

/**
 * Signs up for an event or a weekly ask, or withdraws, through the mutation `setGoing`.
 * `currentItem` is the server's response until a refetch replaces `item`, so the button never reverts.
 */
export function useGoingToggle(item, setGoing, successMessage) {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const guardAction = useVouchGuard();
  const runMutation = useMutationRunner();
  const [response, setResponse] = useState(null);
  const currentItem = response?.staleItem === item ? response.data : item;

  async function submitGoing(isGoing, message) {
    const { data } = await runMutation(setGoing({ id: item.id, isGoing }), message);
    if (data) {
      setResponse({ staleItem: item, data });
      playSuccessHaptic();
    }
  }

  // Without the confirmation, the second tap of a double tap would undo the first.
  async function confirmWithdrawal() {
    const isConfirmed = await confirmAction({
      title: t('events.withdraw.title'),
      message: t('events.withdraw.message', { title: item.title }),
      confirmLabel: t('events.withdraw.confirm'),
      cancelLabel: t('events.withdraw.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await submitGoing(false, t('events.withdraw.done'));
    }
  }

  const submitSignUp = () => submitGoing(true, successMessage);

  return {
    currentItem,
    toggleGoing: guardAction(currentItem.isGoing ? confirmWithdrawal : submitSignUp),
  };
}
