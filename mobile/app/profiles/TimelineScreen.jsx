import { useTranslation } from 'react-i18next';
import { Screen, ScreenList } from '../../components/common';
import { TimelineEntry } from '../../components/profiles';
import { Card, SkeletonRows, StateCard } from '../../components/ui';
import { useListTimelineInfiniteQuery } from '../../services/api/profiles';

export default function TimelineScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useListTimelineInfiniteQuery();

  function renderEntry({ item: entry }) {
    const openProfile = () =>
      navigation.navigate('NeighborProfile', { profileId: entry.otherProfile.id });
    return (
      <Card onPress={entry.otherProfile && openProfile}>
        <TimelineEntry entry={entry} />
      </Card>
    );
  }

  return (
    <Screen title={t('profiles.timeline.title')} subtitle={t('profiles.timeline.subtitle')}>
      <ScreenList
        query={query}
        renderItem={renderEntry}
        skeleton={<SkeletonRows hasAvatars />}
        empty={
          <StateCard
            illustration="seedling"
            title={t('profiles.timeline.empty.title')}
            message={t('profiles.timeline.empty.message')}
            action={{
              label: t('common.browseNearby'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true }),
            }}
          />
        }
      />
    </Screen>
  );
}
