import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useConfirm } from '../../context/ConfirmContext';
import { useRevokeAllTokensMutation, useRevokeTokenMutation } from '../../services/api/auth';
import { endSession } from '../../store/sessionThunks';
import { useMutationRunner } from '../useMutationRunner';

const selectUnsentCount = ({ offlineQueue, drafts }) =>
  offlineQueue.length + Object.keys(drafts).length;

/** Both actions confirm first, and say how many queued items and drafts would be deleted. */
export function useSignOut() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirmAction = useConfirm();
  const runMutation = useMutationRunner();
  const unsentCount = useSelector(selectUnsentCount);
  const [revokeToken] = useRevokeTokenMutation();
  const [revokeAllTokens] = useRevokeAllTokensMutation();

  function confirmSignOut(dialogProps) {
    const unsentWarning = { message: t('settings.signOut.unsent', { count: unsentCount }) };
    return confirmAction({
      ...dialogProps,
      ...(unsentCount > 0 && unsentWarning),
      isDestructive: true,
    });
  }

  function confirmLocalSignOut() {
    return confirmAction({
      title: t('settings.signOutLocally.title'),
      message: t('settings.signOutLocally.message'),
      confirmLabel: t('settings.signOutLocally.confirm'),
      isDestructive: true,
    });
  }

  async function signOut() {
    const isConfirmed = await confirmSignOut({
      title: t('settings.signOut.title'),
      message: t('settings.signOut.message'),
      confirmLabel: t('settings.signOut.label'),
    });
    if (!isConfirmed) {
      return;
    }
    const { error } = await revokeToken();
    const isRevoked = !error || error.status === 401;
    if (isRevoked || (await confirmLocalSignOut())) {
      await dispatch(endSession());
    }
  }

  async function signOutEverywhere() {
    const isConfirmed = await confirmSignOut({
      title: t('settings.signOutEverywhere.title'),
      message: t('settings.signOutEverywhere.message'),
      confirmLabel: t('settings.signOutEverywhere.label'),
    });
    if (!isConfirmed) {
      return;
    }
    const { error } = await runMutation(revokeAllTokens());
    if (!error) {
      await dispatch(endSession());
    }
  }

  return { signOut, signOutEverywhere };
}
