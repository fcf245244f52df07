import { useTranslation } from 'react-i18next';
import { ListingRow } from '../../components/cards';
import { Screen, ScreenList } from '../../components/common';
import { useListFeedInfiniteQuery } from '../../services/api/listings';

const renderListing = ({ item }) => <ListingRow listing={item} />;

export default function HomeScreen() {
  const { t } = useTranslation();
  const feedQuery = useListFeedInfiniteQuery({});

  return (
    <Screen leading={null} title={t('common.appName')}>
      <ScreenList query={feedQuery} renderItem={renderListing} />
    </Screen>
  );
}
