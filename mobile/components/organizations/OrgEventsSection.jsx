import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { getListItems } from '../../services/api/api';
import { isEventOpen } from '../../utils/events';
import { QueryState } from '../common';
import EventRow from '../events/EventRow';
import UpcomingEventsHeader from '../events/UpcomingEventsHeader';
import { Button, Column, EmptySection, SkeletonRows } from '../ui';

const PREVIEW_SIZE = 2;

export default function OrgEventsSection({ orgId, query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const events = getListItems(query.currentData);
  const previewEvents = events.filter((event) => isEventOpen(event, now)).slice(0, PREVIEW_SIZE);

  return (
    <Column gap="md">
      <UpcomingEventsHeader orgId={orgId} />
      <QueryState isSection query={query} skeleton={<SkeletonRows count={1} />}>
        {() =>
          previewEvents.length > 0 ? (
            previewEvents.map((event) => <EventRow key={event.id} event={event} />)
          ) : (
            <EmptySection illustration="calendar" message={t('events.empty.upcoming')} />
          )
        }
      </QueryState>
      {events.length > previewEvents.length && (
        <Button
          variant="secondary"
          isCompact
          label={t('organizations.page.allEvents')}
          onPress={() => navigation.navigate('OrgEvents', { orgId })}
        />
      )}
    </Column>
  );
}
