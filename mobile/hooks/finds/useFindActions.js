import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  useConfirmFindMutation,
  useMarkFindGoneMutation,
  useRestoreFindMutation,
} from '../../services/api/finds';
import { useConfirmedMutation } from '../useConfirmedMutation';
import { useMutationRunner } from '../useMutationRunner';
import { useVouchGuard } from '../useVouchGuard';

/** Returns the Button props of "Still there", "It's gone" and the poster's restore. */
export function useFindActions(find) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmMutation = useConfirmedMutation();
  const guardAction = useVouchGuard();
  const runMutation = useMutationRunner();
  const [confirmFind, confirmResult] = useConfirmFindMutation();
  const [markFindGone, goneResult] = useMarkFindGoneMutation();
  const [restoreFind, restoreResult] = useRestoreFindMutation();

  async function handleGone() {
    const hasSucceeded = await confirmMutation({
      title: t('finds.gonePrompt.title'),
      message: find.isMine ? t('finds.gonePrompt.ownMessage') : t('finds.gonePrompt.reportMessage'),
      confirmLabel: find.isMine ? t('finds.gonePrompt.mark') : t('finds.gonePrompt.report'),
      isDestructive: true,
      startMutation: () => markFindGone(find.id),
      successMessage: t('finds.detail.goneThanks'),
    });
    if (hasSucceeded && !find.isMine && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return {
    confirmButton: {
      label: t('finds.detail.stillThere'),
      isLoading: confirmResult.isLoading,
      onPress: guardAction(() =>
        runMutation(confirmFind(find.id), t('finds.detail.confirmThanks')),
      ),
    },
    goneButton: {
      label: t('finds.detail.gone'),
      isLoading: goneResult.isLoading,
      onPress: guardAction(handleGone),
    },
    restoreButton: {
      label: t('finds.detail.restore'),
      isLoading: restoreResult.isLoading,
      onPress: () => runMutation(restoreFind(find.id), t('finds.detail.restored')),
    },
  };
}
