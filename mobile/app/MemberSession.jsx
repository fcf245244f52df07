import { useChatSync } from '../hooks/chats/useChatSync';
import { usePhotoRecovery } from '../hooks/forms/usePhotoRecovery';
import { useNotificationSync } from '../hooks/notifications/useNotificationSync';
import { useLocaleSync } from '../hooks/session/useLocaleSync';
import { useQueueReplay } from '../hooks/sync/useQueueReplay';
import { useSocketConnection } from '../hooks/sync/useSocketConnection';

/** The background work that runs while a member is signed in, whichever screen is open. */
export default function MemberSession() {
  useSocketConnection();
  useQueueReplay();
  useChatSync();
  useNotificationSync();
  useLocaleSync();
  usePhotoRecovery();
  return null;
}
