import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { MIN_TARGET_SIZE } from '../../styles/theme';
import { getListingPhoto } from '../../utils/listingPhoto';
import { Column, Photo, Text, Touchable } from '../ui';

/** The listing that a message is about. It opens the listing's detail. */
export default function AttachedListing({ listing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();

  return (
    <Touchable
      pressedScale={0.98}
      onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id })}
      style={styles.row}
    >
      {!isLargeText && <Photo {...getListingPhoto(listing)} style={styles.photo} />}
      <Column fills>
        {!isLargeText && (
          <Text variant="caption" color="textMuted">
            {t(`chats.aboutListing.${listing.kind}`)}
          </Text>
        )}
        <Text variant="label" numberOfLines={2}>
          {listing.title}
        </Text>
      </Column>
    </Touchable>
  );
}

const createStyles = ({ spacing, radii }) => ({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  photo: { width: 52, height: 52, borderRadius: radii.input },
});
