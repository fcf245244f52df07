import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../components/common';
import { EventFlyer } from '../../components/events';
import { Column, Skeleton, SkeletonRows } from '../../components/ui';
import { useGetEventQuery } from '../../services/api/events';

export default function EventDetailScreen({ route }) {
  const { t } = useTranslation();
  const eventQuery = useGetEventQuery(route.params.eventId);

  return (
    <QueryScreen
      query={eventQuery}
      title={t('events.detail.title')}
      gone={{ illustration: 'calendar', title: t('events.detail.goneTitle') }}
      skeleton={
        <Column gap="lg">
          <Skeleton height={200} radius="card" />
          <Skeleton width="65%" height={28} />
          <SkeletonRows count={3} hasAvatars />
        </Column>
      }
    >
      {(event) => <EventFlyer event={event} onRefresh={eventQuery.refetch} />}
    </QueryScreen>
  );
}
