import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useOutbox } from '../../hooks/sync/useOutbox';
import { selectIsOffline } from '../../store/connectionSlice';
import { Column, Notice } from '../ui';

/** Says that the app is offline, or that something is unsent, and leads to the Outbox. */
export default function OfflineBanner({ style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useSelector(selectIsOffline);
  const { waitingItems, refusedDrafts } = useOutbox();
  const count = waitingItems.length;
  const openOutbox = () => navigation.navigate('Outbox');

  if (!isOffline && count === 0 && refusedDrafts.length === 0) {
    return null;
  }
  return (
    <Column gap="sm" style={style}>
      {isOffline && (
        <Notice
          icon="cloud-off-outline"
          title={t('offline.title')}
          message={count > 0 ? t('offline.willSend', { count }) : t('offline.willUpdate')}
          onPress={count > 0 ? openOutbox : undefined}
        />
      )}
      {!isOffline && count > 0 && (
        <Notice
          icon="clock-outline"
          title={t('offline.waitingCount', { count })}
          onPress={openOutbox}
        />
      )}
      {refusedDrafts.length > 0 && (
        <Notice
          icon="alert-outline"
          tone="danger"
          title={t('offline.refusedCount', { count: refusedDrafts.length })}
          message={t('offline.keptAsDraft')}
          onPress={openOutbox}
        />
      )}
    </Column>
  );
}
