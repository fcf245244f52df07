import { useTranslation } from 'react-i18next';
import { Column, ProgressBar, Text } from '../ui';

/** `fraction` is from 0 to 1, or null while nothing is uploading. */
export default function UploadProgress({ fraction }) {
  const { t } = useTranslation();

  if (fraction === null) {
    return null;
  }
  return (
    <Column gap="xs">
      <Text aria-hidden variant="caption" color="textMuted">
        {t('common.form.uploading')}
      </Text>
      <ProgressBar label={t('common.form.uploading')} fraction={fraction} />
    </Column>
  );
}
