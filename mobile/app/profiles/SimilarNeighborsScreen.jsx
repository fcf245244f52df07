import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenList } from '../../components/common';
import { SimilarProfileRow } from '../../components/profiles';
import { BrowseRadiusSheet } from '../../components/settings';
import { IconButton, Notice, SkeletonRows, StateCard } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { useMe } from '../../hooks/useMe';
import { useListSimilarProfilesInfiniteQuery } from '../../services/api/profiles';

const renderProfile = ({ item }) => <SimilarProfileRow profile={item} />;

export default function SimilarNeighborsScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const me = useMe();
  const query = useListSimilarProfilesInfiniteQuery();
  const [isRadiusSheetOpen, setIsRadiusSheetOpen] = useState(false);
  const hasInterests = me.interests.length > 0;
  const openRadiusSheet = () => setIsRadiusSheetOpen(true);

  return (
    <Screen
      title={t('profiles.similar.title')}
      subtitle={t('profiles.similar.subtitle', { distance: formatDistance(me.browseRadiusM) })}
      actions={
        <IconButton
          variant="header"
          icon="map-marker-radius-outline"
          label={t('settings.radius.label')}
          onPress={openRadiusSheet}
        />
      }
    >
      <ScreenList
        query={query}
        renderItem={renderProfile}
        skeleton={<SkeletonRows hasAvatars />}
        header={
          !me.isDiscoverable && (
            <Notice
              icon="eye-off-outline"
              title={t('profiles.similar.hidden')}
              message={t('profiles.similar.hiddenDetail')}
              onPress={() => navigation.navigate('Settings')}
            />
          )
        }
        empty={
          <StateCard
            illustration="houses"
            title={hasInterests ? t('profiles.similar.empty') : t('profiles.similar.noInterests')}
            action={{
              label: t('profiles.similar.addInterests'),
              onPress: () => navigation.navigate('EditProfile'),
            }}
            secondaryAction={
              hasInterests && { label: t('common.lookFarther'), onPress: openRadiusSheet }
            }
          />
        }
      />
      <BrowseRadiusSheet isOpen={isRadiusSheetOpen} onClose={() => setIsRadiusSheetOpen(false)} />
    </Screen>
  );
}
