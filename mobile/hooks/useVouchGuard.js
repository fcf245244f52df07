import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../context/ConfirmContext';
import { useMe } from './useMe';

/** Returns `guardAction(action)`, which wraps a handler so that a pending member gets "Needs a vouch". */
export function useVouchGuard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const me = useMe();

  async function showVouchDialog() {
    const isConfirmed = await confirmAction({
      illustration: 'handshake',
      title: t('common.needsVouch.title'),
      message: t('common.needsVouch.message'),
      confirmLabel: t('common.needsVouch.showLink'),
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) {
      navigation.navigate('VouchWait');
    }
  }

  return function guardAction(action) {
    return me.status === 'active' ? action : showVouchDialog;
  };
}
