import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/ConfirmContext';
import { deckApi } from '../../services/api/deck';
import { playSuccessHaptic } from '../../utils/haptics';
import { useActionListener } from '../sync/useActionListener';

/** Shows a dialog when a like turns out to be mutual, whichever screen or queue replay sent it. */
export function useMutualLikeCelebration() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmAction = useConfirm();

  async function showCelebration(chatId, owner) {
    playSuccessHaptic();
    const isConfirmed = await confirmAction({
      isCelebration: true,
      illustration: 'heart',
      title: t('deck.mutualLike.title'),
      message: t('deck.mutualLike.message', { name: owner.displayName }),
      confirmLabel: t('deck.mutualLike.confirm'),
      cancelLabel: t('common.notNow'),
    });
    // The heart has already opened the chat behind the dialog.
    const topRoute = navigation.getParent().getState().routes.at(-1);
    if (isConfirmed && topRoute.params?.chatId !== chatId) {
      navigation.push('ChatThread', { chatId });
    }
  }

  useActionListener(deckApi.endpoints.likeListing.matchFulfilled, ({ payload: like, meta }) => {
    if (like.mutualLikeChatId) {
      showCelebration(like.mutualLikeChatId, meta.arg.originalArgs.owner);
    }
  });
}
