import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getListItems } from '../../services/api/api';
import { useListTimelineInfiniteQuery } from '../../services/api/profiles';
import { QueryState } from '../common';
import { Card, Column, EmptySection, SectionHeader, SkeletonRows } from '../ui';
import TimelineEntry from './TimelineEntry';

const MAX_ENTRY_COUNT = 3;

export default function TimelineSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListTimelineInfiniteQuery();
  const entries = getListItems(query.currentData).slice(0, MAX_ENTRY_COUNT);
  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('Timeline'),
  };

  return (
    <Column gap="md">
      <SectionHeader
        title={t('profiles.timeline.title')}
        action={entries.length > 0 && seeAllAction}
      />
      {entries.length > 0 ? (
        <Card>
          {entries.map((entry, index) => (
            <TimelineEntry key={entry.id} entry={entry} hasConnector={index < entries.length - 1} />
          ))}
        </Card>
      ) : (
        <QueryState isSection query={query} skeleton={<SkeletonRows count={1} hasAvatars />}>
          {() => (
            <EmptySection illustration="seedling" message={t('profiles.timeline.empty.message')} />
          )}
        </QueryState>
      )}
    </Column>
  );
}
