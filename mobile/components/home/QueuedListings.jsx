import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useQueuedItems } from '../../hooks/sync/useQueuedItems';
import { useQueuedUploadProgress } from '../../hooks/sync/useQueuedUploadProgress';
import { selectIsOffline } from '../../store/connectionSlice';
import { sendResourceItems } from '../../store/offlineQueueThunks';
import { getListingPhoto } from '../../utils/listingPhoto';
import { KindBadge, RowCard } from '../cards';
import { UploadProgress } from '../forms';
import { Badge, IconButton } from '../ui';

const isListingItem = ({ endpointName }) => endpointName === 'createListing';

function QueuedListingRow({ item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { photoFiles } = useDeviceServices();
  const isOffline = useSelector(selectIsOffline);
  const uploadProgress = useQueuedUploadProgress(item.resourceKey);
  const photoUrls = item.photos.map(({ fileName }) => photoFiles.getUri(fileName));
  const canRetry = item.status === 'waiting' && !isOffline;

  return (
    <RowCard
      photo={{ ...getListingPhoto({ ...item.payload, photoUrls }), isFullSize: true }}
      badges={
        <>
          <KindBadge kind={item.payload.kind} />
          <Badge tone="neutral" icon="clock-outline" label={t('offline.waiting')} />
        </>
      }
      title={item.payload.title}
      caption={canRetry && item.lastError?.message}
      trailing={
        canRetry && (
          <IconButton
            icon="refresh"
            label={t('common.tryAgain')}
            variant="secondary"
            onPress={() => dispatch(sendResourceItems(item.resourceKey))}
          />
        )
      }
      onPress={() => navigation.navigate('Outbox')}
    >
      <UploadProgress fraction={uploadProgress} />
    </RowCard>
  );
}

/** The member's new listings that have not reached the server. */
export default function QueuedListings() {
  const items = useQueuedItems(isListingItem);
  return items.map((item) => <QueuedListingRow key={item.id} item={item} />);
}
