import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useBoard } from '../../hooks/search/useBoard';
import { ListingRow, SkeletonTiles } from '../cards';
import { ScreenList } from '../common';
import { Column, SectionHeader, Skeleton, SkeletonRows } from '../ui';
import BoardFinds from './BoardFinds';
import BoardSection from './BoardSection';
import CommunitySections from './CommunitySections';
import EmptyBoard from './EmptyBoard';

const renderListing = ({ item }) => <ListingRow listing={item} />;

function BoardSkeleton() {
  return (
    <Column gap="lg">
      <Skeleton width="45%" height={24} />
      <SkeletonTiles count={2} />
      <Skeleton width="50%" height={24} />
      <SkeletonRows count={3} />
    </Column>
  );
}

export default function BoardTab() {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const { query, sections, leadingListings, remainingListings } = useBoard();
  useScrollToTop(listRef);

  return (
    <ScreenList
      ref={listRef}
      query={query}
      items={remainingListings}
      renderItem={renderListing}
      skeleton={<BoardSkeleton />}
      header={
        sections && (
          <>
            <BoardFinds finds={sections.finds} />
            <BoardSection title={t('board.listings')}>
              {leadingListings.map((listing) => (
                <ListingRow key={listing.id} listing={listing} />
              ))}
              {leadingListings.length === 0 && <EmptyBoard />}
            </BoardSection>
            <CommunitySections sections={sections} />
            {remainingListings.length > 0 && <SectionHeader title={t('board.moreListings')} />}
          </>
        )
      }
    />
  );
}
