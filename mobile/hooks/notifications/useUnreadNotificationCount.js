import { useCountUnreadNotificationsQuery } from '../../services/api/notifications';

export function useUnreadNotificationCount() {
  return useCountUnreadNotificationsQuery().data?.count ?? 0;
}
