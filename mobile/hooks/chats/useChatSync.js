import { useDispatch } from 'react-redux';
import { api } from '../../services/api/api';
import { cacheMessage } from '../../services/api/chats';
import { EXCHANGE_TAGS } from '../../services/api/requests';
import { useSocketEvent } from '../sync/useSocketEvent';

/** Socket events are hints: each one refetches what it concerns. */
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
