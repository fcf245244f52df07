import { useOrgListingCard } from '../../hooks/organizations/useOrgListingCard';
import { RowCard } from '../cards';
import HideListingButton from './HideListingButton';
import OrgListingBadge from './OrgListingBadge';

export default function OrgListingRow({ listing }) {
  const cardProps = useOrgListingCard(listing);

  return (
    <RowCard
      {...cardProps}
      badges={<OrgListingBadge listing={listing} />}
      trailing={<HideListingButton listing={listing} variant="secondary" />}
    />
  );
}
