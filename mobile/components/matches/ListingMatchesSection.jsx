import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMatches } from '../../hooks/search/useMatches';
import { ListingRow } from '../cards';
import { Column, SectionHeader, Text } from '../ui';

const MAX_ROW_COUNT = 3;

/** The owner's view of the nearby listings that answer their own. */
export default function ListingMatchesSection({ listing: { kind, title, status } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { matches, summary } = useMatches({ kind, title });
  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('Matches', { kind, title }),
  };

  if (status !== 'available' || matches.length === 0) {
    return null;
  }
  return (
    <Column gap="md">
      <Column gap="xs">
        <SectionHeader
          title={t('matches.title')}
          action={matches.length > MAX_ROW_COUNT && seeAllAction}
        />
        <Text variant="caption" color="textMuted">
          {summary}
        </Text>
      </Column>
      {matches.slice(0, MAX_ROW_COUNT).map((match) => (
        <ListingRow key={match.id} listing={match} />
      ))}
    </Column>
  );
}
