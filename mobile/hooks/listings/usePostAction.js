import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useVouchGuard } from '../useVouchGuard';

/** Returns the `{ label, onPress }` with which an empty state opens the listing composer. */
export function usePostAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const guardAction = useVouchGuard();

  return {
    label: t('listings.postAction'),
    onPress: guardAction(() => navigation.navigate('ComposeListing')),
  };
}
