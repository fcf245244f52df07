import { useTranslation } from 'react-i18next';
import { Screen, ScreenList } from '../../components/common';
import { BlockedProfileRow } from '../../components/safety';
import { Notice, SkeletonRows, StateCard } from '../../components/ui';
import { getListItems } from '../../services/api/api';
import { useListBlocksInfiniteQuery } from '../../services/api/blocks';

export default function BlockedProfilesScreen({ navigation }) {
  const { t } = useTranslation();
  const blocksQuery = useListBlocksInfiniteQuery();
  const hasBlocks = getListItems(blocksQuery.currentData).length > 0;

  return (
    <Screen title={t('safety.blocked.title')}>
      <ScreenList
        query={blocksQuery}
        keyExtractor={({ profileId }) => profileId}
        renderItem={({ item }) => <BlockedProfileRow profileBlock={item} />}
        header={
          hasBlocks && (
            <Notice
              icon="shield-check-outline"
              tone="primary"
              message={t('safety.blocked.notice')}
            />
          )
        }
        skeleton={<SkeletonRows count={3} hasAvatars />}
        empty={
          <StateCard
            illustration="shield"
            title={t('safety.blocked.emptyTitle')}
            message={t('safety.blocked.emptyMessage')}
            secondaryAction={{
              label: t('safety.blocked.emptyAction'),
              onPress: () => navigation.navigate('CommunityRules'),
            }}
          />
        }
      />
    </Screen>
  );
}
