import { useTranslation } from 'react-i18next';
import { BoardTab, CommunityTabBar } from '../../components/board';
import { Screen } from '../../components/common';
import { FindsTab } from '../../components/finds';
import { PlacesTab } from '../../components/places';

const TABS = ['board', 'finds', 'places', 'events', 'search'];

export default function CommunityScreen({ navigation, route }) {
  const { t } = useTranslation();
  const tab = TABS.includes(route.params?.tab) ? route.params.tab : 'board';

  return (
    <Screen
      leading={null}
      title={t('common.tabs.community')}
      headerContent={
        <CommunityTabBar
          tabs={TABS}
          selectedTab={tab}
          onSelect={(nextTab) => navigation.setParams({ tab: nextTab })}
        />
      }
    >
      {tab === 'board' && <BoardTab />}
      {tab === 'finds' && <FindsTab />}
      {tab === 'places' && <PlacesTab />}
    </Screen>
  );
}
