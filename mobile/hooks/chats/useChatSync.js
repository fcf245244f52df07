import { useDispatch } from 'react-redux';
import { api } from '../../services/api/api';
import { cacheMessage } from '../../services/api/chats';
import { EXCHANGE_TAGS } from '../../services/api/requests';
import { useSocketEvent } from '../sync/useSocketEvent';

/** Invalidates the queries that each chat or request socket event makes stale. */
export function useChatSync() {
  const dispatch = useDispatch();
  useSocketEvent('request:update', () => dispatch(api.util.invalidateTags(EXCHANGE_TAGS)));

  useSocketEvent('message:new', (message) => {
    // The event lacks the listings that a system message shows.
    if (message.kind === 'text') {
      dispatch(cacheMessage(message));
    }
    dispatch(
      api.util.invalidateTags(['Chat', 'Notification', { type: 'Message', id: message.chatId }]),
    );
  });
  useSocketEvent('chat:read', () => dispatch(api.util.invalidateTags(['Chat', 'Notification'])));
}
