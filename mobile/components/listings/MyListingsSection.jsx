import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePostAction } from '../../hooks/listings/usePostAction';
import { getListItems } from '../../services/api/api';
import { useListMyListingsInfiniteQuery } from '../../services/api/listings';
import { QueryState } from '../common';
import { CardList, Column, MenuRow, SectionHeader, SkeletonRows } from '../ui';
import OwnListingRow from './OwnListingRow';

const MAX_ROW_COUNT = 5;

/** The Passport's list of the member's available listings. */
export default function MyListingsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const postAction = usePostAction();
  const query = useListMyListingsInfiniteQuery({ status: 'available' });
  const listings = getListItems(query.currentData).slice(0, MAX_ROW_COUNT);

  return (
    <Column gap="md">
      <SectionHeader
        title={t('listings.mine.title')}
        action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('MyListings') }}
      />
      {listings.map((listing) => (
        <OwnListingRow key={listing.id} listing={listing} />
      ))}
      {listings.length === 0 && (
        <QueryState isSection query={query} skeleton={<SkeletonRows count={1} />}>
          {() => (
            <CardList>
              <MenuRow icon="plus" detail={t('listings.mine.empty.available')} {...postAction} />
            </CardList>
          )}
        </QueryState>
      )}
    </Column>
  );
}
