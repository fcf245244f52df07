import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectLatestListingItem } from '../../store/queuedListings';
import { Column, ProgressBar, Text } from '../ui';

/** Renders only while the offline queue is uploading photos for the listing. */
export default function UploadProgress({ listingId }) {
  const { t } = useTranslation();
  const item = useSelector((state) => selectLatestListingItem(state, listingId));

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
