import { useChatSync } from '../hooks/useChatSync';
import { useLocaleSync } from '../hooks/useLocaleSync';
import { useNotificationSync } from '../hooks/useNotificationSync';
import { useQueueReplay } from '../hooks/useQueueReplay';
import { useSocketConnection } from '../hooks/useSocketConnection';

/** The background work that runs while a member is signed in, whichever screen is open. */
export default function MemberSession() {
  useSocketConnection();
  useQueueReplay();
  useChatSync();
  useNotificationSync();
  useLocaleSync();
  return null;
}
