import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui';

/** `type` is 'back', or 'close' on a composer. */
export default function BackButton({ type = 'back', variant = 'header' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      variant={variant}
      icon={type === 'close' ? 'close' : 'chevron-left'}
      label={type === 'close' ? t('common.close') : t('common.back')}
      onPress={navigation.goBack}
    />
  );
}
