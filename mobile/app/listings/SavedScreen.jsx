import { useTranslation } from 'react-i18next';
import { ListingRow } from '../../components/cards';
import { Screen, ScreenList } from '../../components/common';
import { StateCard } from '../../components/ui';
import { useSavedListings } from '../../hooks/listings/useSavedListings';

const renderListing = ({ item }) => <ListingRow listing={item} />;

export default function SavedScreen({ navigation }) {
  const { t } = useTranslation();
  const { query, listings } = useSavedListings();

  return (
    <Screen title={t('listings.saved.title')}>
      <ScreenList
        query={query}
        items={listings}
        renderItem={renderListing}
        empty={
          <StateCard
            illustration="bookmark"
            title={t('listings.saved.emptyTitle')}
            message={t('listings.saved.emptyMessage')}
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
