import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/ConfirmContext';

/** Asks for confirmation before the screen closes while `hasUnsavedChanges` is true. */
export function useDiscardPrompt(hasUnsavedChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmAction = useConfirm();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: t('profiles.edit.discard.title'),
      message: t('profiles.edit.discard.message'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('profiles.edit.discard.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
}
