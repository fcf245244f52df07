import { useTranslation } from 'react-i18next';
import { Screen, ScreenList } from '../../components/common';
import { NotificationRow } from '../../components/notifications';
import { IconButton, SectionHeader, SkeletonRows, StateCard } from '../../components/ui';
import { useOpenNotification } from '../../hooks/notifications/useOpenNotification';
import { useUnreadNotificationCount } from '../../hooks/notifications/useUnreadNotificationCount';
import { useMutationRunner } from '../../hooks/useMutationRunner';
import {
  useListNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
} from '../../services/api/notifications';

export default function NotificationsScreen({ navigation }) {
  const { t } = useTranslation();
  const runMutation = useMutationRunner();
  const openNotification = useOpenNotification();
  const unreadCount = useUnreadNotificationCount();
  const notificationsQuery = useListNotificationsInfiniteQuery();
  const [markNotificationsRead] = useMarkNotificationsReadMutation();
  const settingsAction = {
    label: t('notifications.openSettings'),
    onPress: () => navigation.navigate('Settings'),
  };

  return (
    <Screen
      title={t('notifications.title')}
      actions={<IconButton variant="header" icon="cog-outline" {...settingsAction} />}
    >
      <ScreenList
        query={notificationsQuery}
        header={
          unreadCount > 0 && notificationsQuery.currentData ? (
            <SectionHeader
              title={t('common.unreadCount', { count: unreadCount })}
              action={{
                label: t('notifications.markAllRead'),
                onPress: () => runMutation(markNotificationsRead()),
              }}
            />
          ) : null
        }
        renderItem={({ item }) => <NotificationRow notification={item} onOpen={openNotification} />}
        skeleton={<SkeletonRows hasAvatars count={6} />}
        empty={
          <StateCard
            illustration="bell"
            title={t('notifications.empty.title')}
            message={t('notifications.empty.message')}
            action={settingsAction}
          />
        }
      />
    </Screen>
  );
}
