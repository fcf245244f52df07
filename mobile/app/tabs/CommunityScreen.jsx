import { MAX_QUERY_LENGTH } from '@stoopside/domain/schemas/search';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { BoardTab, CommunityTabBar } from '../../components/board';
import { Screen } from '../../components/common';
import { EventsTab } from '../../components/events';
import { FindsTab } from '../../components/finds';
import { PlacesTab } from '../../components/places';
import { SearchTab } from '../../components/search';
import { SearchField } from '../../components/ui';
import { useSearchText } from '../../hooks/search/useSearchText';
import { useStyles } from '../../hooks/useStyles';

const TABS = ['board', 'finds', 'places', 'events', 'search'];

export default function CommunityScreen({ navigation, route }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { text, queryText, setText, submitSearch } = useSearchText();
  const tab = TABS.includes(route.params?.tab) ? route.params.tab : 'board';

  function handleSelectTab(nextTab) {
    Keyboard.dismiss();
    navigation.setParams({ tab: nextTab });
    if (nextTab === 'board') {
      setText('');
    }
  }

  return (
    <Screen
      leading={null}
      title={t('common.tabs.community')}
      headerContent={
        <>
          <CommunityTabBar tabs={TABS} selectedTab={tab} onSelect={handleSelectTab} />
          {/* Board and Search share one field, so the keyboard stays open when focus switches tabs. */}
          {(tab === 'board' || tab === 'search') && (
            <View style={styles.searchField}>
              <SearchField
                label={t('search.field')}
                value={text}
                maxLength={MAX_QUERY_LENGTH}
                onChangeText={setText}
                onFocus={() => navigation.setParams({ tab: 'search' })}
                onSubmitEditing={() => submitSearch(text)}
              />
            </View>
          )}
        </>
      }
    >
      {tab === 'board' && <BoardTab />}
      {tab === 'finds' && <FindsTab />}
      {tab === 'places' && <PlacesTab />}
      {tab === 'events' && <EventsTab />}
      {tab === 'search' && <SearchTab queryText={queryText} onSearch={submitSearch} />}
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({
  searchField: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
