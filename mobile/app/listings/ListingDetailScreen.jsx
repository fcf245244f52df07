import { useTranslation } from 'react-i18next';
import { DetailSkeleton, QueryScreen } from '../../components/common';
import { ListingDetail } from '../../components/listings';
import { useListing } from '../../hooks/listings/useListing';

export default function ListingDetailScreen({ route }) {
  const { t } = useTranslation();
  const { query, refreshListing } = useListing(route.params.listingId);

  return (
    <QueryScreen query={query} title={t('listings.title')} skeleton={<DetailSkeleton />}>
      {(listing) => <ListingDetail listing={listing} onRefresh={refreshListing} />}
    </QueryScreen>
  );
}
