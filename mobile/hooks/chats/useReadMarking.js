import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';
import { useMarkChatReadMutation } from '../../services/api/chats';
import { selectIsOffline } from '../../store/connectionSlice';

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isAppActive = () => AppState.currentState === 'active';

/** Marks the chat read up to `messageId` while its thread is on screen. */
export function useReadMarking(chatId, messageId) {
  const isFocused = useIsFocused();
  const isActive = useSyncExternalStore(subscribeToAppState, isAppActive);
  const isOffline = useSelector(selectIsOffline);
  const [markChatRead] = useMarkChatReadMutation();
  const canMarkRead = isFocused && isActive && !isOffline;

  useEffect(() => {
    if (canMarkRead && messageId) {
      markChatRead({ chatId, messageId });
    }
  }, [markChatRead, canMarkRead, chatId, messageId]);
}
