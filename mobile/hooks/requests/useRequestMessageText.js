import { useTranslation } from 'react-i18next';
import { useFormatters } from '../useFormatters';
import { useMe } from '../useMe';

/** Returns a function that formats a `request_*` or `pickup_*` system message. */
export function useRequestMessageText() {
  const { t } = useTranslation();
  const { formatFirstName } = useFormatters();
  const me = useMe();

  return function getRequestMessageText({ kind, senderId }, otherProfile) {
    const sender = senderId === me.id ? 'own' : 'other';
    return t(`requests.messages.${kind}.${sender}`, { name: formatFirstName(otherProfile) });
  };
}
