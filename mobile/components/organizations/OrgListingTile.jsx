import { useOrgListingCard } from '../../hooks/useOrgListingCard';
import { useStyles } from '../../hooks/useStyles';
import { TileCard } from '../cards';
import { Column } from '../ui';
import HideListingButton from './HideListingButton';
import OrgListingBadge from './OrgListingBadge';

export default function OrgListingTile({ listing }) {
  const styles = useStyles(createStyles);
  const cardProps = useOrgListingCard(listing);

  return (
    <Column fills>
      <TileCard {...cardProps} badge={<OrgListingBadge listing={listing} />} />
      <HideListingButton listing={listing} variant="surface" style={styles.hideButton} />
    </Column>
  );
}

const createStyles = ({ spacing }) => ({
  hideButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
