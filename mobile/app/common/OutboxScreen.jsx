import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Screen, ScreenScroll } from '../../components/common';
import { OutboxCard } from '../../components/outbox';
import { Notice, StateCard } from '../../components/ui';
import { useOutbox } from '../../hooks/sync/useOutbox';
import { selectIsOffline } from '../../store/connectionSlice';
import { deleteDraft } from '../../store/draftsSlice';
import { removeItem } from '../../store/offlineQueueSlice';
import { sendResourceItems } from '../../store/offlineQueueThunks';

export default function OutboxScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOffline = useSelector(selectIsOffline);
  const { waitingItems, refusedDrafts } = useOutbox();

  return (
    <Screen title={t('offline.outbox.title')}>
      <ScreenScroll>
        {isOffline && waitingItems.length > 0 && (
          <Notice
            icon="cloud-off-outline"
            title={t('offline.title')}
            message={t('offline.willSend', { count: waitingItems.length })}
          />
        )}
        {refusedDrafts.map(({ key, label, message, route }) => (
          <OutboxCard
            key={key}
            badge={{ label: t('offline.notSent'), icon: 'alert-outline', tone: 'danger' }}
            title={label}
            message={message}
            action={{
              label: t('offline.outbox.editDraft'),
              onPress: () => navigation.navigate(route.name, { ...route.params, draftKey: key }),
            }}
            onDiscard={() => dispatch(deleteDraft(key))}
          />
        ))}
        {waitingItems.map(({ id, label, resourceKey, status, lastError }) => (
          <OutboxCard
            key={id}
            badge={{ label: t('offline.waiting'), icon: 'clock-outline', tone: 'accent' }}
            title={label}
            message={!isOffline && lastError?.message}
            action={
              !isOffline && {
                label: t('common.tryAgain'),
                isLoading: status === 'sending',
                onPress: () => dispatch(sendResourceItems(resourceKey)),
              }
            }
            onDiscard={() => dispatch(removeItem(id))}
          />
        ))}
        {waitingItems.length + refusedDrafts.length === 0 && (
          <StateCard
            illustration="check"
            title={t('offline.outbox.empty')}
            action={{ label: t('common.done'), onPress: navigation.goBack }}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}
