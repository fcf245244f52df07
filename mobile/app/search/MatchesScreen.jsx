import { useTranslation } from 'react-i18next';
import { ListingRow } from '../../components/cards';
import { Screen, ScreenList } from '../../components/common';
import { Column, StateCard, Text } from '../../components/ui';
import { useMatches } from '../../hooks/search/useMatches';

const renderListing = ({ item }) => <ListingRow listing={item} />;

export default function MatchesScreen({ navigation, route }) {
  const { kind, title } = route.params;
  const { t } = useTranslation();
  const { query, matches, summary } = useMatches({ kind, title });

  return (
    <Screen title={t('matches.title')}>
      <ScreenList
        query={query}
        renderItem={renderListing}
        header={
          matches.length > 0 && (
            <Column>
              <Text variant="section">{title}</Text>
              <Text color="textMuted">{summary}</Text>
            </Column>
          )
        }
        empty={
          <StateCard
            illustration="magnifier"
            title={t('matches.empty.title')}
            message={t('matches.empty.message')}
            action={{ label: t('common.goBack'), onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
