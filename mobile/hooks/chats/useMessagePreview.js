import { useTranslation } from 'react-i18next';
import { useRequestMessageText } from '../requests/useRequestMessageText';

/** Returns the one line that the chat list shows for a chat's last message. */
export function useMessagePreview({ lastMessage, otherProfile }) {
  const { t } = useTranslation();
  const getRequestMessageText = useRequestMessageText();

  if (!lastMessage) {
    return t('chats.sayHello');
  }
  if (lastMessage.requestId) {
    return getRequestMessageText(lastMessage, otherProfile);
  }
  if (lastMessage.kind === 'mutual_like') {
    return t('chats.mutualLike.title');
  }
  if (lastMessage.isRemoved) {
    return t('chats.message.removed');
  }
  const text = lastMessage.body.replace(/\s+/g, ' ') || t('chats.photo');
  return lastMessage.senderId === otherProfile.id ? text : t('chats.ownPreview', { text });
}
