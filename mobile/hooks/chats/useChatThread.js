import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { getListItems } from '../../services/api/api';
import {
  dropOlderMessagePages,
  useGetChatQuery,
  useListMessagesInfiniteQuery,
} from '../../services/api/chats';
import { getChatResourceKey } from '../../store/queuedMessages';
import { createThreadRows } from '../../utils/threadRows';
import { useQueuedItems } from '../sync/useQueuedItems';
import { useMe } from '../useMe';
import { useReadMarking } from './useReadMarking';

// Recovers a message whose socket event was lost.
const REFETCH_INTERVAL_MS = 30_000;

export function useChatThread(chatId) {
  const dispatch = useDispatch();
  const me = useMe();
  const isFocused = useIsFocused();
  const { notifications } = useDeviceServices();
  const queryOptions = { pollingInterval: isFocused ? REFETCH_INTERVAL_MS : 0 };
  const chatQuery = useGetChatQuery(chatId, queryOptions);
  const messagesQuery = useListMessagesInfiniteQuery(chatId, queryOptions);
  const queueItems = useQueuedItems(
    ({ resourceKey }) => resourceKey === getChatResourceKey(chatId),
  );

  // After a block the server returns 404, and the cached copy must not be shown.
  const chat = chatQuery.error?.status === 404 ? undefined : chatQuery.currentData;
  const storedMessages = getListItems(messagesQuery.currentData);
  const newestReceived = storedMessages.find(({ senderId }) => senderId !== me.id);
  useReadMarking(chatId, (newestReceived ?? storedMessages[0])?.id);

  useEffect(
    () => (isFocused ? notifications.suppressPath(`chats/${chatId}`) : undefined),
    [notifications, chatId, isFocused],
  );
  // The next visit would otherwise refetch every page that this one loaded.
  useEffect(
    () => () => {
      dispatch(dropOlderMessagePages(chatId));
    },
    [dispatch, chatId],
  );

  const rows = createThreadRows({
    storedMessages,
    queueItems,
    viewerId: me.id,
    otherLastReadAt: chat?.otherLastReadAt,
  });
  return { chat, chatQuery, messagesQuery, rows };
}
