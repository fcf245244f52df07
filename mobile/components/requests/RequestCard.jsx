import { useTranslation } from 'react-i18next';
import { useGetRequestQuery } from '../../services/api/requests';
import { Card, Column, Notice, RetryNotice, Row, Skeleton, Text } from '../ui';
import ExchangeOutcome from './ExchangeOutcome';
import PickupPanel from './PickupPanel';
import RequestActions from './RequestActions';
import RequestCardHeader from './RequestCardHeader';
import RequestNotice from './RequestNotice';
import TermsPanel from './TermsPanel';

function RequestCardSkeleton() {
  const { t } = useTranslation();

  return (
    <Card accessible aria-busy aria-label={t('common.loading')}>
      <Row gap="md">
        <Skeleton width={52} height={52} />
        <Column fills gap="sm">
          <Skeleton width="40%" />
          <Skeleton width="70%" />
        </Column>
      </Row>
      <Skeleton width="90%" />
      <Skeleton height={64} />
      <Skeleton height={44} radius="round" />
    </Card>
  );
}

export default function RequestCard({ requestId }) {
  const { t } = useTranslation();
  const { currentData: exchangeRequest, error, refetch } = useGetRequestQuery(requestId);

  if (error?.status === 404) {
    return <Notice icon="eye-off-outline" tone="neutral" title={t('requests.card.gone')} />;
  }
  if (!exchangeRequest && error) {
    return <RetryNotice title={t('requests.card.loadFailed')} onRetry={refetch} />;
  }
  if (!exchangeRequest) {
    return <RequestCardSkeleton />;
  }
  const { status, note } = exchangeRequest;
  return (
    <Card>
      <RequestCardHeader exchangeRequest={exchangeRequest} />
      {note ? <Text selectable>{note}</Text> : null}
      <TermsPanel exchangeRequest={exchangeRequest} />
      {status === 'accepted' && <PickupPanel exchangeRequest={exchangeRequest} />}
      {status === 'done' && <ExchangeOutcome exchangeRequest={exchangeRequest} />}
      <RequestNotice exchangeRequest={exchangeRequest} />
      {(status === 'pending' || status === 'accepted') && (
        <RequestActions exchangeRequest={exchangeRequest} />
      )}
    </Card>
  );
}
