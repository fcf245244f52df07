import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListingRow } from '../../components/cards';
import { Screen, ScreenList } from '../../components/common';
import { Deck } from '../../components/deck';
import { EmptyFeed, FeedFilters, HomeTitle, QueuedListings } from '../../components/home';
import { SwapSuggestionCard } from '../../components/matches';
import { NotificationBell } from '../../components/notifications';
import { BrowseRadiusSheet } from '../../components/settings';
import { Column, SectionHeader } from '../../components/ui';
import { useMutualLikeCelebration } from '../../hooks/deck/useMutualLikeCelebration';
import { useFeed } from '../../hooks/listings/useFeed';

const renderListing = ({ item }) => <ListingRow listing={item} />;

export default function HomeScreen() {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const { query, filters, setFilters, refreshListings } = useFeed();
  const [isRadiusSheetOpen, setIsRadiusSheetOpen] = useState(false);
  const openRadiusSheet = () => setIsRadiusSheetOpen(true);
  useScrollToTop(listRef);
  useMutualLikeCelebration();

  return (
    <Screen
      leading={null}
      titleContent={<HomeTitle onChangeRadius={openRadiusSheet} />}
      actions={<NotificationBell />}
    >
      <ScreenList
        ref={listRef}
        query={query}
        renderItem={renderListing}
        onRefresh={refreshListings}
        header={
          <>
            <QueuedListings />
            <Deck onChangeRadius={openRadiusSheet} />
            <SwapSuggestionCard />
            <Column gap="md">
              <SectionHeader title={t('listings.feed.title')} />
              <FeedFilters filters={filters} onChange={setFilters} />
            </Column>
          </>
        }
        empty={<EmptyFeed filters={filters} onClearFilters={() => setFilters({})} />}
      />
      <BrowseRadiusSheet isOpen={isRadiusSheetOpen} onClose={() => setIsRadiusSheetOpen(false)} />
    </Screen>
  );
}
