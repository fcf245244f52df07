import { useNavigation } from '@react-navigation/native';
import { useAge } from '../../hooks/useAge';
import { useFormatters } from '../../hooks/useFormatters';
import { getListingPhoto } from '../../utils/listingPhoto';
import KindBadge from './KindBadge';
import RowCard from './RowCard';

export default function ListingRow({ listing }) {
  const navigation = useNavigation();
  const { formatDistance, formatName } = useFormatters();
  const age = useAge(listing.lastActivityAt);

  return (
    <RowCard
      photo={getListingPhoto(listing)}
      badges={<KindBadge kind={listing.kind} />}
      title={listing.title}
      caption={[
        listing.orgName ?? formatName(listing.owner),
        formatDistance(listing.distanceM),
        age,
      ].join(' · ')}
      onPress={() => navigation.push('ListingDetail', { listingId: listing.id })}
    />
  );
}
