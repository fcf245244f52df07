import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useDeleteAccountMutation } from '../../services/api/account';
import { endSession } from '../../store/sessionThunks';
import { useConfirmedMutation } from '../useConfirmedMutation';
import { useMe } from '../useMe';

export function useAccountDeletion() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const me = useMe();
  const confirmMutation = useConfirmedMutation();
  const [deleteAccount, { isLoading }] = useDeleteAccountMutation();

  async function confirmDeletion() {
    const hasSucceeded = await confirmMutation({
      title: t('safety.deletion.confirmTitle'),
      message: t('safety.deletion.confirmMessage', { email: me.email }),
      confirmLabel: t('safety.deletion.confirm'),
      cancelLabel: t('safety.deletion.cancel'),
      isDestructive: true,
      startMutation: deleteAccount,
      successMessage: t('safety.deletion.done'),
    });
    if (hasSucceeded) {
      await dispatch(endSession());
    }
  }

  return { confirmDeletion, isDeleting: isLoading };
}
