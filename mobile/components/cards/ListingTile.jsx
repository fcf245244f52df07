import { useTranslation } from 'react-i18next';
import { useAge } from '../../hooks/useAge';
import { getListingPhoto } from '../../utils/listingPhoto';
import KindBadge from './KindBadge';
import TileCard from './TileCard';

/** `caption` defaults to the category and the age. */
export default function ListingTile({ listing, caption, onPress }) {
  const { t } = useTranslation();
  const age = useAge(listing.lastActivityAt);

  return (
    <TileCard
      photo={getListingPhoto(listing)}
      badge={<KindBadge kind={listing.kind} />}
      title={listing.title}
      caption={caption ?? `${t(`common.categories.${listing.category}`)} · ${age}`}
      onPress={onPress}
    />
  );
}
