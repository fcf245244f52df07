import { useTranslation } from 'react-i18next';
import { ListingComposer, ListingFallback } from '../../components/listings';
import { useListing } from '../../hooks/useListing';

export default function ComposeListingScreen({ route }) {
  const { t } = useTranslation();
  const params = route.params ?? {};
  const { query, listing } = useListing(params.listingId);

  if (params.listingId && !listing) {
    return (
      <ListingFallback leading="close" title={t('listings.compose.editTitle')} query={query} />
    );
  }
  return <ListingComposer params={params} listing={listing} />;
}
