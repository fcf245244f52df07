import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { getListingPhoto } from '../../utils/listingPhoto';
import { Column, Photo, Text } from '../ui';

/** One of the two listings of a suggested swap. `label` says who gives it. */
export default function SwapSide({ label, listing }) {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();

  return (
    <Column accessible style={!isLargeText && styles.half}>
      <Photo
        {...getListingPhoto(listing)}
        style={[styles.photo, isLargeText && styles.widePhoto]}
      />
      <Text variant="caption" color="textMuted" numberOfLines={1}>
        {label}
      </Text>
      <Text variant="label" numberOfLines={isLargeText ? 4 : 2}>
        {listing.title}
      </Text>
    </Column>
  );
}

const createStyles = ({ spacing, radii }) => ({
  half: { flex: 1, alignSelf: 'flex-start' },
  photo: { height: 96, marginBottom: spacing.sm, borderRadius: radii.input },
  widePhoto: { height: 150 },
});
