import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../context/ConfirmContext';
import { useBlockProfileMutation, useUnblockProfileMutation } from '../services/api/blocks';
import { useMutationRunner } from './useMutationRunner';

export function useProfileBlock() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const runMutation = useMutationRunner();
  const [blockProfile] = useBlockProfileMutation();
  const [unblockProfile] = useUnblockProfileMutation();

  async function confirmBlock({ id, displayName: name }) {
    const isConfirmed = await confirmAction({
      illustration: 'shield',
      title: t('safety.block.title', { name }),
      message: t('safety.block.message'),
      confirmLabel: t('safety.block.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const { error } = await runMutation(blockProfile(id), t('safety.block.done', { name }));
    if (!error) {
      // Any screen in the stack may show the blocked member's profile, listing or chat.
      navigation.navigate('Tabs', undefined, { pop: true });
    }
  }

  async function confirmUnblock({ id, displayName: name }) {
    const isConfirmed = await confirmAction({
      title: t('safety.unblock.title', { name }),
      message: t('safety.unblock.message'),
      confirmLabel: t('safety.unblock.confirm'),
    });
    if (isConfirmed) {
      await runMutation(unblockProfile(id), t('safety.unblock.done', { name }));
    }
  }

  return { confirmBlock, confirmUnblock };
}
