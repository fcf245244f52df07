import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/useMe';
import { getListingPhoto } from '../../utils/listingPhoto';
import { OfflineBanner, PhotoScreen } from '../common';
import ListingMatchesSection from '../matches/ListingMatchesSection';
import ProfileCard from '../profiles/ProfileCard';
import ListingRequestsSection from '../requests/ListingRequestsSection';
import { CardList, Column, MenuRow } from '../ui';
import ListingSavesSection from './ListingSavesSection';
import ListingSummary from './ListingSummary';
import ListingToolbar from './ListingToolbar';
import NeighborActionBar from './NeighborActionBar';
import OwnerActionBar from './OwnerActionBar';

export default function ListingDetail({ listing, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useMe().id === listing.ownerId;
  const { illustration, tintId } = getListingPhoto(listing);
  const ActionBar = isOwner ? OwnerActionBar : NeighborActionBar;

  return (
    <PhotoScreen
      photoUrls={listing.photoUrls}
      illustration={illustration}
      tintId={tintId}
      actions={<ListingToolbar listing={listing} />}
      footer={listing.status !== 'hidden' && <ActionBar listing={listing} />}
      onRefresh={onRefresh}
    >
      <OfflineBanner />
      <ListingSummary listing={listing} />
      {listing.orgName !== null && (
        <CardList>
          <MenuRow
            icon="account-group-outline"
            label={listing.orgName}
            detail={t('listings.detail.postedFor')}
            onPress={() => navigation.navigate('Organization', { orgId: listing.orgId })}
          />
        </CardList>
      )}
      {isOwner ? (
        <Column gap="lg">
          <ListingRequestsSection listing={listing} />
          <ListingMatchesSection listing={listing} />
          {listing.saveCount > 0 && <ListingSavesSection listing={listing} />}
        </Column>
      ) : (
        <ProfileCard profileId={listing.ownerId} summary={listing.owner} />
      )}
    </PhotoScreen>
  );
}
