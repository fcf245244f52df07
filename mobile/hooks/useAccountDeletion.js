import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useConfirm } from '../context/ConfirmContext';
import { useDeleteAccountMutation } from '../services/api/account';
import { endSession } from '../store/sessionThunks';
import { useMe } from './useMe';
import { useMutationRunner } from './useMutationRunner';

export function useAccountDeletion() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const me = useMe();
  const confirmAction = useConfirm();
  const runMutation = useMutationRunner();
  const [deleteAccount, { isLoading }] = useDeleteAccountMutation();

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t('safety.deletion.confirmTitle'),
      message: t('safety.deletion.confirmMessage', { email: me.email }),
      confirmLabel: t('safety.deletion.confirm'),
      cancelLabel: t('safety.deletion.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const { error } = await runMutation(deleteAccount());
    if (!error) {
      await dispatch(endSession());
    }
  }

  return { confirmDeletion, isDeleting: isLoading };
}
