import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useBlockProfileMutation, useUnblockProfileMutation } from '../../services/api/blocks';
import { useConfirmedMutation } from '../useConfirmedMutation';

export function useProfileBlock() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmMutation = useConfirmedMutation();
  const [blockProfile] = useBlockProfileMutation();
  const [unblockProfile] = useUnblockProfileMutation();

  async function confirmBlock({ id, displayName: name }) {
    const hasSucceeded = await confirmMutation({
      illustration: 'shield',
      title: t('safety.block.title', { name }),
      message: t('safety.block.message'),
      confirmLabel: t('safety.block.confirm'),
      isDestructive: true,
      startMutation: () => blockProfile(id),
      successMessage: t('safety.block.done', { name }),
    });
    if (hasSucceeded) {
      // Any screen in the stack may show the blocked member's profile, listing or chat.
      navigation.navigate('Tabs', undefined, { pop: true });
    }
  }

  function confirmUnblock({ id, displayName: name }) {
    return confirmMutation({
      title: t('safety.unblock.title', { name }),
      message: t('safety.unblock.message'),
      confirmLabel: t('safety.unblock.confirm'),
      startMutation: () => unblockProfile(id),
      successMessage: t('safety.unblock.done', { name }),
    });
  }

  return { confirmBlock, confirmUnblock };
}
