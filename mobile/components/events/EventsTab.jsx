import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { getListItems } from '../../services/api/api';
import { useListEventsInfiniteQuery } from '../../services/api/events';
import { createEventRows } from '../../utils/events';
import { removeDuplicateIds } from '../../utils/removeDuplicateIds';
import { ScreenList } from '../common';
import { EmptySection, SectionHeader, StateCard } from '../ui';
import EventRow from './EventRow';
import UpcomingEventsHeader from './UpcomingEventsHeader';

const getRowType = ({ type }) => type;

/** Fills a Screen with the events nearby, or with `orgId` those of one organization. */
export default function EventsTab({ orgId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const eventsQuery = useListEventsInfiniteQuery({ orgId });
  // An event that ends between two page loads is on both pages.
  const events = removeDuplicateIds(getListItems(eventsQuery.currentData));
  const rows = createEventRows(events, useNow());

  const renderRow = ({ item: { type, event } }) =>
    type === 'pastHeader' ? (
      <SectionHeader title={t('events.earlier')} />
    ) : (
      <EventRow event={event} isFeatured={type === 'featured'} />
    );

  return (
    <ScreenList
      query={eventsQuery}
      items={rows}
      renderItem={renderRow}
      getItemType={getRowType}
      header={
        <>
          <UpcomingEventsHeader orgId={orgId} />
          {rows[0]?.type === 'pastHeader' && (
            <EmptySection illustration="calendar" message={t('events.empty.upcoming')} />
          )}
        </>
      }
      empty={
        <StateCard
          illustration="calendar"
          title={t('events.empty.title')}
          message={t('events.empty.message')}
          action={{
            label: t('events.empty.action'),
            onPress: () => navigation.navigate('Organizations'),
          }}
        />
      }
    />
  );
}
