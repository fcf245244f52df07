import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useActivityLabel } from '../../hooks/listings/useActivityLabel';
import { useOwnerActions } from '../../hooks/listings/useOwnerActions';
import { getListingPhoto } from '../../utils/listingPhoto';
import { ListingBadges, RowCard } from '../cards';
import { Button, Text } from '../ui';

export default function OwnListingRow({ listing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const activityLabel = useActivityLabel(listing);
  const { bumpListing, isBumping, relistListing, isRelisting } = useOwnerActions(listing.id);
  const actionByStatus = {
    available: { label: t('listings.bump.label'), isLoading: isBumping, onPress: bumpListing },
    closed: { label: t('listings.relist.label'), isLoading: isRelisting, onPress: relistListing },
  };
  const action = actionByStatus[listing.status];

  return (
    <RowCard
      photo={getListingPhoto(listing)}
      badges={<ListingBadges listing={listing} />}
      title={listing.title}
      caption={activityLabel}
      trailing={
        action && (
          <Button variant="secondary" isCompact accessibilityHint={listing.title} {...action} />
        )
      }
      onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id })}
    >
      {listing.saveCount > 0 && (
        <Text variant="captionStrong" color="primary">
          {t('listings.saveCount', { count: listing.saveCount })}
        </Text>
      )}
    </RowCard>
  );
}
