import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { getListingPhoto } from '../../utils/listingPhoto';
import { Column, Icon, Photo, Text, Touchable } from '../ui';

export default function OfferOption({ listing, isSelected, onPress }) {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();

  return (
    <Touchable
      role="checkbox"
      aria-label={listing.title}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isLargeText && styles.wide, isSelected && styles.selected]}
    >
      {!isLargeText && <Photo {...getListingPhoto(listing)} style={styles.photo} />}
      <Column fills>
        <Text variant="captionStrong" numberOfLines={2}>
          {listing.title}
        </Text>
      </Column>
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        color={isSelected ? 'primary' : 'inputBorder'}
      />
    </Touchable>
  );
}

const createStyles = ({ colors, spacing, radii }) => ({
  option: {
    width: 200,
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  wide: { width: 250 },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
  photo: { width: 44, height: 44, borderRadius: radii.input },
});
