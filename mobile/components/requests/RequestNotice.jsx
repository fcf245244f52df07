import { useTranslation } from 'react-i18next';
import { useRequestParty } from '../../hooks/requests/useRequestParty';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { usePushScreen } from '../../hooks/usePushScreen';
import { getAcceptanceBlocker } from '../../utils/requestState';
import { Notice } from '../ui';

/** What the member should know before acting on a request, if anything. */
export default function RequestNotice({ exchangeRequest }) {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const { formatFirstName } = useFormatters();
  const { role, otherName: name } = useRequestParty(exchangeRequest);
  const now = useNow();
  const { status, termsVersion, nextRequest } = exchangeRequest;

  if (nextRequest) {
    return (
      <Notice
        icon="account-arrow-right-outline"
        tone="primary"
        title={t('requests.card.nextInLine', { name: formatFirstName(nextRequest.requester) })}
        message={t('requests.card.openNextRequest')}
        onPress={() => pushScreen('ChatThread', { chatId: nextRequest.chatId })}
      />
    );
  }
  if (status !== 'pending') {
    return null;
  }
  const blocker = getAcceptanceBlocker(exchangeRequest, now);
  if (blocker) {
    return (
      <Notice icon="clock-outline" title={t(`requests.blockers.${blocker}.${role}`, { name })} />
    );
  }
  if (role === 'owner' && termsVersion > 1) {
    return <Notice icon="pencil-outline" title={t('requests.card.termsChanged')} />;
  }
  return null;
}
