import { useAge } from '../../hooks/useAge';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useMe } from '../../hooks/useMe';
import { usePushScreen } from '../../hooks/usePushScreen';
import { useStyles } from '../../hooks/useStyles';
import { getListingPhoto } from '../../utils/listingPhoto';
import ListingBadges from './ListingBadges';
import RowCard from './RowCard';
import SaveIconButton from './SaveIconButton';

export default function ListingRow({ listing }) {
  const styles = useStyles(createStyles);
  const pushScreen = usePushScreen();
  const { formatDistance, formatName } = useFormatters();
  const me = useMe();
  const age = useAge(listing.lastActivityAt);
  // At large text sizes the row stacks, and the bookmark moves onto its photo.
  const saveButtonProps = useIsLargeText() ? { variant: 'surface', style: styles.overPhoto } : {};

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
      trailing={
        listing.ownerId !== me.id && <SaveIconButton listing={listing} {...saveButtonProps} />
      }
      onPress={() => pushScreen('ListingDetail', { listingId: listing.id })}
    />
  );
}

const createStyles = ({ spacing }) => ({
  overPhoto: { position: 'absolute', top: spacing.lg, right: spacing.lg },
});
