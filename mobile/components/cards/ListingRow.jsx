import { useNavigation } from '@react-navigation/native';
import { useAge } from '../../hooks/useAge';
import { useFormatters } from '../../hooks/useFormatters';
import { useMe } from '../../hooks/useMe';
import { getListingPhoto } from '../../utils/listingPhoto';
import ListingBadges from './ListingBadges';
import RowCard from './RowCard';
import SaveIconButton from './SaveIconButton';

export default function ListingRow({ listing }) {
  const navigation = useNavigation();
  const { formatDistance, formatName } = useFormatters();
  const me = useMe();
  const age = useAge(listing.lastActivityAt);

  return (
    <RowCard
      photo={getListingPhoto(listing)}
      badges={<ListingBadges listing={listing} />}
      title={listing.title}
      caption={[
        listing.orgName ?? formatName(listing.owner),
        formatDistance(listing.distanceM),
        age,
      ].join(' · ')}
      trailing={listing.ownerId !== me.id && <SaveIconButton listing={listing} />}
      onPress={() => navigation.push('ListingDetail', { listingId: listing.id })}
    />
  );
}
