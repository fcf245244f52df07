import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common';
import { GoingList } from '../../components/organizations';
import { StateCard } from '../../components/ui';
import { useGetEventQuery, useListEventAttendeesInfiniteQuery } from '../../services/api/events';

export default function EventAttendeesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { eventId } = route.params;
  const { currentData: event } = useGetEventQuery(eventId);
  const attendeesQuery = useListEventAttendeesInfiniteQuery(eventId);

  return (
    <Screen title={t('events.going.list')} subtitle={event?.title}>
      <GoingList
        query={attendeesQuery}
        empty={
          <StateCard
            illustration="wave"
            title={t('events.going.count', { count: 0 })}
            message={t('events.going.emptyMessage')}
            action={{ label: t('common.goBack'), onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
