import { useTranslation } from 'react-i18next';
import { useQueuedItems } from '../../hooks/useQueuedItems';
import { Column, ProgressBar, Text } from '../ui';

/** Renders only while the offline queue is uploading photos for `resourceKey`. */
export default function UploadProgress({ resourceKey }) {
  const { t } = useTranslation();
  const [item] = useQueuedItems((queuedItem) => queuedItem.resourceKey === resourceKey);

  if (item?.status !== 'sending' || item.photos.every(({ url }) => url)) {
    return null;
  }
  return (
    <Column gap="xs">
      <Text aria-hidden variant="caption" color="textMuted">
        {t('listings.compose.uploading')}
      </Text>
      <ProgressBar label={t('listings.compose.uploading')} fraction={item.uploadProgress ?? 0} />
    </Column>
  );
}
