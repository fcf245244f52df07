import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUnreadNotificationCount } from '../../hooks/notifications/useUnreadNotificationCount';
import { IconButton } from '../ui';

export default function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadNotificationCount();

  return (
    <IconButton
      variant="header"
      icon="bell-outline"
      label={count > 0 ? t('notifications.titleWithUnread', { count }) : t('notifications.title')}
      hasDot={count > 0}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
