import { useCountUnreadChatsQuery } from '../../services/api/chats';
import { useMe } from '../useMe';

export function useUnreadChatCount() {
  const me = useMe();
  const { data } = useCountUnreadChatsQuery(undefined, { skip: me.status !== 'active' });
  return data?.count ?? 0;
}
