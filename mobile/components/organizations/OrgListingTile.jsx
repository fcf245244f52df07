import { useOrgListingCard } from '../../hooks/organizations/useOrgListingCard';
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
      <Column style={styles.photoOverlay}>
        <HideListingButton listing={listing} variant="surface" style={styles.hideButton} />
      </Column>
    </Column>
  );
}

const createStyles = ({ spacing, shadows }) => ({
  // Covers the photo of the TileCard, whose own button cannot contain another.
  photoOverlay: {
    position: 'absolute',
    width: '100%',
    aspectRatio: 1.45,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  hideButton: {
    marginRight: spacing.sm,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    boxShadow: shadows.card,
  },
});
