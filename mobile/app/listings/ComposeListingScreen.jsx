import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../components/common';
import { ListingComposer } from '../../components/listings';
import { useListing } from '../../hooks/listings/useListing';

function ListingEditor({ params }) {
  const { t } = useTranslation();
  const { query } = useListing(params.listingId);

  return (
    <QueryScreen query={query} leading="close" title={t('listings.compose.editTitle')}>
      {(listing) => <ListingComposer params={params} listing={listing} />}
    </QueryScreen>
  );
}

export default function ComposeListingScreen({ route }) {
  const params = route.params ?? {};

  return params.listingId ? <ListingEditor params={params} /> : <ListingComposer params={params} />;
}
