import { useTranslation } from 'react-i18next';
import Notice from './Notice';

/** The error state of one part of a screen, where a StateCard would fill the screen. */
export default function RetryNotice({ title, onRetry }) {
  const { t } = useTranslation();
  return (
    <Notice
      icon="cloud-alert-outline"
      title={title}
      message={t('common.tryAgain')}
      onPress={onRetry}
    />
  );
}
