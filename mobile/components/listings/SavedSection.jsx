import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSavedListings } from '../../hooks/listings/useSavedListings';
import { useStyles } from '../../hooks/useStyles';
import { getListingPhoto } from '../../utils/listingPhoto';
import { QueryState } from '../common';
import {
  Column,
  EmptySection,
  Photo,
  Row,
  ScrollRow,
  SectionHeader,
  Skeleton,
  Touchable,
} from '../ui';

const MAX_TILE_COUNT = 10;
const TILE_SIZE = 76;

/** The Passport's strip of the latest saves. */
export default function SavedSection() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { query, listings } = useSavedListings();
  const seeAllAction = { label: t('common.seeAll'), onPress: () => navigation.navigate('Saved') };

  return (
    <Column gap="md">
      <SectionHeader
        title={t('listings.saved.title')}
        action={listings.length > 0 && seeAllAction}
      />
      {listings.length > 0 ? (
        <ScrollRow>
          {listings.slice(0, MAX_TILE_COUNT).map((listing) => (
            <Touchable
              key={listing.id}
              aria-label={listing.title}
              onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id })}
            >
              <Photo {...getListingPhoto(listing)} style={styles.tile} />
            </Touchable>
          ))}
        </ScrollRow>
      ) : (
        <QueryState
          isSection
          query={query}
          skeleton={
            <Row>
              {[0, 1, 2].map((index) => (
                <Skeleton key={index} width={TILE_SIZE} height={TILE_SIZE} />
              ))}
            </Row>
          }
        >
          {() => (
            <EmptySection illustration="bookmark" message={t('listings.saved.emptyMessage')} />
          )}
        </QueryState>
      )}
    </Column>
  );
}

const createStyles = ({ radii }) => ({
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radii.input },
});
