import { endOfDay } from 'date-fns/endOfDay';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { getRequestTitles } from '../../utils/requestState';
import { Text } from '../ui';
import CardPanel from './CardPanel';
import DetailRow from './DetailRow';
import ListingHeading from './ListingHeading';

const RETURN_DATE_FORMAT = { weekday: 'long', month: 'short', day: 'numeric' };

export default function TermsPanel({ exchangeRequest }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const now = useNow();
  const { status, terms, offeredListing, returnDueAt, acceptedAt } = exchangeRequest;
  const { offeredTitle } = getRequestTitles(exchangeRequest);

  if (!terms && !offeredTitle && !returnDueAt) {
    return <CardPanel icon="gift-outline" title={t('requests.terms.gift')} />;
  }
  const isOverdue = status === 'accepted' && Boolean(returnDueAt) && endOfDay(returnDueAt) < now;
  return (
    <CardPanel
      icon={acceptedAt ? 'lock-outline' : 'swap-horizontal'}
      title={acceptedAt ? t('requests.terms.agreed') : t('requests.terms.proposed')}
    >
      {terms ? <Text selectable>{terms}</Text> : null}
      {offeredTitle ? (
        <ListingHeading
          isCompact
          listing={offeredListing}
          caption={t('requests.terms.inReturn')}
          title={offeredTitle}
        />
      ) : null}
      {returnDueAt ? (
        <DetailRow
          icon="calendar-arrow-left"
          tone={isOverdue ? 'danger' : 'accent'}
          label={isOverdue ? t('requests.terms.overdue') : t('requests.terms.returnBy')}
          value={formatDate(returnDueAt, RETURN_DATE_FORMAT)}
        />
      ) : null}
    </CardPanel>
  );
}
