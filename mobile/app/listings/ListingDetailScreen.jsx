import { useTranslation } from 'react-i18next';
import { ListingDetail, ListingFallback } from '../../components/listings';
import { useListing } from '../../hooks/useListing';

export default function ListingDetailScreen({ route }) {
  const { t } = useTranslation();
  const { query, listing, refreshListing } = useListing(route.params.listingId);

  return listing ? (
    <ListingDetail listing={listing} onRefresh={refreshListing} />
  ) : (
    <ListingFallback title={t('listings.title')} query={query} />
  );
}
